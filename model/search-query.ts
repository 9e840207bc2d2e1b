import { collapseWhitespace, countCodePoints, foldAccents } from "@/model/text";

const MIN_QUERY_LENGTH = 2;
const MAX_RECENT_SEARCH_COUNT = 8;

/** Returns the text to search for, or `null` when `input` is too short. */
export function parseSearchQuery(input: string): string | null {
  // Folding decomposes kana and Hangul, which the data source expects composed.
  const query = foldAccents(input).normalize("NFC");
  return countCodePoints(query) >= MIN_QUERY_LENGTH ? query : null;
}

/** Puts `input` first, and drops the earlier searches that it equals or extends. */
export function addRecentSearch(recentSearches: string[], input: string): string[] {
  const otherSearches = recentSearches.filter(
    (search) => !foldAccents(input).startsWith(foldAccents(search)),
  );
  return [collapseWhitespace(input), ...otherSearches].slice(0, MAX_RECENT_SEARCH_COUNT);
}
