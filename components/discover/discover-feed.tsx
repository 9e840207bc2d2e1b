import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RefreshControl, ScrollView, StyleSheet, View } from "react-native";

import { OfflineBanner } from "@/components/anime/offline-banner";
import { DiscoverSection } from "@/components/discover/discover-section";
import { layoutStyles } from "@/components/ui/layout-styles";
import { Notice, NoticeActions } from "@/components/ui/notice";
import { TextButton } from "@/components/ui/text-button";
import { SPACING } from "@/constants/theme";
import { useDiscover } from "@/hooks/anime/use-discover";
import { useContentPadding } from "@/hooks/use-content-padding";
import { useFormatters } from "@/hooks/use-formatters";
import { useNow } from "@/hooks/use-now";
import { ANIME_LIST_KINDS } from "@/model/anime.model";

export function DiscoverFeed(): ReactNode {
  const { paddingBottom } = useContentPadding();
  const { lists, isOffline, isSourceDown, oldestFetchedAt, isRefreshing, refreshLists } =
    useDiscover();

  return (
    <ScrollView
      refreshControl={<RefreshControl refreshing={isRefreshing} onRefresh={refreshLists} />}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {(isOffline || isSourceDown) && (
        <View style={[layoutStyles.screenPadding, styles.banner]}>
          {isOffline ? <SavedDataBanner fetchedAt={oldestFetchedAt} /> : <SourceDownNotice />}
        </View>
      )}
      {ANIME_LIST_KINDS.map((listKind) => (
        <DiscoverSection key={listKind} listKind={listKind} list={lists[listKind]} />
      ))}
    </ScrollView>
  );
}

function SavedDataBanner({ fetchedAt }: { fetchedAt: string | undefined }): ReactNode {
  const { t } = useTranslation();
  const { formatAge } = useFormatters();
  const now = useNow();
  return (
    <OfflineBanner
      message={
        fetchedAt
          ? t("discover.offlineWithAge", { age: formatAge(fetchedAt, now) })
          : t("discover.offlineWithoutData")
      }
    />
  );
}

function SourceDownNotice(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Notice
      tone="warning"
      icon="dns"
      title={t("discover.sourceDown.title")}
      message={t("discover.sourceDown.message")}
    >
      <NoticeActions>
        <TextButton label={t("common.openSettings")} onPress={() => router.navigate("/settings")} />
      </NoticeActions>
    </Notice>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm },
  banner: { paddingBottom: SPACING.xs },
});
