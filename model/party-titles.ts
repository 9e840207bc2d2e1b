import { getDisplayTitle, getLargePosterUrl, getLastEpisodeNumber } from "@/model/anime";
import type { AnimeSnapshot } from "@/model/anime.model";
import { PARTY_LIMITS, type EpisodeRange, type PartyTitle } from "@/model/party.model";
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
    imageUrl: getLargePosterUrl(anime),
    episodeCount: anime.episodes,
    episodeRange: null,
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

export function moveTitle(titles: PartyTitle[], fromIndex: number, toIndex: number): PartyTitle[] {
  const reorderedTitles = [...titles];
  reorderedTitles.splice(toIndex, 0, ...reorderedTitles.splice(fromIndex, 1));
  return reorderedTitles;
}

/** Adds what a code leaves out: the poster, the episode count and the rest of a truncated title. */
export function completeTitle(title: PartyTitle, source: PartyTitle): PartyTitle {
  return {
    ...title,
    title: title.title.endsWith(ELLIPSIS) ? source.title : title.title,
    imageUrl: source.imageUrl,
    episodeCount: source.episodeCount,
  };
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
