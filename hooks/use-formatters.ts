import { useCalendars, useLocales } from "expo-localization";
import { createContext } from "react";
import { useTranslation } from "react-i18next";

import { useRequiredContext } from "@/hooks/use-required-context";
import { useServices } from "@/hooks/use-services";
import { createFormatters, type Formatters } from "@/utils/formatters";

export const FormattersContext = createContext<Formatters | null>(null);

/** Creates the value of `FormattersContext` from the phone's locale and clock settings. */
export function useDeviceFormatters(): Formatters {
  const { t } = useTranslation();
  const { getNow } = useServices();
  const [{ languageTag }] = useLocales();
  const [{ uses24hourClock, timeZone }] = useCalendars();
  return createFormatters({
    locale: languageTag,
    timeZone: timeZone ?? undefined,
    uses24HourClock: uses24hourClock,
    getNow,
    t,
  });
}

export function useFormatters(): Formatters {
  return useRequiredContext(FormattersContext, "FormattersContext");
}
