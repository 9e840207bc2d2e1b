import type { AnimeSnapshot } from "@/model/anime.model";

export const WATCHLIST_FILTERS = ["all", "plan", "watching", "watched"] as const;
export type WatchlistFilter = (typeof WATCHLIST_FILTERS)[number];
export type WatchStatus = Exclude<WatchlistFilter, "all">;

export const WATCHLIST_ORDERS = ["addedAt", "title", "score"] as const;
export type WatchlistOrder = (typeof WATCHLIST_ORDERS)[number];

export type WatchProgress = { status: WatchStatus; watchedEpisodeCount: number };

export type WatchlistItem = WatchProgress & {
  malId: number;
  snapshot: AnimeSnapshot;
  /** The data source answered 404 for this anime. */
  isUnavailable: boolean;
  addedAt: string;
  updatedAt: string;
};
