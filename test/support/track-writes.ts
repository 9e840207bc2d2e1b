import { Buffer } from "node:buffer";

/** Returns a function that counts the changed rows and the statement bytes since this call. */
export function trackWrites(connection) {
  function countChangedRows() {
    return connection.selectRows("SELECT total_changes() AS row_count")[0].row_count;
  }

  const initialRowCount = countChangedRows();
  const initialStatementCount = connection.statements.length;
  return () => ({
    writtenRowCount: countChangedRows() - initialRowCount,
    writtenByteCount: Buffer.byteLength(
      JSON.stringify(connection.statements.slice(initialStatementCount)),
    ),
  });
}
