import type { PagedState } from "@/hooks/anime/use-paged-resource";
import { useAnimeSearch } from "@/hooks/search/use-anime-search";
import { useSortedItems } from "@/hooks/watchlist/use-watchlist-state";
import { removeDuplicates } from "@/model/anime";
import type { AnimeSnapshot } from "@/model/anime.model";
import { filterItems } from "@/model/watchlist-order";

type TitleOptions = {
  /** Watchlist matches, which need no network, and then search results. */
  options: AnimeSnapshot[];
  /** `null` while `text` is too short to search for. */
  searchResults: PagedState<AnimeSnapshot> | null;
};

export function useTitleOptions(text: string): TitleOptions {
  const searchResults = useAnimeSearch(text);
  const sortedItems = useSortedItems("addedAt");
  const savedAnime = filterItems(sortedItems, "all", text).map(({ snapshot }) => snapshot);
  const options = removeDuplicates(
    [...savedAnime, ...(searchResults?.items ?? [])],
    ({ malId }) => malId,
  );
  return { options, searchResults };
}
