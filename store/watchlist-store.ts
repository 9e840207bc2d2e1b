import type { AnimeSnapshot } from "@/model/anime.model";
import {
  createWatchlistItem,
  cycleStatus,
  incrementWatchedEpisodes,
  setWatchedEpisodes,
} from "@/model/watchlist-item";
import type { WatchlistItem, WatchProgress } from "@/model/watchlist.model";
import type { StoreDependencies } from "@/store/store.model";
import { createWatchlistCollection, type WatchlistCollection } from "@/store/watchlist-collection";

/** Resolves to the item that was stored before the action. A failed write rejects. */
type PreviousItem = Promise<WatchlistItem | undefined>;

export type WatchlistStore = Omit<WatchlistCollection, "replaceItem"> & {
  addItem: (snapshot: AnimeSnapshot) => PreviousItem;
  removeItem: (malId: number) => PreviousItem;
  /** Replaces an item that was saved again after `item` was removed. */
  restoreItem: (item: WatchlistItem) => PreviousItem;
  cycleStatus: (malId: number) => PreviousItem;
  incrementWatchedEpisodes: (malId: number) => PreviousItem;
  setWatchedEpisodes: (malId: number, count: number) => PreviousItem;
  /** Stores `snapshot` when its anime is saved with an older one, and clears `isUnavailable`. */
  refreshSnapshot: (snapshot: AnimeSnapshot) => PreviousItem;
  markUnavailable: (malId: number) => PreviousItem;
};

export function createWatchlistStore({ services, database }: StoreDependencies): WatchlistStore {
  const { replaceItem, ...collection } = createWatchlistCollection(database);

  function updateProgress(
    malId: number,
    getProgress: (item: WatchlistItem) => WatchProgress,
  ): PreviousItem {
    return replaceItem(
      malId,
      (item) =>
        item && { ...item, ...getProgress(item), updatedAt: services.getNow().toISOString() },
    );
  }

  return {
    ...collection,
    addItem: (snapshot) =>
      replaceItem(
        snapshot.malId,
        (item) => item ?? createWatchlistItem(snapshot, services.getNow()),
      ),
    removeItem: (malId) => replaceItem(malId, () => undefined),
    restoreItem: (item) => replaceItem(item.malId, () => item),
    cycleStatus: (malId) => updateProgress(malId, cycleStatus),
    incrementWatchedEpisodes: (malId) => updateProgress(malId, incrementWatchedEpisodes),
    setWatchedEpisodes: (malId, count) =>
      updateProgress(malId, (item) => setWatchedEpisodes(item, count)),
    refreshSnapshot: (snapshot) =>
      replaceItem(snapshot.malId, (item) =>
        item && snapshot.fetchedAt > item.snapshot.fetchedAt
          ? { ...item, snapshot, isUnavailable: false }
          : item,
      ),
    markUnavailable: (malId) =>
      replaceItem(malId, (item) =>
        item?.isUnavailable === false ? { ...item, isUnavailable: true } : item,
      ),
  };
}
