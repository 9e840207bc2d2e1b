import initSqlJs from "sql.js";

let sqlJsPromise;

/** A `SqlConnection` on real, in-memory SQLite that logs its statements and can fail one. */
export async function createTestConnection() {
  sqlJsPromise ??= initSqlJs();
  const database = new (await sqlJsPromise).Database();
  const statements = [];
  let shouldFail = null;

  function logStatement(sql, parameters = []) {
    statements.push({ sql, parameters });
    if (!shouldFail?.(sql)) return;
    shouldFail = null;
    throw new Error(`Injected failure in statement: ${sql}`);
  }

  function selectRows(sql, parameters = []) {
    const rows = [];
    database.each(sql, parameters, (row) => rows.push(row));
    return rows;
  }

  return {
    async execAsync(sql) {
      logStatement(sql);
      database.exec(sql);
    },
    async runAsync(sql, parameters) {
      logStatement(sql, parameters);
      database.run(sql, parameters);
    },
    async getAllAsync(sql, parameters) {
      logStatement(sql, parameters);
      return selectRows(sql, parameters);
    },

    statements,
    /** Reads without logging and without an injected failure. */
    selectRows,
    /** Fails the next statement whose SQL satisfies `predicate`, once. */
    failOnce(predicate) {
      shouldFail = predicate;
    },
  };
}
