import { useEffect } from "react";
import { useStore } from "zustand";

import { useStores } from "@/hooks/use-stores";
import { sortItems } from "@/model/watchlist-order";
import type { WatchlistItem, WatchlistOrder } from "@/model/watchlist.model";
import type { WatchlistState } from "@/store/watchlist-collection";

export function useWatchlistState<Value>(selectValue: (state: WatchlistState) => Value): Value {
  const { state, loadItems } = useStores().watchlist;

  useEffect(() => {
    if (state.getState().loadStatus !== "loaded") void loadItems();
  }, [state, loadItems]);

  return useStore(state, selectValue);
}

/** A hook of its own, so that React Compiler does not sort again when only a filter changes. */
export function useSortedItems(order: WatchlistOrder): WatchlistItem[] {
  const listedItems = useWatchlistState((state) => state.listedItems);
  return sortItems(listedItems, order);
}
