import { isSameDay } from "date-fns/isSameDay";
import type { TFunction } from "i18next";

import { findChangedFields, type ChangedField } from "@/model/party-changes";
import type { Invitation } from "@/model/party.model";
import { joinDetails } from "@/utils/display-text";
import type { Formatters } from "@/utils/formatters";
import { describeTitles } from "@/utils/party-text";

export type ChangeText = { title: string; previous: string; current: string };

export function describeChanges(
  t: TFunction,
  { formatDate, formatTime, formatDuration }: Formatters,
  previousParty: Invitation,
  party: Invitation,
): ChangeText[] {
  const hasDateChanged = !isSameDay(previousParty.startsAt, party.startsAt);

  function describeFields(version: Invitation): Record<ChangedField, string> {
    return {
      isCancelled: version.isCancelled ? t("party.cancelled") : t("changes.statusOn"),
      name: version.name,
      startsAt: joinDetails([
        hasDateChanged && formatDate(version.startsAt, "short"),
        formatTime(version.startsAt),
      ]),
      durationMin: formatDuration(version.durationMin),
      locationLabel: version.locationLabel,
      addressNote: version.addressNote || t("changes.noNote"),
      titles: describeTitles(t, version.titles).join(", "),
    };
  }

  const cancellationTitle = party.isCancelled ? t("changes.cancelled") : t("changes.restored");
  const previousTexts = describeFields(previousParty);
  const currentTexts = describeFields(party);
  return findChangedFields(previousParty, party).map((field) => ({
    title: field === "isCancelled" ? cancellationTitle : t(`changes.${field}`),
    previous: previousTexts[field],
    current: currentTexts[field],
  }));
}
