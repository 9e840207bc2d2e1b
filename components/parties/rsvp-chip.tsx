import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Chip } from "@/components/ui/chip";
import { RSVP_STYLES } from "@/constants/rsvp-styles";
import type { Rsvp } from "@/model/party.model";

export function RsvpChip({ rsvp }: { rsvp: Rsvp }): ReactNode {
  const { t } = useTranslation();
  return (
    <View>
      <Chip label={t(`rsvp.${rsvp}`)} {...RSVP_STYLES[rsvp]} />
    </View>
  );
}
