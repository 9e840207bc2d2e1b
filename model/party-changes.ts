import type { Invitation, PartyTitle } from "@/model/party.model";

const SCALAR_FIELDS = [
  "isCancelled",
  "name",
  "startsAt",
  "durationMin",
  "locationLabel",
  "addressNote",
] as const;

export type ChangedField = (typeof SCALAR_FIELDS)[number] | "titles";

/** Compares the fields that a code carries. Posters and episode counts are not among them. */
export function findChangedFields(previous: Invitation, current: Invitation): ChangedField[] {
  const changedFields = SCALAR_FIELDS.filter((field) => previous[field] !== current[field]);
  const areTitlesEqual = serializeTitles(previous.titles) === serializeTitles(current.titles);
  return areTitlesEqual ? changedFields : [...changedFields, "titles"];
}

/** An anime is compared by `malId`, because two codes can truncate its title differently. */
function serializeTitles(titles: PartyTitle[]): string {
  return JSON.stringify(
    titles.map(({ malId, title, episodeRange }) => [
      malId ?? title,
      episodeRange?.first,
      episodeRange?.last,
    ]),
  );
}
