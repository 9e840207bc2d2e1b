import type { AnimeSnapshot } from "@/model/anime.model";
import type { WatchlistItem, WatchStatus } from "@/model/watchlist.model";
import { upsertRow, type SqlConnection } from "@/services/database/database";

type ItemRow = {
  mal_id: number;
  status: WatchStatus;
  watched_episode_count: number;
  is_unavailable: number;
  added_at: string;
  updated_at: string;
};

export async function readWatchlistItems(connection: SqlConnection): Promise<WatchlistItem[]> {
  const rows = await connection.getAllAsync<ItemRow & { json: string }>(
    "SELECT * FROM watchlist_items JOIN watchlist_snapshots USING (mal_id)",
    [],
  );
  return rows.map((row) => ({
    malId: row.mal_id,
    snapshot: JSON.parse(row.json) as AnimeSnapshot,
    status: row.status,
    watchedEpisodeCount: row.watched_episode_count,
    isUnavailable: row.is_unavailable === 1,
    addedAt: row.added_at,
    updatedAt: row.updated_at,
  }));
}

/** The snapshot has its own row, which is written only when it is not the one in `storedItem`. */
export async function writeWatchlistItem(
  connection: SqlConnection,
  item: WatchlistItem,
  storedItem?: WatchlistItem,
): Promise<void> {
  const itemRow: ItemRow = {
    mal_id: item.malId,
    status: item.status,
    watched_episode_count: item.watchedEpisodeCount,
    is_unavailable: Number(item.isUnavailable),
    added_at: item.addedAt,
    updated_at: item.updatedAt,
  };
  await upsertRow(connection, "watchlist_items", "mal_id", itemRow);

  if (item.snapshot !== storedItem?.snapshot) {
    const snapshotRow = { mal_id: item.malId, json: JSON.stringify(item.snapshot) };
    await upsertRow(connection, "watchlist_snapshots", "mal_id", snapshotRow);
  }
}

export async function deleteWatchlistItem(connection: SqlConnection, malId: number): Promise<void> {
  await connection.runAsync("DELETE FROM watchlist_items WHERE mal_id = ?", [malId]);
}

export async function deleteAllWatchlistItems(connection: SqlConnection): Promise<void> {
  await connection.runAsync("DELETE FROM watchlist_items", []);
}
