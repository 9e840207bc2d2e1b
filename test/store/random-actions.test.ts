import * as fc from "fast-check";

import { findGuestByDevice, normalizeGuestName } from "@/model/guest-list";
import { createPartyPayload } from "@/model/party-payload";
import { validateParty } from "@/model/party-validation";
import { PROPERTY_OPTIONS, replyArbitrary } from "@/test/model/arbitraries";
import {
  createSimulation,
  exchangeCodes,
  GUEST_PHONE_COUNT,
  runSteps,
  SIMULATION_ACTIONS,
} from "@/test/store/party-simulation";
import { getInMemoryData, getParty, restartApp } from "@/test/store/store-support";
import { NOW } from "@/test/support/builders";

const stepArbitrary = fc.record({
  actionName: fc.oneof(
    fc.constantFrom(...Object.keys(SIMULATION_ACTIONS)),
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
    fc.asyncProperty(stepsArbitrary, async (steps) =>
      checkSequence(await createSimulation(), steps),
    ),
    { ...PROPERTY_OPTIONS, numRuns: 15 },
  );
}

function serializeCodeFields(party) {
  return JSON.stringify({ ...createPartyPayload(party), rev: undefined });
}

test("the database equals the in-memory data, on every phone after every action", async () => {
  await assertSequences((simulation, steps) =>
    runSteps(simulation, steps, async () => {
      const apps = [simulation.host, ...simulation.guests];

      const restartedApps = await Promise.all(apps.map(restartApp));

      expect(restartedApps.map(getInMemoryData)).toEqual(apps.map(getInMemoryData));
    }),
  );
});

test("the hosted party stays valid, with unique guest names", async () => {
  await assertSequences((simulation, steps) =>
    runSteps(simulation, steps, () => {
      const party = getParty(simulation.host);
      const nameKeys = party.guests.map(({ name }) => normalizeGuestName(name));

      expect(validateParty(party, NOW).errors).toEqual({});
      expect(nameKeys).toEqual([...new Set(nameKeys)]);
    }),
  );
});

test("the revision rises by 1 exactly when a field of the code changes", async () => {
  await assertSequences((simulation, steps) =>
    runSteps(simulation, steps, (previousParty) => {
      const party = getParty(simulation.host);
      const isEdited = serializeCodeFields(party) !== serializeCodeFields(previousParty);

      expect(party.revision - previousParty.revision).toBe(Number(isEdited));
    }),
  );
});

test("one final exchange of codes gives the host every guest's current reply", async () => {
  await assertSequences(async (simulation, steps) => {
    await runSteps(simulation, steps);

    await exchangeCodes(simulation);

    const { guests, revision } = getParty(simulation.host);
    const deviceIds = simulation.guests.map((app) => app.preferences.state.getState().deviceId);
    expect(deviceIds.map((deviceId) => findGuestByDevice(guests, deviceId))).toMatchObject(
      simulation.guests.map((app) => ({ rsvp: getParty(app).myRsvp, replyRevision: revision })),
    );
  });
});
