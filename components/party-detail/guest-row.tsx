import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { RsvpChip } from "@/components/parties/rsvp-chip";
import { Avatar } from "@/components/ui/avatar";
import { ListRow } from "@/components/ui/list-row";
import { Menu } from "@/components/ui/menu";
import { SIZES, SPACING } from "@/constants/theme";
import { useGuestListActions } from "@/hooks/parties/use-guest-list-actions";
import type { MenuItem } from "@/hooks/use-services";
import { isReplyOutdated } from "@/model/guest-list";
import { RSVPS, type Guest, type HostedParty } from "@/model/party.model";

type GuestRowProps = { party: HostedParty; guest: Guest; onRename: () => void };

export function GuestRow({ party, guest, onRename }: GuestRowProps): ReactNode {
  const { t } = useTranslation();
  const { setGuestRsvp, removeGuest } = useGuestListActions(party.id);

  const menuItems: MenuItem[] = [
    ...RSVPS.map((rsvp) => ({
      label: t(`rsvp.${rsvp}`),
      isChecked: rsvp === guest.rsvp,
      onSelect: () => setGuestRsvp(guest.id, rsvp),
    })),
    { label: t("guests.rename"), onSelect: onRename },
    { label: t("guests.remove"), onSelect: () => removeGuest(guest.id), isDestructive: true },
  ];

  return (
    <ListRow
      title={guest.name}
      subtitle={isReplyOutdated(party, guest) ? t("guests.outdated") : undefined}
      leading={<Avatar name={guest.name} />}
      accessory={
        <Menu
          label={t("guests.menuLabel", { name: guest.name, rsvp: t(`rsvp.${guest.rsvp}`) })}
          items={menuItems}
        >
          <View style={styles.trigger}>
            <RsvpChip rsvp={guest.rsvp} />
          </View>
        </Menu>
      }
    />
  );
}

const styles = StyleSheet.create({
  trigger: { justifyContent: "center", minHeight: SIZES.touchTarget, paddingRight: SPACING.sm },
});
