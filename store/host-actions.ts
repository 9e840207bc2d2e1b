import { reinviteGuest } from "@/model/guest-list";
import {
  createHostedParty,
  editHostedParty,
  validateAddedTitle,
  type AddTitleError,
} from "@/model/hosted-party";
import type { HostedParty, Party, PartyDetails, PartyTitle } from "@/model/party.model";
import type { Services } from "@/services/services.model";
import type { PartyCollection } from "@/store/party-collection";

export type HostActions = {
  /** Invites the guests of `previousPartyId`, when given. Does nothing if `partyId` is stored. */
  createParty: (partyId: string, details: PartyDetails, previousPartyId?: string) => Promise<void>;
  editParty: (partyId: string, details: PartyDetails) => Promise<void>;
  setCancelled: (partyId: string, isCancelled: boolean) => Promise<void>;
  addTitle: (partyId: string, title: PartyTitle) => Promise<AddTitleError | undefined>;
  markCodeShared: (partyId: string) => Promise<void>;
};

export function getHostedParty(parties: ReadonlyMap<string, Party>, partyId: string): HostedParty {
  const party = parties.get(partyId);
  if (party?.role !== "host") throw new Error(`partyId ${partyId} is not a hosted party`);
  return party;
}

export function createHostActions(collection: PartyCollection, services: Services): HostActions {
  const { createId, getNow } = services;

  function updateParty(
    partyId: string,
    getUpdatedParty: (party: HostedParty) => HostedParty,
  ): Promise<void> {
    return collection.runAction((parties, commitParty) =>
      commitParty(getUpdatedParty(getHostedParty(parties, partyId))),
    );
  }

  return {
    createParty: (partyId, details, previousPartyId) =>
      collection.runAction(async (parties, commitParty) => {
        if (parties.has(partyId)) return;
        const previousGuests = previousPartyId
          ? getHostedParty(parties, previousPartyId).guests
          : [];
        const guests = previousGuests.map((guest) => reinviteGuest(guest, createId(), getNow()));
        await commitParty(createHostedParty(partyId, details, guests, getNow()));
      }),

    editParty: (partyId, details) =>
      updateParty(partyId, (party) => editHostedParty(party, details, getNow())),

    setCancelled: (partyId, isCancelled) =>
      updateParty(partyId, (party) => editHostedParty(party, { isCancelled }, getNow())),

    addTitle: (partyId, title) =>
      collection.runAction(async (parties, commitParty) => {
        const party = getHostedParty(parties, partyId);
        const error = validateAddedTitle(party, title, getNow());
        if (error) return error;
        await commitParty(editHostedParty(party, { titles: [...party.titles, title] }, getNow()));
        return undefined;
      }),

    markCodeShared: (partyId) =>
      updateParty(partyId, (party) => ({ ...party, sharedRevision: party.revision })),
  };
}
