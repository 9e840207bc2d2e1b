import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { AnimeFacts } from "@/components/anime/anime-facts";
import { BookmarkButton } from "@/components/anime/bookmark-button";
import { AppPressable } from "@/components/ui/app-pressable";
import { AppText } from "@/components/ui/app-text";
import { Poster } from "@/components/ui/poster";
import { SkeletonBlock, SkeletonLine } from "@/components/ui/skeleton";
import { POSTER_ASPECT_RATIO, SPACING, TEXT_STYLES } from "@/constants/theme";
import { useOpenAnime } from "@/hooks/anime/use-open-anime";
import { getDisplayTitle, getPosterSource } from "@/model/anime";
import type { AnimeSnapshot } from "@/model/anime.model";

const TITLE_LINE_COUNT = 2;

export function PosterCard({ anime }: { anime: AnimeSnapshot }): ReactNode {
  const openAnime = useOpenAnime();
  return (
    <View>
      <AppPressable onPress={() => openAnime(anime.malId)}>
        <Poster source={getPosterSource(anime, "large")} width="100%" />
        <AppText variant="detailStrong" numberOfLines={TITLE_LINE_COUNT} style={styles.title}>
          {getDisplayTitle(anime)}
        </AppText>
        <AnimeFacts variant="caption" numberOfLines={1} score={anime.score} facts={[anime.type]} />
      </AppPressable>
      <BookmarkButton anime={anime} placement="poster" />
    </View>
  );
}

type PosterCardPlaceholdersProps = { count: number; cellStyle: StyleProp<ViewStyle> };

export function PosterCardPlaceholders({
  count,
  cellStyle,
}: PosterCardPlaceholdersProps): ReactNode {
  return Array.from({ length: count }, (_, index) => (
    <View key={index} style={[styles.placeholder, cellStyle]}>
      <SkeletonBlock style={styles.placeholderPoster} />
      <SkeletonLine width="90%" />
      <SkeletonLine width="50%" />
    </View>
  ));
}

const styles = StyleSheet.create({
  title: {
    minHeight: TITLE_LINE_COUNT * TEXT_STYLES.detailStrong.lineHeight,
    marginTop: SPACING.sm,
    marginBottom: SPACING.xxs,
  },
  placeholder: { gap: SPACING.sm, paddingBottom: SPACING.xl },
  placeholderPoster: { width: "100%", aspectRatio: POSTER_ASPECT_RATIO },
});
