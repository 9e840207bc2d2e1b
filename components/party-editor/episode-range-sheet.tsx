import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { ButtonRow } from "@/components/ui/button-row";
import { InlineError } from "@/components/ui/inline-error";
import { layoutStyles } from "@/components/ui/layout-styles";
import { Sheet } from "@/components/ui/sheet";
import { TextField } from "@/components/ui/text-field";
import { useCloseSheet } from "@/hooks/use-close-sheet";
import { getLastEpisodeNumber } from "@/model/anime";
import { parseEpisodeRange } from "@/model/party-titles";
import type { EpisodeRange, PartyTitle } from "@/model/party.model";
import { joinDetails } from "@/utils/display-text";

type EpisodeRangeFormProps = { title: PartyTitle; onChange: (range: EpisodeRange | null) => void };

export function EpisodeRangeSheet({
  title,
  onChange,
  onClose,
}: EpisodeRangeFormProps & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const episodeCountText =
    title.episodeCount !== null && t("anime.episodeCount", { count: title.episodeCount });
  return (
    <Sheet
      title={t("episodeRange.title")}
      message={joinDetails([title.title, episodeCountText])}
      onClose={onClose}
    >
      <EpisodeRangeForm title={title} onChange={onChange} />
    </Sheet>
  );
}

function EpisodeRangeForm({ title, onChange }: EpisodeRangeFormProps): ReactNode {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const [firstText, setFirstText] = useState(String(title.episodeRange?.first ?? 1));
  const [lastText, setLastText] = useState(String(title.episodeRange?.last ?? ""));
  const [error, setError] = useState<string>();

  function applyRange(range: EpisodeRange | null): void {
    onChange(range);
    closeSheet();
  }

  function submitRange(): void {
    const result = parseEpisodeRange(firstText, lastText, title.episodeCount);
    if (result.error === undefined) return applyRange(result.range);
    setError(
      t(`episodeRange.error.${result.error}`, { max: getLastEpisodeNumber(title.episodeCount) }),
    );
  }

  return (
    <>
      <View style={layoutStyles.row}>
        <View style={layoutStyles.fill}>
          <TextField
            isFilled
            selectTextOnFocus
            inputMode="numeric"
            label={t("episodeRange.first")}
            value={firstText}
            onChangeText={setFirstText}
          />
        </View>
        <View style={layoutStyles.fill}>
          <TextField
            isFilled
            selectTextOnFocus
            inputMode="numeric"
            label={t("episodeRange.last")}
            value={lastText}
            onChangeText={setLastText}
          />
        </View>
      </View>
      <InlineError message={error} />
      <ButtonRow>
        <Button
          label={t(title.episodeRange ? "episodeRange.clear" : "common.cancel")}
          variant="secondary"
          onPress={() => applyRange(null)}
        />
        <Button label={t("common.done")} onPress={submitRange} />
      </ButtonRow>
    </>
  );
}
