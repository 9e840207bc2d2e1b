import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Chip } from "@/components/ui/chip";
import { RSVP_STYLES } from "@/constants/rsvp-styles";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import type { Rsvp } from "@/model/party.model";

export function RsvpChip({ rsvp }: { rsvp: Rsvp }): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { tone, icon } = RSVP_STYLES[rsvp];
  return (
    <View style={styles.container}>
      <Chip label={t(`rsvp.${rsvp}`)} tone={tone} icon={isLargeText ? undefined : icon} />
    </View>
  );
}

const styles = StyleSheet.create({
  // Large text wraps inside the chip, which leaves room for the name beside it.
  container: { maxWidth: 116 },
});
