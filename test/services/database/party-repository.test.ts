import { deletePartyRows, readParties, writeParty } from "@/services/database/party-repository";
import {
  buildGuest,
  buildHostedParty,
  buildJoinedParty,
  buildTitles,
  DEVICE_ID,
  PARTY_ID,
} from "@/test/support/builders";
import { readTables } from "@/test/support/read-tables";
import { seedDatabase } from "@/test/support/seed-database";
import { createTestConnection } from "@/test/support/test-connection";

let connection;

beforeEach(async () => {
  connection = await createTestConnection();
  await seedDatabase(connection, {});
});

test.each([
  ["60 emoji", "🎉".repeat(60)],
  ["quotes and placeholders", `JoJo's "100%" night; ?1`],
  ["digits", "007"],
])("a name of %s is read back unchanged", async (_, name) => {
  await writeParty(connection, buildHostedParty({ name }));

  expect(await readParties(connection)).toEqual([buildHostedParty({ name })]);
});

test("reordered titles are read back in their new order", async () => {
  const storedParty = buildHostedParty({ titles: buildTitles(3) });
  const reorderedParty = { ...storedParty, titles: buildTitles(3).reverse() };
  await writeParty(connection, storedParty);

  await writeParty(connection, reorderedParty, storedParty);

  expect(await readParties(connection)).toEqual([reorderedParty]);
});

test("deleting a party deletes its titles and guests", async () => {
  await writeParty(connection, buildHostedParty({ guests: [buildGuest()] }));

  await deletePartyRows(connection, PARTY_ID);

  expect(readTables(connection)).toMatchObject({ parties: [], party_titles: [], guests: [] });
});

test.each([
  ["an empty name", buildHostedParty({ name: "" })],
  ["29 minutes", buildHostedParty({ durationMin: 29 })],
  ["11 titles", buildHostedParty({ titles: buildTitles(11) })],
  ["a repeated malId", buildHostedParty({ titles: buildTitles(2, { malId: 30 }) })],
  [
    "reversed episodes",
    buildHostedParty({ titles: buildTitles(1, { episodeRange: { first: 3, last: 1 } }) }),
  ],
  [
    "guests Ana and ana",
    buildHostedParty({ guests: ["Ana", "ana"].map((name) => buildGuest({ name })) }),
  ],
  [
    "a repeated deviceId",
    buildHostedParty({
      guests: ["Ana", "Ben"].map((name) => buildGuest({ name, deviceId: DEVICE_ID })),
    }),
  ],
  ["a joined party without a reply", buildJoinedParty({ myRsvp: null })],
])("a constraint rejects %s", async (_, party) => {
  await expect(writeParty(connection, party)).rejects.toThrow("constraint failed");
});
