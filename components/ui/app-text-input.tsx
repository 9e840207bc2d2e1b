import type { ComponentPropsWithRef, ReactNode } from "react";
import { StyleSheet, TextInput } from "react-native";

import { MAX_FONT_SCALE, TEXT_STYLES } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";

export function AppTextInput({
  style,
  ...inputProps
}: ComponentPropsWithRef<typeof TextInput>): ReactNode {
  const { scheme, colors } = useTheme();
  return (
    <TextInput
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.placeholder}
      cursorColor={colors.accentText}
      style={[styles.input, { color: colors.textPrimary }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { ...TEXT_STYLES.input, minWidth: 0, padding: 0 },
});
