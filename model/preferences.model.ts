import type { WatchlistFilter, WatchlistOrder } from "@/model/watchlist.model";

export type Preferences = {
  /** Identifies this installation in RSVP codes. It is stored with the first reply. */
  deviceId: string;
  /** The name in the latest reply. */
  guestName: string;
  /** The highest `seq` in any RSVP code from this installation. */
  lastSeq: number;
  watchlistFilter: WatchlistFilter;
  watchlistOrder: WatchlistOrder;
  recentSearches: string[];
  /** `null` selects the entry point's default. */
  jikanBaseUrl: string | null;
};

export const DEFAULT_PREFERENCES: Omit<Preferences, "deviceId"> = {
  guestName: "",
  lastSeq: 0,
  watchlistFilter: "all",
  watchlistOrder: "addedAt",
  recentSearches: [],
  jikanBaseUrl: null,
};
