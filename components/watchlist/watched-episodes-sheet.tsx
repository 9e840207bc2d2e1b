import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { PromptSheet } from "@/components/ui/prompt-sheet";
import { useStores } from "@/hooks/use-stores";
import { getDisplayTitle, getLastEpisodeNumber } from "@/model/anime";
import { parseWatchedEpisodes } from "@/model/watchlist-item";
import type { WatchlistItem } from "@/model/watchlist.model";
import { joinDetails } from "@/utils/display-text";

export function WatchedEpisodesSheet({
  item,
  onClose,
}: {
  item: WatchlistItem;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { watchlist } = useStores();
  const { episodes } = item.snapshot;

  async function saveCount(text: string): Promise<string | undefined> {
    const count = parseWatchedEpisodes(text, episodes);
    if (count === null) return t("watchlist.countError", { max: getLastEpisodeNumber(episodes) });
    await watchlist.setWatchedEpisodes(item.malId, count);
    return undefined;
  }

  return (
    <PromptSheet
      title={t("watchlist.setCountTitle")}
      message={joinDetails([
        getDisplayTitle(item.snapshot),
        episodes !== null && t("anime.episodeCount", { count: episodes }),
      ])}
      field={{ label: t("watchlist.countLabel"), inputMode: "numeric", selectTextOnFocus: true }}
      initialText={String(item.watchedEpisodeCount)}
      onSubmit={saveCount}
      onClose={onClose}
    />
  );
}
