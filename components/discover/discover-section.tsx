import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, useWindowDimensions, View } from "react-native";

import { PosterCard, PosterCardPlaceholders } from "@/components/anime/poster-card";
import { RequestErrorCard } from "@/components/anime/request-error";
import { TrendingCard, TrendingCardPlaceholders } from "@/components/discover/trending-card";
import { Button } from "@/components/ui/button";
import { layoutStyles } from "@/components/ui/layout-styles";
import { MessageCard } from "@/components/ui/message-card";
import { SectionHeader } from "@/components/ui/section-header";
import { Skeleton } from "@/components/ui/skeleton";
import { SPACING } from "@/constants/theme";
import type { DiscoverList } from "@/hooks/anime/use-discover";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import type { AnimeListKind } from "@/model/anime.model";

const POSTER_CARD_WIDTHS = { regular: 108, largeText: 180 };
const MAX_CAROUSEL_CARD_WIDTH = 320;
/** Leaves room for the screen padding and the edge of the next card. */
const CAROUSEL_INSET = 72;

export function DiscoverSection({
  listKind,
  list,
}: {
  listKind: AnimeListKind;
  list: DiscoverList;
}): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const windowSize = useWindowDimensions();
  const posterCardWidth = POSTER_CARD_WIDTHS[useIsLargeText() ? "largeText" : "regular"];
  const items = list.data?.items;
  const hasItems = items !== undefined && items.length > 0;
  const isLoading = !items && !list.failure;
  const isCarousel = listKind === "trending";
  const width = isCarousel
    ? Math.min(windowSize.width - CAROUSEL_INSET, MAX_CAROUSEL_CARD_WIDTH)
    : posterCardWidth;
  // Each carousel card says "Trending" itself.
  const showsHeader = !isCarousel || (!hasItems && !isLoading);

  function openFullList(): void {
    router.navigate({ pathname: "/lists/[listKind]", params: { listKind } });
  }

  return (
    <View role="region" aria-label={t(`list.${listKind}`)}>
      <View style={layoutStyles.screenPadding}>
        {showsHeader && (
          <SectionHeader
            title={t(`list.${listKind}`)}
            onSeeAll={hasItems ? openFullList : undefined}
          />
        )}
        {!items && list.failure && (
          <RequestErrorCard failure={list.failure} onRetry={list.reloadData} />
        )}
        {items?.length === 0 && (
          <MessageCard
            icon="movie"
            title={t("list.empty.title")}
            message={t("list.empty.message")}
          />
        )}
      </View>
      {isLoading && (
        <Skeleton style={[styles.cards, styles.placeholders]}>
          {isCarousel ? (
            <TrendingCardPlaceholders width={width} />
          ) : (
            <PosterCardPlaceholders count={5} cellStyle={{ width }} />
          )}
        </Skeleton>
      )}
      {hasItems && (
        <FlatList
          horizontal
          data={items}
          keyExtractor={({ malId }) => String(malId)}
          renderItem={({ item, index }) => (
            <View style={{ width }}>
              {isCarousel ? (
                <TrendingCard anime={item} rank={index + 1} />
              ) : (
                <PosterCard anime={item} />
              )}
            </View>
          )}
          ListFooterComponent={
            isCarousel ? (
              <Button
                label={t("common.seeAll")}
                variant="secondary"
                isCompact
                onPress={openFullList}
              />
            ) : null
          }
          ListFooterComponentStyle={layoutStyles.centered}
          initialNumToRender={isCarousel ? 2 : 4}
          windowSize={5}
          snapToInterval={isCarousel ? width + SPACING.md : undefined}
          decelerationRate={isCarousel ? "fast" : "normal"}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.cards}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
  placeholders: { flexDirection: "row", overflow: "hidden" },
});
