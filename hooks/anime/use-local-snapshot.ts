import { useEffect } from "react";
import { useStore } from "zustand";

import { useStores } from "@/hooks/use-stores";
import { useWatchlistState } from "@/hooks/watchlist/use-watchlist-state";
import type { AnimeSnapshot } from "@/model/anime.model";
import { createPartialSnapshot } from "@/model/party-titles";

/** What the cache, the watchlist or a party already holds about an anime. Sends no request. */
export function useLocalSnapshot(malId: number): AnimeSnapshot | undefined {
  const { cache, parties } = useStores();
  const cachedSnapshot = useStore(cache.state, (state) => state.snapshotsById[malId]);
  const savedSnapshot = useWatchlistState((state) => state.itemsById.get(malId)?.snapshot);
  const partiesById = useStore(parties.state, (state) => state.parties);

  useEffect(() => {
    void cache.findSnapshot(malId);
  }, [cache, malId]);

  const snapshot = cachedSnapshot ?? savedSnapshot;
  if (snapshot) return snapshot;

  const partyTitle = [...partiesById.values()]
    .flatMap(({ titles }) => titles)
    .find((title) => title.malId === malId);
  return partyTitle && createPartialSnapshot(malId, partyTitle);
}
