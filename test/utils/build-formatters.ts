import { createFormatters } from "@/utils/formatters";
import { i18n } from "@/utils/i18n";

export function buildFormatters(overrides = {}) {
  return createFormatters({
    locale: "en-US",
    timeZone: "America/New_York",
    uses24HourClock: true,
    currentYear: 2027,
    t: i18n.t,
    ...overrides,
  });
}
