import * as v from "valibot";

import { animeSnapshotSchema, type AnimeSnapshot } from "@/model/anime.model";
import type { SqlConnection } from "@/services/database/database";

const MAX_CACHE_BYTE_COUNT = 20_000_000;

export type CachedValue<Data> = { data: Data; fetchedAt: string };

const snapshotContainerSchema = v.union([
  animeSnapshotSchema,
  v.object({ items: v.array(animeSnapshotSchema) }),
]);

/** An entry that is not JSON or does not match `schema` is a miss. */
export async function readCacheEntry<Data>(
  connection: SqlConnection,
  key: string,
  schema: v.GenericSchema<unknown, Data>,
): Promise<CachedValue<Data> | undefined> {
  const [row] = await connection.getAllAsync<{ json: string; fetched_at: string }>(
    "SELECT json, fetched_at FROM cache_entries WHERE key = ?",
    [key],
  );
  if (!row || Number.isNaN(Date.parse(row.fetched_at))) return undefined;

  const data = parseEntry(row.json, schema);
  return data === undefined ? undefined : { data, fetchedAt: row.fetched_at };
}

/** Finds the newest snapshot of `malId` in any cached detail, list or search page. */
export async function readCachedSnapshot(
  connection: SqlConnection,
  malId: number,
): Promise<AnimeSnapshot | undefined> {
  const [row] = await connection.getAllAsync<{ json: string }>(
    "SELECT json FROM cache_entries WHERE instr(json, ?) ORDER BY fetched_at DESC LIMIT 1",
    [`"malId":${malId},`],
  );
  const data = row && parseEntry(row.json, snapshotContainerSchema);
  return data && "items" in data ? data.items.find((item) => item.malId === malId) : data;
}

/** Stores `value`, then evicts the oldest entries beyond `MAX_CACHE_BYTE_COUNT`. */
export async function writeCacheEntry(
  connection: SqlConnection,
  key: string,
  value: CachedValue<unknown>,
): Promise<void> {
  await connection.runAsync(
    `INSERT OR REPLACE INTO cache_entries (key, fetched_at, json, byte_count)
     VALUES (?1, ?2, ?3, length(CAST(?3 AS BLOB)))`,
    [key, value.fetchedAt, JSON.stringify(value.data)],
  );
  await connection.runAsync(
    `DELETE FROM cache_entries WHERE rowid IN (
       SELECT rowid FROM (
         SELECT rowid, sum(byte_count) OVER (ORDER BY fetched_at DESC, rowid DESC) AS running_total
         FROM cache_entries
       ) WHERE running_total > ?
     )`,
    [MAX_CACHE_BYTE_COUNT],
  );
}

export async function readCacheByteCount(connection: SqlConnection): Promise<number> {
  const [row] = await connection.getAllAsync<{ byte_count: number }>(
    "SELECT total(byte_count) AS byte_count FROM cache_entries",
    [],
  );
  return row?.byte_count ?? 0;
}

export async function deleteAllCacheEntries(connection: SqlConnection): Promise<void> {
  await connection.runAsync("DELETE FROM cache_entries", []);
}

function parseEntry<Data>(json: string, schema: v.GenericSchema<unknown, Data>): Data | undefined {
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), json);
  return result.success ? result.output : undefined;
}
