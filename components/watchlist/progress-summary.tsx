import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AnimeFacts } from "@/components/anime/anime-facts";
import { AppText } from "@/components/ui/app-text";
import { COLORS, RADII, SPACING } from "@/constants/theme";
import type { WatchlistItem } from "@/model/watchlist.model";

export function ProgressSummary({ item }: { item: WatchlistItem }): ReactNode {
  const { t } = useTranslation();
  const { score, episodes } = item.snapshot;
  // "312 episodes watched" leaves no room for the score on its line.
  const showsScore = item.status !== "watching" || episodes !== null;
  return (
    <>
      {item.isUnavailable && (
        <AppText variant="captionStrong" color="danger">
          {t("detail.unavailable.title")}
        </AppText>
      )}
      <AnimeFacts
        variant="caption"
        color="textPrimary"
        score={showsScore ? score : null}
        facts={[describeProgress(t, item)]}
      />
      {item.status === "watching" && episodes !== null && (
        <View
          role="progressbar"
          aria-valuemin={0}
          aria-valuemax={episodes}
          aria-valuenow={item.watchedEpisodeCount}
          aria-label={t("watchlist.countLabel")}
          style={styles.track}
        >
          <View
            style={[styles.bar, { width: `${(100 * item.watchedEpisodeCount) / episodes}%` }]}
          />
        </View>
      )}
    </>
  );
}

function describeProgress(
  t: TFunction,
  { status, watchedEpisodeCount, snapshot }: WatchlistItem,
): string | null {
  const { episodes, type } = snapshot;
  if (status === "watching") {
    return episodes === null
      ? t("watchlist.watchedCount", { count: watchedEpisodeCount })
      : t("watchlist.progress", { watched: watchedEpisodeCount, count: episodes });
  }
  return episodes !== null && episodes > 1 ? t("anime.episodeCount", { count: episodes }) : type;
}

const styles = StyleSheet.create({
  track: {
    height: SPACING.xs,
    marginTop: SPACING.xxs,
    borderRadius: RADII.pill,
    overflow: "hidden",
    backgroundColor: COLORS.dark.selectedFill,
  },
  bar: { flex: 1, borderRadius: RADII.pill, backgroundColor: COLORS.dark.accentText },
});
