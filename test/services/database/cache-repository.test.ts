import {
  readCacheByteCount,
  readCachedSnapshot,
  writeCacheEntry,
} from "@/services/database/cache-repository";
import { buildSnapshot } from "@/test/support/builders";
import { seedDatabase } from "@/test/support/seed-database";
import { createTestConnection } from "@/test/support/test-connection";

/** Takes exactly 10 MB as JSON, with its two quotation marks. */
const TEN_MEGABYTE_TEXT = "a".repeat(10_000_000 - 2);

let connection;

beforeEach(async () => {
  connection = await createTestConnection();
  await seedDatabase(connection, {});
});

function writeEntry(key, fetchDate, data) {
  return writeCacheEntry(connection, key, { data, fetchedAt: new Date(fetchDate).toISOString() });
}

function readKeys() {
  return connection
    .selectRows("SELECT key FROM cache_entries ORDER BY fetched_at")
    .map(({ key }) => key);
}

test("the size counts UTF-8 bytes, and a replaced entry once", async () => {
  await writeEntry("key", "2027-01-01", "previous");

  await writeEntry("key", "2027-01-02", "会🎉");

  expect(await readCacheByteCount(connection)).toBe(9);
});

describe("a cache of exactly 20 MB", () => {
  beforeEach(async () => {
    await writeEntry("february", "2027-02-01", TEN_MEGABYTE_TEXT);
    await writeEntry("january", "2027-01-01", TEN_MEGABYTE_TEXT);
  });

  test("keeps every entry", () => {
    expect(readKeys()).toEqual(["january", "february"]);
  });

  test("evicts only the oldest entry for a new one", async () => {
    await writeEntry("march", "2027-03-01", "a");

    expect(readKeys()).toEqual(["february", "march"]);
  });
});

describe("readCachedSnapshot", () => {
  test("returns the snapshot from the newest entry", async () => {
    const newerSnapshot = buildSnapshot({ malId: 30, score: 8.4 });
    await writeEntry("list", "2027-02-01", { items: [buildSnapshot(), newerSnapshot] });
    await writeEntry("detail", "2027-01-01", buildSnapshot({ malId: 30 }));

    expect(await readCachedSnapshot(connection, 30)).toEqual(newerSnapshot);
  });

  test("does not match a longer id with the same first digits", async () => {
    await writeEntry("detail", "2027-01-01", buildSnapshot({ malId: 300 }));

    expect(await readCachedSnapshot(connection, 30)).toBeUndefined();
  });
});
