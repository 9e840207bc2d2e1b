import type { AnimeFixture } from "@/test/fake-jikan/fixture-catalog";
import episodesJson from "@/test/fake-jikan/fixtures/episodes.json";

type EpisodeFixture = { title: string; airedOn: string; isFiller?: boolean; isRecap?: boolean };

const EPISODES_BY_MAL_ID: Record<string, EpisodeFixture[]> = episodesJson;
/** One Piece has no final episode count, and 12 pages of episodes. */
const EPISODE_COUNT_BY_MAL_ID: Record<string, number> = { 21: 1160 };
const DEFAULT_EPISODE_COUNT = 6;
const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

/** Returns Jikan's episode resources: the fixture's episodes, then generated weekly ones. */
export function buildEpisodeRecords({ malId, airedFrom, episodeCount }: AnimeFixture): object[] {
  if (airedFrom === null) return [];

  const namedEpisodes = EPISODES_BY_MAL_ID[malId] ?? [{ title: "Episode 1", airedOn: airedFrom }];
  const lastNamedDate = namedEpisodes.at(-1)?.airedOn ?? airedFrom;
  const recordCount = EPISODE_COUNT_BY_MAL_ID[malId] ?? episodeCount ?? DEFAULT_EPISODE_COUNT;

  return Array.from({ length: recordCount }, (_, index) => {
    const episodeNumber = index + 1;
    const episode: EpisodeFixture = namedEpisodes[index] ?? {
      title: `Episode ${episodeNumber}`,
      airedOn: addWeeksToDate(lastNamedDate, episodeNumber - namedEpisodes.length),
    };
    return {
      mal_id: episodeNumber,
      url: `https://myanimelist.net/anime/${malId}/_/episode/${episodeNumber}`,
      title: episode.title,
      title_japanese: null,
      title_romanji: null,
      aired: `${episode.airedOn}T00:00:00+00:00`,
      score: null,
      filler: episode.isFiller ?? false,
      recap: episode.isRecap ?? false,
      forum_url: null,
    };
  });
}

function addWeeksToDate(isoDate: string, weekCount: number): string {
  return new Date(Date.parse(isoDate) + weekCount * WEEK_MS).toISOString().slice(0, 10);
}
