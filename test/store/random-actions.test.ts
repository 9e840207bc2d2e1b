import * as fc from "fast-check";

import { findGuestByDevice, normalizeGuestName } from "@/model/guest-list";
import { createPartyPayload } from "@/model/party-payload";
import { validateParty } from "@/model/party-validation";
import { PROPERTY_OPTIONS, replyArbitrary } from "@/test/model/arbitraries";
import {
  CLUB_ACTIONS,
  createClub,
  exchangeCodes,
  GUEST_PHONE_COUNT,
  runSteps,
} from "@/test/store/simulated-club";
import { getParty, getShownData, restartApp } from "@/test/store/store-support";
import { NOW } from "@/test/support/builders";

const stepArbitrary = fc.record({
  actionName: fc.oneof(
    fc.constantFrom(...Object.keys(CLUB_ACTIONS)),
    fc.constantFrom("scanPartyCode", "changeReply", "scanReplyCode"),
  ),
  guestIndex: fc.nat(GUEST_PHONE_COUNT - 1),
  offset: fc.nat(3),
  name: fc.constantFrom("Sam", " sam ", "Sam 2", "Ana", "Ａｎａ", "さくら"),
  reply: replyArbitrary,
  conflictResolution: fc.constantFrom(undefined, "samePerson", "addGuest"),
});

function assertSequences(checkSequence) {
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 80, size: "max" });
  return fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => checkSequence(await createClub(), steps)),
    { ...PROPERTY_OPTIONS, numRuns: 15 },
  );
}

function serializeCodeFields(party) {
  return JSON.stringify({ ...createPartyPayload(party), rev: undefined });
}

test("what is stored equals what is shown, on every phone after every action", async () => {
  await assertSequences((club, steps) =>
    runSteps(club, steps, async () => {
      const apps = [club.host, ...club.guests];

      const restartedApps = await Promise.all(apps.map(restartApp));

      expect(restartedApps.map(getShownData)).toEqual(apps.map(getShownData));
    }),
  );
});

test("the hosted party stays valid, with unique guest names", async () => {
  await assertSequences((club, steps) =>
    runSteps(club, steps, () => {
      const party = getParty(club.host);
      const nameKeys = party.guests.map(({ name }) => normalizeGuestName(name));

      expect(validateParty(party, NOW).errors).toEqual({});
      expect(nameKeys).toEqual([...new Set(nameKeys)]);
    }),
  );
});

test("the revision rises by 1 exactly when a field of the code changes", async () => {
  await assertSequences((club, steps) =>
    runSteps(club, steps, (previousParty) => {
      const party = getParty(club.host);
      const isEdited = serializeCodeFields(party) !== serializeCodeFields(previousParty);

      expect(party.revision - previousParty.revision).toBe(Number(isEdited));
    }),
  );
});

test("one final exchange of codes gives the host every guest's current reply", async () => {
  await assertSequences(async (club, steps) => {
    await runSteps(club, steps);

    await exchangeCodes(club);

    const { guests, revision } = getParty(club.host);
    const deviceIds = club.guests.map((app) => app.preferences.state.getState().deviceId);
    expect(deviceIds.map((deviceId) => findGuestByDevice(guests, deviceId))).toMatchObject(
      club.guests.map((app) => ({ rsvp: getParty(app).myRsvp, replyRevision: revision })),
    );
  });
});
