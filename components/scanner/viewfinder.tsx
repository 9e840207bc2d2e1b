import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { layoutStyles } from "@/components/ui/layout-styles";
import { COLORS, FIXED_COLORS, RADII, SPACING } from "@/constants/theme";

const FRAME_SIZE = 280;
/** The frame's shadow dims the camera image around it, out to any screen edge. */
const SURROUND_SHADOW = `0 0 0 1400px ${FIXED_COLORS.scrim}`;

export function Viewfinder({
  hint,
  isConfirmed,
}: {
  hint: string;
  isConfirmed: boolean;
}): ReactNode {
  return (
    <View style={[layoutStyles.centered, styles.container]}>
      <AppText isCentered style={styles.hint}>
        {hint}
      </AppText>
      <View style={[styles.frame, isConfirmed && styles.confirmedFrame]} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: SPACING.lg, padding: SPACING.lg },
  hint: { zIndex: 1 },
  frame: {
    flex: 1,
    maxHeight: FRAME_SIZE,
    aspectRatio: 1,
    borderWidth: 4,
    borderColor: COLORS.dark.textPrimary,
    borderRadius: RADII.sheet,
    boxShadow: SURROUND_SHADOW,
  },
  confirmedFrame: { borderColor: COLORS.dark.success },
});
