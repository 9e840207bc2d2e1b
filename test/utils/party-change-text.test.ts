import { buildInvitation, buildPartyTitle } from "@/test/support/builders";
import { buildFormatters } from "@/test/utils/build-formatters";
import { i18n } from "@/utils/i18n";
import { describeChanges } from "@/utils/party-change-text";

function describeUpdate(previousOverrides, currentOverrides) {
  return describeChanges(
    i18n.t,
    buildFormatters(),
    buildInvitation(previousOverrides),
    buildInvitation(currentOverrides),
  );
}

test.each([
  ["The name changed", "Friday Mecha Night", "Finale", { name: "Finale" }],
  ["The time changed", "19:00", "18:00", { startsAt: "2027-03-12T23:00:00.000Z" }],
  [
    "The time changed",
    "Fri, Mar 12 · 19:00",
    "Sat, Mar 13 · 19:00",
    { startsAt: "2027-03-14T00:00:00.000Z" },
  ],
  ["The length changed", "3 h", "4 h", { durationMin: 240 }],
  ["The place changed", "Sam’s flat", "Club room", { locationLabel: "Club room" }],
  ["The address note changed", "No note", "Second bell", { addressNote: "Second bell" }],
  [
    "The titles changed",
    "Neon Genesis Evangelion",
    "K-On!",
    { titles: [buildPartyTitle({ malId: 5680, title: "K-On!" })] },
  ],
  ["The host cancelled the party", "Going ahead", "Cancelled", { isCancelled: true }],
])("%s: from %s to %s", (title, previous, current, overrides) => {
  expect(describeUpdate({}, overrides)).toEqual([{ title, previous, current }]);
});

test("a restoration is listed before the other changes", () => {
  expect(describeUpdate({ isCancelled: true }, { name: "Finale" })).toMatchObject([
    { title: "The party is back on" },
    { title: "The name changed" },
  ]);
});

test("a new poster is not a change", () => {
  const titles = [buildPartyTitle({ imageUrl: "https://images.invalid/30.jpg" })];

  expect(describeUpdate({}, { titles })).toEqual([]);
});
