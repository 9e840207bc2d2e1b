import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { RowGroup } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { useFormatters } from "@/hooks/use-formatters";
import { getPartyEnd } from "@/model/party-state";
import type { PartyDetails } from "@/model/party.model";
import { joinDetails } from "@/utils/display-text";
import { describeTitles } from "@/utils/party-text";

export function PartyFacts({
  party,
  showsTitles,
}: {
  party: PartyDetails;
  showsTitles?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatTime, formatDuration } = useFormatters();
  const timeRange = t("party.timeRange", {
    start: formatTime(party.startsAt),
    end: formatTime(getPartyEnd(party)),
  });

  return (
    <RowGroup>
      <ListRow
        icon="event"
        title={formatDate(party.startsAt, "long")}
        subtitle={joinDetails([timeRange, formatDuration(party.durationMin)])}
      />
      <ListRow icon="place" title={party.locationLabel} subtitle={party.addressNote} />
      {showsTitles && (
        <ListRow
          icon="movie"
          title={t("party.titleCount", { count: party.titles.length })}
          subtitle={describeTitles(t, party.titles).join("\n")}
        />
      )}
    </RowGroup>
  );
}
