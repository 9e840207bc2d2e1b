import type { ReactNode } from "react";
import { StyleSheet, View, type ScrollViewProps } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { layoutStyles } from "@/components/ui/layout-styles";
import { ToastStack } from "@/components/ui/toast-stack";
import { SIZES, SPACING } from "@/constants/theme";
import { useContentPadding } from "@/hooks/use-content-padding";
import { useTheme } from "@/hooks/use-theme";

type ScreenProps = {
  /** Drawn behind the content, across the whole window. */
  background?: ReactNode;
  /** Replaces the safe area's bottom inset under toasts. */
  bottomInset?: number;
  children: ReactNode;
};

export function Screen({ background, bottomInset, children }: ScreenProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={[layoutStyles.fill, { backgroundColor: colors.background }]}>
      {background}
      <View style={[layoutStyles.fill, layoutStyles.column]}>{children}</View>
      <ToastStack bottomInset={bottomInset ?? insets.bottom} />
    </View>
  );
}

/** Keeps a focused field, and the error under it, above the keyboard. */
export function ScreenScrollView({
  contentContainerStyle,
  ...scrollViewProps
}: ScrollViewProps): ReactNode {
  const contentPadding = useContentPadding();
  return (
    <KeyboardAwareScrollView
      bottomOffset={SIZES.row}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentPadding, contentContainerStyle]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md, paddingTop: SPACING.xs },
});
