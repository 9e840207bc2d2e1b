import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/button";
import { RowGroup } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { InlineError } from "@/components/ui/inline-error";
import { ListRow } from "@/components/ui/list-row";
import { MessageCard } from "@/components/ui/message-card";
import { Poster } from "@/components/ui/poster";
import { RetryButton } from "@/components/ui/retry-button";
import { Sheet } from "@/components/ui/sheet";
import { RowsSkeleton } from "@/components/ui/skeleton";
import { SPACING } from "@/constants/theme";
import { useAddToParty } from "@/hooks/parties/use-add-to-party";
import { useFormatters } from "@/hooks/use-formatters";
import type { AnimeSnapshot } from "@/model/anime.model";
import { getCoverTitle } from "@/model/party-titles";
import { PARTY_LIMITS } from "@/model/party.model";
import { describeSchedule } from "@/utils/party-text";

export function AddToPartySheet({
  anime,
  onClose,
}: {
  anime: AnimeSnapshot;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t("addToParty.title")} onClose={onClose}>
      <PartyOptions anime={anime} />
    </Sheet>
  );
}

function PartyOptions({ anime }: { anime: AnimeSnapshot }): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { loadStatus, options, submitError, addToParty, startNewParty, retryLoad } =
    useAddToParty(anime);

  return (
    <>
      <View style={styles.options}>
        {loadStatus === "loading" && <RowsSkeleton rowCount={1} />}
        {loadStatus === "failed" && (
          <MessageCard icon="error-outline" message={t("common.readFailed")}>
            <RetryButton isInline onPress={retryLoad} />
          </MessageCard>
        )}
        {loadStatus === "loaded" && options.length === 0 && (
          <MessageCard icon="groups" message={t("addToParty.none")} />
        )}
        <RowGroup>
          {options.map(({ party, error }) => (
            <ListRow
              key={party.id}
              title={party.name}
              titleColor={error && "textSecondary"}
              subtitle={
                error
                  ? t(`addToParty.error.${error}`, PARTY_LIMITS.titleCount)
                  : describeSchedule(formatters, party)
              }
              leading={<Poster source={getCoverTitle(party)} />}
              trailing={!error && <Icon name="add-circle-outline" color="accentText" />}
              disabled={error !== undefined}
              onPress={() => addToParty(party)}
            />
          ))}
        </RowGroup>
      </View>
      <InlineError message={submitError} />
      <Button label={t("parties.new")} icon="add" onPress={startNewParty} />
    </>
  );
}

const styles = StyleSheet.create({
  options: { marginHorizontal: -SPACING.lg },
});
