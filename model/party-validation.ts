import { findMaxTitleLength } from "@/model/party-payload";
import { hasDuplicateTitles, validateEpisodeRange } from "@/model/party-titles";
import { PARTY_LIMITS, type PartyDetails, type PartyTitle } from "@/model/party.model";
import { cleanText, countCodePoints, validateText, type TextError } from "@/model/text";

const PARTY_TEXT_FIELDS = ["name", "locationLabel", "addressNote"] as const;
export type PartyTextField = (typeof PARTY_TEXT_FIELDS)[number];

export type PartyErrors = Partial<Record<PartyTextField, TextError>> & {
  startsAt?: "notInFuture";
  durationMin?: "outOfBounds";
  titles?: "required" | "duplicate" | "tooMany" | "invalid";
  /** The field to shorten when the code is too large even with truncated titles. */
  oversizedField?: PartyTextField;
};

export type PartyValidation = { isValid: boolean; errors: PartyErrors; truncatesTitles: boolean };

/** Returns only the editable fields of `details`, with their text trimmed. */
export function cleanPartyDetails(details: PartyDetails): PartyDetails {
  return {
    name: cleanText(details.name),
    startsAt: details.startsAt,
    durationMin: details.durationMin,
    locationLabel: cleanText(details.locationLabel),
    addressNote: cleanText(details.addressNote),
    titles: details.titles.map((title) => ({ ...title, title: cleanText(title.title) })),
  };
}

/** A start that equals `storedStartsAt` may be in the past, so a running party can be edited. */
export function validateParty(
  draft: PartyDetails,
  now: Date,
  storedStartsAt?: string,
): PartyValidation {
  const details = cleanPartyDetails(draft);
  const maxTitleLength = findMaxTitleLength(details);
  const isStartValid = details.startsAt === storedStartsAt || new Date(details.startsAt) > now;

  const errors: PartyErrors = {
    name: validateText(details.name, PARTY_LIMITS.name),
    locationLabel: validateText(details.locationLabel, PARTY_LIMITS.locationLabel),
    addressNote: validateText(details.addressNote, PARTY_LIMITS.addressNote),
    startsAt: isStartValid ? undefined : "notInFuture",
    durationMin: isDurationValid(details.durationMin) ? undefined : "outOfBounds",
    titles: validateTitles(details.titles),
    oversizedField: maxTitleLength === null ? findLargestTextField(details) : undefined,
  };

  return {
    isValid: Object.values(errors).every((error) => error === undefined),
    errors,
    truncatesTitles:
      maxTitleLength !== null &&
      details.titles.some(({ title }) => countCodePoints(title) > maxTitleLength),
  };
}

function isDurationValid(durationMin: number): boolean {
  const { min, max } = PARTY_LIMITS.durationMin;
  return Number.isInteger(durationMin) && durationMin >= min && durationMin <= max;
}

function validateTitles(titles: PartyTitle[]): PartyErrors["titles"] {
  if (titles.length < PARTY_LIMITS.titleCount.min) return "required";
  if (hasDuplicateTitles(titles)) return "duplicate";
  if (titles.length > PARTY_LIMITS.titleCount.max) return "tooMany";
  return titles.every(isTitleValid) ? undefined : "invalid";
}

function isTitleValid({ title, episodeRange, episodeCount }: PartyTitle): boolean {
  if (validateText(title, PARTY_LIMITS.title)) return false;
  return episodeRange === null || validateEpisodeRange(episodeRange, episodeCount) === undefined;
}

function findLargestTextField(details: PartyDetails): PartyTextField {
  return PARTY_TEXT_FIELDS.reduce((largestField, field) =>
    countBytes(details[field]) > countBytes(details[largestField]) ? field : largestField,
  );
}

function countBytes(text: string): number {
  return new TextEncoder().encode(text).length;
}
