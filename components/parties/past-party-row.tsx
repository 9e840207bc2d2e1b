import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Chevron, ListRow } from "@/components/ui/list-row";
import { Poster } from "@/components/ui/poster";
import { useStoredPosters } from "@/hooks/parties/use-missing-posters";
import { usePartyNavigation } from "@/hooks/parties/use-party-navigation";
import { useFormatters } from "@/hooks/use-formatters";
import { getCoverTitle } from "@/model/party-titles";
import type { Party } from "@/model/party.model";
import { joinDetails } from "@/utils/display-text";

export function PastPartyRow({ party }: { party: Party }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { openParty } = usePartyNavigation();
  useStoredPosters(party);

  return (
    <ListRow
      title={party.name}
      maxTitleLines={2}
      subtitle={joinDetails([
        party.isCancelled && t("party.cancelled"),
        formatDate(party.startsAt, "monthDay"),
        party.locationLabel,
      ])}
      leading={<Poster source={getCoverTitle(party)} />}
      trailing={<Chevron />}
      onPress={() => openParty(party.id)}
    />
  );
}
