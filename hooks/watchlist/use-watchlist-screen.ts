import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";

import { useLatch } from "@/hooks/use-latch";
import { usePreference } from "@/hooks/use-preference";
import { useStores } from "@/hooks/use-stores";
import { useToasts } from "@/hooks/use-toasts";
import { useSortedItems, useWatchlistState } from "@/hooks/watchlist/use-watchlist-state";
import { filterItems } from "@/model/watchlist-order";
import type { WatchlistFilter, WatchlistItem, WatchlistOrder } from "@/model/watchlist.model";
import type { LoadStatus } from "@/store/store.model";

const MIN_ITEM_COUNT_FOR_TEXT_FILTER = 12;

type WatchlistScreenState = {
  loadStatus: LoadStatus;
  isEmpty: boolean;
  visibleItems: WatchlistItem[];
  filter: WatchlistFilter;
  order: WatchlistOrder;
  query: string;
  showsTextFilter: boolean;
  selectFilter: (filter: WatchlistFilter) => void;
  setQuery: (query: string) => void;
  clearFilters: () => void;
  retryLoad: () => void;
};

export function useWatchlistScreen(): WatchlistScreenState {
  const { preferences, watchlist } = useStores();
  const { reportFailure } = useToasts();
  const loadStatus = useWatchlistState((state) => state.loadStatus);
  const filter = usePreference("watchlistFilter");
  const order = usePreference("watchlistOrder");
  const sortedItems = useSortedItems(order);
  const [query, setQuery] = useState("");
  // The field stays once shown, so the rows do not jump between two quick deletions.
  const showsTextFilter = useLatch(sortedItems.length >= MIN_ITEM_COUNT_FOR_TEXT_FILTER);

  // Leaving the tab moves the rows whose status changed to their new filter.
  useFocusEffect(useCallback(() => watchlist.relistItems, [watchlist]));

  function selectFilter(watchlistFilter: WatchlistFilter): void {
    reportFailure(preferences.updatePreferences({ watchlistFilter }).then(watchlist.relistItems));
  }

  function clearFilters(): void {
    setQuery("");
    selectFilter("all");
  }

  return {
    loadStatus,
    isEmpty: sortedItems.length === 0,
    visibleItems: filterItems(sortedItems, filter, query),
    filter,
    order,
    query,
    showsTextFilter,
    selectFilter,
    setQuery,
    clearFilters,
    retryLoad: watchlist.loadItems,
  };
}
