import { addMinutes } from "date-fns/addMinutes";

import type { Invitation, Party, PartyDetails, PartyState } from "@/model/party.model";

export function getPartyEnd(party: PartyDetails): Date {
  return addMinutes(party.startsAt, party.durationMin);
}

function hasPartyEnded(party: PartyDetails, now: Date): boolean {
  return now > getPartyEnd(party);
}

/** The state is never stored. Cancellation takes priority over the clock. */
export function getPartyState(party: Invitation, now: Date): PartyState {
  if (party.isCancelled) return "cancelled";
  return hasPartyEnded(party, now) ? "past" : "upcoming";
}

export function isPartyInProgress(party: Invitation, now: Date): boolean {
  return getPartyState(party, now) === "upcoming" && now >= new Date(party.startsAt);
}

/** `upcoming` is soonest first and `past` latest first. A cancelled party stays at its date. */
export function groupPartiesByTime(
  parties: Party[],
  now: Date,
): { upcoming: Party[]; past: Party[] } {
  const sortedParties = [...parties].sort(
    (left, right) => Date.parse(left.startsAt) - Date.parse(right.startsAt),
  );
  return {
    upcoming: sortedParties.filter((party) => !hasPartyEnded(party, now)),
    past: sortedParties.filter((party) => hasPartyEnded(party, now)).reverse(),
  };
}
