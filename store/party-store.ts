import { createGuestListActions, type GuestListActions } from "@/store/guest-list-actions";
import { createHostActions, type HostActions } from "@/store/host-actions";
import { createJoinedPartyActions, type JoinedPartyActions } from "@/store/joined-party-actions";
import { createPartyCollection, type PartyCollection } from "@/store/party-collection";
import type { PreferencesStore } from "@/store/preferences-store";
import { createScanActions, type ScanActions } from "@/store/scan-actions";
import type { StoreDependencies } from "@/store/store.model";

/** A validation failure resolves to an error value. A failed write rejects and changes nothing. */
export type PartyStore = Omit<PartyCollection, "runAction"> &
  HostActions &
  GuestListActions &
  JoinedPartyActions &
  ScanActions;

export function createPartyStore(
  { services, database }: StoreDependencies,
  preferences: PreferencesStore,
): PartyStore {
  const collection = createPartyCollection(database, preferences);
  return {
    ...collection,
    ...createHostActions(collection, services),
    ...createGuestListActions(collection, services),
    ...createJoinedPartyActions(collection, services, preferences),
    ...createScanActions(collection, services, preferences),
  };
}
