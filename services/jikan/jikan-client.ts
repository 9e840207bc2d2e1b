import type { AnimeListKind, AnimeSnapshot, CastMember, Episode, Page } from "@/model/anime.model";
import { parseAnimeDetail, parseAnimePage } from "@/services/jikan/parse-anime";
import { parseCast } from "@/services/jikan/parse-cast";
import { parseEpisodePage } from "@/services/jikan/parse-episodes";
import { createRequestQueue } from "@/services/jikan/request-queue";
import type { FetchFunction, RequestLimits, RequestOptions } from "@/services/jikan/request.model";
import { sanitizeSearchQuery } from "@/services/jikan/search-query";

export type { RequestOptions };

/** Every method rejects with a `JikanError`. `page` starts at 1. */
export type JikanClient = {
  fetchAnimeList: (
    listKind: AnimeListKind,
    page: number,
    options?: RequestOptions,
  ) => Promise<Page<AnimeSnapshot>>;
  searchAnime: (
    query: string,
    page: number,
    options?: RequestOptions,
  ) => Promise<Page<AnimeSnapshot>>;
  fetchAnimeDetail: (malId: number, options?: RequestOptions) => Promise<AnimeSnapshot>;
  fetchCharacters: (malId: number, options?: RequestOptions) => Promise<CastMember[]>;
  fetchEpisodes: (malId: number, page: number, options?: RequestOptions) => Promise<Page<Episode>>;
};

type JikanClientConfig = { baseUrl: string; fetch: FetchFunction; limits?: Partial<RequestLimits> };

const DEFAULT_LIMITS: RequestLimits = {
  timeoutMs: 10_000,
  retryDelayMs: 1_000,
  secondIntervalMs: 1_000,
  minuteIntervalMs: 60_000,
};

const LIST_PATHS: Record<AnimeListKind, string> = {
  // Jikan has no trending list. The top-ranked airing titles are the closest equivalent.
  trending: "/top/anime?filter=airing&sfw=true",
  top: "/top/anime?sfw=true",
  season: "/seasons/now?sfw=true",
};

/** The rate limits apply per client, so create one client for each `baseUrl`. */
export function createJikanClient({ baseUrl, fetch, limits }: JikanClientConfig): JikanClient {
  const requestQueue = createRequestQueue(fetch, { ...DEFAULT_LIMITS, ...limits });

  function fetchPath(path: string, options?: RequestOptions): Promise<unknown> {
    return requestQueue.fetchBody(baseUrl.replace(/\/+$/, "") + path, options);
  }

  return {
    async fetchAnimeList(listKind, page, options) {
      const body = await fetchPath(`${LIST_PATHS[listKind]}&page=${page}`, options);
      return parseAnimePage(body, new Date());
    },

    async searchAnime(query, page, options) {
      const encodedQuery = encodeURIComponent(sanitizeSearchQuery(query));
      // An empty `q` would match every anime.
      if (encodedQuery === "") return { items: [], hasNextPage: false };
      // `order_by` is omitted because it overrides the relevance order.
      const path = `/anime?q=${encodedQuery}&sfw=true&limit=25&page=${page}`;
      return parseAnimePage(await fetchPath(path, options), new Date());
    },

    async fetchAnimeDetail(malId, options) {
      return parseAnimeDetail(await fetchPath(`/anime/${malId}/full`, options), new Date());
    },

    async fetchCharacters(malId, options) {
      return parseCast(await fetchPath(`/anime/${malId}/characters`, options));
    },

    async fetchEpisodes(malId, page, options) {
      return parseEpisodePage(await fetchPath(`/anime/${malId}/episodes?page=${page}`, options));
    },
  };
}
