import { minutesInDay, minutesInHour } from "date-fns/constants";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import type { TFunction } from "i18next";

const BYTES_PER_KILOBYTE = 1000;
const BYTES_PER_MEGABYTE = 1_000_000;

const DATE_STYLES = {
  month: { month: "short" },
  weekday: { weekday: "short" },
  monthDay: { month: "short", day: "numeric" },
  short: { weekday: "short", month: "short", day: "numeric" },
  long: { weekday: "long", month: "long", day: "numeric" },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateInput = Date | string;

export type Formatters = {
  /** A style with a day also gets the year, unless it is the current year. */
  formatDate: (date: DateInput, style: keyof typeof DATE_STYLES) => string;
  formatTime: (date: DateInput) => string;
  formatAge: (date: DateInput, now: Date) => string;
  formatDuration: (durationMin: number) => string;
  formatNumber: (value: number) => string;
  formatScore: (score: number) => string;
  formatByteCount: (byteCount: number) => string;
};

type FormatterSettings = {
  locale: string;
  timeZone?: string;
  /** `null` leaves the choice to `locale`. */
  uses24HourClock: boolean | null;
  getNow: () => Date;
  t: TFunction;
};

export function createFormatters({
  locale,
  timeZone,
  uses24HourClock,
  getNow,
  t,
}: FormatterSettings): Formatters {
  // Constructing an Intl formatter is slow on Hermes, so each one is reused.
  const dateFormats = new Map<string, Intl.DateTimeFormat>();
  const numberFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 1 });
  const scoreFormat = new Intl.NumberFormat(locale, { minimumFractionDigits: 2 });

  function applyDateFormat(date: DateInput, options: Intl.DateTimeFormatOptions): string {
    // A formatter keeps the zone that it was created in. Hermes rejects some zones as an option.
    const cacheKey = JSON.stringify([options, timeZone]);
    const dateFormat = dateFormats.get(cacheKey) ?? new Intl.DateTimeFormat(locale, options);
    dateFormats.set(cacheKey, dateFormat);
    return dateFormat.format(new Date(date));
  }

  return {
    formatDate(date, style) {
      const options = DATE_STYLES[style];
      const needsYear = "day" in options && new Date(date).getFullYear() !== getNow().getFullYear();
      return applyDateFormat(date, needsYear ? { ...options, year: "numeric" } : options);
    },

    formatTime: (date) =>
      applyDateFormat(date, {
        hour: "numeric",
        minute: "2-digit",
        ...(uses24HourClock !== null && { hourCycle: uses24HourClock ? "h23" : "h12" }),
      }),

    formatAge(date, now) {
      const minutes = differenceInMinutes(now, date);
      if (minutes < 1) return t("format.justNow");
      if (minutes < minutesInHour) return t("format.minutesAgo", { count: minutes });
      if (minutes < minutesInDay)
        return t("format.hoursAgo", { count: Math.floor(minutes / minutesInHour) });
      return t("format.daysAgo", { count: Math.floor(minutes / minutesInDay) });
    },

    formatDuration(durationMin) {
      const hours = Math.floor(durationMin / minutesInHour);
      const minutes = durationMin % minutesInHour;
      if (hours === 0) return t("format.minutes", { minutes });
      if (minutes === 0) return t("format.hours", { hours });
      return t("format.hoursAndMinutes", { hours, minutes });
    },

    formatNumber: (value) => numberFormat.format(value),
    formatScore: (score) => scoreFormat.format(score),

    formatByteCount: (byteCount) =>
      byteCount <= BYTES_PER_MEGABYTE - BYTES_PER_KILOBYTE
        ? t("format.kilobytes", { size: Math.ceil(byteCount / BYTES_PER_KILOBYTE) })
        : t("format.megabytes", { size: numberFormat.format(byteCount / BYTES_PER_MEGABYTE) }),
  };
}
