import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { CardFan } from "@/components/ui/card-fan";
import { Icon, type IconName } from "@/components/ui/icon";
import { layoutStyles } from "@/components/ui/layout-styles";
import { ILLUSTRATION_GRADIENTS, RADII, SPACING } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useContentPadding } from "@/hooks/use-content-padding";
import { useIsShortWindow } from "@/hooks/use-is-short-window";

type EmptyStateProps = {
  icon: IconName;
  title: string;
  message: string;
  /** The buttons for the next action. */
  children?: ReactNode;
};

/** Fills the rest of a screen when there is nothing to show, or when showing it failed. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactNode {
  const contentPadding = useContentPadding();
  const isShortWindow = useIsShortWindow();
  useAnnouncement(title);

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.content, isShortWindow && styles.shortContent, contentPadding]}
    >
      <CardFan>
        <IllustrationCard position="center" icon={icon} />
        <IllustrationCard position="left" icon="movie" />
        <IllustrationCard position="right" icon="groups" />
      </CardFan>
      <View style={styles.text}>
        <AppText role="heading" variant="cardTitle" isCentered>
          {title}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {message}
        </AppText>
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </ScrollView>
  );
}

type IllustrationCardProps = { position: keyof typeof ILLUSTRATION_GRADIENTS; icon: IconName };

function IllustrationCard({ position, icon }: IllustrationCardProps): ReactNode {
  return (
    <LinearGradient
      colors={ILLUSTRATION_GRADIENTS[position]}
      style={[layoutStyles.centered, styles.card, styles[position]]}
    >
      <Icon name={icon} size={position === "center" ? "illustration" : "large"} color="onAccent" />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xl,
    paddingTop: SPACING.lg,
  },
  shortContent: { gap: SPACING.md, paddingTop: SPACING.xs },
  text: { width: "100%", maxWidth: 320, gap: SPACING.sm },
  actions: { width: "100%", maxWidth: 250, gap: SPACING.sm },
  card: { flex: 1, borderRadius: RADII.poster },
  center: {},
  left: { paddingRight: SPACING.xl },
  right: { paddingLeft: SPACING.xl },
});
