import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { RowGroup } from "@/components/ui/card";
import { Chevron, ListRow } from "@/components/ui/list-row";
import { Poster } from "@/components/ui/poster";
import { SectionHeader } from "@/components/ui/section-header";
import { useOpenAnime } from "@/hooks/anime/use-open-anime";
import type { PartyTitle } from "@/model/party.model";
import { describeEpisodeRange } from "@/utils/party-text";

export function PartyTitleList({ titles }: { titles: PartyTitle[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <View>
      <SectionHeader title={t("party.titles")} />
      <RowGroup>
        {titles.map((title, index) => (
          <PartyTitleRow key={index} title={title} />
        ))}
      </RowGroup>
    </View>
  );
}

function PartyTitleRow({ title }: { title: PartyTitle }): ReactNode {
  const { t } = useTranslation();
  const openAnime = useOpenAnime();
  const { malId } = title;
  return (
    <ListRow
      title={title.title}
      subtitle={describeEpisodeRange(t, title.episodeRange)}
      leading={<Poster source={title} />}
      trailing={malId !== null && <Chevron />}
      onPress={malId === null ? undefined : () => openAnime(malId)}
    />
  );
}
