import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import { AppPressable } from "@/components/ui/app-pressable";
import { AppText } from "@/components/ui/app-text";
import { Icon, type IconName } from "@/components/ui/icon";
import { OPACITY, RADII, SIZES, SPACING } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";

const VARIANT_COLORS = {
  primary: { fill: "accent", text: "onAccent" },
  secondary: { fill: "controlFill", text: "textPrimary" },
  selected: { fill: "accentFill", text: "accentText" },
  destructive: { fill: "dangerFill", text: "danger" },
} as const;

type ButtonProps = {
  label: string;
  onPress: () => void;
  icon?: IconName;
  variant?: keyof typeof VARIANT_COLORS;
  isCompact?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
};

export function Button({
  label,
  onPress,
  icon,
  variant = "primary",
  isCompact,
  isDisabled,
  isBusy,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { fill, text } = VARIANT_COLORS[variant];
  return (
    <AppPressable
      aria-label={label}
      aria-busy={isBusy}
      aria-selected={variant === "selected"}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        { backgroundColor: colors[fill] },
        isCompact && styles.compact,
        isDisabled && styles.disabled,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[text]} />
      ) : (
        icon && <Icon name={icon} color={text} />
      )}
      <AppText variant="rowTitle" color={text} isCentered style={styles.label}>
        {label}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    minHeight: SIZES.button,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
  },
  compact: { minHeight: SIZES.touchTarget, paddingHorizontal: 18, paddingVertical: 0 },
  disabled: { opacity: OPACITY.disabled },
  label: { flexShrink: 1 },
});
