import { getDisplayTitle } from "@/model/anime";
import type { AnimeSnapshot } from "@/model/anime.model";
import { foldAccents } from "@/model/text";
import type { WatchlistFilter, WatchlistItem, WatchlistOrder } from "@/model/watchlist.model";

type SortKey = string | number;

/** Keys sort in ascending order, so the newest date and the highest score are negated. */
const SORT_KEY_GETTERS: Record<WatchlistOrder, (item: WatchlistItem) => SortKey> = {
  addedAt: (item) => -Date.parse(item.addedAt),
  title: (item) => getSearchText(item.snapshot),
  score: (item) => -(item.snapshot.score ?? 0),
};

/** Unicode normalization dominates sorting and filtering, so it runs once per snapshot. */
const searchTextCache = new WeakMap<AnimeSnapshot, string>();

/** Ties are broken by `malId`, so a restored item returns to the same index. */
export function sortItems(items: WatchlistItem[], order: WatchlistOrder): WatchlistItem[] {
  return items
    .map((item) => ({ item, key: SORT_KEY_GETTERS[order](item) }))
    .sort((left, right) => compareKeys(left.key, right.key) || left.item.malId - right.item.malId)
    .map(({ item }) => item);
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

function compareKeys(left: SortKey, right: SortKey): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}
