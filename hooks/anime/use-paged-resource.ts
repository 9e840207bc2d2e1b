import { useState } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { useScreenLoad } from "@/hooks/use-screen-load";
import { useStores } from "@/hooks/use-stores";
import { removeDuplicates } from "@/model/anime";
import type { Page, RequestFailure } from "@/model/anime.model";
import { getCacheEntry } from "@/store/cache-store";
import type { Resource } from "@/store/resources";

export type PagedState<Item> = {
  /** The items of every loaded page. A page that fails leaves the earlier ones here. */
  items: Item[];
  /** The last requested page has not arrived. */
  isLoading: boolean;
  /** Why the last requested page is missing. */
  failure: RequestFailure | undefined;
  /** Every page has arrived, and none has an item. */
  isEmpty: boolean;
  hasNextPage: boolean;
  loadNextPage: () => void;
  retryPage: () => void;
};

/** A `null` `getResource` requests nothing and reports loading. */
export function usePagedResource<Item>(
  getResource: ((page: number) => Resource<Page<Item>>) | null,
  getId: (item: Item) => number,
): PagedState<Item> {
  const { cache } = useStores();
  const listKey = getResource?.(1).key;
  const [requested, setRequested] = useState({ listKey, pageCount: 1 });
  if (requested.listKey !== listKey) setRequested({ listKey, pageCount: 1 });

  const { pageCount } = requested;
  const resources = getResource
    ? Array.from({ length: pageCount }, (_, index) => getResource(index + 1))
    : [];
  const entries = useStore(
    cache.state,
    useShallow((state) => resources.map((resource) => getCacheEntry(state, resource))),
  );
  useScreenLoad(`${listKey}:${pageCount}`, (signal) => {
    for (const resource of resources) void cache.loadResource(resource, { signal });
  });

  const lastEntry = entries.at(-1);
  const failure = lastEntry?.data ? undefined : lastEntry?.failure;
  const hasNextPage = lastEntry?.data?.hasNextPage ?? false;
  const loadedItems = entries.flatMap((entry) => entry?.data?.items ?? []);

  return {
    items: removeDuplicates(loadedItems, getId),
    isLoading: !lastEntry?.data && !failure,
    failure,
    isEmpty: lastEntry?.data !== undefined && !hasNextPage && loadedItems.length === 0,
    hasNextPage,
    loadNextPage() {
      if (hasNextPage) setRequested({ listKey, pageCount: pageCount + 1 });
    },
    retryPage() {
      if (getResource) void cache.loadResource(getResource(pageCount), { isForced: true });
    },
  };
}
