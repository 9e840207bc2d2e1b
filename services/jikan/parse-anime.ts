import * as v from "valibot";

import type { AnimeSnapshot, Page } from "@/model/anime.model";
import {
  createLenientArraySchema,
  fallBackToNull,
  imagesSchema,
  positiveIntegerSchema,
  textSchema,
} from "@/services/jikan/field-schemas";
import { parseBody, parseRecordPage } from "@/services/jikan/response-envelope";

const HENTAI_GENRE_ID = 12;
const EROTICA_GENRE_ID = 49;
const YOUTUBE_ID_PATTERN = /^[\w-]+$/;
const EMBED_URL_PATTERN = /\/embed\/([\w-]+)/;

const namedResourcesSchema = createLenientArraySchema(
  v.object({ mal_id: fallBackToNull(positiveIntegerSchema), name: textSchema }),
);

// Jikan sends 0 for an unknown score, rank or count, which these schemas turn into null.
const animeRecordSchema = v.object({
  mal_id: positiveIntegerSchema,
  title: textSchema,
  title_english: fallBackToNull(textSchema),
  images: fallBackToNull(imagesSchema),
  score: fallBackToNull(v.pipe(v.number(), v.gtValue(0), v.maxValue(10))),
  scored_by: fallBackToNull(positiveIntegerSchema),
  rank: fallBackToNull(positiveIntegerSchema),
  episodes: fallBackToNull(positiveIntegerSchema),
  status: fallBackToNull(textSchema),
  type: fallBackToNull(textSchema),
  rating: fallBackToNull(textSchema),
  season: fallBackToNull(textSchema),
  year: fallBackToNull(positiveIntegerSchema),
  aired: fallBackToNull(
    v.object({ prop: v.object({ from: v.object({ year: positiveIntegerSchema }) }) }),
  ),
  genres: namedResourcesSchema,
  explicit_genres: namedResourcesSchema,
  studios: namedResourcesSchema,
  synopsis: fallBackToNull(textSchema),
  trailer: fallBackToNull(
    v.object({
      youtube_id: fallBackToNull(v.pipe(v.string(), v.regex(YOUTUBE_ID_PATTERN))),
      embed_url: fallBackToNull(v.string()),
    }),
  ),
});

const animeDetailSchema = v.object({ data: animeRecordSchema });

type AnimeRecord = v.InferOutput<typeof animeRecordSchema>;

export function parseAnimeDetail(body: unknown, fetchedAt: Date): AnimeSnapshot {
  return mapAnimeRecord(parseBody(animeDetailSchema, body).data, fetchedAt);
}

/** Drops adult titles, some of which Jikan returns despite `sfw=true`. */
export function parseAnimePage(body: unknown, fetchedAt: Date): Page<AnimeSnapshot> {
  const page = parseRecordPage(animeRecordSchema, body, (record) => record.mal_id);
  const items = page.items
    .filter((record) => !isAdultAnime(record))
    .map((record) => mapAnimeRecord(record, fetchedAt));
  return { ...page, items };
}

function isAdultAnime(record: AnimeRecord): boolean {
  if (record.rating?.startsWith("Rx")) return true;
  return [...record.genres, ...record.explicit_genres].some(
    (genre) => genre.mal_id === HENTAI_GENRE_ID || genre.mal_id === EROTICA_GENRE_ID,
  );
}

function mapAnimeRecord(record: AnimeRecord, fetchedAt: Date): AnimeSnapshot {
  const imageUrl = record.images?.jpg.image_url ?? null;
  return {
    malId: record.mal_id,
    title: record.title,
    titleEnglish: record.title_english,
    imageUrl,
    largeImageUrl: record.images?.jpg.large_image_url ?? imageUrl,
    score: record.score,
    scoredBy: record.scored_by,
    rank: record.rank,
    episodes: record.episodes,
    status: record.status,
    type: record.type,
    season: record.season,
    year: record.year ?? record.aired?.prop.from.year ?? null,
    genres: record.genres.map((genre) => genre.name),
    studios: record.studios.map((studio) => studio.name),
    synopsis: record.synopsis,
    trailerYoutubeId: getTrailerYoutubeId(record),
    fetchedAt: fetchedAt.toISOString(),
  };
}

/** Jikan can leave `youtube_id` null although `embed_url` contains the id. */
function getTrailerYoutubeId({ trailer }: AnimeRecord): string | null {
  return trailer?.youtube_id ?? trailer?.embed_url?.match(EMBED_URL_PATTERN)?.[1] ?? null;
}
