import type { TFunction } from "i18next";

import type { PartyErrors, PartyTextField } from "@/model/party-validation";
import { PARTY_LIMITS, type PartyDetails } from "@/model/party.model";

export type PartyErrorMessages = Partial<Record<keyof PartyDetails, string>>;

/** A missing value is reported once the user has reached or passed its field, not on a blank form. */
export function describePartyErrors(
  t: TFunction,
  errors: PartyErrors,
  visitedFields: ReadonlySet<keyof PartyDetails>,
): PartyErrorMessages {
  function describeTextError(field: PartyTextField): string | undefined {
    if (errors[field] === "tooLong") return t("common.tooLong", { max: PARTY_LIMITS[field].max });
    if (errors.oversizedField === field) return t(`editor.oversized.${field}`);
    if (errors[field] !== "required" || field === "addressNote") return undefined;
    return visitedFields.has(field) || visitedFields.has("titles")
      ? t(`editor.${field}.required`)
      : undefined;
  }

  const isTextComplete = errors.name === undefined && errors.locationLabel === undefined;
  const showsTitlesError =
    isTextComplete || visitedFields.has("titles") || errors.startsAt !== undefined;

  return {
    name: describeTextError("name"),
    locationLabel: describeTextError("locationLabel"),
    addressNote: describeTextError("addressNote"),
    startsAt: errors.startsAt && t("editor.startInPast"),
    titles:
      errors.titles && showsTitlesError
        ? t(`editor.titles.${errors.titles}`, PARTY_LIMITS.titleCount)
        : undefined,
  };
}
