import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppPressable } from "@/components/ui/app-pressable";
import { AppText } from "@/components/ui/app-text";
import { SIZES, SPACING } from "@/constants/theme";

/** Widens the shortest label to a full touch target, while the text stays aligned with its column. */
const HORIZONTAL_HIT_SLOP = { left: SPACING.sm, right: SPACING.sm };

type TextButtonProps = { label: string; accessibleName?: string; onPress: () => void };

export function TextButton({ label, accessibleName, onPress }: TextButtonProps): ReactNode {
  return (
    <AppPressable
      aria-label={accessibleName ?? label}
      onPress={() => onPress()}
      hitSlop={HORIZONTAL_HIT_SLOP}
      style={styles.button}
    >
      <AppText variant="link" color="accentText">
        {label}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.touchTarget,

    justifyContent: "center",
  },
});
