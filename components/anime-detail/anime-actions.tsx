import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AddToPartySheet } from "@/components/anime-detail/add-to-party-sheet";
import { Button } from "@/components/ui/button";
import { ButtonRow } from "@/components/ui/button-row";
import { useServices } from "@/hooks/use-services";
import { useToasts } from "@/hooks/use-toasts";
import { useWatchlistToggle } from "@/hooks/watchlist/use-watchlist-actions";
import { getTrailerUrl } from "@/model/anime";
import type { AnimeSnapshot } from "@/model/anime.model";

export function AnimeActions({ anime }: { anime: AnimeSnapshot }): ReactNode {
  const { t } = useTranslation();
  const { openUrl } = useServices();
  const { reportFailure } = useToasts();
  const { isSaved, toggleSaved } = useWatchlistToggle(anime);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { trailerYoutubeId } = anime;

  return (
    <>
      <Button
        label={t(isSaved ? "detail.inWatchlist" : "detail.addToWatchlist")}
        icon={isSaved ? "bookmark" : "bookmark-border"}
        variant={isSaved ? "selected" : "primary"}
        onPress={toggleSaved}
      />
      <ButtonRow>
        <Button
          label={t("detail.addToParty")}
          icon="groups"
          variant="secondary"
          onPress={() => setIsSheetOpen(true)}
        />
        {trailerYoutubeId !== null && (
          <Button
            label={t("detail.trailer")}
            icon="play-arrow"
            variant="secondary"
            onPress={() =>
              reportFailure(openUrl(getTrailerUrl(trailerYoutubeId)), t("detail.trailerFailed"))
            }
          />
        )}
      </ButtonRow>
      {isSheetOpen && <AddToPartySheet anime={anime} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
