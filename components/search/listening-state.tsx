import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, { css, useReducedMotion } from "react-native-reanimated";

import { AppPressable } from "@/components/ui/app-pressable";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { layoutStyles } from "@/components/ui/layout-styles";
import { ScreenScrollView } from "@/components/ui/screen";
import { RADII, SPACING } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";

export function ListeningState({
  transcript,
  onStop,
}: {
  transcript: string;
  onStop: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();

  return (
    <ScreenScrollView contentContainerStyle={layoutStyles.centered}>
      <AppText role="heading" variant="overline" color="accentText">
        {t("voice.listening")}
      </AppText>
      <AppText variant="cardTitle" color={transcript ? "textPrimary" : "textSecondary"} isCentered>
        {transcript || t("voice.prompt")}
      </AppText>
      <AppPressable aria-label={t("voice.stop")} onPress={onStop} style={styles.stopButton}>
        <View style={[layoutStyles.centered, styles.halo]}>
          <Animated.View
            style={[
              styles.halo,
              styles.behind,
              { backgroundColor: colors.accentFill },
              !isMotionReduced && animations.pulse,
            ]}
          />
          <View
            style={[layoutStyles.centered, styles.microphone, { backgroundColor: colors.accent }]}
          >
            <Icon name="mic" size="illustration" color="onAccent" />
          </View>
        </View>
        <AppText variant="link" color="textSecondary">
          {t("voice.stopHint")}
        </AppText>
      </AppPressable>
    </ScreenScrollView>
  );
}

const animations = css.create({
  pulse: {
    animationName: { from: { transform: [{ scale: 0.72 }] }, to: { transform: [{ scale: 1 }] } },
    animationDuration: "800ms",
    animationDirection: "alternate",
    animationIterationCount: "infinite",
  },
});

const styles = StyleSheet.create({
  stopButton: { alignItems: "center", gap: SPACING.md, marginTop: SPACING.xl },
  halo: { width: 168, height: 168, borderRadius: RADII.pill },
  behind: { position: "absolute" },
  microphone: { width: 104, height: 104, borderRadius: RADII.pill },
});
