import { useHeaderHeight } from "expo-router/react-navigation";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Backdrop } from "@/components/ui/backdrop";
import { Chip } from "@/components/ui/chip";
import { Poster } from "@/components/ui/poster";
import { SkeletonBlock, SkeletonLine } from "@/components/ui/skeleton";
import { ART_SHADOW, POSTER_ASPECT_RATIO, RADII, SPACING, type Tone } from "@/constants/theme";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import { getDisplayTitle, getPosterSource } from "@/model/anime";
import type { AnimeSnapshot } from "@/model/anime.model";
import { joinDetails } from "@/utils/display-text";

const SEASONS = ["winter", "spring", "summer", "fall"] as const;
const STATUS_TONES: Record<string, Tone> = {
  "Finished Airing": "success",
  "Currently Airing": "accent",
  "Not yet aired": "warning",
};
const LONG_TITLE_LENGTH = 48;
/** The backdrop's height below the header. Text starts where it has almost faded out. */
const BACKDROP_HEIGHT = 84;
const TEXT_OFFSET = 52;

export function AnimeHeading({ anime }: { anime: AnimeSnapshot }): ReactNode {
  const { t } = useTranslation();
  const headerHeight = useHeaderHeight();
  const title = getDisplayTitle(anime);
  const isTitleLong = title.length > LONG_TITLE_LENGTH;
  const isStacked = useIsLargeText() || isTitleLong;
  const season = SEASONS.find((name) => name === anime.season);
  const premiere =
    season && anime.year ? t(`detail.season.${season}`, { year: anime.year }) : anime.year;

  return (
    <View
      style={[
        styles.heading,
        styles.fullWidth,
        isStacked && styles.stacked,
        { paddingTop: headerHeight + SPACING.sm },
      ]}
    >
      <Backdrop source={getPosterSource(anime, "large")} height={headerHeight + BACKDROP_HEIGHT} />
      <View style={[styles.poster, styles.posterShadow]}>
        <Poster source={getPosterSource(anime, "large")} width="100%" />
      </View>
      <View style={isStacked ? styles.stackedText : styles.text}>
        <AppText role="heading" variant={isTitleLong ? "section" : "cardTitle"}>
          {title}
        </AppText>
        {anime.title !== title && (
          <AppText variant="detail" color="textSecondary">
            {anime.title}
          </AppText>
        )}
        <AppText variant="caption" color="textSecondary">
          {joinDetails([anime.type, premiere, anime.studios.join(", ")])}
        </AppText>
        {anime.status !== null && <Chip label={anime.status} tone={STATUS_TONES[anime.status]} />}
      </View>
    </View>
  );
}

export function AnimeHeadingPlaceholder(): ReactNode {
  return (
    <View style={styles.heading}>
      <SkeletonBlock style={styles.poster} />
      <View style={[styles.text, styles.placeholderText]}>
        <SkeletonLine width="90%" />
        <SkeletonLine width="70%" />
        <SkeletonLine width="40%" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", gap: SPACING.lg, paddingTop: SPACING.sm },
  fullWidth: { marginHorizontal: -SPACING.lg, paddingHorizontal: SPACING.lg },
  poster: {
    alignSelf: "flex-start",
    width: "37%",
    aspectRatio: POSTER_ASPECT_RATIO,
    borderRadius: RADII.poster,
  },
  posterShadow: { boxShadow: ART_SHADOW },
  text: { flex: 1, justifyContent: "flex-end", gap: SPACING.xs, paddingTop: TEXT_OFFSET },
  stacked: { flexDirection: "column" },
  stackedText: { gap: SPACING.xs },
  placeholderText: { gap: SPACING.md },
});
