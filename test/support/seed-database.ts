import { runTransaction } from "@/services/database/database";
import { migrateDatabase } from "@/services/database/migrations";
import { writeParty } from "@/services/database/party-repository";
import { writePreferences } from "@/services/database/preferences-repository";
import { writeWatchlistItem } from "@/services/database/watchlist-repository";

/** Writes `parties`, `watchlist` and `preferences` to `connection`, and clears the statement log. */
export async function seedDatabase(connection, { parties = [], watchlist = [], preferences = {} }) {
  await migrateDatabase(connection);
  await runTransaction(connection, async () => {
    for (const party of parties) await writeParty(connection, party);
    for (const item of watchlist) await writeWatchlistItem(connection, item);
    await writePreferences(connection, preferences);
  });
  connection.statements.length = 0;
}
