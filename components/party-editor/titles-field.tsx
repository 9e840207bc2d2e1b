import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";
import Sortable from "react-native-sortables";

import { EditableTitleRow } from "@/components/party-editor/editable-title-row";
import { EpisodeRangeSheet } from "@/components/party-editor/episode-range-sheet";
import { TitlePicker } from "@/components/party-editor/title-picker";
import { Card } from "@/components/ui/card";
import { InlineError } from "@/components/ui/inline-error";
import { ListRow } from "@/components/ui/list-row";
import { SectionHeader } from "@/components/ui/section-header";
import { getTitleKey, moveTitle, toggleTitle } from "@/model/party-titles";
import { PARTY_LIMITS, type EpisodeRange, type PartyTitle } from "@/model/party.model";

const DRAGGED_ROW_SCALE = 1.02;

type TitlesFieldProps = {
  titles: PartyTitle[];
  error: string | undefined;
  onChange: (titles: PartyTitle[]) => void;
};

export function TitlesField({ titles, error, onChange }: TitlesFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [rangeTitle, setRangeTitle] = useState<PartyTitle | null>(null);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function setEpisodeRange(episodeRange: EpisodeRange | null): void {
    onChange(titles.map((title) => (title === rangeTitle ? { ...title, episodeRange } : title)));
  }

  return (
    <View>
      <SectionHeader
        title={t("party.titles")}
        detail={t("party.countOfMax", { count: titles.length, max: PARTY_LIMITS.titleCount.max })}
      />
      <Card>
        <Sortable.Grid
          customHandle
          overDrag="none"
          activeItemScale={DRAGGED_ROW_SCALE}
          dragActivationDelay={0}
          data={titles}
          keyExtractor={getTitleKey}
          onDragEnd={({ data }) => onChange(data)}
          renderItem={({ item, index }) => (
            <EditableTitleRow
              title={item}
              index={index}
              titleCount={titles.length}
              onChooseEpisodes={() => setRangeTitle(item)}
              onMove={(toIndex) => onChange(moveTitle(titles, index, toIndex))}
              onRemove={() => onChange(toggleTitle(titles, item))}
            />
          )}
        />
        <ListRow
          icon="add-circle"
          title={t("editor.addTitles")}
          titleColor="accentText"
          subtitle={<InlineError message={error} />}
          onPress={openPicker}
        />
      </Card>
      {isPickerOpen && (
        <TitlePicker
          titles={titles}
          onToggle={(title) => onChange(toggleTitle(titles, title))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      {rangeTitle && (
        <EpisodeRangeSheet
          title={rangeTitle}
          onChange={setEpisodeRange}
          onClose={() => setRangeTitle(null)}
        />
      )}
    </View>
  );
}
