import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Icon, type IconName } from "@/components/ui/icon";
import { RADII, SPACING, TONES, type Tone } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";

type ChipProps = { label: string; tone?: Tone; icon?: IconName };

export function Chip({ label, tone = "neutral", icon }: ChipProps): ReactNode {
  const { colors } = useTheme();
  const { fill, text } = TONES[tone];
  return (
    <View style={[styles.chip, { backgroundColor: colors[fill] }]}>
      {icon && <Icon name={icon} size="small" color={text} />}
      <AppText variant="captionStrong" color={text} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "flex-start",
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADII.pill,
  },
  label: { flexShrink: 1 },
});
