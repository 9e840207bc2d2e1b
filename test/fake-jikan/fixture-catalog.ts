import animeJson from "@/test/fake-jikan/fixtures/anime.json";
import edgeCaseAnimeJson from "@/test/fake-jikan/fixtures/edge-case-anime.json";

export type NamedResourceFixture = { malId: number; name: string };

export type AnimeFixture = {
  malId: number;
  title: string;
  titleEnglish: string | null;
  hasPoster: boolean;
  type: string | null;
  status: string | null;
  episodeCount: number | null;
  /** The first broadcast date as YYYY-MM-DD. */
  airedFrom: string | null;
  season: string | null;
  rating: string | null;
  score: number | null;
  scoredBy: number | null;
  rank: number | null;
  genres: NamedResourceFixture[];
  studios: NamedResourceFixture[];
  trailerYoutubeId: string | null;
  synopsis: string | null;
};

const LISTED_ANIME: AnimeFixture[] = animeJson;
/** Includes the edge cases, which appear in no list and are reachable by id and by search. */
const ALL_ANIME: AnimeFixture[] = [...LISTED_ANIME, ...edgeCaseAnimeJson];

// The two lists share most titles, so fixed orders keep their first items distinct.
const AIRING_MAL_IDS = [51553, 61316, 21, 62568, 59708, 59970, 62001, 57466, 62164, 60852, 62146];
const SEASON_MAL_IDS = [62001, 59970, 62164, 57466, 60852, 62146, 59708, 62568, 61316, 51553];

export function findAnime(malId: number): AnimeFixture | undefined {
  return ALL_ANIME.find((anime) => anime.malId === malId);
}

export function listAiringAnime(): AnimeFixture[] {
  return AIRING_MAL_IDS.flatMap((malId) => findAnime(malId) ?? []);
}

export function listSeasonAnime(): AnimeFixture[] {
  return SEASON_MAL_IDS.flatMap((malId) => findAnime(malId) ?? []);
}

export function listTopAnime(): AnimeFixture[] {
  return sortByScore(LISTED_ANIME);
}

/** Returns the anime whose titles contain every word of `query`, ignoring case and accents. */
export function searchAnime(query: string): AnimeFixture[] {
  const queryWords = normalizeText(query).split(" ");
  const matchingAnime = ALL_ANIME.filter((anime) => {
    const titleText = normalizeText(`${anime.title} ${anime.titleEnglish ?? ""}`);
    return queryWords.every((word) => titleText.includes(word));
  });
  return sortByScore(matchingAnime);
}

function sortByScore(animeList: AnimeFixture[]): AnimeFixture[] {
  return [...animeList].sort((left, right) => (right.score ?? 0) - (left.score ?? 0));
}

function normalizeText(text: string): string {
  return text.normalize("NFD").replace(/\p{M}/gu, "").toLowerCase();
}
