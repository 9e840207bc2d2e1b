import { Buffer } from "node:buffer";

import { getCastResource } from "@/store/resources";
import { getEntry, launchApp } from "@/test/store/store-support";
import {
  buildGuests,
  buildHostedParty,
  buildList,
  buildRsvpLink,
  buildSnapshot,
  buildUuid,
  buildWatchlistItem,
} from "@/test/support/builders";
import { setUpJikanServer } from "@/test/support/jikan-server";
import { createTestPhone } from "@/test/support/test-phone";
import { trackWrites } from "@/test/support/track-writes";

function buildItems(count) {
  const synopsis = "A long synopsis. ".repeat(70);
  return buildList(count, (malId) =>
    buildWatchlistItem({ snapshot: buildSnapshot({ malId, synopsis }) }),
  );
}

async function countLoadStatements(storedData) {
  const phone = await createTestPhone(storedData);
  const { parties, watchlist } = await phone.openStores();
  await Promise.all([parties.loadParties(), watchlist.loadItems()]);
  return phone.connection.statements.length;
}

test.each([20, 10_000])(
  "a status change among %i items writes one row of under 1 KB",
  async (itemCount) => {
    const app = await launchApp({ watchlist: buildItems(itemCount) });
    const countWrites = trackWrites(app.connection);

    await app.watchlist.cycleStatus(10);

    expect(countWrites().writtenRowCount).toBe(1);
    expect(countWrites().writtenByteCount).toBeLessThan(1000);
  },
);

test.each([1, 50])("a reply scanned among %i guest(s) writes one guest row", async (guestCount) => {
  const app = await launchApp({ parties: [buildHostedParty({ guests: buildGuests(guestCount) })] });
  const code = buildRsvpLink({ name: "Guest 1" });
  const countWrites = trackWrites(app.connection);

  await app.parties.applyScan(code);

  expect(countWrites().writtenRowCount).toBe(1);
  expect(app.connection.selectRows("SELECT name FROM guests WHERE rsvp = 'going'")).toEqual([
    { name: "Guest 1" },
  ]);
});

test("loading 1,000 items and 200 parties takes as many statements as loading none", async () => {
  const parties = buildList(200, (number) => buildHostedParty({ id: buildUuid(number) }));

  const statementCount = await countLoadStatements({ parties, watchlist: buildItems(1000) });

  expect(statementCount).toBe(await countLoadStatements({}));
});

describe("the cast of One Piece", () => {
  const jikanServer = setUpJikanServer();

  test("is cached completely in under 15% of the response's size", async () => {
    const app = await launchApp({ jikanServer });
    const response = await app.services.fetch(`${jikanServer.baseUrl}/anime/21/characters`);
    const responseByteCount = Buffer.byteLength(await response.text());

    await app.cache.loadResource(getCastResource(21));

    expect(getEntry(app, getCastResource(21)).data).toHaveLength(1475);
    expect(await app.cache.getByteCount()).toBeGreaterThan(0);
    expect(await app.cache.getByteCount()).toBeLessThan(0.15 * responseByteCount);
  });
});
