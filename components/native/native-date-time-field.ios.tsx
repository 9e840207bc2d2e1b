import DateTimePicker from "@react-native-community/datetimepicker";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { DateTimeFieldProps } from "@/hooks/use-services";
import { useTheme } from "@/hooks/use-theme";

export function NativeDateTimeField({ value, onChange }: DateTimeFieldProps): ReactNode {
  const { t } = useTranslation();
  const { scheme, colors } = useTheme();
  return (
    <DateTimePicker
      accessibilityLabel={t("editor.starts")}
      mode="datetime"
      display="compact"
      value={value}
      themeVariant={scheme}
      accentColor={colors.accentText}
      onValueChange={(_, date) => onChange(date)}
    />
  );
}
