import PQueue from "p-queue";

export type SqlValue = string | number | null;

/** The part of an expo-sqlite database that the app uses. */
export type SqlConnection = {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
};

export type Database = {
  /** Runs `task` after every earlier task, so transactions on the connection never overlap. */
  runExclusive<Result>(task: (connection: SqlConnection) => Promise<Result>): Promise<Result>;
};

/** Stores can be opened again, as after a render error, while earlier ones are still writing. */
const taskQueuesByConnection = new WeakMap<SqlConnection, PQueue>();

export function createDatabase(connection: SqlConnection): Database {
  const taskQueue = taskQueuesByConnection.get(connection) ?? new PQueue({ concurrency: 1 });
  taskQueuesByConnection.set(connection, taskQueue);
  return { runExclusive: (task) => taskQueue.add(() => task(connection)) };
}

export async function runTransaction(
  connection: SqlConnection,
  writeRows: () => Promise<unknown>,
): Promise<void> {
  try {
    // BEGIN fails inside a transaction that a failed ROLLBACK left open. The `catch` ends that one.
    await connection.execAsync("BEGIN");
    await writeRows();
    await connection.execAsync("COMMIT");
  } catch (error) {
    // SQLite rolls back by itself on some errors, such as a full disk. ROLLBACK then fails.
    await connection.execAsync("ROLLBACK").catch(() => undefined);
    throw error;
  }
}

/** Inserts `row`, or updates the row with the same `primaryKey`. Values are bound parameters. */
export async function upsertRow(
  connection: SqlConnection,
  table: string,
  primaryKey: string,
  row: Record<string, SqlValue>,
): Promise<void> {
  const columns = Object.keys(row);
  const placeholders = columns.map(() => "?");
  const assignments = columns.map((column) => `${column} = excluded.${column}`);
  await connection.runAsync(
    `INSERT INTO ${table} (${columns.join(", ")}) VALUES (${placeholders.join(", ")})
     ON CONFLICT (${primaryKey}) DO UPDATE SET ${assignments.join(", ")}`,
    Object.values(row),
  );
}
