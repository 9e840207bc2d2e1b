import { encodeQrText } from "@/model/qr-codec";
import {
  buildGuest,
  buildList,
  buildPartyPayload,
  buildRsvpPayload,
  buildUuid,
  DEVICE_ID,
  PARTY_ID,
} from "@/test/support/builders";

export const PARTY_URL = `/party/${PARTY_ID}`;
export const CODE_URL = `${PARTY_URL}/code`;
export const EDITOR_URL = `/party-editor?partyId=${PARTY_ID}`;

export const OTHER_DEVICE_ID = buildUuid(3);

/** Friday, March 5 at 19:00, five days before `NOW`. */
export const PAST_START = "2027-03-06T00:00:00.000Z";

export function buildPartyLink(overrides) {
  return encodeQrText(buildPartyPayload(overrides));
}

export function buildRsvpLink(overrides) {
  return encodeQrText(buildRsvpPayload(overrides));
}

/** The guest that scanning the default `buildRsvpLink()` records. */
export function buildScannedGuest(overrides) {
  return buildGuest({
    rsvp: "going",
    deviceId: DEVICE_ID,
    replySeq: 100,
    replyRevision: 1,
    ...overrides,
  });
}

export function buildGuests(count, overrides) {
  return buildList(count, (number) => buildGuest({ name: `Guest ${number}`, ...overrides }));
}
