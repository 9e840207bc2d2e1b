import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { PageFooter } from "@/components/anime/page-footer";
import { RequestErrorState } from "@/components/anime/request-error";
import { AnimeOverview, AnimeOverviewSkeleton } from "@/components/anime-detail/anime-overview";
import { CastSection } from "@/components/anime-detail/cast-section";
import { EpisodeRow } from "@/components/anime-detail/episode-row";
import { ArtHeader } from "@/components/navigation/art-header";
import { FallbackScreen, NotFoundScreen } from "@/components/navigation/fallback-screen";
import { GroupedCell } from "@/components/ui/card";
import { MessageCard } from "@/components/ui/message-card";
import { Screen } from "@/components/ui/screen";
import { ScreenList } from "@/components/ui/screen-list";
import { SectionHeader } from "@/components/ui/section-header";
import { useAnimeDetail } from "@/hooks/anime/use-anime-detail";
import { useEpisodes } from "@/hooks/anime/use-anime-resources";
import { useIsScrolled } from "@/hooks/use-is-scrolled";
import { getDisplayTitle } from "@/model/anime";

export function AnimeDetailScreen({ malId }: { malId: number }): ReactNode {
  const { t } = useTranslation();
  const detail = useAnimeDetail(malId);
  const episodes = useEpisodes(malId);
  const { isScrolled, handleScroll } = useIsScrolled();
  const { anime, failure } = detail;

  function retryScreen(): void {
    detail.reloadDetail();
    if (episodes.failure) episodes.retryPage();
  }

  if (!anime && failure === "notFound") {
    return (
      <NotFoundScreen title={t("detail.notFound.title")} message={t("detail.notFound.message")} />
    );
  }
  if (!anime) {
    return (
      <FallbackScreen>
        {failure ? (
          <RequestErrorState failure={failure} onRetry={retryScreen} />
        ) : (
          <AnimeOverviewSkeleton />
        )}
      </FallbackScreen>
    );
  }

  return (
    <Screen>
      <ArtHeader title={isScrolled ? getDisplayTitle(anime) : ""} isOpaque={isScrolled} />
      <ScreenList
        ListHeaderComponent={
          <>
            <AnimeOverview {...detail} anime={anime} />
            <CastSection malId={malId} />
            <SectionHeader title={t("detail.episodes")} />
          </>
        }
        data={episodes.items}
        keyExtractor={({ number }) => String(number)}
        renderItem={({ item, index }) => (
          <GroupedCell isFirst={index === 0} isLast={index === episodes.items.length - 1}>
            <EpisodeRow episode={item} />
          </GroupedCell>
        )}
        ListFooterComponent={
          episodes.isEmpty ? (
            <MessageCard icon="live-tv" message={t("detail.episodes.empty")} />
          ) : (
            <PageFooter pages={episodes} />
          )
        }
        onEndReached={episodes.loadNextPage}
        onScroll={handleScroll}
      />
    </Screen>
  );
}
