import { useEffect, useState } from "react";

import { usePagedResource, type PagedState } from "@/hooks/anime/use-paged-resource";
import type { AnimeSnapshot } from "@/model/anime.model";
import { parseSearchQuery } from "@/model/search-query";
import { getSearchResource } from "@/store/resources";

const SEARCH_DEBOUNCE_MS = 400;

/** Returns `null` while `text` is too short. A keystroke aborts the previous query's request. */
export function useAnimeSearch(text: string): PagedState<AnimeSnapshot> | null {
  const query = parseSearchQuery(text);
  const [debouncedQuery, setDebouncedQuery] = useState<string | null>(null);

  useEffect(() => {
    if (query === debouncedQuery) return;
    const timer = setTimeout(() => setDebouncedQuery(query), SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [query, debouncedQuery]);

  const isSettled = query !== null && query === debouncedQuery;
  const results = usePagedResource(
    isSettled ? (page) => getSearchResource(query, page) : null,
    (anime: AnimeSnapshot) => anime.malId,
  );
  return query === null ? null : results;
}
