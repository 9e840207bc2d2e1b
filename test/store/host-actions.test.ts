import { getParty, launchApp } from "@/test/store/store-support";
import {
  buildHostedParty,
  buildPartyDetails,
  buildPartyTitle,
  PARTY_ID,
} from "@/test/support/builders";

let app;

beforeEach(async () => {
  app = await launchApp({ parties: [buildHostedParty()] });
});

test("a save with no change writes nothing", async () => {
  await app.parties.editParty(PARTY_ID, buildPartyDetails());

  expect(app.connection.statements).toEqual([]);
});

test("addTitle appends the title as an edit that has not been shared", async () => {
  await app.parties.addTitle(PARTY_ID, buildPartyTitle({ malId: 1 }));

  expect(getParty(app)).toMatchObject({
    revision: 2,
    sharedRevision: 1,
    titles: [{ malId: 30 }, { malId: 1 }],
  });
});

test("addTitle refuses a duplicate without writing", async () => {
  const error = await app.parties.addTitle(PARTY_ID, buildPartyTitle());

  expect(error).toBe("duplicate");
  expect(app.connection.statements).toEqual([]);
});

test("markCodeShared records the current revision", async () => {
  await app.parties.setCancelled(PARTY_ID, true);

  await app.parties.markCodeShared(PARTY_ID);

  expect(getParty(app)).toMatchObject({ revision: 2, sharedRevision: 2 });
});
