import * as v from "valibot";

/** The facts about one anime that the app shows and stores. `null` means unknown. */
export const animeSnapshotSchema = v.object({
  malId: v.number(),
  title: v.string(),
  titleEnglish: v.nullable(v.string()),
  imageUrl: v.nullable(v.string()),
  largeImageUrl: v.nullable(v.string()),
  score: v.nullable(v.number()),
  scoredBy: v.nullable(v.number()),
  rank: v.nullable(v.number()),
  episodes: v.nullable(v.number()),
  status: v.nullable(v.string()),
  type: v.nullable(v.string()),
  season: v.nullable(v.string()),
  year: v.nullable(v.number()),
  genres: v.array(v.string()),
  studios: v.array(v.string()),
  synopsis: v.nullable(v.string()),
  trailerYoutubeId: v.nullable(v.string()),
  fetchedAt: v.string(),
});

export const castMemberSchema = v.object({
  characterId: v.number(),
  name: v.string(),
  imageUrl: v.nullable(v.string()),
  role: v.nullable(v.string()),
  /** The Japanese voice actor. */
  voiceActor: v.nullable(v.string()),
});

export const episodeSchema = v.object({
  number: v.number(),
  title: v.nullable(v.string()),
  /** The broadcast date as YYYY-MM-DD. */
  airedOn: v.nullable(v.string()),
  isFiller: v.boolean(),
  isRecap: v.boolean(),
});

export type AnimeSnapshot = v.InferOutput<typeof animeSnapshotSchema>;
export type CastMember = v.InferOutput<typeof castMemberSchema>;
export type Episode = v.InferOutput<typeof episodeSchema>;

export const ANIME_LIST_KINDS = ["trending", "top", "season"] as const;
export type AnimeListKind = (typeof ANIME_LIST_KINDS)[number];

export type Page<Item> = { items: Item[]; hasNextPage: boolean };

/** Why a request to the anime data source failed. */
export type RequestFailure =
  "aborted" | "invalidResponse" | "network" | "notFound" | "rateLimited" | "server" | "timeout";
