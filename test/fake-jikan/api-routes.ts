import type { URL } from "node:url";

import { buildAnimeRecord } from "@/test/fake-jikan/anime-record";
import { buildCharacterRecords } from "@/test/fake-jikan/character-records";
import { buildEpisodeRecords } from "@/test/fake-jikan/episode-records";
import {
  buildValidationResponse,
  type JsonResponse,
  UNKNOWN_ANIME_RESPONSE,
  UNKNOWN_ROUTE_RESPONSE,
} from "@/test/fake-jikan/error-responses";
import {
  type AnimeFixture,
  findAnime,
  listAiringAnime,
  listSeasonAnime,
  listTopAnime,
  searchAnime,
} from "@/test/fake-jikan/fixture-catalog";

const MAX_ANIME_PAGE_SIZE = 25;
const EPISODE_PAGE_SIZE = 100;
const ANIME_RESOURCE_PATTERN = /^\/v4\/anime\/(\d+)\/(full|characters|episodes)$/;
const PARAMETER_PATTERNS = {
  q: /^[^\p{Cc}]{0,255}$/u,
  page: /^[1-9]\d*$/,
  limit: /^([1-9]|1\d|2[0-5])$/,
};

type RouteOptions = { hasEmptyLists: boolean };

/** Returns Jikan's response to a GET request for `url`. */
export function routeApiRequest(url: URL, options: RouteOptions): JsonResponse {
  for (const [parameterName, pattern] of Object.entries(PARAMETER_PATTERNS)) {
    const value = url.searchParams.get(parameterName);
    if (value !== null && !pattern.test(value)) {
      return buildValidationResponse(parameterName, `${parameterName} must match ${pattern}.`);
    }
  }

  switch (url.pathname) {
    case "/v4/top/anime": {
      const isAiringOnly = url.searchParams.get("filter") === "airing";
      return buildAnimePage(isAiringOnly ? listAiringAnime() : listTopAnime(), url, options);
    }
    case "/v4/seasons/now":
      return buildAnimePage(listSeasonAnime(), url, options);
    case "/v4/anime":
      return buildAnimePage(searchAnime(url.searchParams.get("q") ?? ""), url, options);
    default:
      return routeAnimeResource(url, options);
  }
}

function routeAnimeResource(url: URL, { hasEmptyLists }: RouteOptions): JsonResponse {
  const [, malId, resourceName] = ANIME_RESOURCE_PATTERN.exec(url.pathname) ?? [];
  if (malId === undefined) return UNKNOWN_ROUTE_RESPONSE;
  const anime = findAnime(Number(malId));
  if (anime === undefined) return UNKNOWN_ANIME_RESPONSE;

  switch (resourceName) {
    case "characters": {
      const data = hasEmptyLists ? [] : buildCharacterRecords(anime, url.origin);
      return { status: 200, body: { data } };
    }
    case "episodes": {
      const episodes = hasEmptyLists ? [] : buildEpisodeRecords(anime);
      return { status: 200, body: slicePage(episodes, getPageNumber(url), EPISODE_PAGE_SIZE) };
    }
    default:
      return { status: 200, body: { data: buildAnimeRecord(anime, url.origin) } };
  }
}

function buildAnimePage(animeList: AnimeFixture[], url: URL, options: RouteOptions): JsonResponse {
  const records = options.hasEmptyLists
    ? []
    : animeList.map((anime) => buildAnimeRecord(anime, url.origin));
  const pageNumber = getPageNumber(url);
  const pageSize = Number(url.searchParams.get("limit") ?? MAX_ANIME_PAGE_SIZE);
  const { pagination, data } = slicePage(records, pageNumber, pageSize);
  const items = { count: data.length, total: records.length, per_page: pageSize };
  return {
    status: 200,
    body: { pagination: { ...pagination, current_page: pageNumber, items }, data },
  };
}

function slicePage(
  records: object[],
  pageNumber: number,
  pageSize: number,
): { pagination: object; data: object[] } {
  const pageCount = Math.max(1, Math.ceil(records.length / pageSize));
  return {
    pagination: { last_visible_page: pageCount, has_next_page: pageNumber < pageCount },
    data: records.slice((pageNumber - 1) * pageSize, pageNumber * pageSize),
  };
}

function getPageNumber(url: URL): number {
  return Number(url.searchParams.get("page") ?? 1);
}
