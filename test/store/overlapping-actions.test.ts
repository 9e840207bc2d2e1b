import { getItem, getParty, launchApp, restartApp } from "@/test/store/store-support";
import { JOINED_PARTY_ID, STORED_DATA, STORED_ITEM } from "@/test/store/stored-data";
import {
  buildList,
  buildPartyDetails,
  buildPartyLink,
  buildPartyTitle,
  buildRsvpLink,
  buildUuid,
  PARTY_ID,
} from "@/test/support/builders";

const EDITED_DETAILS = buildPartyDetails({ name: "Mecha Marathon" });
const POSTER_SOURCE = buildPartyTitle({ imageUrl: "https://images.invalid/30.jpg" });
const REPLY_CODE = buildRsvpLink();

let app;

beforeEach(async () => {
  app = await launchApp(STORED_DATA);
});

function runConcurrently(count, runAction) {
  return Promise.all(buildList(count, runAction));
}

async function readStoredParty(partyId) {
  return getParty(await restartApp(app), partyId);
}

test("two quick taps on the status chip advance the status twice", async () => {
  await runConcurrently(2, () => app.watchlist.cycleStatus(STORED_ITEM.malId));

  expect(getItem(await restartApp(app), STORED_ITEM.malId).status).toBe("watched");
});

test("a double tap on Save invites the next party's guests once", async () => {
  await runConcurrently(2, () => app.parties.createParty(buildUuid(20), EDITED_DETAILS, PARTY_ID));

  expect(await readStoredParty(buildUuid(20))).toMatchObject({
    revision: 1,
    guests: [{ name: "Ana" }],
  });
});

test("a double tap on Save raises the revision once", async () => {
  await runConcurrently(2, () => app.parties.editParty(PARTY_ID, EDITED_DETAILS));

  expect(await readStoredParty(PARTY_ID)).toMatchObject({ revision: 3 });
});

test("the same code in five camera frames records one reply", async () => {
  const results = await runConcurrently(5, () => app.parties.applyScan(REPLY_CODE));

  expect(results.filter(({ kind }) => kind === "newReply")).toHaveLength(1);
});

test("twelve replies scanned at once are all recorded", async () => {
  await runConcurrently(12, (number) => {
    const link = buildRsvpLink({
      name: `Guest ${number}`,
      deviceId: buildUuid(100 + number),
    });
    return app.parties.applyScan(link);
  });

  const { guests } = await readStoredParty(PARTY_ID);
  expect(guests.filter(({ rsvp }) => rsvp === "going")).toHaveLength(12);
});

test("a reply scanned while the editor is open is kept by the save", async () => {
  await Promise.all([
    app.parties.applyScan(REPLY_CODE),
    app.parties.editParty(PARTY_ID, EDITED_DETAILS),
  ]);

  expect(await readStoredParty(PARTY_ID)).toMatchObject({
    ...EDITED_DETAILS,
    guests: [{ name: "Ana" }, { name: "Ben", rsvp: "going" }],
  });
});

test("a poster that arrives while the editor is open is kept by the save", async () => {
  await Promise.all([
    app.parties.completePartyTitle(PARTY_ID, POSTER_SOURCE),
    app.parties.editParty(PARTY_ID, EDITED_DETAILS),
  ]);

  expect(await readStoredParty(PARTY_ID)).toMatchObject({
    ...EDITED_DETAILS,
    titles: [POSTER_SOURCE],
    revision: 3,
  });
});

test("a poster does not restore a title that an update removed", async () => {
  const link = buildPartyLink({ id: JOINED_PARTY_ID, rev: 2, ti: [[1, "Cowboy Bebop"]] });

  await Promise.all([
    app.parties.applyScan(link),
    app.parties.completePartyTitle(JOINED_PARTY_ID, POSTER_SOURCE),
  ]);

  expect(await readStoredParty(JOINED_PARTY_ID)).toMatchObject({
    titles: [{ malId: 1, imageUrl: null }],
  });
});

describe.each([
  ["deleteParty", () => app.parties.deleteParty(PARTY_ID)],
  ["eraseAllData", () => app.eraseAllData()],
])("during %s", (_, removeParty) => {
  test.each([
    ["a poster", () => app.parties.completePartyTitle(PARTY_ID, POSTER_SOURCE)],
    ["a reply", () => app.parties.applyScan(REPLY_CODE)],
    ["an edit", () => app.parties.editParty(PARTY_ID, EDITED_DETAILS)],
  ])("%s does not restore the party", async (_, runAction) => {
    await Promise.allSettled([removeParty(), runAction()]);

    expect(getParty(app)).toBeUndefined();
    expect(await readStoredParty(PARTY_ID)).toBeUndefined();
  });
});
