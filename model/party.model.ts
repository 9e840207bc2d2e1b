/** Text lengths count code points. */
export const PARTY_LIMITS = {
  name: { min: 1, max: 60 },
  locationLabel: { min: 1, max: 80 },
  addressNote: { min: 0, max: 200 },
  title: { min: 1, max: 300 },
  guestName: { min: 1, max: 40 },
  durationMin: { min: 30, max: 720 },
  titleCount: { min: 1, max: 10 },
  guestCount: { min: 0, max: 50 },
} as const;

export const REPLIES = ["going", "maybe", "no"] as const;
export type Reply = (typeof REPLIES)[number];

export const RSVPS = [...REPLIES, "invited"] as const;
export type Rsvp = (typeof RSVPS)[number];

export type EpisodeRange = { first: number; last: number };

export type PartyTitle = {
  /** `null` for a title that the host typed. */
  malId: number | null;
  title: string;
  imageUrl: string | null;
  episodeCount: number | null;
  episodeRange: EpisodeRange | null;
};

export type Guest = {
  id: string;
  name: string;
  rsvp: Rsvp;
  addedAt: string;
  /** The installation whose RSVP code was scanned for this guest. */
  deviceId: string | null;
  /** The sequence number of the newest RSVP code scanned from `deviceId`. */
  replySeq: number | null;
  /** The party revision that `rsvp` answers. */
  replyRevision: number | null;
};

/** The fields that the host edits. */
export type PartyDetails = {
  name: string;
  startsAt: string;
  durationMin: number;
  locationLabel: string;
  addressNote: string;
  titles: PartyTitle[];
};

/** Everything that a party code carries. */
export type Invitation = PartyDetails & { id: string; revision: number; isCancelled: boolean };

type StoredInvitation = Invitation & { createdAt: string; updatedAt: string };

export type HostedParty = StoredInvitation & {
  role: "host";
  guests: Guest[];
  /** The revision that last changed `startsAt` or `locationLabel`. */
  scheduleRevision: number;
  /** The host is prompted to share the code while `revision` is higher than this. */
  sharedRevision: number;
};

export type JoinedParty = StoredInvitation & {
  role: "guest";
  myName: string;
  myRsvp: Reply;
  mySeq: number;
};

export type Party = HostedParty | JoinedParty;
export type PartyRole = Party["role"];
export type PartyState = "upcoming" | "cancelled" | "past";
