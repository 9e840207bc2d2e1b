import { parseISO } from "date-fns/parseISO";

import {
  PARTY_LIMITS,
  type Invitation,
  type JoinedParty,
  type PartyDetails,
  type PartyTitle,
} from "@/model/party.model";
import { encodeQrText } from "@/model/qr-codec";
import {
  QR_FORMAT_VERSION,
  type PartyPayload,
  type RsvpPayload,
  type TitleEntry,
} from "@/model/qr-payload.model";
import { cleanText, countCodePoints, truncateText } from "@/model/text";

/** Exclusive. The QR text is ASCII, so its length is its size in bytes. */
const QR_TEXT_BYTE_LIMIT = 1200;
const MIN_TRUNCATED_TITLE_LENGTH = 12;

/** Sizes are measured with these values, so a saved party still fits once it is cancelled. */
const LARGEST_ENVELOPE = {
  id: "00000000-0000-0000-0000-000000000000",
  revision: 999_999,
  isCancelled: true,
};

/** Returns the longest title length at which the code fits, or `null` when none does. */
export function findMaxTitleLength(details: PartyDetails): number | null {
  let upperBound: number = PARTY_LIMITS.title.max;
  if (fitsInCode(details, upperBound)) return upperBound;

  // An ellipsis takes three bytes, so the code can fit at a title's full length and not below it.
  const titleLengths = details.titles.map(({ title }) => countCodePoints(title));
  const fittingLengths = [MIN_TRUNCATED_TITLE_LENGTH, ...titleLengths].filter(
    (length) => length >= MIN_TRUNCATED_TITLE_LENGTH && fitsInCode(details, length),
  );
  if (fittingLengths.length === 0) return null;

  // Binary search: the code fits at `lowerBound` and does not fit at `upperBound`.
  let lowerBound = Math.max(...fittingLengths);
  while (upperBound - lowerBound > 1) {
    const midpoint = Math.floor((lowerBound + upperBound) / 2);
    if (fitsInCode(details, midpoint)) lowerBound = midpoint;
    else upperBound = midpoint;
  }
  return lowerBound;
}

export function createPartyPayload(invitation: Invitation): PartyPayload {
  return buildPayload(invitation, findMaxTitleLength(invitation) ?? MIN_TRUNCATED_TITLE_LENGTH);
}

export function createRsvpPayload(party: JoinedParty, deviceId: string): RsvpPayload {
  return {
    v: QR_FORMAT_VERSION,
    t: "rsvp",
    partyId: party.id,
    name: party.myName,
    rsvp: party.myRsvp,
    deviceId,
    seq: party.mySeq,
    rev: party.revision,
  };
}

export function readInvitation(payload: PartyPayload): Invitation {
  return {
    id: payload.id,
    revision: payload.rev,
    isCancelled: payload.x === 1,
    name: cleanText(payload.n),
    startsAt: parseISO(payload.s).toISOString(),
    durationMin: payload.d,
    locationLabel: cleanText(payload.l),
    addressNote: cleanText(payload.a),
    titles: payload.ti.map(readTitleEntry),
  };
}

function fitsInCode(details: PartyDetails, maxTitleLength: number): boolean {
  const payload = buildPayload({ ...details, ...LARGEST_ENVELOPE }, maxTitleLength);
  return encodeQrText(payload).length < QR_TEXT_BYTE_LIMIT;
}

function buildPayload(invitation: Invitation, maxTitleLength: number): PartyPayload {
  return {
    v: QR_FORMAT_VERSION,
    t: "party",
    id: invitation.id,
    rev: invitation.revision,
    n: invitation.name,
    s: invitation.startsAt.replace(".000Z", "Z"),
    d: invitation.durationMin,
    l: invitation.locationLabel,
    a: invitation.addressNote,
    ti: invitation.titles.map((title) => buildTitleEntry(title, maxTitleLength)),
    ...(invitation.isCancelled && { x: 1 }),
  };
}

function buildTitleEntry(
  { malId, title, episodeRange }: PartyTitle,
  maxLength: number,
): TitleEntry {
  const text = truncateText(title, maxLength);
  return episodeRange ? [malId, text, episodeRange.first, episodeRange.last] : [malId, text];
}

function readTitleEntry(entry: TitleEntry): PartyTitle {
  return {
    malId: entry[0],
    title: cleanText(entry[1]),
    imageUrl: null,
    episodeCount: null,
    episodeRange: entry.length === 4 ? { first: entry[2], last: entry[3] } : null,
  };
}
