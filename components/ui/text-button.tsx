import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppPressable } from "@/components/ui/app-pressable";
import { AppText } from "@/components/ui/app-text";
import { SIZES } from "@/constants/theme";

type TextButtonProps = { label: string; accessibleName?: string; onPress: () => void };

export function TextButton({ label, accessibleName, onPress }: TextButtonProps): ReactNode {
  return (
    <AppPressable
      aria-label={accessibleName ?? label}
      onPress={() => onPress()}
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
    minWidth: SIZES.touchTarget,
    alignItems: "flex-end",
    justifyContent: "center",
  },
});
