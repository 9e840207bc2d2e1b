import { getDisplayTitle } from "@/model/anime";
import type { AnimeSnapshot } from "@/model/anime.model";
import { foldAccents } from "@/model/text";
import type { WatchlistFilter, WatchlistItem, WatchlistOrder } from "@/model/watchlist.model";

type ItemComparator = (left: WatchlistItem, right: WatchlistItem) => number;

const COMPARATORS: Record<WatchlistOrder, ItemComparator> = {
  addedAt: (left, right) => compareText(right.addedAt, left.addedAt),
  title: (left, right) => compareText(getSearchText(left.snapshot), getSearchText(right.snapshot)),
  score: (left, right) => (right.snapshot.score ?? 0) - (left.snapshot.score ?? 0),
};

/** Unicode normalization dominates sorting and filtering, so it runs once per snapshot. */
const searchTextCache = new WeakMap<AnimeSnapshot, string>();

/** Ties are broken by `malId`, so a restored item returns to the same index. */
export function sortItems(items: WatchlistItem[], order: WatchlistOrder): WatchlistItem[] {
  const compareItems = COMPARATORS[order];
  return [...items].sort((left, right) => compareItems(left, right) || left.malId - right.malId);
}

/** Every word of `query` must occur in one of the two titles, ignoring case and accents. */
export function filterItems(
  items: WatchlistItem[],
  filter: WatchlistFilter,
  query: string,
): WatchlistItem[] {
  const words = foldAccents(query).split(" ").filter(Boolean);
  return items.filter(
    (item) =>
      (filter === "all" || item.status === filter) &&
      words.every((word) => getSearchText(item.snapshot).includes(word)),
  );
}

/** The displayed title comes first, which makes the text a sort key too. */
function getSearchText(snapshot: AnimeSnapshot): string {
  const cachedText = searchTextCache.get(snapshot);
  if (cachedText !== undefined) return cachedText;

  const searchText = `${foldAccents(getDisplayTitle(snapshot))}\n${foldAccents(snapshot.title)}`;
  searchTextCache.set(snapshot, searchText);
  return searchText;
}

function compareText(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}
