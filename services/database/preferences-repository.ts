import type { Preferences } from "@/model/preferences.model";
import { upsertRow, type SqlConnection } from "@/services/database/database";

type PreferenceRow = { key: string; json: string };

export async function readPreferences(connection: SqlConnection): Promise<Partial<Preferences>> {
  const rows = await connection.getAllAsync<PreferenceRow>("SELECT * FROM preferences", []);
  return Object.fromEntries(rows.map(({ key, json }) => [key, JSON.parse(json)]));
}

export async function writePreferences(
  connection: SqlConnection,
  preferences: Partial<Preferences>,
): Promise<void> {
  for (const [key, value] of Object.entries(preferences)) {
    await upsertRow(connection, "preferences", "key", { key, json: JSON.stringify(value) });
  }
}

export async function deleteAllPreferences(connection: SqlConnection): Promise<void> {
  await connection.runAsync("DELETE FROM preferences", []);
}
