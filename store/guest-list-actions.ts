import { createGuest, upsertGuest, validateGuest, type GuestError } from "@/model/guest-list";
import type { Guest, HostedParty, Rsvp } from "@/model/party.model";
import { collapseWhitespace } from "@/model/text";
import type { Services } from "@/services/services.model";
import { getHostedParty } from "@/store/host-actions";
import type { PartyCollection } from "@/store/party-collection";

type GuestResult = Promise<GuestError | undefined>;

export type GuestListActions = {
  addGuest: (partyId: string, name: string) => GuestResult;
  renameGuest: (partyId: string, guestId: string, name: string) => GuestResult;
  setGuestRsvp: (partyId: string, guestId: string, rsvp: Rsvp) => GuestResult;
  /** Resolves to the removed guest, for `restoreGuest`. */
  removeGuest: (partyId: string, guestId: string) => Promise<Guest>;
  restoreGuest: (partyId: string, guest: Guest) => GuestResult;
};

export function createGuestListActions(
  collection: PartyCollection,
  services: Services,
): GuestListActions {
  function saveGuest(partyId: string, buildGuest: (party: HostedParty) => Guest): GuestResult {
    return collection.runAction(async (parties, commitParty) => {
      const party = getHostedParty(parties, partyId);
      const guest = buildGuest(party);
      const error = validateGuest(party.guests, guest);
      if (!error) await commitParty(upsertGuest(party, guest));
      return error;
    });
  }

  return {
    addGuest: (partyId, name) =>
      saveGuest(partyId, () => createGuest(services.createId(), name, services.getNow())),

    renameGuest: (partyId, guestId, name) =>
      saveGuest(partyId, (party) => ({
        ...getGuest(party, guestId),
        name: collapseWhitespace(name),
      })),

    setGuestRsvp: (partyId, guestId, rsvp) =>
      saveGuest(partyId, (party) => ({
        ...getGuest(party, guestId),
        rsvp,
        replyRevision: party.revision,
      })),

    removeGuest: (partyId, guestId) =>
      collection.runAction(async (parties, commitParty) => {
        const party = getHostedParty(parties, partyId);
        const removedGuest = getGuest(party, guestId);
        await commitParty({ ...party, guests: party.guests.filter(({ id }) => id !== guestId) });
        return removedGuest;
      }),

    restoreGuest: (partyId, guest) => saveGuest(partyId, () => guest),
  };
}

function getGuest(party: HostedParty, guestId: string): Guest {
  const guest = party.guests.find(({ id }) => id === guestId);
  if (!guest) throw new Error(`guestId ${guestId} is not a guest of party ${party.id}`);
  return guest;
}
