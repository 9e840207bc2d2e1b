import { runTransaction, type SqlConnection } from "@/services/database/database";
import { SCHEMA_VERSION_1 } from "@/services/database/schema-version-1";

/** Entry N upgrades `user_version` N to N + 1. A released entry is never edited. */
const MIGRATIONS = [SCHEMA_VERSION_1];

export class DatabaseTooNewError extends Error {}

/** Configures `connection` and applies each pending migration in its own transaction. */
export async function migrateDatabase(
  connection: SqlConnection,
  migrations: string[] = MIGRATIONS,
): Promise<void> {
  const storedVersion = await readSchemaVersion(connection);
  if (storedVersion > migrations.length) {
    throw new DatabaseTooNewError(
      `user_version ${storedVersion} is higher than the supported version ${migrations.length}`,
    );
  }

  // With foreign keys on, a migration that rebuilds a table would delete its child rows.
  await connection.execAsync("PRAGMA journal_mode = WAL; PRAGMA foreign_keys = OFF;");
  for (let version = storedVersion; version < migrations.length; version += 1) {
    await runTransaction(connection, () =>
      connection.execAsync(`${migrations[version]}; PRAGMA user_version = ${version + 1};`),
    );
  }
  await connection.execAsync("PRAGMA foreign_keys = ON");
}

async function readSchemaVersion(connection: SqlConnection): Promise<number> {
  const [row] = await connection.getAllAsync<{ user_version: number }>("PRAGMA user_version", []);
  return row?.user_version ?? 0;
}
