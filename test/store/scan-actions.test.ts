import * as fc from "fast-check";

import { decodeQrText, encodeQrText } from "@/model/qr-codec";
import { createTextArbitrary, PROPERTY_OPTIONS, replyArbitrary } from "@/test/model/arbitraries";
import { getParty, launchApp, restartApp, scanAndJoin } from "@/test/store/store-support";
import {
  buildGuest,
  buildGuests,
  buildHostedParty,
  buildJoinedParty,
  buildPartyDetails,
  buildPartyLink,
  buildPartyPayload,
  buildRsvpLink,
  buildRsvpPayload,
  DEVICE_ID,
  OTHER_DEVICE_ID,
  PARTY_ID,
} from "@/test/support/builders";

const PARTY_CODE = buildPartyLink({ rev: 2 });
const RSVP_CODE = buildRsvpLink();

test.each([
  [{ kind: "invitation" }, PARTY_CODE, []],
  [{ kind: "ownParty" }, PARTY_CODE, [buildHostedParty()]],
  [{ kind: "upToDate" }, PARTY_CODE, [buildJoinedParty({ revision: 2 })]],
  [
    { kind: "alreadyRecorded" },
    RSVP_CODE,
    [buildHostedParty({ guests: [buildGuest({ deviceId: DEVICE_ID, replySeq: 100 })] })],
  ],
  [
    { kind: "nameConflict" },
    RSVP_CODE,
    [buildHostedParty({ guests: [buildGuest({ deviceId: OTHER_DEVICE_ID })] })],
  ],
  [{ reason: "guestListFull" }, RSVP_CODE, [buildHostedParty({ guests: buildGuests(50) })]],
])("applyScan writes nothing for the result %j", async (expectedResult, code, parties) => {
  const app = await launchApp({ parties });

  const result = await app.parties.applyScan(code);

  expect(result).toMatchObject(expectedResult);
  expect(app.connection.statements).toEqual([]);
});

test.each([
  ["partyUpdate", PARTY_CODE, buildJoinedParty()],
  ["newReply", RSVP_CODE, buildHostedParty()],
])("previewScan reports %s and changes nothing", async (expectedKind, code, party) => {
  const app = await launchApp({ parties: [party] });

  const result = await app.parties.previewScan(code);

  expect(result.kind).toBe(expectedKind);
  expect(getParty(app)).toEqual(party);
  expect(app.connection.statements).toEqual([]);
});

describe("a code that decodes can be stored and read back", () => {
  const integerArbitrary = fc.oneof(
    fc.integer({ min: 1, max: 9 }),
    fc.constantFrom(2 ** 31, Number.MAX_SAFE_INTEGER),
  );

  function createCodeArbitrary(buildPayload, fieldArbitraries) {
    return fc
      .record(fieldArbitraries)
      .map((fields) => encodeQrText(buildPayload(fields)))
      .filter((code) => "payload" in decodeQrText(code));
  }

  test("as a party", async () => {
    const codeArbitrary = createCodeArbitrary(buildPartyPayload, {
      rev: integerArbitrary,
      n: createTextArbitrary(0, 64),
      s: fc.constantFrom(
        "0000-01-01T00:00:00+23:59",
        "9999-12-31T23:59:59.999999999-23:59",
        "2027-03-13 09:00:00+0900",
      ),
      l: createTextArbitrary(0, 84),
      a: createTextArbitrary(0, 204),
      ti: fc.array(fc.tuple(fc.option(integerArbitrary), createTextArbitrary(0, 304)), {
        maxLength: 4,
      }),
    });
    const app = await launchApp();

    await fc.assert(
      fc.asyncProperty(codeArbitrary, async (code) => {
        await app.eraseAllData();

        await scanAndJoin(app, code, { myName: "Ben", myRsvp: "going" });

        expect(getParty(await restartApp(app))).toEqual({ ...getParty(app), role: "guest" });
      }),
      PROPERTY_OPTIONS,
    );
  });

  test("as a reply", async () => {
    const codeArbitrary = createCodeArbitrary(buildRsvpPayload, {
      name: createTextArbitrary(0, 44),
      rsvp: replyArbitrary,
      deviceId: fc.uuid(),
      seq: integerArbitrary,
      rev: integerArbitrary,
    });
    const app = await launchApp();

    await fc.assert(
      fc.asyncProperty(codeArbitrary, async (code) => {
        await app.eraseAllData();
        await app.parties.createParty(PARTY_ID, buildPartyDetails());

        const { guest } = await app.parties.applyScan(code);

        expect(getParty(await restartApp(app)).guests).toEqual([guest]);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
