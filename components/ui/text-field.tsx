import { useRef, type ReactNode } from "react";
import { Pressable, StyleSheet, type TextInput, type TextInputProps } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { AppTextInput } from "@/components/ui/app-text-input";
import { InlineError } from "@/components/ui/inline-error";
import { RADII, SPACING } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";

export type TextFieldProps = TextInputProps & {
  label: string;
  error?: string;
  /** Gives the field its own background, for use outside a card. */
  isFilled?: boolean;
};

export function TextField({ label, error, isFilled, ...inputProps }: TextFieldProps): ReactNode {
  const { colors } = useTheme();
  const inputRef = useRef<TextInput>(null);
  return (
    // The label and the padding extend the touch target of the input.
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => inputRef.current?.focus()}
      style={[styles.field, isFilled && { backgroundColor: colors.background }]}
    >
      <AppText aria-hidden variant="caption" color="textSecondary">
        {label}
      </AppText>
      <AppTextInput ref={inputRef} aria-label={label} style={styles.input} {...inputProps} />
      <InlineError message={error} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SPACING.lg, paddingVertical: 10, borderRadius: RADII.card },
  input: { minHeight: SPACING.xl, maxHeight: 72, marginVertical: SPACING.xxs },
});
