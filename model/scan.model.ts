import type { Guest, HostedParty, JoinedParty, Party, Reply, Rsvp } from "@/model/party.model";
import type { PartyPayload } from "@/model/qr-payload.model";

export type ScanRejection =
  | "invalid"
  | "unsupportedVersion"
  | "multipleCodes"
  | "inputTooLong"
  | "unknownParty"
  | "cancelled"
  | "past"
  | "guestListFull";

/** The host's answer when a reply has the name of a guest with another `deviceId`. */
export type ConflictResolution = "samePerson" | "addGuest";

export type ScanContext = {
  parties: ReadonlyMap<string, Party>;
  now: Date;
  /** The id of a guest that the scan adds. */
  newGuestId: string;
  /** The `mySeq` of a joined party that the scan updates. */
  nextSeq: number;
  conflictResolution?: ConflictResolution;
};

export type NameConflict = {
  kind: "nameConflict";
  party: HostedParty;
  guest: Guest;
  reply: Reply;
  /** `null` when the guest list is full. */
  uniqueName: string | null;
};

export type NewReply = {
  kind: "newReply";
  party: HostedParty;
  guest: Guest;
  /** `null` when the scan adds the guest. */
  previousRsvp: Rsvp | null;
};

/** A valid code that holds nothing new. */
export type UnchangedScan =
  | { kind: "ownParty" | "upToDate"; party: Party }
  | { kind: "alreadyRecorded"; party: HostedParty; guest: Guest };

/** In `partyUpdate` and `newReply`, `party` is the version to store. No other result writes. */
export type ScanResult =
  | { kind: "rejected"; reason: ScanRejection }
  | { kind: "invitation"; payload: PartyPayload }
  | { kind: "partyUpdate"; party: JoinedParty; previousParty: JoinedParty }
  | UnchangedScan
  | NewReply
  | NameConflict;
