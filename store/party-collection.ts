import { createStore, type StoreApi } from "zustand/vanilla";

import type { Party } from "@/model/party.model";
import type { Preferences } from "@/model/preferences.model";
import { runTransaction, type Database, type SqlConnection } from "@/services/database/database";
import { deletePartyRows, readParties, writeParty } from "@/services/database/party-repository";
import { writePreferences } from "@/services/database/preferences-repository";
import type { PreferencesStore } from "@/store/preferences-store";
import type { LoadStatus } from "@/store/store.model";

type PartiesById = ReadonlyMap<string, Party>;

export type PartiesState = { loadStatus: LoadStatus; parties: PartiesById };

type PartyAction<Result> = (
  parties: PartiesById,
  commitParty: (party: Party) => Promise<void>,
) => Promise<Result>;

export type PartyCollection = {
  state: StoreApi<PartiesState>;
  loadParties: () => Promise<void>;
  /** Runs `action` on the current parties, with no other action in between. */
  runAction: <Result>(action: PartyAction<Result>) => Promise<Result>;
  deleteParty: (partyId: string) => Promise<void>;
  resetState: () => void;
};

/** Keeps the parties in memory equal to the database. They are read on first use. */
export function createPartyCollection(
  database: Database,
  preferences: PreferencesStore,
): PartyCollection {
  const state = createStore<PartiesState>(() => ({ loadStatus: "loading", parties: new Map() }));

  async function getParties(connection: SqlConnection): Promise<PartiesById> {
    if (state.getState().loadStatus !== "loaded") {
      const storedParties = await readParties(connection);
      const parties = new Map(storedParties.map((party) => [party.id, party]));
      state.setState({ loadStatus: "loaded", parties });
    }
    return state.getState().parties;
  }

  async function commitParty(connection: SqlConnection, party: Party): Promise<void> {
    const { parties } = state.getState();
    const storedParty = parties.get(party.id);
    if (party === storedParty) return;

    const preferenceUpdate = getReplyPreferences(party, preferences.state.getState());
    await runTransaction(connection, async () => {
      await writeParty(connection, party, storedParty);
      await writePreferences(connection, preferenceUpdate);
    });
    preferences.state.setState(preferenceUpdate);
    state.setState({ parties: new Map(parties).set(party.id, party) });
  }

  return {
    state,

    async loadParties() {
      try {
        await database.runExclusive(getParties);
      } catch {
        state.setState({ loadStatus: "failed" });
      }
    },

    runAction: (action) =>
      database.runExclusive(async (connection) =>
        action(await getParties(connection), (party) => commitParty(connection, party)),
      ),

    deleteParty: (partyId) =>
      database.runExclusive(async (connection) => {
        const parties = new Map(await getParties(connection));
        await runTransaction(connection, () => deletePartyRows(connection, partyId));
        parties.delete(partyId);
        state.setState({ parties });
      }),

    resetState: () => state.setState({ loadStatus: "loaded", parties: new Map() }),
  };
}

/** The `deviceId`, `seq` and name of a new reply outlive its party, so they are preferences. */
function getReplyPreferences(
  party: Party,
  { deviceId, lastSeq }: Preferences,
): Partial<Preferences> {
  if (party.role !== "guest" || party.mySeq <= lastSeq) return {};
  return { deviceId, lastSeq: party.mySeq, guestName: party.myName };
}
