import {
  buildGuest,
  buildHostedParty,
  buildJoinedParty,
  buildUuid,
  buildWatchlistItem,
  DEVICE_ID,
  OTHER_DEVICE_ID,
} from "@/test/support/builders";

export const JOINED_PARTY_ID = buildUuid(10);
export const STORED_GUEST = buildGuest({ name: "Ana", deviceId: OTHER_DEVICE_ID, replySeq: 1 });
export const STORED_ITEM = buildWatchlistItem();

/** Options for `launchApp` that put rows in every table of user data. */
export const STORED_DATA = {
  parties: [
    buildHostedParty({ guests: [STORED_GUEST], revision: 2 }),
    buildJoinedParty({ id: JOINED_PARTY_ID }),
  ],
  watchlist: [STORED_ITEM],
  preferences: { deviceId: DEVICE_ID, guestName: "Ben", lastSeq: 100, recentSearches: ["naruto"] },
};
