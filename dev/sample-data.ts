import type { Rsvp } from "@/model/party.model";

export type SampleParty = {
  name: string;
  role: "host" | "guest";
  dayOffset: number;
  startHour: number;
  locationLabel: string;
  addressNote?: string;
  isCancelled?: boolean;
  titles: { malId: number; episodeRange?: { first: number; last: number } }[];
  guests?: Record<string, Rsvp>;
};

/** Oldest first. */
export const SAMPLE_WATCHLIST = [
  { malId: 5680, watchedEpisodeCount: 0 },
  { malId: 9253, watchedEpisodeCount: 24 },
  { malId: 11061, watchedEpisodeCount: 0 },
  { malId: 54492, watchedEpisodeCount: 7 },
  { malId: 52701, watchedEpisodeCount: 0 },
  { malId: 1535, watchedEpisodeCount: 0 },
  { malId: 1, watchedEpisodeCount: 26 },
  { malId: 21, watchedEpisodeCount: 312 },
  { malId: 199, watchedEpisodeCount: 1 },
  { malId: 37521, watchedEpisodeCount: 19 },
  { malId: 57334, watchedEpisodeCount: 0 },
  { malId: 52991, watchedEpisodeCount: 12 },
];

export const SAMPLE_PARTIES: SampleParty[] = [
  {
    name: "Mecha Night",
    role: "host",
    dayOffset: 1,
    startHour: 19,
    locationLabel: "Sam’s flat",
    addressNote: "12 Alder Street, ring the top bell",
    titles: [
      { malId: 30, episodeRange: { first: 1, last: 3 } },
      { malId: 1, episodeRange: { first: 5, last: 5 } },
      { malId: 52588, episodeRange: { first: 1, last: 2 } },
    ],
    guests: {
      Ana: "going",
      Ben: "going",
      Chidi: "going",
      Hana: "maybe",
      Luis: "no",
      Mei: "going",
      Zoë: "invited",
    },
  },
  {
    name: "Double Feature",
    role: "host",
    dayOffset: 9,
    startHour: 16,
    locationLabel: "Library, room 2",
    titles: [{ malId: 199 }, { malId: 32281 }],
    guests: { Ana: "going", Noor: "going", Theo: "invited" },
  },
  {
    name: "Viking Marathon",
    role: "host",
    dayOffset: 15,
    startHour: 14,
    locationLabel: "Sam’s flat",
    isCancelled: true,
    titles: [{ malId: 37521, episodeRange: { first: 1, last: 8 } }],
    guests: { Ben: "going", Luis: "maybe" },
  },
  {
    name: "Frieren Club",
    role: "host",
    dayOffset: -6,
    startHour: 19,
    locationLabel: "Sam’s flat",
    titles: [{ malId: 52991, episodeRange: { first: 7, last: 9 } }],
    guests: { Ana: "going", Hana: "going", Mei: "going" },
  },
  {
    name: "Dungeon Dinner",
    role: "guest",
    dayOffset: 4,
    startHour: 18,
    locationLabel: "Hana’s kitchen",
    addressNote: "Bring a side dish",
    titles: [
      { malId: 52701, episodeRange: { first: 1, last: 4 } },
      { malId: 54492 },
      { malId: 51553 },
    ],
  },
];
