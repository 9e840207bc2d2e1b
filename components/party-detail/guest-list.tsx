import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AddGuestRow } from "@/components/party-detail/add-guest-row";
import { GuestRow } from "@/components/party-detail/guest-row";
import { AppText } from "@/components/ui/app-text";
import { RowGroup } from "@/components/ui/card";
import { layoutStyles } from "@/components/ui/layout-styles";
import { PromptSheet } from "@/components/ui/prompt-sheet";
import { SectionHeader } from "@/components/ui/section-header";
import { StatisticsCard } from "@/components/ui/statistics-card";
import { RSVP_STYLES } from "@/constants/rsvp-styles";
import { TONES } from "@/constants/theme";
import { useGuestListActions } from "@/hooks/parties/use-guest-list-actions";
import { countRsvps, sortGuestsByName } from "@/model/guest-list";
import { PARTY_LIMITS, RSVPS, type Guest, type HostedParty } from "@/model/party.model";

export function GuestList({ party }: { party: HostedParty }): ReactNode {
  const { t } = useTranslation();
  const { addGuest, renameGuest } = useGuestListActions(party.id);
  const [renamedGuest, setRenamedGuest] = useState<Guest | null>(null);
  const counts = countRsvps(party.guests);

  return (
    <View>
      <SectionHeader
        title={t("guests.title")}
        detail={t("party.countOfMax", {
          count: party.guests.length,
          max: PARTY_LIMITS.guestCount.max,
        })}
      />
      <View style={layoutStyles.stack}>
        <StatisticsCard
          statistics={RSVPS.map((rsvp) => ({
            value: String(counts[rsvp]),
            label: t(`rsvp.${rsvp}`),
            color: TONES[RSVP_STYLES[rsvp].tone].text,
          }))}
        />
        <RowGroup>
          <AddGuestRow onAdd={addGuest} />
          {sortGuestsByName(party.guests).map((guest) => (
            <GuestRow
              key={guest.id}
              party={party}
              guest={guest}
              onRename={() => setRenamedGuest(guest)}
            />
          ))}
        </RowGroup>
        {party.guests.length === 0 && (
          <AppText variant="caption" color="textSecondary" style={layoutStyles.screenPadding}>
            {t("guests.emptyHint")}
          </AppText>
        )}
      </View>
      {renamedGuest && (
        <PromptSheet
          title={t("guests.renameTitle")}
          field={{ label: t("guests.nameLabel"), autoCapitalize: "words" }}
          initialText={renamedGuest.name}
          onSubmit={(name) => renameGuest(renamedGuest.id, name)}
          onClose={() => setRenamedGuest(null)}
        />
      )}
    </View>
  );
}
