import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { DiscoverFeed } from "@/components/discover/discover-feed";
import { TabScreen } from "@/components/navigation/tab-screen";
import { IconButton } from "@/components/ui/icon-button";

export default function DiscoverRoute(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <TabScreen
      title={t("tabs.discover")}
      actions={
        <IconButton
          icon="settings"
          label={t("settings.title")}
          onPress={() => router.navigate("/settings")}
        />
      }
    >
      <DiscoverFeed />
    </TabScreen>
  );
}
