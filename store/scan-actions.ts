import type { Party } from "@/model/party.model";
import { evaluateScan } from "@/model/scan";
import type { ConflictResolution, ScanContext, ScanResult } from "@/model/scan.model";
import type { Services } from "@/services/services.model";
import type { PartyCollection } from "@/store/party-collection";
import type { PreferencesStore } from "@/store/preferences-store";

export type ScanActions = {
  /** Evaluates `text` and writes nothing. */
  previewScan: (text: string) => Promise<ScanResult>;
  /** Evaluates `text`, and stores a party update or a reply. */
  applyScan: (text: string, conflictResolution?: ConflictResolution) => Promise<ScanResult>;
};

export function createScanActions(
  collection: PartyCollection,
  services: Services,
  preferences: PreferencesStore,
): ScanActions {
  function createContext(parties: ReadonlyMap<string, Party>): ScanContext {
    const now = services.getNow();
    const nextSeq = preferences.getNextSeq();
    return { parties, now, nextSeq, newGuestId: services.createId() };
  }

  return {
    previewScan: (text) =>
      collection.runAction(async (parties) => evaluateScan(text, createContext(parties))),

    applyScan: (text, conflictResolution) =>
      collection.runAction(async (parties, commitParty) => {
        const result = evaluateScan(text, { ...createContext(parties), conflictResolution });
        if (result.kind === "partyUpdate" || result.kind === "newReply") {
          await commitParty(result.party);
        }
        return result;
      }),
  };
}
