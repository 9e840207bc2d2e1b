import {
  countRsvps,
  createGuest,
  createUniqueGuestName,
  isReplyOutdated,
  normalizeGuestName,
  sortGuestsByName,
  validateGuest,
} from "@/model/guest-list";
import { buildGuest, buildGuests, buildHostedParty, NOW } from "@/test/support/builders";

function buildNamedGuests(names) {
  return names.map((name) => buildGuest({ name }));
}

test.each([
  [" ANA ", "ana"],
  ["Mary \t\u00a0Jane", "mary jane"],
  ["Ａｎａ", "ana"],
  ["ｻｸﾗ\u3000ｷﾉﾓﾄ", "サクラ キノモト"],
  ["O’Neil", "o'neil"],
  ["Zoe\u0308", "zoë"],
])("normalizeGuestName(%j) returns %j", (name, expectedKey) => {
  expect(normalizeGuestName(name)).toBe(expectedKey);
});

describe("validateGuest", () => {
  test.each([
    [" ana ", { kind: "duplicate", existingName: "Ana" }],
    ["Aná", undefined],
    [" ", { kind: "required" }],
    ["🎉".repeat(40), undefined],
    ["a".repeat(41), { kind: "tooLong" }],
  ])("for %j with Ana listed returns %j", (name, expectedError) => {
    expect(validateGuest(buildNamedGuests(["Ana"]), createGuest("id", name, NOW))).toEqual(
      expectedError,
    );
  });

  test.each([
    [49, undefined],
    [50, { kind: "full" }],
  ])("for a new guest with %i listed returns %j", (guestCount, expectedError) => {
    expect(validateGuest(buildGuests(guestCount), buildGuest())).toEqual(expectedError);
  });

  test("accepts a new spelling of a guest's own name on a full list", () => {
    const guests = buildGuests(50);

    expect(validateGuest(guests, { ...guests[0], name: "GUEST 1" })).toBeUndefined();
  });
});

test.each([
  ["Sam", "Sam 2", ["Sam"]],
  ["Sam", "Sam 3", ["Sam", "sam 2", "Sam 4"]],
  ["🎉".repeat(40), `${"🎉".repeat(38)} 2`, ["🎉".repeat(40)]],
  ["Sam".padStart(40), "Sam 2", ["Sam"]],
])("the first unique name for %j is %j", (name, expectedName, listedNames) => {
  expect(createUniqueGuestName(buildNamedGuests(listedNames), name)).toBe(expectedName);
});

test.each([
  ["going", 2, true],
  ["going", 3, false],
  ["invited", null, false],
])(
  "after a move at revision 3, %s at revision %p has isReplyOutdated %p",
  (rsvp, replyRevision, isOutdated) => {
    const party = buildHostedParty({ revision: 4, scheduleRevision: 3 });

    expect(isReplyOutdated(party, buildGuest({ rsvp, replyRevision }))).toBe(isOutdated);
  },
);

test("countRsvps counts each reply", () => {
  const guests = ["going", "going", "no", "invited"].map((rsvp) => buildGuest({ rsvp }));

  expect(countRsvps(guests)).toEqual({ going: 2, maybe: 0, no: 1, invited: 1 });
});

test("guests sort by letter and number, ignoring case and accents", () => {
  const guests = sortGuestsByName(buildNamedGuests(["Sam 10", "Émile", "Sam 2", "ana"]));

  expect(guests.map(({ name }) => name)).toEqual(["ana", "Émile", "Sam 2", "Sam 10"]);
});
