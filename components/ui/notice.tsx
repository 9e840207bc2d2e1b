import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Icon, type IconName } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { RADII, SPACING, TONES, type Tone } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useTheme } from "@/hooks/use-theme";

type NoticeProps = {
  tone: Tone;
  icon: IconName;
  title: string;
  message?: string;
  /** Further lines or actions under the message. */
  children?: ReactNode;
  onDismiss?: () => void;
};

export function Notice({
  tone,
  icon,
  title,
  message,
  children,
  onDismiss,
}: NoticeProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  useAnnouncement(message ? `${title}. ${message}` : title);

  return (
    <View role="alert" style={[styles.notice, { backgroundColor: colors[TONES[tone].fill] }]}>
      <Icon name={icon} color={TONES[tone].text} />
      <View style={styles.text}>
        <AppText variant="rowTitle">{title}</AppText>
        {message !== undefined && (
          <AppText variant="detail" color="textSecondary">
            {message}
          </AppText>
        )}
        {children}
      </View>
      {onDismiss && (
        <IconButton
          icon="close"
          variant="plain"
          color="textSecondary"
          label={t("common.dismiss")}
          onPress={onDismiss}
          style={styles.dismissButton}
        />
      )}
    </View>
  );
}

/** The `TextButton`s at the bottom of a notice. */
export function NoticeActions({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.actions}>{children}</View>;
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
  },
  text: { flex: 1, gap: SPACING.xxs },
  dismissButton: { alignSelf: "flex-start", margin: -SPACING.md + 1 },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: SPACING.lg,
    marginBottom: -SPACING.sm,
  },
});
