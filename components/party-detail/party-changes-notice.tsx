import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Notice } from "@/components/ui/notice";
import { SPACING } from "@/constants/theme";
import { useFormatters } from "@/hooks/use-formatters";
import type { Invitation } from "@/model/party.model";
import { describeChanges, type ChangeText } from "@/utils/party-change-text";

type PartyChangesNoticeProps = {
  previousParty: Invitation;
  party: Invitation;
  onDismiss?: () => void;
};

export function PartyChangesNotice({
  previousParty,
  party,
  onDismiss,
}: PartyChangesNoticeProps): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const [firstChange, ...otherChanges] = describeChanges(t, formatters, previousParty, party);

  return (
    <Notice
      tone={party.isCancelled ? "danger" : "warning"}
      icon="update"
      title={firstChange?.title ?? t("changes.none")}
      onDismiss={onDismiss}
    >
      {firstChange && <ChangedValue change={firstChange} />}
      {otherChanges.map((change) => (
        <View key={change.title} style={styles.change}>
          <AppText variant="rowTitle">{change.title}</AppText>
          <ChangedValue change={change} />
        </View>
      ))}
    </Notice>
  );
}

function ChangedValue({ change }: { change: ChangeText }): ReactNode {
  const { t } = useTranslation();
  return (
    <AppText variant="detail" aria-label={t("changes.spoken", change)}>
      <AppText variant="detail" color="textSecondary" style={styles.previousValue}>
        {change.previous}
      </AppText>
      {` → ${change.current}`}
    </AppText>
  );
}

const styles = StyleSheet.create({
  change: { gap: SPACING.xxs, marginTop: SPACING.sm },
  previousValue: { textDecorationLine: "line-through" },
});
