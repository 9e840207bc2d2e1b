import { parseISO } from "date-fns/parseISO";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { ListRow } from "@/components/ui/list-row";
import { SPACING } from "@/constants/theme";
import { useFormatters } from "@/hooks/use-formatters";
import type { Episode } from "@/model/anime.model";
import { joinDetails } from "@/utils/display-text";

export function EpisodeRow({ episode }: { episode: Episode }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return (
    <ListRow
      title={episode.title ?? t("party.episode", { number: episode.number })}
      subtitle={joinDetails([
        // `parseISO` reads a date without a time as local, so the day is the same in every zone.
        episode.airedOn && formatDate(parseISO(episode.airedOn), "monthDay"),
        episode.isFiller && t("detail.episodes.filler"),
        episode.isRecap && t("detail.episodes.recap"),
      ])}
      leading={
        <AppText variant="rowTitle" color="accentText" isCentered style={styles.number}>
          {episode.number}
        </AppText>
      }
    />
  );
}

const styles = StyleSheet.create({
  number: { minWidth: SPACING.xxl },
});
