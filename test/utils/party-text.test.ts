import { buildGuest, buildInvitation, buildPartyTitle, NOW } from "@/test/support/builders";
import { buildFormatters } from "@/test/utils/build-formatters";
import { i18n } from "@/utils/i18n";
import {
  describeGuestError,
  describeGuestNameError,
  describeRsvpCounts,
  describeSchedule,
  describeTiming,
  describeTitles,
} from "@/utils/party-text";

const { t } = i18n;

test.each([
  ["2027-03-10T23:59", "In 2 days"],
  ["2027-03-11T23:59", "Tomorrow"],
  ["2027-03-12T00:00", "Today"],
  ["2027-03-12T19:00", "Happening now"],
  ["2027-03-12T22:01", "Ended"],
])("at %s local time, a party on March 12 at 19:00 is labelled %s", (now, expectedText) => {
  expect(describeTiming(t, buildInvitation(), new Date(now))).toBe(expectedText);
});

test("a cancelled party is labelled Cancelled", () => {
  expect(describeTiming(t, buildInvitation({ isCancelled: true }), NOW)).toBe("Cancelled");
});

test("the schedule has the local date, the local time and the location", () => {
  expect(describeSchedule(buildFormatters(), buildInvitation())).toBe(
    "Fri, Mar 12 · 19:00 · Sam’s flat",
  );
});

test.each([
  [null, "K-On!"],
  [{ first: 4, last: 4 }, "K-On! · Episode 4"],
  [{ first: 4, last: 6 }, "K-On! · Episodes 4–6"],
])("a title with the episodes %j reads %s", (episodeRange, expectedText) => {
  expect(describeTitles(t, [buildPartyTitle({ title: "K-On!", episodeRange })])).toEqual([
    expectedText,
  ]);
});

test.each([
  [[], "No guests yet"],
  [["invited"], "1 invited"],
  [["no", "maybe", "going", "going"], "2 going · 1 maybe"],
])("the replies %j read %s", (rsvps, expectedText) => {
  const guests = rsvps.map((rsvp) => buildGuest({ rsvp }));

  expect(describeRsvpCounts(t, guests)).toBe(expectedText);
});

test.each([
  [{ kind: "duplicate", existingName: "Ana" }, "Ana is already on the list"],
  [{ kind: "full" }, "The guest list is full"],
])("the guest error %j reads %s", (error, expectedText) => {
  expect(describeGuestError(t, error)).toBe(expectedText);
});

test.each([
  ["Ben", undefined],
  ["  ", "Enter a name"],
  ["a".repeat(41), "Use 40 characters or fewer"],
])("the guest name %j has the error %p", (name, expectedText) => {
  expect(describeGuestNameError(t, name)).toBe(expectedText);
});
