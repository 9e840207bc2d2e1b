import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SettingsPage } from "@/components/settings/settings-page";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { layoutStyles } from "@/components/ui/layout-styles";
import { SPACING } from "@/constants/theme";

const TOPICS = [
  { name: "phone", icon: "smartphone" },
  { name: "source", icon: "dns" },
  { name: "images", icon: "image" },
  { name: "voice", icon: "mic" },
  { name: "backup", icon: "backup" },
  { name: "codes", icon: "qr-code-2" },
] as const;

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <SettingsPage title={t("privacy.title")}>
      {TOPICS.map(({ name, icon }) => (
        <Card key={name} style={styles.topic}>
          <View style={layoutStyles.row}>
            <Icon name={icon} color="accentText" />
            <AppText role="heading" variant="headline" style={layoutStyles.fill}>
              {t(`privacy.${name}.title`)}
            </AppText>
          </View>
          <AppText color="textSecondary">{t(`privacy.${name}.text`)}</AppText>
        </Card>
      ))}
    </SettingsPage>
  );
}

const styles = StyleSheet.create({
  topic: { gap: SPACING.sm, padding: SPACING.lg },
});
