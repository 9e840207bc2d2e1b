import { evaluateRsvpCode } from "@/model/rsvp-scan";
import {
  buildGuest,
  buildGuests,
  buildHostedParty,
  buildJoinedParty,
  buildRsvpPayload,
  buildScanContext,
  buildScannedGuest,
  OTHER_DEVICE_ID,
} from "@/test/support/builders";

const NO_DEVICE_KEYS = { deviceId: undefined, seq: undefined, rev: undefined };
const SAM = buildScannedGuest({ name: "Sam", rsvp: "maybe" });
const FULL_GUEST_LIST = [SAM, ...buildGuests(49)];

function scanReply(guests, payloadOverrides, conflictResolution) {
  return evaluateRsvpCode(
    buildRsvpPayload({ name: "Sam", rsvp: "no", ...payloadOverrides }),
    buildScanContext([buildHostedParty({ guests, revision: 2 })], { conflictResolution }),
  );
}

test.each([
  ["no stored party", "unknownParty", []],
  ["a joined party", "unknownParty", [buildJoinedParty()]],
  ["a cancelled party", "cancelled", [buildHostedParty({ guests: [SAM], isCancelled: true })]],
  [
    "an ended party",
    "past",
    [buildHostedParty({ guests: [SAM], startsAt: "2027-03-01T00:00:00.000Z" })],
  ],
])("a reply to %s is rejected as %s", (_, reason, parties) => {
  expect(evaluateRsvpCode(buildRsvpPayload(), buildScanContext(parties))).toEqual({
    kind: "rejected",
    reason,
  });
});

test("a party in progress accepts replies", () => {
  const context = buildScanContext([buildHostedParty({ startsAt: "2027-03-10T16:30:00.000Z" })]);

  expect(evaluateRsvpCode(buildRsvpPayload(), context).kind).toBe("newReply");
});

describe("a guest has the code's deviceId", () => {
  test.each([99, 100])("seq %i is already recorded after seq 100", (seq) => {
    expect(scanReply([SAM], { seq })).toMatchObject({ kind: "alreadyRecorded", guest: SAM });
  });

  test("a higher seq updates the reply and keeps the host's name for the guest", () => {
    const { party } = scanReply([SAM], { name: "Samuel", seq: 101, rev: 2 });

    expect(party.guests).toEqual([{ ...SAM, rsvp: "no", replySeq: 101, replyRevision: 2 }]);
  });

  test("the result names the previous reply", () => {
    expect(scanReply([SAM], { seq: 101 }).previousRsvp).toBe("maybe");
  });

  test("deviceId takes priority over another guest's name", () => {
    const { party } = scanReply([buildGuest({ name: "Ben" }), SAM], { name: "Ben", seq: 101 });

    expect(party.guests).toMatchObject([
      { name: "Ben", rsvp: "invited" },
      { name: "Sam", rsvp: "no" },
    ]);
  });
});

describe("the name matches and one side has no deviceId", () => {
  test.each(["sam", " SAM ", "Ｓａｍ"])(
    "the name %j stores the code's keys under the host's spelling",
    (name) => {
      const { party } = scanReply([buildGuest({ name: "Sam" })], { name });

      expect(party.guests).toEqual([{ ...SAM, rsvp: "no" }]);
    },
  );

  test("a code without deviceId clears no stored key", () => {
    const { party } = scanReply([SAM], NO_DEVICE_KEYS);

    expect(party.guests).toEqual([{ ...SAM, rsvp: "no", replyRevision: expect.any(Number) }]);
  });
});

describe("the name matches a guest with another deviceId", () => {
  const otherDeviceKeys = { deviceId: OTHER_DEVICE_ID, seq: 5, rev: 2 };
  const otherReply = { rsvp: "no", deviceId: OTHER_DEVICE_ID, replySeq: 5, replyRevision: 2 };

  test("the result is a nameConflict", () => {
    expect(scanReply([SAM], otherDeviceKeys)).toMatchObject({
      kind: "nameConflict",
      guest: SAM,
      reply: "no",
      uniqueName: "Sam 2",
    });
  });

  test("samePerson replaces the reply, deviceId, seq and rev", () => {
    expect(scanReply([SAM], otherDeviceKeys, "samePerson").party.guests).toEqual([
      { ...SAM, ...otherReply },
    ]);
  });

  test("addGuest gives two guests", () => {
    expect(scanReply([SAM], otherDeviceKeys, "addGuest").party.guests).toMatchObject([
      SAM,
      { name: "Sam 2", ...otherReply },
    ]);
  });

  test("a full list offers no uniqueName", () => {
    expect(scanReply(FULL_GUEST_LIST, otherDeviceKeys)).toMatchObject({
      kind: "nameConflict",
      uniqueName: null,
    });
  });

  test("a full list rejects addGuest", () => {
    expect(scanReply(FULL_GUEST_LIST, otherDeviceKeys, "addGuest")).toEqual({
      kind: "rejected",
      reason: "guestListFull",
    });
  });
});

describe("the guest limit", () => {
  test("a 50th guest is added", () => {
    const result = scanReply(buildGuests(49), {});

    expect(result).toMatchObject({
      kind: "newReply",
      previousRsvp: null,
      guest: { ...SAM, id: "new-guest", rsvp: "no" },
    });
    expect(result.party.guests).toHaveLength(50);
  });

  test("a 51st guest is rejected", () => {
    expect(scanReply(buildGuests(50), {})).toEqual({ kind: "rejected", reason: "guestListFull" });
  });

  test("a guest on a full list is still updated", () => {
    expect(scanReply(FULL_GUEST_LIST, { seq: 101 }).guest).toMatchObject({
      id: SAM.id,
      rsvp: "no",
    });
  });
});
