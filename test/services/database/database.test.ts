import { createDatabase, runTransaction } from "@/services/database/database";
import { createTestConnection } from "@/test/support/test-connection";

let connection;
let database;

beforeEach(async () => {
  connection = await createTestConnection();
  await connection.execAsync("CREATE TABLE numbers (value INTEGER UNIQUE)");
  database = createDatabase(connection);
});

function commitSql(sql) {
  return database.runExclusive(() => runTransaction(connection, () => connection.execAsync(sql)));
}

function readValues() {
  return connection.selectRows("SELECT value FROM numbers").map(({ value }) => value);
}

test("a failed transaction does not affect a concurrent one", async () => {
  await Promise.allSettled([
    commitSql("INSERT INTO numbers VALUES (1); INSERT INTO numbers VALUES (1)"),
    commitSql("INSERT INTO numbers VALUES (2)"),
  ]);

  expect(readValues()).toEqual([2]);
});

test("two databases on one connection do not overlap their transactions", async () => {
  const firstCommit = commitSql("INSERT INTO numbers VALUES (1)");
  database = createDatabase(connection);

  await Promise.all([firstCommit, commitSql("INSERT INTO numbers VALUES (2)")]);

  expect(readValues()).toEqual([1, 2]);
});

test("a transaction that SQLite rolls back by itself rejects with the original error", async () => {
  await expect(commitSql("INSERT OR ROLLBACK INTO numbers VALUES (1), (1)")).rejects.toThrow(
    "UNIQUE constraint failed",
  );
});

test("a failed ROLLBACK does not block every later transaction", async () => {
  connection.failOnce((sql) => sql === "ROLLBACK");

  await Promise.allSettled([
    commitSql("INSERT INTO numbers VALUES (1); INSERT INTO numbers VALUES (1)"),
    commitSql("INSERT INTO numbers VALUES (2)"),
    commitSql("INSERT INTO numbers VALUES (2)"),
  ]);

  expect(readValues()).toEqual([2]);
});
