import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { TabControls } from "@/components/navigation/tab-screen";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { layoutStyles } from "@/components/ui/layout-styles";
import { SearchField } from "@/components/ui/search-field";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { RowsSkeleton } from "@/components/ui/skeleton";
import { StorageError } from "@/components/ui/storage-error";
import { SavedAnimeList } from "@/components/watchlist/saved-anime-list";
import { useWatchlistScreen } from "@/hooks/watchlist/use-watchlist-screen";
import { WATCHLIST_FILTERS } from "@/model/watchlist.model";

export function WatchlistContent(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const watchlist = useWatchlistScreen();

  if (watchlist.loadStatus === "failed") return <StorageError onRetry={watchlist.retryLoad} />;
  if (watchlist.loadStatus === "loading") {
    return (
      <View style={layoutStyles.screenPadding}>
        <RowsSkeleton rowCount={5} />
      </View>
    );
  }
  if (watchlist.isEmpty) {
    return (
      <EmptyState
        icon="bookmark"
        title={t("watchlist.empty.title")}
        message={t("watchlist.empty.message")}
      >
        <Button
          label={t("watchlist.empty.action")}
          icon="explore"
          onPress={() => router.navigate("/")}
        />
      </EmptyState>
    );
  }

  return (
    <>
      <TabControls>
        <SegmentedControl
          options={WATCHLIST_FILTERS}
          selectedOption={watchlist.filter}
          getLabel={(filter) => t(`watchlist.filter.${filter}`)}
          onSelect={watchlist.selectFilter}
        />
        {watchlist.showsTextFilter && (
          <SearchField
            label={t("watchlist.textFilter")}
            value={watchlist.query}
            onChangeText={watchlist.setQuery}
          />
        )}
      </TabControls>
      {watchlist.visibleItems.length > 0 ? (
        // A new key returns the list to its top.
        <SavedAnimeList
          key={`${watchlist.filter}:${watchlist.order}:${watchlist.query !== ""}`}
          items={watchlist.visibleItems}
        />
      ) : (
        <EmptyState
          icon="filter-list"
          title={t("watchlist.noMatches.title")}
          message={t("watchlist.noMatches.message")}
        >
          <Button
            label={t("watchlist.noMatches.action")}
            variant="secondary"
            onPress={watchlist.clearFilters}
          />
        </EmptyState>
      )}
    </>
  );
}
