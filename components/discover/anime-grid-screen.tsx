import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { PageFooter } from "@/components/anime/page-footer";
import { PosterCard, PosterCardPlaceholders } from "@/components/anime/poster-card";
import { RequestErrorState } from "@/components/anime/request-error";
import { NotFoundScreen } from "@/components/navigation/fallback-screen";
import { EmptyState } from "@/components/ui/empty-state";
import { RetryButton } from "@/components/ui/retry-button";
import { Screen } from "@/components/ui/screen";
import { ScreenList } from "@/components/ui/screen-list";
import { Skeleton } from "@/components/ui/skeleton";
import { SPACING } from "@/constants/theme";
import { useAnimeList } from "@/hooks/anime/use-anime-resources";
import { useContentPadding } from "@/hooks/use-content-padding";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import { ANIME_LIST_KINDS, type AnimeListKind } from "@/model/anime.model";

const COLUMN_COUNTS = { regular: 3, largeText: 2 };
const CELL_PADDING = SPACING.md / 2;

export function AnimeGridScreen({ listName }: { listName: string }): ReactNode {
  const { t } = useTranslation();
  const listKind = ANIME_LIST_KINDS.find((kind) => kind === listName);
  if (!listKind) return <NotFoundScreen />;

  return (
    <Screen>
      <Stack.Screen options={{ title: t(`list.${listKind}`) }} />
      <AnimeGrid listKind={listKind} />
    </Screen>
  );
}

function AnimeGrid({ listKind }: { listKind: AnimeListKind }): ReactNode {
  const { t } = useTranslation();
  const { paddingBottom, paddingHorizontal } = useContentPadding();
  const columnCount = COLUMN_COUNTS[useIsLargeText() ? "largeText" : "regular"];
  const pages = useAnimeList(listKind);

  if (pages.items.length === 0 && pages.failure)
    return <RequestErrorState failure={pages.failure} onRetry={pages.retryPage} />;
  if (pages.isEmpty) {
    return (
      <EmptyState icon="explore" title={t("list.empty.title")} message={t("list.empty.message")}>
        <RetryButton onPress={pages.retryPage} />
      </EmptyState>
    );
  }

  const skeleton = (
    <Skeleton style={styles.skeleton}>
      <PosterCardPlaceholders
        count={columnCount * 3}
        cellStyle={[styles.cell, { width: `${100 / columnCount}%` }]}
      />
    </Skeleton>
  );
  return (
    <ScreenList
      data={pages.items}
      numColumns={columnCount}
      keyExtractor={({ malId }) => String(malId)}
      renderItem={({ item }) => (
        <View style={styles.cell}>
          <PosterCard anime={item} />
        </View>
      )}
      ListFooterComponent={<PageFooter pages={pages} skeleton={skeleton} hasRowsAbove={false} />}
      ListFooterComponentStyle={styles.footer}
      onEndReached={pages.loadNextPage}
      contentContainerStyle={{ paddingBottom, paddingHorizontal: paddingHorizontal - CELL_PADDING }}
    />
  );
}

const styles = StyleSheet.create({
  cell: { paddingHorizontal: CELL_PADDING, paddingBottom: SPACING.lg },
  footer: { paddingHorizontal: CELL_PADDING },
  skeleton: { flexDirection: "row", flexWrap: "wrap", marginHorizontal: -CELL_PADDING },
});
