import { encodeQrText } from "@/model/qr-codec";

/** Wednesday, 12:00 in America/New_York. */
export const NOW = new Date("2027-03-10T17:00:00.000Z");

/** Friday, March 5 at 19:00 in America/New_York, five days before `NOW`. */
export const PAST_START = "2027-03-06T00:00:00.000Z";

export const PARTY_ID = buildUuid(1);
export const DEVICE_ID = buildUuid(2);
export const OTHER_DEVICE_ID = buildUuid(3);

export function buildUuid(number) {
  return `00000000-0000-4000-8000-${String(number).padStart(12, "0")}`;
}

/** Calls `buildItem` with each number from 1 to `count`. */
export function buildList(count, buildItem) {
  return Array.from({ length: count }, (_, index) => buildItem(index + 1));
}

export function buildSnapshot(overrides = {}) {
  return {
    malId: 52991,
    title: "Sousou no Frieren",
    titleEnglish: "Frieren: Beyond Journey's End",
    imageUrl: "https://images.invalid/52991.jpg",
    largeImageUrl: "https://images.invalid/52991l.jpg",
    score: 9.27,
    scoredBy: 882662,
    rank: 1,
    episodes: 28,
    status: "Finished Airing",
    type: "TV",
    season: "fall",
    year: 2023,
    genres: ["Adventure", "Fantasy"],
    studios: ["Madhouse"],
    synopsis: "An elf mage retraces the road that she once took with friends.",
    trailerYoutubeId: "ZEkwCGJ3o7M",
    fetchedAt: "2024-01-01T00:00:00.000Z",
    ...overrides,
  };
}

export function buildWatchlistItem({ snapshot = buildSnapshot(), ...overrides } = {}) {
  return {
    malId: snapshot.malId,
    snapshot,
    status: "plan",
    watchedEpisodeCount: 0,
    isUnavailable: false,
    addedAt: NOW.toISOString(),
    updatedAt: NOW.toISOString(),
    ...overrides,
  };
}

export function buildPartyTitle(overrides = {}) {
  return {
    malId: 30,
    title: "Neon Genesis Evangelion",
    imageUrl: null,
    episodeCount: null,
    episodeRange: null,
    ...overrides,
  };
}

export function buildTitles(count, overrides = {}) {
  return buildList(count, (malId) => buildPartyTitle({ malId, ...overrides }));
}

/** Starts on Friday at 19:00 in America/New_York, two days after `NOW`. */
export function buildPartyDetails(overrides = {}) {
  return {
    name: "Friday Mecha Night",
    startsAt: "2027-03-13T00:00:00.000Z",
    durationMin: 180,
    locationLabel: "Sam’s flat",
    addressNote: "",
    titles: [buildPartyTitle()],
    ...overrides,
  };
}

export function buildInvitation(overrides = {}) {
  return buildPartyDetails({ id: PARTY_ID, revision: 1, isCancelled: false, ...overrides });
}

function buildStoredParty(overrides) {
  return buildInvitation({
    createdAt: NOW.toISOString(),
    updatedAt: NOW.toISOString(),
    ...overrides,
  });
}

export function buildHostedParty(overrides = {}) {
  return buildStoredParty({
    role: "host",
    guests: [],
    scheduleRevision: 1,
    sharedRevision: 1,
    ...overrides,
  });
}

export function buildJoinedParty(overrides = {}) {
  return buildStoredParty({
    role: "guest",
    myName: "Ben",
    myRsvp: "going",
    mySeq: 100,
    ...overrides,
  });
}

export function buildGuest({ name = "Ben", ...overrides } = {}) {
  return {
    id: `guest-${name}`,
    name,
    rsvp: "invited",
    addedAt: NOW.toISOString(),
    deviceId: null,
    replySeq: null,
    replyRevision: null,
    ...overrides,
  };
}

export function buildGuests(count, overrides = {}) {
  return buildList(count, (number) => buildGuest({ name: `Guest ${number}`, ...overrides }));
}

/** Returns the guest that a scan of the default `buildRsvpLink()` stores. */
export function buildScannedGuest(overrides = {}) {
  return buildGuest({
    rsvp: "going",
    deviceId: DEVICE_ID,
    replySeq: 100,
    replyRevision: 1,
    ...overrides,
  });
}

export function buildPartyPayload(overrides = {}) {
  return {
    v: 1,
    t: "party",
    id: PARTY_ID,
    rev: 1,
    n: "Friday Mecha Night",
    s: "2027-03-13T00:00:00Z",
    d: 180,
    l: "Sam’s flat",
    a: "",
    ti: [[30, "Neon Genesis Evangelion"]],
    ...overrides,
  };
}

export function buildRsvpPayload(overrides = {}) {
  return {
    v: 1,
    t: "rsvp",
    partyId: PARTY_ID,
    name: "Ben",
    rsvp: "going",
    deviceId: DEVICE_ID,
    seq: 100,
    rev: 1,
    ...overrides,
  };
}

export function buildPartyLink(overrides = {}) {
  return encodeQrText(buildPartyPayload(overrides));
}

export function buildRsvpLink(overrides = {}) {
  return encodeQrText(buildRsvpPayload(overrides));
}

export function buildScanContext(parties, overrides = {}) {
  return {
    parties: new Map(parties.map((party) => [party.id, party])),
    now: NOW,
    newGuestId: "new-guest",
    nextSeq: 200,
    ...overrides,
  };
}
