import {
  createGuest,
  createUniqueGuestName,
  findGuestByDevice,
  findGuestByName,
  isGuestListFull,
  upsertGuest,
} from "@/model/guest-list";
import { getPartyState } from "@/model/party-state";
import type { Guest, HostedParty } from "@/model/party.model";
import type { RsvpPayload } from "@/model/qr-payload.model";
import type { NewReply, ScanContext, ScanResult } from "@/model/scan.model";

/** Applies the first matching row of the RSVP table in docs/codes.md. */
export function evaluateRsvpCode(payload: RsvpPayload, context: ScanContext): ScanResult {
  const party = context.parties.get(payload.partyId);
  if (party?.role !== "host") return { kind: "rejected", reason: "unknownParty" };

  const partyState = getPartyState(party, context.now);
  if (partyState !== "upcoming") return { kind: "rejected", reason: partyState };

  const deviceMatch = findGuestByDevice(party.guests, payload.deviceId);
  if (deviceMatch) {
    return isNewerCode(payload, deviceMatch)
      ? recordReply(party, deviceMatch, payload)
      : { kind: "alreadyRecorded", party, guest: deviceMatch };
  }

  const nameMatch = findGuestByName(party.guests, payload.name);
  if (!nameMatch) return recordNewGuest(party, payload.name, payload, context);

  const isFromAnotherDevice = nameMatch.deviceId !== null && payload.deviceId !== undefined;
  if (!isFromAnotherDevice || context.conflictResolution === "samePerson") {
    return recordReply(party, nameMatch, payload);
  }

  const uniqueName = createUniqueGuestName(party.guests, payload.name);
  if (context.conflictResolution === "addGuest") {
    return recordNewGuest(party, uniqueName, payload, context);
  }
  return {
    kind: "nameConflict",
    party,
    guest: nameMatch,
    reply: payload.rsvp,
    uniqueName: isGuestListFull(party.guests) ? null : uniqueName,
  };
}

function isNewerCode({ seq }: RsvpPayload, { replySeq }: Guest): boolean {
  return seq === undefined || replySeq === null || seq > replySeq;
}

function recordNewGuest(
  party: HostedParty,
  name: string,
  payload: RsvpPayload,
  context: ScanContext,
): ScanResult {
  if (isGuestListFull(party.guests)) return { kind: "rejected", reason: "guestListFull" };
  const newGuest = createGuest(context.newGuestId, name, context.now);
  return { ...recordReply(party, newGuest, payload), previousRsvp: null };
}

function recordReply(party: HostedParty, previousGuest: Guest, payload: RsvpPayload): NewReply {
  const guest: Guest = {
    ...previousGuest,
    rsvp: payload.rsvp,
    deviceId: payload.deviceId ?? previousGuest.deviceId,
    replySeq: payload.seq ?? previousGuest.replySeq,
    replyRevision: payload.rev ?? party.revision,
  };
  return {
    kind: "newReply",
    party: upsertGuest(party, guest),
    guest,
    previousRsvp: previousGuest.rsvp,
  };
}
