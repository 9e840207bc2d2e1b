import { deleteAllCacheEntries } from "@/services/database/cache-repository";
import { createDatabase, runTransaction } from "@/services/database/database";
import { DatabaseTooNewError, migrateDatabase } from "@/services/database/migrations";
import { deleteAllParties } from "@/services/database/party-repository";
import {
  deleteAllPreferences,
  readPreferences,
  writePreferences,
} from "@/services/database/preferences-repository";
import { deleteAllWatchlistItems } from "@/services/database/watchlist-repository";
import type { Services } from "@/services/services.model";
import { createCacheStore, type CacheStore } from "@/store/cache-store";
import { createDataSource, type DataSource } from "@/store/data-source";
import { createPartyStore, type PartyStore } from "@/store/party-store";
import { createPreferencesStore, type PreferencesStore } from "@/store/preferences-store";
import { createUiStore, type UiStore } from "@/store/ui-store";
import { createWatchlistStore, type WatchlistStore } from "@/store/watchlist-store";

export type StartupFailure = "databaseTooNew" | "databaseUnavailable";

/** The stores, and the actions that span several of them. */
export type Stores = {
  cache: CacheStore;
  parties: PartyStore;
  preferences: PreferencesStore;
  ui: UiStore;
  watchlist: WatchlistStore;
  testDataSource: DataSource["testServer"];
  /** Also clears the response cache. `null` selects the entry point's default. */
  selectDataSource: (jikanBaseUrl: string | null) => Promise<void>;
  clearCache: () => Promise<void>;
  eraseAllData: () => Promise<void>;
};

export function getStartupFailure(error: unknown): StartupFailure {
  return error instanceof DatabaseTooNewError ? "databaseTooNew" : "databaseUnavailable";
}

/** Opens and migrates the database, and reads only the preferences. */
export async function openStores(services: Services): Promise<Stores> {
  const database = createDatabase(await services.openDatabase());
  await database.runExclusive(migrateDatabase);

  const dependencies = { services, database };
  const preferences = createPreferencesStore(
    dependencies,
    await database.runExclusive(readPreferences),
  );
  const dataSource = createDataSource(services, preferences);
  const stores = {
    cache: createCacheStore(dependencies, dataSource.getClient),
    parties: createPartyStore(dependencies, preferences),
    preferences,
    ui: createUiStore(),
    watchlist: createWatchlistStore(dependencies),
  };

  return {
    ...stores,
    testDataSource: dataSource.testServer,

    selectDataSource: (jikanBaseUrl) =>
      database.runExclusive(async (connection) => {
        await runTransaction(connection, async () => {
          await writePreferences(connection, { jikanBaseUrl });
          await deleteAllCacheEntries(connection);
        });
        preferences.state.setState({ jikanBaseUrl });
        stores.cache.resetState();
      }),

    async clearCache() {
      await services.clearImageCache();
      await database.runExclusive(async (connection) => {
        await runTransaction(connection, () => deleteAllCacheEntries(connection));
        stores.cache.resetState();
      });
    },

    async eraseAllData() {
      await services.clearImageCache();
      await database.runExclusive(async (connection) => {
        await runTransaction(connection, async () => {
          await deleteAllParties(connection);
          await deleteAllWatchlistItems(connection);
          await deleteAllPreferences(connection);
          await deleteAllCacheEntries(connection);
        });
        for (const store of Object.values(stores)) store.resetState();
      });
    },
  };
}
