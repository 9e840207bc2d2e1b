import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppPressable, type AppPressableProps } from "@/components/ui/app-pressable";
import { GlassSurface } from "@/components/ui/glass-surface";
import { Icon, type IconName } from "@/components/ui/icon";
import { OPACITY, SIZES, type ColorName } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";

export type IconCircleVariant = "filled" | "accent" | "overlay" | "plain";

type IconCircleProps = { icon: IconName; variant?: IconCircleVariant; color?: ColorName };

/** The appearance of an icon button, for a menu that handles the press itself. */
export function IconCircle({ icon, variant = "filled", color }: IconCircleProps): ReactNode {
  const { colors } = useTheme();
  if (variant === "overlay") {
    return (
      <GlassSurface style={styles.circle}>
        <Icon name={icon} color="onAccent" />
      </GlassSurface>
    );
  }

  const fills = { filled: colors.controlFill, accent: colors.accent, plain: undefined };
  return (
    <View style={[styles.circle, { backgroundColor: fills[variant] }]}>
      <Icon name={icon} color={variant === "accent" ? "onAccent" : color} />
    </View>
  );
}

type IconButtonProps = IconCircleProps & AppPressableProps & { label: string };

export function IconButton({
  icon,
  variant,
  color,
  label,
  style,
  ...pressableProps
}: IconButtonProps): ReactNode {
  return (
    <AppPressable
      aria-label={label}
      style={[style, pressableProps.disabled && styles.disabled]}
      {...pressableProps}
    >
      <IconCircle icon={icon} variant={variant} color={color} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    borderRadius: SIZES.touchTarget / 2,
    alignItems: "center",
    justifyContent: "center",
  },
  disabled: { opacity: OPACITY.disabled },
});
