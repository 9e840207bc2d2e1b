import { readFileSync } from "node:fs";
import { join } from "node:path";

import { readCachedSnapshot } from "@/services/database/cache-repository";
import { DatabaseTooNewError, migrateDatabase } from "@/services/database/migrations";
import { readParties } from "@/services/database/party-repository";
import { readPreferences } from "@/services/database/preferences-repository";
import { SCHEMA_VERSION_1 } from "@/services/database/schema-version-1";
import { readWatchlistItems } from "@/services/database/watchlist-repository";
import {
  buildGuest,
  buildHostedParty,
  buildJoinedParty,
  buildPartyTitle,
  buildSnapshot,
  buildUuid,
  buildWatchlistItem,
  DEVICE_ID,
} from "@/test/support/builders";
import { readTables } from "@/test/support/read-tables";
import { createTestConnection } from "@/test/support/test-connection";

const VERSION_1_DUMP = readFileSync(join(__dirname, "../../fixtures/schema-version-1.sql"), "utf8");
const VALID_MIGRATION = "ALTER TABLE guests ADD COLUMN note TEXT";
const FAILING_MIGRATION = "DELETE FROM guests; DROP TABLE preferences; DROP TABLE missing_table";

let connection;

beforeEach(async () => {
  connection = await createTestConnection();
  await connection.execAsync(VERSION_1_DUMP);
});

function readSchema({ selectRows }) {
  return {
    version: selectRows("PRAGMA user_version")[0].user_version,
    definitions: selectRows("SELECT name, sql FROM sqlite_schema ORDER BY name"),
  };
}

function readDatabase() {
  return { ...readSchema(connection), tables: readTables(connection) };
}

test("the version 1 dump has rows in every table", () => {
  expect(Object.values(readTables(connection))).not.toContainEqual([]);
});

describe("the migrated version 1 dump", () => {
  beforeEach(() => migrateDatabase(connection));

  test("has the schema of a new database", async () => {
    const newConnection = await createTestConnection();

    await migrateDatabase(newConnection);

    expect(readSchema(connection)).toEqual(readSchema(newConnection));
  });

  test("violates no foreign key", () => {
    expect(connection.selectRows("PRAGMA foreign_key_check")).toEqual([]);
  });

  test("has its parties, titles and guests", async () => {
    expect(await readParties(connection)).toEqual([
      buildHostedParty({
        addressNote: "Second bell",
        revision: 3,
        scheduleRevision: 2,
        titles: [
          buildPartyTitle({
            imageUrl: "https://images.invalid/30.jpg",
            episodeCount: 26,
            episodeRange: { first: 1, last: 3 },
          }),
          buildPartyTitle({ malId: null, title: "Home video" }),
        ],
        guests: [
          buildGuest({
            name: "Zoë",
            rsvp: "maybe",
            deviceId: buildUuid(3),
            replySeq: 1804698000,
            replyRevision: 1,
          }),
          buildGuest({ name: "Ana" }),
        ],
      }),
      buildJoinedParty({
        id: buildUuid(10),
        name: "金曜アニメ会 🎉",
        isCancelled: true,
        revision: 2,
      }),
    ]);
  });

  test("has its watchlist", async () => {
    expect(await readWatchlistItems(connection)).toEqual([
      buildWatchlistItem({ status: "watching", watchedEpisodeCount: 12, isUnavailable: true }),
    ]);
  });

  test("has its preferences", async () => {
    expect(await readPreferences(connection)).toEqual({
      deviceId: DEVICE_ID,
      guestName: "Ben",
      lastSeq: 100,
      watchlistFilter: "watching",
      watchlistOrder: "score",
      recentSearches: ["frieren"],
      jikanBaseUrl: "https://mirror.invalid/v4",
    });
  });

  test("has its cache", async () => {
    expect(await readCachedSnapshot(connection, 52991)).toEqual(buildSnapshot());
  });
});

test("a migration is applied once", async () => {
  await migrateDatabase(connection, [SCHEMA_VERSION_1, VALID_MIGRATION]);
  const migratedDatabase = readDatabase();

  await migrateDatabase(connection, [SCHEMA_VERSION_1, VALID_MIGRATION]);

  expect(readDatabase()).toEqual({ ...migratedDatabase, version: 2 });
});

test("a failed migration rolls back", async () => {
  const initialDatabase = readDatabase();

  const migration = migrateDatabase(connection, [SCHEMA_VERSION_1, FAILING_MIGRATION]);

  await expect(migration).rejects.toThrow("missing_table");
  expect(readDatabase()).toEqual(initialDatabase);
});

test("a failed migration keeps the migrations before it", async () => {
  const migration = migrateDatabase(connection, [
    SCHEMA_VERSION_1,
    VALID_MIGRATION,
    FAILING_MIGRATION,
  ]);

  await expect(migration).rejects.toThrow("missing_table");
  expect(readDatabase().version).toBe(2);
});

test("a migration that rebuilds a parent table keeps the child rows", async () => {
  const initialTables = readTables(connection);
  const rebuildMigration = `
    CREATE TABLE new_parties AS SELECT * FROM parties;
    DROP TABLE parties;
    ALTER TABLE new_parties RENAME TO parties`;

  await migrateDatabase(connection, [SCHEMA_VERSION_1, rebuildMigration]);

  expect(readTables(connection)).toEqual(initialTables);
});

test("a newer database is refused after reading only its version", async () => {
  await connection.execAsync("PRAGMA user_version = 999");
  connection.statements.length = 0;

  const migration = migrateDatabase(connection);

  await expect(migration).rejects.toThrow(DatabaseTooNewError);
  expect(connection.statements).toMatchObject([{ sql: "PRAGMA user_version" }]);
});
