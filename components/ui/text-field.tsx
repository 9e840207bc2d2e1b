import type { ReactNode } from "react";
import { StyleSheet, View, type TextInputProps } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { AppTextInput } from "@/components/ui/app-text-input";
import { InlineError } from "@/components/ui/inline-error";
import { RADII, SIZES, SPACING } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";

export type TextFieldProps = TextInputProps & {
  label: string;
  error?: string;
  /** Gives the field its own background, for use outside a card. */
  isFilled?: boolean;
};

export function TextField({ label, error, isFilled, ...inputProps }: TextFieldProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.field, isFilled && { backgroundColor: colors.background }]}>
      <AppText aria-hidden variant="caption" color="textSecondary">
        {label}
      </AppText>
      <AppTextInput
        aria-label={label}
        style={inputProps.multiline ? styles.multilineInput : styles.input}
        {...inputProps}
      />
      <InlineError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SPACING.lg, paddingVertical: 10, borderRadius: RADII.card },
  // The negative margin keeps a full touch target around one line of text.
  input: { minHeight: SIZES.touchTarget, marginVertical: -SPACING.sm },
  multilineInput: { height: 96, marginVertical: SPACING.xs, verticalAlign: "top" },
});
