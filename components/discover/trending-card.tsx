import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AnimeFacts } from "@/components/anime/anime-facts";
import { BookmarkButton } from "@/components/anime/bookmark-button";
import { AppPressable } from "@/components/ui/app-pressable";
import { AppText } from "@/components/ui/app-text";
import { Art } from "@/components/ui/poster";
import { SkeletonBlock } from "@/components/ui/skeleton";
import { FIXED_COLORS, RADII, SPACING } from "@/constants/theme";
import { useOpenAnime } from "@/hooks/anime/use-open-anime";
import { ColorSchemeContext } from "@/hooks/use-theme";
import { getDisplayTitle, getPosterSource } from "@/model/anime";
import type { AnimeSnapshot } from "@/model/anime.model";

export function TrendingCard({ anime, rank }: { anime: AnimeSnapshot; rank: number }): ReactNode {
  const { t } = useTranslation();
  const openAnime = useOpenAnime();
  return (
    <ColorSchemeContext value="dark">
      <View>
        <AppPressable onPress={() => openAnime(anime.malId)} style={styles.card}>
          <Art source={getPosterSource(anime, "large")} style={StyleSheet.absoluteFill} />
          <LinearGradient
            colors={[FIXED_COLORS.clearScrim, FIXED_COLORS.scrim]}
            style={styles.fade}
          />
          <LinearGradient
            colors={[FIXED_COLORS.scrim, FIXED_COLORS.strongScrim]}
            style={styles.caption}
          >
            <AppText variant="overline" color="accentText">
              {t("discover.trendingRank", { rank })}
            </AppText>
            <AppText variant="cardTitle" numberOfLines={2}>
              {getDisplayTitle(anime)}
            </AppText>
            <AnimeFacts
              color="textPrimary"
              score={anime.score}
              facts={[anime.type, anime.genres[0]]}
            />
          </LinearGradient>
        </AppPressable>
        <BookmarkButton anime={anime} placement="card" />
      </View>
    </ColorSchemeContext>
  );
}

export function TrendingCardPlaceholders({ width }: { width: number }): ReactNode {
  return (
    <>
      <SkeletonBlock style={[styles.card, { width }]} />
      <SkeletonBlock style={[styles.card, { width }]} />
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    justifyContent: "flex-end",
    minHeight: 300,
    borderRadius: RADII.largeCard,
    overflow: "hidden",
  },
  fade: { height: 72 },
  caption: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
