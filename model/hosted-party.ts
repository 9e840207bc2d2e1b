import { addDays } from "date-fns/addDays";
import { addWeeks } from "date-fns/addWeeks";
import { setHours } from "date-fns/setHours";
import { startOfDay } from "date-fns/startOfDay";

import { findChangedFields } from "@/model/party-changes";
import { completeTitles, getFollowingEpisodes } from "@/model/party-titles";
import { cleanPartyDetails, validateParty } from "@/model/party-validation";
import type { Guest, HostedParty, PartyDetails, PartyTitle } from "@/model/party.model";

const DEFAULT_START_HOUR = 19;
const DEFAULT_DURATION_MINUTES = 180;

export type AddTitleError = "duplicate" | "tooMany" | "codeTooLarge";

export function createBlankDetails(now: Date, titles: PartyTitle[]): PartyDetails {
  return {
    name: "",
    startsAt: setHours(startOfDay(addDays(now, 1)), DEFAULT_START_HOUR).toISOString(),
    durationMin: DEFAULT_DURATION_MINUTES,
    locationLabel: "",
    addressNote: "",
    titles,
  };
}

/** Keeps the weekday and the local time, also across a daylight saving change. */
export function createNextDetails(party: PartyDetails, now: Date): PartyDetails {
  let weekCount = 1;
  while (addWeeks(party.startsAt, weekCount) <= now) weekCount += 1;

  return {
    ...cleanPartyDetails(party),
    startsAt: addWeeks(party.startsAt, weekCount).toISOString(),
    titles: party.titles.map((title) => ({ ...title, episodeRange: getFollowingEpisodes(title) })),
  };
}

export function createHostedParty(
  id: string,
  details: PartyDetails,
  guests: Guest[],
  now: Date,
): HostedParty {
  return {
    ...cleanPartyDetails(details),
    id,
    role: "host",
    guests,
    isCancelled: false,
    revision: 1,
    scheduleRevision: 1,
    sharedRevision: 1,
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
  };
}

/** Raises `revision` by 1. Returns `party` itself when no field of the code changes. */
export function editHostedParty(
  party: HostedParty,
  edit: Partial<PartyDetails & { isCancelled: boolean }>,
  now: Date,
): HostedParty {
  const details = cleanPartyDetails({ ...party, ...edit });
  const editedParty = {
    ...party,
    ...details,
    // `edit` lacks a poster that was stored while the editor was open.
    titles: completeTitles(details.titles, party.titles),
    isCancelled: edit.isCancelled ?? party.isCancelled,
  };
  const changedFields = findChangedFields(party, editedParty);
  const hasRenamedTitle = editedParty.titles.some(
    ({ title }, index) => title !== party.titles[index]?.title,
  );
  if (changedFields.length === 0 && !hasRenamedTitle) return party;

  const revision = party.revision + 1;
  const isRescheduled =
    changedFields.includes("startsAt") || changedFields.includes("locationLabel");
  return {
    ...editedParty,
    revision,
    scheduleRevision: isRescheduled ? revision : party.scheduleRevision,
    updatedAt: now.toISOString(),
  };
}

/** Returns why `party` cannot take `title`, by the editor's own validation. */
export function validateAddedTitle(
  party: HostedParty,
  title: PartyTitle,
  now: Date,
): AddTitleError | undefined {
  const details = { ...party, titles: [...party.titles, title] };
  const { errors } = validateParty(details, now, party.startsAt);
  if (errors.titles === "duplicate" || errors.titles === "tooMany") return errors.titles;
  return errors.oversizedField ? "codeTooLarge" : undefined;
}
