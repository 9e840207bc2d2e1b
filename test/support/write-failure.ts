export const SAVE_FAILED_MESSAGE = "Couldn’t save. Nothing was changed, so try again.";

/** Fails the next INSERT or DELETE statement on `tableName`, once. */
export function failNextWrite(phone, tableName) {
  const statementPattern = new RegExp(`(INTO|DELETE FROM) ${tableName}\\b`);
  phone.connection.failOnce((sql) => statementPattern.test(sql));
}
