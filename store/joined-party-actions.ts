import { changeMyReply, createJoinedParty, type MyReply } from "@/model/joined-party";
import { completeTitles } from "@/model/party-titles";
import type { Invitation, PartyTitle } from "@/model/party.model";
import type { Services } from "@/services/services.model";
import type { PartyCollection } from "@/store/party-collection";
import type { PreferencesStore } from "@/store/preferences-store";

export type JoinedPartyActions = {
  /** Does nothing if the party is already stored. */
  joinParty: (invitation: Invitation, reply: MyReply) => Promise<void>;
  changeReply: (partyId: string, change: Partial<MyReply>) => Promise<void>;
  /** Stores the poster and full title from `source`. Does nothing once the party or title is gone. */
  completePartyTitle: (partyId: string, source: PartyTitle) => Promise<void>;
};

export function createJoinedPartyActions(
  collection: PartyCollection,
  { getNow }: Services,
  { getNextSeq }: PreferencesStore,
): JoinedPartyActions {
  return {
    joinParty: (invitation, reply) =>
      collection.runAction(async (parties, commitParty) => {
        if (parties.has(invitation.id)) return;
        await commitParty(createJoinedParty(invitation, reply, getNextSeq(), getNow()));
      }),

    changeReply: (partyId, change) =>
      collection.runAction(async (parties, commitParty) => {
        const party = parties.get(partyId);
        if (party?.role !== "guest") throw new Error(`partyId ${partyId} is not a joined party`);
        await commitParty(changeMyReply(party, change, getNextSeq()));
      }),

    completePartyTitle: (partyId, source) =>
      collection.runAction(async (parties, commitParty) => {
        const party = parties.get(partyId);
        if (!party) return;
        const titles = completeTitles(party.titles, [source]);
        if (JSON.stringify(titles) !== JSON.stringify(party.titles)) {
          await commitParty({ ...party, titles });
        }
      }),
  };
}
