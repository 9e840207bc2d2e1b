import { subMinutes } from "date-fns/subMinutes";

import { NOW } from "@/test/support/builders";
import { buildFormatters } from "@/test/utils/build-formatters";

const STARTS_AT = "2027-03-13T00:00:00.000Z";

const formatters = buildFormatters();

test.each([
  ["month", {}, "Mar"],
  ["weekday", {}, "Fri"],
  ["monthDay", {}, "Mar 12"],
  ["short", {}, "Fri, Mar 12"],
  ["long", {}, "Friday, March 12"],
  ["short", { getNow: () => new Date("2026-12-30") }, "Fri, Mar 12, 2027"],
  ["month", { getNow: () => new Date("2026-12-30") }, "Mar"],

  ["long", { locale: "de-DE" }, "Freitag, 12. März"],
])("the date style %s with %j gives %s", (style, settings, expectedText) => {
  expect(buildFormatters(settings).formatDate(STARTS_AT, style)).toBe(expectedText);
});

test.each([
  [{ uses24HourClock: true }, /^19:00$/],
  [{ uses24HourClock: false, locale: "en-GB" }, /^7:00\spm$/],
  [{ uses24HourClock: null }, /^7:00\sPM$/],
  [{ timeZone: "a zone that Intl rejects" }, /^19:00$/],
])("the time with %j matches %p", (settings, expectedPattern) => {
  expect(buildFormatters(settings).formatTime(STARTS_AT)).toMatch(expectedPattern);
});

test.each([
  [-5, "just now"],
  [0, "just now"],
  [1, "1 minute ago"],
  [59, "59 minutes ago"],
  [60, "1 hour ago"],
  [1439, "23 hours ago"],
  [1440, "1 day ago"],
  [4320, "3 days ago"],
])("an age of %i minute(s) is %s", (minutes, expectedText) => {
  expect(formatters.formatAge(subMinutes(NOW, minutes), NOW)).toBe(expectedText);
});

test.each([
  ["formatDuration", 30, "30 min"],
  ["formatDuration", 180, "3 h"],
  ["formatDuration", 90, "1 h 30 min"],
  ["formatNumber", 882_662, "882,662"],
  ["formatScore", 9.1, "9.10"],
  ["formatByteCount", 0, "0 KB"],
  ["formatByteCount", 1, "1 KB"],
  ["formatByteCount", 999_500, "1 MB"],
  ["formatByteCount", 1_000_000, "1 MB"],
  ["formatByteCount", 12_345_678, "12.3 MB"],
])("%s(%p) returns %s", (formatterName, value, expectedText) => {
  expect(formatters[formatterName](value)).toBe(expectedText);
});
