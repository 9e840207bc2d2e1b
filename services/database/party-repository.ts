import type { Guest, Party } from "@/model/party.model";
import { upsertRow, type SqlConnection } from "@/services/database/database";
import {
  buildGuestRow,
  buildPartyRow,
  buildTitleRow,
  parseGuestRow,
  parsePartyRow,
  parseTitleRow,
  type GuestRow,
  type PartyRow,
  type TitleRow,
} from "@/services/database/party-rows";

/** Takes three queries for any number of parties. */
export async function readParties(connection: SqlConnection): Promise<Party[]> {
  const partyRows = await connection.getAllAsync<PartyRow>("SELECT * FROM parties", []);
  const titleRows = groupByPartyId(
    await connection.getAllAsync<TitleRow>("SELECT * FROM party_titles ORDER BY position", []),
  );
  const guestRows = groupByPartyId(
    await connection.getAllAsync<GuestRow>("SELECT * FROM guests ORDER BY rowid", []),
  );
  return partyRows.map((row) =>
    parsePartyRow(
      row,
      titleRows.get(row.id)?.map(parseTitleRow) ?? [],
      guestRows.get(row.id)?.map(parseGuestRow) ?? [],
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

function groupByPartyId<Row extends { party_id: string }>(rows: Row[]): Map<string, Row[]> {
  const rowsByPartyId = new Map<string, Row[]>();
  for (const row of rows) {
    const partyRows = rowsByPartyId.get(row.party_id) ?? [];
    partyRows.push(row);
    rowsByPartyId.set(row.party_id, partyRows);
  }
  return rowsByPartyId;
}
