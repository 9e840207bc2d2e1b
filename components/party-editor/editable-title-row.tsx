import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Sortable from "react-native-sortables";

import { AppText } from "@/components/ui/app-text";
import { IconButton, IconCircle } from "@/components/ui/icon-button";
import { ListRow } from "@/components/ui/list-row";
import { Poster } from "@/components/ui/poster";
import { useTheme } from "@/hooks/use-theme";
import type { PartyTitle } from "@/model/party.model";
import { describeEpisodeRange } from "@/utils/party-text";

type EditableTitleRowProps = {
  title: PartyTitle;
  index: number;
  titleCount: number;
  onChooseEpisodes: () => void;
  onMove: (toIndex: number) => void;
  onRemove: () => void;
};

export function EditableTitleRow({
  title,
  index,
  titleCount,
  onChooseEpisodes,
  onMove,
  onRemove,
}: EditableTitleRowProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const moveActions = [
    ...(index > 0 ? [{ name: "moveUp", label: t("editor.moveUp") }] : []),
    ...(index < titleCount - 1 ? [{ name: "moveDown", label: t("editor.moveDown") }] : []),
  ];

  return (
    <View style={[styles.row, { backgroundColor: colors.surface, borderColor: colors.separator }]}>
      <ListRow
        title={title.title}
        maxTitleLines={2}
        subtitle={
          <AppText variant="detailStrong" color="accentText">
            {describeEpisodeRange(t, title.episodeRange) ?? t("editor.chooseEpisodes")}
          </AppText>
        }
        leading={<Poster source={title} />}
        onPress={onChooseEpisodes}
        accessory={
          <View style={styles.controls}>
            <IconButton
              icon="remove-circle-outline"
              variant="plain"
              color="textSecondary"
              label={t("editor.removeTitle", { name: title.title })}
              onPress={onRemove}
            />
            <Sortable.Handle>
              <View
                accessible
                role="button"
                aria-label={t("editor.reorderTitle", { name: title.title })}
                aria-valuetext={t("party.countOfMax", { count: index + 1, max: titleCount })}
                accessibilityActions={moveActions}
                onAccessibilityAction={({ nativeEvent }) =>
                  onMove(nativeEvent.actionName === "moveUp" ? index - 1 : index + 1)
                }
              >
                <IconCircle icon="drag-handle" variant="plain" color="textSecondary" />
              </View>
            </Sortable.Handle>
          </View>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { borderBottomWidth: 1 },
  controls: { flexDirection: "row" },
});
