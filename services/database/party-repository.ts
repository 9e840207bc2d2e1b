import type { Guest, Party, PartyTitle } from "@/model/party.model";
import { upsertRow, type SqlConnection } from "@/services/database/database";
import {
  buildGuestRow,
  buildPartyRow,
  buildTitleRow,
  parsePartyRow,
  type PartyRow,
} from "@/services/database/party-rows";

// Titles and guests arrive as JSON, because a result row costs several times more to read.
const SELECT_PARTIES_SQL = `
  SELECT *,
    (SELECT json_group_array(json_object(
      'malId', mal_id, 'title', title, 'imageUrl', image_url, 'episodeCount', episode_count,
      'episodeRange', CASE WHEN first_episode IS NOT NULL
        THEN json_object('first', first_episode, 'last', last_episode) END
    ) ORDER BY position) FROM party_titles WHERE party_id = parties.id) AS titles_json,
    (SELECT json_group_array(json_object(
      'id', guests.id, 'name', guests.name, 'rsvp', rsvp, 'addedAt', added_at,
      'deviceId', device_id, 'replySeq', reply_seq, 'replyRevision', reply_revision
    ) ORDER BY guests.rowid) FROM guests WHERE party_id = parties.id) AS guests_json
  FROM parties`;

type SelectedPartyRow = PartyRow & { titles_json: string; guests_json: string };

/** Takes one query for any number of parties. */
export async function readParties(connection: SqlConnection): Promise<Party[]> {
  const rows = await connection.getAllAsync<SelectedPartyRow>(SELECT_PARTIES_SQL, []);
  return rows.map((row) =>
    parsePartyRow(
      row,
      JSON.parse(row.titles_json) as PartyTitle[],
      JSON.parse(row.guests_json) as Guest[],
    ),
  );
}

/** Writes only what differs from `storedParty`. Titles and guests are compared by reference. */
export async function writeParty(
  connection: SqlConnection,
  party: Party,
  storedParty?: Party,
): Promise<void> {
  const row = buildPartyRow(party);
  if (!storedParty || JSON.stringify(row) !== JSON.stringify(buildPartyRow(storedParty))) {
    await upsertRow(connection, "parties", "id", row);
  }
  if (party.titles !== storedParty?.titles) await replaceTitles(connection, party);
  await writeGuests(connection, party.id, getGuests(party), getGuests(storedParty));
}

export async function deletePartyRows(connection: SqlConnection, partyId: string): Promise<void> {
  await connection.runAsync("DELETE FROM parties WHERE id = ?", [partyId]);
}

export async function deleteAllParties(connection: SqlConnection): Promise<void> {
  await connection.runAsync("DELETE FROM parties", []);
}

async function replaceTitles(connection: SqlConnection, party: Party): Promise<void> {
  await connection.runAsync("DELETE FROM party_titles WHERE party_id = ?", [party.id]);
  for (const [position, title] of party.titles.entries()) {
    const row = buildTitleRow(party.id, position, title);
    await upsertRow(connection, "party_titles", "party_id, position", row);
  }
}

async function writeGuests(
  connection: SqlConnection,
  partyId: string,
  guests: Guest[],
  storedGuests: Guest[],
): Promise<void> {
  const guestIds = new Set(guests.map(({ id }) => id));
  for (const removedGuest of storedGuests.filter(({ id }) => !guestIds.has(id))) {
    await connection.runAsync("DELETE FROM guests WHERE id = ?", [removedGuest.id]);
  }
  for (const changedGuest of guests.filter((guest) => !storedGuests.includes(guest))) {
    await upsertRow(connection, "guests", "id", buildGuestRow(partyId, changedGuest));
  }
}

function getGuests(party?: Party): Guest[] {
  return party?.role === "host" ? party.guests : [];
}
