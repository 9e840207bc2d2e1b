import { useState } from "react";

import { useResource, type ResourceState } from "@/hooks/anime/use-resource";
import { useIsOffline } from "@/hooks/use-is-offline";
import type { AnimeListKind, AnimeSnapshot, Page } from "@/model/anime.model";
import { getListResource } from "@/store/resources";

export type DiscoverList = ResourceState<Page<AnimeSnapshot>>;

type Discover = {
  lists: Record<AnimeListKind, DiscoverList>;
  isOffline: boolean;
  /** Every list failed although the phone is online. */
  isSourceDown: boolean;
  /** When the oldest list on screen was fetched. */
  oldestFetchedAt: string | undefined;
  isRefreshing: boolean;
  refreshLists: () => Promise<void>;
};

export function useDiscover(): Discover {
  const isOffline = useIsOffline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const lists = {
    trending: useResource(getListResource("trending", 1)),
    top: useResource(getListResource("top", 1)),
    season: useResource(getListResource("season", 1)),
  };
  const allLists = Object.values(lists);

  async function refreshLists(): Promise<void> {
    setIsRefreshing(true);
    await Promise.all(allLists.map((list) => list.reloadData()));
    setIsRefreshing(false);
  }

  return {
    lists,
    isOffline,
    isSourceDown: !isOffline && allLists.every((list) => list.failure !== undefined),
    oldestFetchedAt: allLists.flatMap((list) => list.fetchedAt ?? []).sort()[0],
    isRefreshing,
    refreshLists,
  };
}
