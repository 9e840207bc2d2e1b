import * as fc from "fast-check";
import { Buffer } from "node:buffer";

import { createPartyPayload, readInvitation } from "@/model/party-payload";
import { cleanPartyDetails, validateParty } from "@/model/party-validation";
import { decodeQrText, encodeQrText } from "@/model/qr-codec";
import { evaluateScan } from "@/model/scan";
import {
  createTextArbitrary,
  invitationArbitrary,
  PROPERTY_OPTIONS,
  replyArbitrary,
} from "@/test/model/arbitraries";
import {
  buildHostedParty,
  buildPartyPayload,
  buildRsvpPayload,
  buildScanContext,
  NOW,
} from "@/test/support/builders";

const RESULT_KINDS = ["party", "rsvp", "invalid", "unsupportedVersion", "multipleCodes"];
const PAYLOAD = buildPartyPayload();
const LINK = encodeQrText(PAYLOAD);

const validPartyArbitrary = invitationArbitrary
  .filter((party) => validateParty(party, NOW).isValid)
  .map((party) => ({ ...party, ...cleanPartyDetails(party) }));

function assertProperty(arbitrary, predicate) {
  fc.assert(fc.property(arbitrary, predicate), PROPERTY_OPTIONS);
}

function encodeParty(party) {
  return encodeQrText(createPartyPayload(party));
}

function encodeAndDecodeParty(party) {
  return readInvitation(decodeQrText(encodeParty(party)).payload);
}

/** Restores each title that is at least 11 code points of the host's title, followed by "…". */
function expandTitles(party, hostTitles) {
  const titles = party.titles.map((title, index) => {
    const prefix = /^(.{11,})…$/su.exec(title.title)?.[1];
    const hostTitle = hostTitles[index].title;
    return prefix && hostTitle.startsWith(prefix) ? { ...title, title: hostTitle } : title;
  });
  return { ...party, titles };
}

describe("every party that validates", () => {
  test("encodes to fewer than 1,200 bytes", () => {
    assertProperty(validPartyArbitrary, (party) => {
      expect(Buffer.byteLength(encodeParty(party))).toBeLessThan(1200);
    });
  });

  test("encodes to fewer than 1,200 bytes once cancelled at a longer revision", () => {
    assertProperty(validPartyArbitrary, (party) => {
      const cancelledParty = { ...party, isCancelled: true, revision: party.revision * 10 };

      expect(Buffer.byteLength(encodeParty(cancelledParty))).toBeLessThan(1200);
    });
  });

  test("decodes to the same party, truncated titles aside", () => {
    assertProperty(validPartyArbitrary, (party) => {
      expect(expandTitles(encodeAndDecodeParty(party), party.titles)).toEqual(party);
    });
  });

  test("has the truncation warning exactly when its code truncates a title", () => {
    assertProperty(validPartyArbitrary, (party) => {
      const { titles } = encodeAndDecodeParty(party);

      const isTruncated = titles.some(({ title }, index) => title !== party.titles[index].title);

      expect(validateParty(party, NOW).truncatesTitles).toBe(isTruncated);
    });
  });
});

describe("decodeQrText", () => {
  test.each([
    ["any text", createTextArbitrary(0, 500)],
    ["a link to any JSON", fc.jsonValue().map(encodeQrText)],
    [
      "a payload with any value in one key",
      fc
        .tuple(fc.constantFrom(...Object.keys(PAYLOAD)), fc.jsonValue())
        .map(([key, value]) => encodeQrText({ ...PAYLOAD, [key]: value })),
    ],
    [
      "a link with one character replaced",
      fc
        .tuple(fc.nat(LINK.length), fc.string())
        .map(([index, text]) => LINK.slice(0, index) + text + LINK.slice(index + 1)),
    ],
  ])("never throws on %s", (_, textArbitrary) => {
    assertProperty(textArbitrary, (text) => {
      expect(RESULT_KINDS).toContain(decodeQrText(text).kind);
    });
  });

  test("reads a wrapped link with any word on the next line", () => {
    assertProperty(fc.stringMatching(/^[A-Za-z]{8,12}$/), (word) => {
      const text = `${LINK.slice(0, 72)}\n${LINK.slice(72)}\n${word}`;

      expect(decodeQrText(text).payload).toEqual(PAYLOAD);
    });
  });
});

test("one guest's codes in any order, with repeats, end at the newest reply", () => {
  const changeArbitrary = fc.record({
    rsvp: replyArbitrary,
    name: fc.constantFrom("Ben", "Benny"),
  });
  const scansArbitrary = fc
    .array(changeArbitrary, { minLength: 1, maxLength: 6 })
    .map((changes) => changes.map((change, seq) => buildRsvpPayload({ ...change, seq })))
    .chain((payloads) =>
      fc.record({
        newestPayload: fc.constant(payloads.at(-1)),
        scannedPayloads: fc.shuffledSubarray([...payloads, ...payloads], {
          minLength: 2 * payloads.length,
        }),
      }),
    );

  assertProperty(scansArbitrary, ({ newestPayload, scannedPayloads }) => {
    const { guests } = scannedPayloads.reduce(
      (party, payload) => evaluateScan(encodeQrText(payload), buildScanContext([party])).party,
      buildHostedParty(),
    );

    expect(guests).toMatchObject([{ rsvp: newestPayload.rsvp, replySeq: newestPayload.seq }]);
  });
});
