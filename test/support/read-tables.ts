/** Returns the rows of every table of a test connection, by table name. */
export function readTables(connection) {
  const tables = connection.selectRows("SELECT name FROM sqlite_schema WHERE type = 'table'");
  return Object.fromEntries(
    tables.map(({ name }) => [name, connection.selectRows(`SELECT * FROM ${name}`)]),
  );
}

export function readAllRows(connection) {
  return Object.values(readTables(connection)).flat();
}
