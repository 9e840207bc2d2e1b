import { getParty, launchApp, restartApp } from "@/test/store/store-support";
import {
  buildGuest,
  buildGuests,
  buildHostedParty,
  buildRsvpLink,
  buildScannedGuest,
  PARTY_ID,
} from "@/test/support/builders";

const BEN = buildScannedGuest();

function launchHost(guests) {
  return launchApp({ parties: [buildHostedParty({ guests })] });
}

test('" ana " is rejected after "Ana", naming Ana', async () => {
  const app = await launchHost([]);
  await app.parties.addGuest(PARTY_ID, "Ana");

  const error = await app.parties.addGuest(PARTY_ID, " ana ");

  expect(error).toEqual({ kind: "duplicate", existingName: "Ana" });
  expect(getParty(app).guests).toMatchObject([{ name: "Ana", rsvp: "invited" }]);
});

test.each([
  ["addGuest", ["Ana"]],
  ["renameGuest", [BEN.id, "Benny"]],
  ["setGuestRsvp", [BEN.id, "no"]],
  ["removeGuest", [BEN.id]],
])("%s does not raise the revision", async (actionName, actionArguments) => {
  const app = await launchHost([BEN]);

  await app.parties[actionName](PARTY_ID, ...actionArguments);

  expect(getParty(app).revision).toBe(1);
});

test("renaming keeps the guest's reply and deviceId", async () => {
  const app = await launchHost([BEN]);

  await app.parties.renameGuest(PARTY_ID, BEN.id, " Ben  K ");

  expect(getParty(app).guests).toEqual([{ ...BEN, name: "Ben K" }]);
});

test("renaming to another guest's name is rejected", async () => {
  const app = await launchHost([BEN, buildGuest({ name: "Ana" })]);

  const error = await app.parties.renameGuest(PARTY_ID, BEN.id, "ＡＮＡ");

  expect(error).toEqual({ kind: "duplicate", existingName: "Ana" });
});

test("a recorded code does not overwrite the reply that the host set afterwards", async () => {
  const app = await launchHost([BEN]);
  await app.parties.setGuestRsvp(PARTY_ID, BEN.id, "no");

  await app.parties.applyScan(buildRsvpLink());

  expect(getParty(app).guests).toMatchObject([{ rsvp: "no" }]);
});

describe("Undo after removing one of 50 guests", () => {
  let app;
  let removedGuest;

  beforeEach(async () => {
    app = await launchHost([BEN, ...buildGuests(49)]);
    removedGuest = await app.parties.removeGuest(PARTY_ID, BEN.id);
  });

  test("restores the whole guest", async () => {
    await app.parties.restoreGuest(PARTY_ID, removedGuest);

    expect(getParty(await restartApp(app)).guests).toContainEqual(BEN);
  });

  test.each([
    ["the name has been taken", "BEN", { kind: "duplicate", existingName: "BEN" }],
    ["the list has filled", "Ana", { kind: "full" }],
  ])("reports that %s", async (_, addedName, expectedError) => {
    await app.parties.addGuest(PARTY_ID, addedName);

    expect(await app.parties.restoreGuest(PARTY_ID, removedGuest)).toEqual(expectedError);
  });

  test("reports that the guest has replied again under another name", async () => {
    await app.parties.applyScan(buildRsvpLink({ name: "Benny" }));

    expect(await app.parties.restoreGuest(PARTY_ID, removedGuest)).toEqual({
      kind: "duplicate",
      existingName: "Benny",
    });
  });
});
