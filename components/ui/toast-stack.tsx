import { useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import Animated, { FadeInDown } from "react-native-reanimated";

import { AppText } from "@/components/ui/app-text";
import { layoutStyles } from "@/components/ui/layout-styles";
import { TextButton } from "@/components/ui/text-button";
import {
  ART_SHADOW,
  COLORS,
  RADII,
  SIZES,
  SPACING,
  TRANSITION_DURATION_MS,
} from "@/constants/theme";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useStores } from "@/hooks/use-stores";
import { ColorSchemeContext } from "@/hooks/use-theme";
import { useUiState, type Toast } from "@/hooks/use-ui-state";

/** Every screen has one, so toasts sit above a native tab bar. Only the focused one draws. */
export function ToastStack({ bottomInset }: { bottomInset: number }): ReactNode {
  const toasts = useUiState("toasts");
  const isFocused = useIsFocused();
  if (!isFocused || toasts.length === 0) return null;

  return (
    <ColorSchemeContext value="dark">
      <KeyboardStickyView
        offset={{ opened: bottomInset }}
        style={[styles.anchor, { bottom: bottomInset }]}
      >
        <View style={[layoutStyles.column, styles.stack]}>
          {toasts.map((toast) => (
            <ToastRow key={toast.id} {...toast} />
          ))}
        </View>
      </KeyboardStickyView>
    </ColorSchemeContext>
  );
}

function ToastRow({ id, message, action }: Toast): ReactNode {
  const { dismissToast } = useStores().ui;
  useAnnouncement(action ? `${message}. ${action.label}` : message);

  function runAction(): void {
    dismissToast(id);
    action?.onPress();
  }

  return (
    <Animated.View
      role="alert"
      entering={FadeInDown.duration(TRANSITION_DURATION_MS)}
      style={[layoutStyles.row, styles.toast]}
    >
      <AppText variant="detail" numberOfLines={3} style={styles.message}>
        {message}
      </AppText>
      {action && <TextButton label={action.label} onPress={runAction} />}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  anchor: { position: "absolute", left: 0, right: 0, pointerEvents: "box-none" },
  stack: { gap: SPACING.xs, padding: SPACING.md, pointerEvents: "box-none" },
  toast: {
    minHeight: SIZES.button,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: COLORS.dark.controlFill,
    boxShadow: ART_SHADOW,
  },
  message: { flex: 1, marginVertical: SPACING.sm },
});
