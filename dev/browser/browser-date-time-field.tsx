import { lightFormat } from "date-fns/lightFormat";
import type { CSSProperties, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { layoutStyles } from "@/components/ui/layout-styles";
import { RADII, SPACING } from "@/constants/theme";
import { useFormatters } from "@/hooks/use-formatters";
import { useTheme } from "@/hooks/use-theme";
import type { DateTimeFieldProps } from "@/services/services.model";

const INPUT_TYPES = ["date", "time"] as const;
const INVISIBLE_INPUT_STYLE: CSSProperties = {
  position: "absolute",
  inset: 0,
  width: "100%",
  opacity: 0,
  cursor: "pointer",
};

/** The browser's own date and time inputs, invisible over labels in the app's format. */
export function BrowserDateTimeField({ value, onChange }: DateTimeFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate, formatTime } = useFormatters();
  const labels = { date: formatDate(value, "short"), time: formatTime(value) };
  const inputValues = { date: lightFormat(value, "yyyy-MM-dd"), time: lightFormat(value, "HH:mm") };

  function changeValue({ date, time }: typeof inputValues): void {
    const newValue = new Date(`${date}T${time}`);
    if (!Number.isNaN(newValue.getTime())) onChange(newValue);
  }

  return (
    <View style={layoutStyles.row}>
      {INPUT_TYPES.map((type) => (
        <View key={type} style={[styles.label, { backgroundColor: colors.controlFill }]}>
          <AppText>{labels[type]}</AppText>
          <input
            type={type}
            aria-label={t(`editor.${type}`)}
            value={inputValues[type]}
            onClick={(event) => event.currentTarget.showPicker()}
            onChange={(event) => changeValue({ ...inputValues, [type]: event.target.value })}
            style={INVISIBLE_INPUT_STYLE}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { padding: SPACING.sm + SPACING.xxs, borderRadius: RADII.poster },
});
