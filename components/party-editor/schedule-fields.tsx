import { startOfMinute } from "date-fns/startOfMinute";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { RowGroup } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { InlineError } from "@/components/ui/inline-error";
import { layoutStyles } from "@/components/ui/layout-styles";
import { SIZES, SPACING } from "@/constants/theme";
import type { PartyEditor } from "@/hooks/party-editor/use-party-editor";
import { useFormatters } from "@/hooks/use-formatters";
import { useServices } from "@/hooks/use-services";
import { getPartyEnd } from "@/model/party-state";
import { PARTY_LIMITS } from "@/model/party.model";

const DURATION_STEP_MINUTES = 30;

export function ScheduleFields({ editor }: { editor: PartyEditor }): ReactNode {
  const { t } = useTranslation();
  const { controls } = useServices();
  const { formatDuration, formatTime } = useFormatters();
  const { details, errorMessages, setField } = editor;

  function setDuration(durationMin: number): void {
    setField("durationMin", durationMin);
    AccessibilityInfo.announceForAccessibility(formatDuration(durationMin));
  }

  return (
    <RowGroup>
      <View style={styles.field}>
        <View style={styles.labelledControl}>
          <AppText>{t("editor.starts")}</AppText>
          <controls.DateTimeField
            value={new Date(details.startsAt)}
            onChange={(date) => setField("startsAt", startOfMinute(date).toISOString())}
          />
        </View>
        <InlineError message={errorMessages.startsAt} />
      </View>
      <View style={[styles.field, styles.labelledControl]}>
        <View>
          <AppText>{t("editor.duration")}</AppText>
          <AppText variant="caption" color="textSecondary">
            {t("editor.ends", { time: formatTime(getPartyEnd(details)) })}
          </AppText>
        </View>
        <View style={layoutStyles.row}>
          <IconButton
            icon="remove"
            label={t("editor.shorter")}
            disabled={details.durationMin - DURATION_STEP_MINUTES < PARTY_LIMITS.durationMin.min}
            onPress={() => setDuration(details.durationMin - DURATION_STEP_MINUTES)}
          />
          <AppText variant="rowTitle" isCentered style={styles.duration}>
            {formatDuration(details.durationMin)}
          </AppText>
          <IconButton
            icon="add"
            label={t("editor.longer")}
            disabled={details.durationMin + DURATION_STEP_MINUTES > PARTY_LIMITS.durationMin.max}
            onPress={() => setDuration(details.durationMin + DURATION_STEP_MINUTES)}
          />
        </View>
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  labelledControl: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACING.xs,
    minHeight: SIZES.touchTarget,
  },
  // Wide enough for the longest duration, so the buttons do not move between taps.
  duration: { minWidth: 88 },
});
