import { getDisplayTitle, getLastEpisodeNumber, getPosterSource } from "@/model/anime";
import type { AnimeSnapshot } from "@/model/anime.model";
import {
  PARTY_LIMITS,
  type EpisodeRange,
  type PartyDetails,
  type PartyTitle,
} from "@/model/party.model";
import {
  collapseWhitespace,
  ELLIPSIS,
  normalizeText,
  parseWholeNumber,
  truncateText,
} from "@/model/text";

type TitleIdentity = Pick<PartyTitle, "malId" | "title">;

export type EpisodeRangeError = "notANumber" | "outOfBounds" | "reversed";

export function createPartyTitle(anime: AnimeSnapshot): PartyTitle {
  return {
    malId: anime.malId,
    title: truncateText(getDisplayTitle(anime), PARTY_LIMITS.title.max),
    imageUrl: getPosterSource(anime, "large").imageUrl,
    episodeCount: anime.episodes,
    episodeRange: null,
  };
}

/** What a party knows about an anime. Its `fetchedAt` is older than that of any response. */
export function createPartialSnapshot(malId: number, title: PartyTitle): AnimeSnapshot {
  return {
    malId,
    title: title.title,
    titleEnglish: null,
    imageUrl: title.imageUrl,
    largeImageUrl: null,
    score: null,
    scoredBy: null,
    rank: null,
    episodes: title.episodeCount,
    status: null,
    type: null,
    season: null,
    year: null,
    genres: [],
    studios: [],
    synopsis: null,
    trailerYoutubeId: null,
    fetchedAt: new Date(0).toISOString(),
  };
}

export function createTypedTitle(text: string): PartyTitle {
  const title = collapseWhitespace(text);
  return { malId: null, title, imageUrl: null, episodeCount: null, episodeRange: null };
}

/** A title is identified by its `malId`, and a typed title by its text. */
export function getTitleKey({ malId, title }: TitleIdentity): string {
  return malId === null ? `typed:${normalizeText(title)}` : `anime:${malId}`;
}

export function hasDuplicateTitles(titles: TitleIdentity[]): boolean {
  return new Set(titles.map(getTitleKey)).size < titles.length;
}

export function includesTitle(titles: PartyTitle[], title: PartyTitle): boolean {
  return titles.map(getTitleKey).includes(getTitleKey(title));
}

/** Removes `title` when it is listed, and appends it otherwise. */
export function toggleTitle(titles: PartyTitle[], title: PartyTitle): PartyTitle[] {
  if (!includesTitle(titles, title)) return [...titles, title];
  return titles.filter((listedTitle) => getTitleKey(listedTitle) !== getTitleKey(title));
}

export function moveTitle(titles: PartyTitle[], fromIndex: number, toIndex: number): PartyTitle[] {
  const reorderedTitles = [...titles];
  reorderedTitles.splice(toIndex, 0, ...reorderedTitles.splice(fromIndex, 1));
  return reorderedTitles;
}

/** Adds what a code leaves out, from the source with the same `malId`: the poster and the full title. */
export function completeTitles(titles: PartyTitle[], sources: PartyTitle[]): PartyTitle[] {
  return titles.map((title) => {
    const source = sources.find(({ malId }) => malId !== null && malId === title.malId);
    if (!source) return title;
    return {
      ...title,
      title: isMoreComplete(source.title, title.title) ? source.title : title.title,
      imageUrl: title.imageUrl ?? source.imageUrl,
    };
  });
}

function isMoreComplete(sourceText: string, text: string): boolean {
  if (!text.endsWith(ELLIPSIS)) return false;
  return !sourceText.endsWith(ELLIPSIS) || sourceText.length > text.length;
}

export function validateEpisodeRange(
  { first, last }: EpisodeRange,
  episodeCount: number | null,
): EpisodeRangeError | undefined {
  if (first < 1 || Math.max(first, last) > getLastEpisodeNumber(episodeCount)) return "outOfBounds";
  if (first > last) return "reversed";
  return undefined;
}

/** An empty `lastText` selects the single episode `firstText`. */
export function parseEpisodeRange(
  firstText: string,
  lastText: string,
  episodeCount: number | null,
): { range: EpisodeRange; error?: undefined } | { error: EpisodeRangeError } {
  const first = parseWholeNumber(firstText);
  const last = lastText.trim() === "" ? first : parseWholeNumber(lastText);
  if (first === null || last === null) return { error: "notANumber" };

  const error = validateEpisodeRange({ first, last }, episodeCount);
  return error ? { error } : { range: { first, last } };
}

/** Returns as many episodes as the current range has, or `null` when none remain. */
export function getFollowingEpisodes({
  episodeRange,
  episodeCount,
}: PartyTitle): EpisodeRange | null {
  const lastEpisodeNumber = getLastEpisodeNumber(episodeCount);
  if (episodeRange === null || episodeRange.last >= lastEpisodeNumber) return null;

  const rangeLength = episodeRange.last - episodeRange.first + 1;
  return {
    first: episodeRange.last + 1,
    last: Math.min(episodeRange.last + rangeLength, lastEpisodeNumber),
  };
}

/** The title whose poster stands for the whole party. */
export function getCoverTitle(party: PartyDetails): PartyTitle {
  const firstWithPoster = party.titles.find(({ imageUrl }) => imageUrl !== null);
  return firstWithPoster ?? party.titles[0] ?? createTypedTitle(party.name);
}
