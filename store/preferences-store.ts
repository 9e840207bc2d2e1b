import { createStore, type StoreApi } from "zustand/vanilla";

import { getNextSeq } from "@/model/joined-party";
import { DEFAULT_PREFERENCES, type Preferences } from "@/model/preferences.model";
import { addRecentSearch } from "@/model/search-query";
import { runTransaction } from "@/services/database/database";
import { writePreferences } from "@/services/database/preferences-repository";
import type { StoreDependencies } from "@/store/store.model";

export type PreferencesStore = {
  state: StoreApi<Preferences>;
  updatePreferences: (update: Partial<Preferences>) => Promise<void>;
  recordSearch: (input: string) => Promise<void>;
  /** The `seq` for the next RSVP code from this installation. */
  getNextSeq: () => number;
  resetState: () => void;
};

export function createPreferencesStore(
  { services, database }: StoreDependencies,
  storedPreferences: Partial<Preferences>,
): PreferencesStore {
  const state = createStore<Preferences>(() => ({ ...createDefaults(), ...storedPreferences }));

  function createDefaults(): Preferences {
    return { ...DEFAULT_PREFERENCES, deviceId: services.createId() };
  }

  function commitUpdate(getUpdate: (current: Preferences) => Partial<Preferences>): Promise<void> {
    return database.runExclusive(async (connection) => {
      const update = getUpdate(state.getState());
      await runTransaction(connection, () => writePreferences(connection, update));
      state.setState(update);
    });
  }

  return {
    state,
    updatePreferences: (update) => commitUpdate(() => update),
    recordSearch: (input) =>
      commitUpdate(({ recentSearches }) => ({
        recentSearches: addRecentSearch(recentSearches, input),
      })),
    getNextSeq: () => getNextSeq(state.getState().lastSeq, services.getNow()),
    resetState: () => state.setState(createDefaults()),
  };
}
