import type { ReactNode } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";

import { MAX_FONT_SCALE, TEXT_STYLES, type ColorName, type TextVariant } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";

type AppTextProps = TextProps & { variant?: TextVariant; color?: ColorName; isCentered?: boolean };

export function AppText({
  variant = "body",
  color = "textPrimary",
  isCentered,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TEXT_STYLES[variant], { color: colors[color] }, isCentered && styles.centered, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: "center", maxWidth: "100%" },
});
