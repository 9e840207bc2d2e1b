import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { AnimeFacts } from "@/components/anime/anime-facts";
import { BookmarkButton } from "@/components/anime/bookmark-button";
import { PageFooter } from "@/components/anime/page-footer";
import { RequestErrorState } from "@/components/anime/request-error";
import { Button } from "@/components/ui/button";
import { GroupedCell } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { ListRow } from "@/components/ui/list-row";
import { Poster } from "@/components/ui/poster";
import { ScreenList } from "@/components/ui/screen-list";
import { RowsSkeleton } from "@/components/ui/skeleton";
import { useOpenAnime } from "@/hooks/anime/use-open-anime";
import type { PagedState } from "@/hooks/anime/use-paged-resource";
import { useAnnouncement } from "@/hooks/use-announcement";
import { getDisplayTitle, getPosterSource } from "@/model/anime";
import type { AnimeSnapshot } from "@/model/anime.model";
import { collapseWhitespace, truncateText } from "@/model/text";

const POSTER_WIDTH = 60;
const MAX_QUOTED_QUERY_LENGTH = 60;

type SearchResultsProps = {
  text: string;
  results: PagedState<AnimeSnapshot>;
  onOpenResult: () => void;
  onClear: () => void;
};

export function SearchResults({
  text,
  results,
  onOpenResult,
  onClear,
}: SearchResultsProps): ReactNode {
  const { t } = useTranslation();
  const openAnime = useOpenAnime();
  const { items, failure } = results;
  useAnnouncement(items.length > 0 ? t("search.resultCount", { count: items.length }) : undefined);

  function openResult(malId: number): void {
    Keyboard.dismiss();
    onOpenResult();
    openAnime(malId);
  }

  if (items.length === 0 && failure)
    return <RequestErrorState failure={failure} onRetry={results.retryPage} />;
  if (results.isEmpty) {
    const query = truncateText(collapseWhitespace(text), MAX_QUOTED_QUERY_LENGTH);
    return (
      <EmptyState
        icon="search-off"
        title={t("search.noResults.title", { query })}
        message={t("search.noResults.message")}
      >
        <Button label={t("search.noResults.action")} variant="secondary" onPress={onClear} />
      </EmptyState>
    );
  }

  return (
    <ScreenList
      data={items}
      keyExtractor={({ malId }) => String(malId)}
      renderItem={({ item, index }) => (
        <GroupedCell isFirst={index === 0} isLast={index === items.length - 1}>
          <ListRow
            title={getDisplayTitle(item)}
            maxTitleLines={2}
            subtitle={<AnimeFacts score={item.score} facts={[item.year, item.type]} />}
            leading={<Poster source={getPosterSource(item, "small")} width={POSTER_WIDTH} />}
            accessory={<BookmarkButton anime={item} placement="row" />}
            onPress={() => openResult(item.malId)}
          />
        </GroupedCell>
      )}
      ListFooterComponent={
        <PageFooter
          pages={results}
          skeleton={<RowsSkeleton rowCount={5} posterWidth={POSTER_WIDTH} />}
        />
      }
      onEndReached={results.loadNextPage}
    />
  );
}
