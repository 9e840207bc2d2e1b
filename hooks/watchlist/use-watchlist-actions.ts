import { useServices } from "@/hooks/use-services";
import { useStores } from "@/hooks/use-stores";
import { useToasts } from "@/hooks/use-toasts";
import { useWatchlistState } from "@/hooks/watchlist/use-watchlist-state";
import { getDisplayTitle } from "@/model/anime";
import type { AnimeSnapshot } from "@/model/anime.model";

type WatchlistActions = {
  addItem: (anime: AnimeSnapshot) => void;
  /** Offers Undo. */
  removeItem: (malId: number) => Promise<void>;
  cycleStatus: (malId: number) => void;
  incrementWatchedEpisodes: (malId: number) => void;
};

export function useWatchlistActions(): WatchlistActions {
  const { playHaptic } = useServices();
  const { watchlist } = useStores();
  const { offerUndo, reportFailure } = useToasts();

  function reportWriteResult(write: Promise<unknown>): Promise<void> {
    return reportFailure(write.then(() => playHaptic("selection")));
  }

  async function removeWithUndo(malId: number): Promise<void> {
    const item = await watchlist.removeItem(malId);
    if (item) offerUndo(getDisplayTitle(item.snapshot), () => watchlist.restoreItem(item));
  }

  return {
    addItem: (anime) => reportWriteResult(watchlist.addItem(anime)),
    removeItem: (malId) => reportWriteResult(removeWithUndo(malId)),
    cycleStatus: (malId) => reportWriteResult(watchlist.cycleStatus(malId)),
    incrementWatchedEpisodes: (malId) =>
      reportWriteResult(watchlist.incrementWatchedEpisodes(malId)),
  };
}

export function useWatchlistToggle(anime: AnimeSnapshot): {
  isSaved: boolean;
  toggleSaved: () => void;
} {
  const { addItem, removeItem } = useWatchlistActions();
  const isSaved = useWatchlistState((state) => state.itemsById.has(anime.malId));
  return { isSaved, toggleSaved: () => (isSaved ? removeItem(anime.malId) : addItem(anime)) };
}
