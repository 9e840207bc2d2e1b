import { NOW } from "@/test/support/builders";
import { createFormatters } from "@/utils/formatters";
import { i18n } from "@/utils/i18n";

export function buildFormatters(overrides = {}) {
  return createFormatters({
    locale: "en-US",
    timeZone: "America/New_York",
    uses24HourClock: true,
    getNow: () => NOW,
    t: i18n.t,
    ...overrides,
  });
}
