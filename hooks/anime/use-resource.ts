import { useStore } from "zustand";

import { useScreenLoad } from "@/hooks/use-screen-load";
import { useStores } from "@/hooks/use-stores";
import { getCacheEntry, type CacheEntry } from "@/store/cache-store";
import type { Resource } from "@/store/resources";

/** The resource is loading while it has neither `data` nor `failure`. */
export type ResourceState<Data> = CacheEntry<Data> & { reloadData: () => Promise<void> };

export function useResource<Data>(resource: Resource<Data>): ResourceState<Data> {
  const { cache } = useStores();
  const entry = useStore(cache.state, (state) => getCacheEntry(state, resource));
  useScreenLoad(resource.key, (signal) => void cache.loadResource(resource, { signal }));
  return { ...entry, reloadData: () => cache.loadResource(resource, { isForced: true }) };
}
