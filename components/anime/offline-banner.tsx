import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { layoutStyles } from "@/components/ui/layout-styles";
import { RADII, SPACING } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useTheme } from "@/hooks/use-theme";

export function OfflineBanner({ message }: { message: string }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  useAnnouncement(t("common.offline"));

  return (
    <View
      accessible
      role="alert"
      style={[layoutStyles.row, styles.banner, { backgroundColor: colors.warningFill }]}
    >
      <Icon name="cloud-off" size="small" color="warning" />
      <AppText variant="captionStrong" color="warning">
        {t("common.offline")}
      </AppText>
      <AppText variant="caption" color="warning" style={layoutStyles.fill}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { padding: SPACING.md, borderRadius: RADII.poster },
});
