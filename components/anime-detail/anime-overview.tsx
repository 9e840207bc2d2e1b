import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { OfflineBanner } from "@/components/anime/offline-banner";
import { AnimeActions } from "@/components/anime-detail/anime-actions";
import { AnimeHeading, AnimeHeadingPlaceholder } from "@/components/anime-detail/anime-heading";
import { Synopsis } from "@/components/anime-detail/synopsis";
import { Chip } from "@/components/ui/chip";
import { layoutStyles } from "@/components/ui/layout-styles";
import { Notice, NoticeActions } from "@/components/ui/notice";
import { Skeleton, SkeletonBlock, SkeletonLine } from "@/components/ui/skeleton";
import { StatisticsCard } from "@/components/ui/statistics-card";
import { TextButton } from "@/components/ui/text-button";
import { RADII, SIZES, SPACING } from "@/constants/theme";
import type { AnimeDetail } from "@/hooks/anime/use-anime-detail";
import { useFormatters } from "@/hooks/use-formatters";
import { useIsOffline } from "@/hooks/use-is-offline";
import type { AnimeSnapshot, RequestFailure } from "@/model/anime.model";

export function AnimeOverview({
  anime,
  isLoading,
  failure,
  reloadDetail,
}: AnimeDetail & { anime: AnimeSnapshot }): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const isSynopsisKnown = anime.synopsis !== null || (!isLoading && !failure);

  return (
    <View style={styles.overview}>
      <AnimeHeading anime={anime} />
      {isOffline && <OfflineBanner message={t("detail.offline")} />}
      {!isOffline && failure && <RefreshFailureNotice failure={failure} onRetry={reloadDetail} />}
      <AnimeStatistics anime={anime} />
      <AnimeActions anime={anime} />
      {anime.genres.length > 0 && (
        <View style={styles.genres}>
          {anime.genres.map((genre) => (
            <Chip key={genre} label={genre} />
          ))}
        </View>
      )}
      {isSynopsisKnown && <Synopsis text={anime.synopsis} />}
    </View>
  );
}

export function AnimeOverviewSkeleton(): ReactNode {
  return (
    <Skeleton style={[styles.overview, layoutStyles.screenPadding]}>
      <AnimeHeadingPlaceholder />
      <SkeletonBlock style={styles.statisticsPlaceholder} />
      <SkeletonBlock style={styles.buttonPlaceholder} />
      <SkeletonBlock style={styles.buttonPlaceholder} />
      <SkeletonLine width="100%" />
      <SkeletonLine width="92%" />
      <SkeletonLine width="60%" />
    </Skeleton>
  );
}

function AnimeStatistics({ anime }: { anime: AnimeSnapshot }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber, formatScore } = useFormatters();
  const { score, scoredBy, rank, episodes } = anime;
  const unknownValue = t("common.unknownValue");

  return (
    <StatisticsCard
      statistics={[
        {
          icon: score === null ? undefined : "star",
          value: score === null ? unknownValue : formatScore(score),
          label: scoredBy
            ? t("detail.votes", { count: scoredBy, formattedCount: formatNumber(scoredBy) })
            : t("detail.score"),
        },
        {
          value: rank === null ? unknownValue : t("detail.rankValue", { rank: formatNumber(rank) }),
          label: t("detail.rank"),
        },
        {
          value: episodes === null ? unknownValue : formatNumber(episodes),
          label: t("detail.episodes"),
        },
      ]}
    />
  );
}

function RefreshFailureNotice({
  failure,
  onRetry,
}: {
  failure: RequestFailure;
  onRetry: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const isUnavailable = failure === "notFound";
  return (
    <Notice
      tone="warning"
      icon="error-outline"
      title={t(isUnavailable ? "detail.unavailable.title" : "detail.refreshFailed")}
      message={t(isUnavailable ? "detail.unavailable.message" : `request.${failure}`)}
    >
      <NoticeActions>
        <TextButton label={t("common.retry")} onPress={onRetry} />
      </NoticeActions>
    </Notice>
  );
}

const styles = StyleSheet.create({
  overview: { gap: SPACING.md, paddingBottom: SPACING.sm },
  genres: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  statisticsPlaceholder: { height: 68, borderRadius: RADII.card },
  buttonPlaceholder: { height: SIZES.button, borderRadius: RADII.pill },
});
