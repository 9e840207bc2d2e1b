import type { AnimeSnapshot } from "@/model/anime.model";
import { getCacheEntry } from "@/store/cache-store";
import { getDetailResource } from "@/store/resources";
import type { Stores } from "@/store/stores";

/** Reports what the phone already has first, then fetches the rest one by one at low priority. */
export async function findSnapshots(
  { cache, watchlist }: Stores,
  malIds: number[],
  signal: AbortSignal,
  onFound: (snapshot: AnimeSnapshot) => void,
): Promise<void> {
  await watchlist.loadItems();

  const unknownMalIds: number[] = [];
  for (const malId of malIds) {
    const savedSnapshot = watchlist.state.getState().itemsById.get(malId)?.snapshot;
    // A title that was saved offline from a party has no poster yet.
    const snapshot = savedSnapshot?.imageUrl ? savedSnapshot : await cache.findSnapshot(malId);
    if (signal.aborted) return;
    if (snapshot) onFound(snapshot);
    else unknownMalIds.push(malId);
  }

  for (const resource of unknownMalIds.map(getDetailResource)) {
    await cache.loadResource(resource, { signal, priority: "background" });
    if (signal.aborted) return;
    const snapshot = getCacheEntry(cache.state.getState(), resource)?.data;
    if (snapshot) onFound(snapshot);
  }
}
