import { millisecondsInDay, millisecondsInHour } from "date-fns/constants";
import * as v from "valibot";

import {
  animeSnapshotSchema,
  castMemberSchema,
  episodeSchema,
  type AnimeListKind,
  type AnimeSnapshot,
  type CastMember,
  type Episode,
  type Page,
} from "@/model/anime.model";
import type { JikanClient, RequestOptions } from "@/services/jikan/jikan-client";

const LIST_LIFETIME_MS = millisecondsInHour;
const DETAIL_LIFETIME_MS = millisecondsInDay;

/** Describes one cacheable response: its cache key, lifetime, stored shape and request. */
export type Resource<Data> = {
  key: string;
  lifetimeMs: number;
  schema: v.GenericSchema<unknown, Data>;
  fetchData: (client: JikanClient, options: RequestOptions) => Promise<Data>;
  /** The anime in `data`, for screens that draw one before its own detail has loaded. */
  getSnapshots?: (data: Data) => AnimeSnapshot[];
};

const animePageResource = {
  lifetimeMs: LIST_LIFETIME_MS,
  schema: v.object({ items: v.array(animeSnapshotSchema), hasNextPage: v.boolean() }),
  getSnapshots: (page: Page<AnimeSnapshot>): AnimeSnapshot[] => page.items,
};

export function getListResource(
  listKind: AnimeListKind,
  page: number,
): Resource<Page<AnimeSnapshot>> {
  return {
    ...animePageResource,
    key: `list:${listKind}:${page}`,
    fetchData: (client, options) => client.fetchAnimeList(listKind, page, options),
  };
}

export function getSearchResource(query: string, page: number): Resource<Page<AnimeSnapshot>> {
  return {
    ...animePageResource,
    key: `search:${query}:${page}`,
    fetchData: (client, options) => client.searchAnime(query, page, options),
  };
}

export function getDetailResource(malId: number): Resource<AnimeSnapshot> {
  return {
    key: `detail:${malId}`,
    lifetimeMs: DETAIL_LIFETIME_MS,
    schema: animeSnapshotSchema,
    fetchData: (client, options) => client.fetchAnimeDetail(malId, options),
    getSnapshots: (snapshot) => [snapshot],
  };
}

export function getCastResource(malId: number): Resource<CastMember[]> {
  return {
    key: `cast:${malId}`,
    lifetimeMs: DETAIL_LIFETIME_MS,
    schema: v.array(castMemberSchema),
    fetchData: (client, options) => client.fetchCharacters(malId, options),
  };
}

export function getEpisodesResource(malId: number, page: number): Resource<Page<Episode>> {
  return {
    key: `episodes:${malId}:${page}`,
    lifetimeMs: DETAIL_LIFETIME_MS,
    schema: v.object({ items: v.array(episodeSchema), hasNextPage: v.boolean() }),
    fetchData: (client, options) => client.fetchEpisodes(malId, page, options),
  };
}
