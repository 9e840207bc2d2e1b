import Constants from "expo-constants";
import { Image } from "expo-image";
import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SettingsPage } from "@/components/settings/settings-page";
import { AppText } from "@/components/ui/app-text";
import { RowGroup } from "@/components/ui/card";
import { Chevron, ListRow } from "@/components/ui/list-row";
import { SectionHeader } from "@/components/ui/section-header";
import { SPACING } from "@/constants/theme";
import { useSettings } from "@/hooks/settings/use-settings";
import { useFormatters } from "@/hooks/use-formatters";
import { usePreference } from "@/hooks/use-preference";
import { useServices } from "@/hooks/use-services";

const APP_ICON = require("../../assets/images/icon.png");

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatByteCount } = useFormatters();
  const { defaultJikanBaseUrl } = useServices();
  const { cacheByteCount, clearCache, confirmErase } = useSettings();
  const customBaseUrl = usePreference("jikanBaseUrl");
  const { host } = new URL(customBaseUrl ?? defaultJikanBaseUrl);

  return (
    <SettingsPage title={t("settings.title")}>
      <View>
        <SectionHeader title={t("settings.animeData")} />
        <RowGroup>
          <ListRow
            icon="dns"
            title={t("dataSource.title")}
            subtitle={customBaseUrl ? host : t("dataSource.default", { host })}
            trailing={<Chevron />}
            onPress={() => router.navigate("/settings/data-source")}
          />
          <ListRow
            icon="cleaning-services"
            title={t("settings.clearCache")}
            subtitle={t("settings.clearCacheHint")}
            trailing={
              <AppText variant="detail" color="textSecondary">
                {cacheByteCount !== undefined && formatByteCount(cacheByteCount)}
              </AppText>
            }
            onPress={clearCache}
          />
        </RowGroup>
      </View>
      <View>
        <SectionHeader title={t("settings.yourData")} />
        <RowGroup>
          <ListRow
            icon="lock"
            title={t("privacy.title")}
            subtitle={t("settings.privacyHint")}
            trailing={<Chevron />}
            onPress={() => router.navigate("/settings/privacy")}
          />
          <ListRow
            icon="delete-outline"
            title={t("settings.erase")}
            titleColor="danger"
            onPress={confirmErase}
          />
        </RowGroup>
      </View>
      <AboutApp />
    </SettingsPage>
  );
}

function AboutApp(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.about}>
      <Image source={APP_ICON} alt="" style={styles.icon} />
      <AppText variant="section">{t("common.appName")}</AppText>
      <AppText variant="detail" color="textSecondary">
        {t("settings.version", { version: Constants.expoConfig?.version })}
      </AppText>
      <AppText variant="detail" color="textSecondary" isCentered style={styles.credit}>
        {t("settings.credit")}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  about: {
    alignItems: "center",
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xxl,
  },
  icon: { width: 64, height: 64, marginBottom: SPACING.xs, borderRadius: SPACING.lg },
  credit: { marginTop: SPACING.sm },
});
