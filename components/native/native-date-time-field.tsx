import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useCalendars } from "expo-localization";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppPressable } from "@/components/ui/app-pressable";
import { AppText } from "@/components/ui/app-text";
import { RADII, SIZES, SPACING } from "@/constants/theme";
import { useFormatters } from "@/hooks/use-formatters";
import type { DateTimeFieldProps } from "@/hooks/use-services";
import { useTheme } from "@/hooks/use-theme";
import { useToasts } from "@/hooks/use-toasts";

const PICKER_MODES = ["date", "time"] as const;

/** Android has no combined picker, so the date and the time each open their own dialog. */
export function NativeDateTimeField({ value, onChange }: DateTimeFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate, formatTime } = useFormatters();
  const { showMessage } = useToasts();
  const [{ uses24hourClock }] = useCalendars();
  const valueTexts = { date: formatDate(value, "short"), time: formatTime(value) };

  function openPicker(mode: "date" | "time"): void {
    DateTimePickerAndroid.open({
      mode,
      value,
      is24Hour: uses24hourClock ?? undefined,
      onValueChange: (_, date) => onChange(date),
      onError: () => showMessage(t("editor.pickerFailed")),
    });
  }

  return (
    <View style={styles.field}>
      {PICKER_MODES.map((mode) => (
        <AppPressable
          key={mode}
          aria-label={`${t(`editor.${mode}`)}, ${valueTexts[mode]}`}
          onPress={() => openPicker(mode)}
          style={[styles.button, { backgroundColor: colors.controlFill }]}
        >
          <AppText>{valueTexts[mode]}</AppText>
        </AppPressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexDirection: "row", flexWrap: "wrap", flexShrink: 1, gap: SPACING.sm },
  button: {
    justifyContent: "center",
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.poster,
  },
});
