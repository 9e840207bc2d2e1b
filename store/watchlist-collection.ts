import { createStore, type StoreApi } from "zustand/vanilla";

import type { WatchlistItem, WatchStatus } from "@/model/watchlist.model";
import { runTransaction, type Database, type SqlConnection } from "@/services/database/database";
import {
  deleteWatchlistItem,
  readWatchlistItems,
  writeWatchlistItem,
} from "@/services/database/watchlist-repository";
import type { LoadStatus } from "@/store/store.model";

export type WatchlistState = {
  loadStatus: LoadStatus;
  /** Updated in place, so one change costs the same at any size. Select an item, not the map. */
  itemsById: ReadonlyMap<number, WatchlistItem>;
  /**
   * The input of `sortItems` and `filterItems`. A progress change leaves it as it is, so a row
   * keeps its index and stays under a status filter until `relistItems`.
   */
  listedItems: WatchlistItem[];
};

/** `undefined` stands for an item that is not stored. */
type ItemUpdater = (storedItem: WatchlistItem | undefined) => WatchlistItem | undefined;

export type WatchlistCollection = {
  state: StoreApi<WatchlistState>;
  loadItems: () => Promise<void>;
  /** Stores what `updateItem` returns. Resolves to the item that was stored before. */
  replaceItem: (malId: number, updateItem: ItemUpdater) => Promise<WatchlistItem | undefined>;
  relistItems: () => void;
  resetState: () => void;
};

/** Keeps the watchlist in memory equal to the database. It is read on first use. */
export function createWatchlistCollection(database: Database): WatchlistCollection {
  const itemsById = new Map<number, WatchlistItem>();
  /** The status under which an item is still listed after its status changed. */
  const listedStatuses = new Map<number, WatchStatus>();
  const state = createStore<WatchlistState>(() => ({
    loadStatus: "loading",
    itemsById,
    listedItems: [],
  }));

  function publishList(): void {
    const listedItems = [...itemsById.values()].map((item) => {
      const listedStatus = listedStatuses.get(item.malId);
      return listedStatus ? { ...item, status: listedStatus } : item;
    });
    state.setState({ loadStatus: "loaded", listedItems });
  }

  function publishItem(item: WatchlistItem, previousItem: WatchlistItem | undefined): void {
    itemsById.set(item.malId, item);
    const isSameEntry =
      item.snapshot === previousItem?.snapshot && item.addedAt === previousItem.addedAt;
    if (!isSameEntry) return publishList();

    if (!listedStatuses.has(item.malId)) listedStatuses.set(item.malId, previousItem.status);
    state.setState({ itemsById });
  }

  async function ensureLoaded(connection: SqlConnection): Promise<void> {
    if (state.getState().loadStatus === "loaded") return;
    for (const item of await readWatchlistItems(connection)) itemsById.set(item.malId, item);
    publishList();
  }

  return {
    state,

    async loadItems() {
      try {
        await database.runExclusive(ensureLoaded);
      } catch {
        state.setState({ loadStatus: "failed" });
      }
    },

    replaceItem: (malId, updateItem) =>
      database.runExclusive(async (connection) => {
        await ensureLoaded(connection);
        const storedItem = itemsById.get(malId);
        const item = updateItem(storedItem);
        if (item === storedItem) return storedItem;

        if (item) {
          await runTransaction(connection, () => writeWatchlistItem(connection, item, storedItem));
          publishItem(item, storedItem);
        } else {
          await runTransaction(connection, () => deleteWatchlistItem(connection, malId));
          itemsById.delete(malId);
          publishList();
        }
        return storedItem;
      }),

    relistItems() {
      if (listedStatuses.size === 0) return;
      listedStatuses.clear();
      publishList();
    },

    resetState() {
      itemsById.clear();
      listedStatuses.clear();
      publishList();
    },
  };
}
