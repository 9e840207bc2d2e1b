import { getUnixTime } from "date-fns/getUnixTime";

import { completeTitles } from "@/model/party-titles";
import type { Invitation, JoinedParty } from "@/model/party.model";
import { collapseWhitespace } from "@/model/text";

export type MyReply = Pick<JoinedParty, "myName" | "myRsvp">;

/** Always increases, also when the clock is set back. */
export function getNextSeq(previousSeq: number, now: Date): number {
  return Math.max(previousSeq + 1, getUnixTime(now));
}

export function createJoinedParty(
  invitation: Invitation,
  reply: MyReply,
  nextSeq: number,
  now: Date,
): JoinedParty {
  return {
    ...invitation,
    role: "guest",
    myName: collapseWhitespace(reply.myName),
    myRsvp: reply.myRsvp,
    mySeq: nextSeq,
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
  };
}

/** Returns `party` itself when neither the name nor the reply changes. */
export function changeMyReply(
  party: JoinedParty,
  change: Partial<MyReply>,
  nextSeq: number,
): JoinedParty {
  const myName = collapseWhitespace(change.myName ?? party.myName);
  const myRsvp = change.myRsvp ?? party.myRsvp;
  if (myName === party.myName && myRsvp === party.myRsvp) return party;
  return { ...party, myName, myRsvp, mySeq: nextSeq };
}

/** Keeps the guest's reply, and the posters and full titles already known for each `malId`. */
export function applyPartyUpdate(
  party: JoinedParty,
  invitation: Invitation,
  nextSeq: number,
  now: Date,
): JoinedParty {
  const titles = completeTitles(invitation.titles, party.titles);
  return { ...party, ...invitation, titles, mySeq: nextSeq, updatedAt: now.toISOString() };
}
