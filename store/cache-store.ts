import { createStore, type StoreApi } from "zustand/vanilla";

import type { AnimeSnapshot, RequestFailure } from "@/model/anime.model";
import {
  readCacheByteCount,
  readCachedSnapshot,
  readCacheEntry,
  writeCacheEntry,
  type CachedValue,
} from "@/services/database/cache-repository";
import { runTransaction, type SqlConnection } from "@/services/database/database";
import type { JikanClient, RequestOptions } from "@/services/jikan/jikan-client";
import { getRequestFailure } from "@/store/data-source";
import type { Resource } from "@/store/resources";
import { createSharedTasks } from "@/store/shared-tasks";
import type { StoreDependencies } from "@/store/store.model";

/** `failure` is the outcome of the latest request. Earlier `data` stays beside it. */
export type CacheEntry<Data> = Partial<CachedValue<Data>> & { failure?: RequestFailure };

export type CacheState = {
  entries: Record<string, CacheEntry<unknown>>;
  /** The latest snapshot of each anime in `entries`. */
  snapshotsById: Record<number, AnimeSnapshot>;
  isOffline: boolean;
  /** Increases when the cache is cleared, which makes the active screen load again. */
  resetCount: number;
};

/** `isForced` sends the request even when the entry is fresh or the phone reports no network. */
type LoadOptions = RequestOptions & { isForced?: boolean };

export type CacheStore = {
  state: StoreApi<CacheState>;
  /** Publishes the stored entry, then refreshes it when it is stale. Never rejects. */
  loadResource: <Data>(resource: Resource<Data>, options?: LoadOptions) => Promise<void>;
  /** Looks in every stored response, and sends no request. */
  findSnapshot: (malId: number) => Promise<AnimeSnapshot | undefined>;
  getByteCount: () => Promise<number | undefined>;
  setOffline: (isOffline: boolean) => void;
  /** Also aborts the running requests, so no response is written back. */
  resetState: () => void;
};

export function getCacheEntry<Data>(
  state: CacheState,
  resource: Resource<Data>,
): CacheEntry<Data> | undefined {
  // Only `loadResource` writes `entries`, and it stores a resource's own data under its key.
  return state.entries[resource.key] as CacheEntry<Data> | undefined;
}

export function createCacheStore(
  { services, database }: StoreDependencies,
  getClient: () => JikanClient,
): CacheStore {
  const state = createStore<CacheState>(() => ({
    entries: {},
    snapshotsById: {},
    isOffline: false,
    resetCount: 0,
  }));
  const loadTasks = createSharedTasks();

  /** The cache is optional: a failed read is a miss, and a failed write keeps the data in memory. */
  function tryQuery<Result>(
    runQuery: (connection: SqlConnection) => Promise<Result>,
  ): Promise<Result | undefined> {
    return database.runExclusive(runQuery).catch(() => undefined);
  }

  function publishSnapshots(snapshots: AnimeSnapshot[]): void {
    const snapshotsById = { ...state.getState().snapshotsById };
    for (const snapshot of snapshots) {
      const knownFetchedAt = snapshotsById[snapshot.malId]?.fetchedAt ?? "";
      if (snapshot.fetchedAt >= knownFetchedAt) snapshotsById[snapshot.malId] = snapshot;
    }
    state.setState({ snapshotsById });
  }

  function publishValue<Data>(resource: Resource<Data>, value: CachedValue<Data>): void {
    state.setState(({ entries }) => ({ entries: { ...entries, [resource.key]: value } }));
    publishSnapshots(resource.getSnapshots?.(value.data) ?? []);
  }

  function publishFailure(key: string, failure: RequestFailure | undefined): void {
    const { entries } = state.getState();
    if (entries[key]?.failure === failure) return;
    state.setState({ entries: { ...entries, [key]: { ...entries[key], failure } } });
  }

  /** An entry whose latest request failed is stale, so the next load retries it. */
  function isFresh<Data>(resource: Resource<Data>): boolean {
    const { fetchedAt, failure } = getCacheEntry(state.getState(), resource) ?? {};
    if (fetchedAt === undefined || failure !== undefined) return false;
    const ageMs = services.getNow().getTime() - Date.parse(fetchedAt);
    return ageMs >= 0 && ageMs < resource.lifetimeMs;
  }

  async function restoreEntry<Data>(resource: Resource<Data>, signal: AbortSignal): Promise<void> {
    if (getCacheEntry(state.getState(), resource)) return;
    const value = await tryQuery((connection) =>
      readCacheEntry(connection, resource.key, resource.schema),
    );
    if (value && !signal.aborted) publishValue(resource, value);
  }

  async function refreshEntry<Data>(
    resource: Resource<Data>,
    options: RequestOptions & { signal: AbortSignal },
  ): Promise<void> {
    const { signal } = options;
    publishFailure(resource.key, undefined);
    try {
      const data = await resource.fetchData(getClient(), options);
      if (signal.aborted) return;
      const value = { data, fetchedAt: services.getNow().toISOString() };
      publishValue(resource, value);
      await tryQuery(async (connection) => {
        // The cache can be cleared while this write waits for the connection.
        if (getCacheEntry(state.getState(), resource)?.data !== data) return;
        await runTransaction(connection, () => writeCacheEntry(connection, resource.key, value));
      });
    } catch (error) {
      if (signal.aborted) return;
      publishFailure(resource.key, getRequestFailure(error));
    }
  }

  return {
    state,

    loadResource: (resource, { isForced = false, priority, signal: callerSignal } = {}) =>
      loadTasks.runTask(
        resource.key,
        async (signal) => {
          await restoreEntry(resource, signal);
          if (signal.aborted || (!isForced && isFresh(resource))) return;
          if (!isForced && state.getState().isOffline) publishFailure(resource.key, "network");
          else await refreshEntry(resource, { signal, priority });
        },
        callerSignal,
      ),

    async findSnapshot(malId) {
      if (!state.getState().snapshotsById[malId]) {
        await tryQuery(async (connection) => {
          const snapshot = await readCachedSnapshot(connection, malId);
          if (snapshot) publishSnapshots([snapshot]);
        });
      }
      return state.getState().snapshotsById[malId];
    },

    getByteCount: () => tryQuery(readCacheByteCount),

    setOffline: (isOffline) => state.setState({ isOffline }),

    resetState() {
      loadTasks.abortAllTasks();
      state.setState(({ resetCount }) => ({
        entries: {},
        snapshotsById: {},
        resetCount: resetCount + 1,
      }));
    },
  };
}
