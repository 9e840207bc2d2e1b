import {
  createBlankDetails,
  createHostedParty,
  createNextDetails,
  editHostedParty,
  validateAddedTitle,
} from "@/model/hosted-party";
import {
  buildHostedParty,
  buildPartyDetails,
  buildPartyTitle,
  buildTitles,
  NOW,
  PARTY_ID,
} from "@/test/support/builders";

test("a blank party starts tomorrow at 19:00 local time", () => {
  expect(new Date(createBlankDetails(NOW, []).startsAt)).toEqual(
    new Date("2027-03-11T19:00-05:00"),
  );
});

test("a new party has trimmed text and revision 1", () => {
  const details = buildPartyDetails({ name: " Friday Mecha Night ", addressNote: "\n" });

  expect(createHostedParty(PARTY_ID, details, [], NOW)).toEqual(buildHostedParty());
});

describe("editHostedParty", () => {
  const party = buildHostedParty({ revision: 4, scheduleRevision: 2, titles: buildTitles(2) });

  test.each([
    ["the name", { name: "Mecha Marathon" }],
    ["the duration", { durationMin: 240 }],
    ["the note", { addressNote: "Second bell" }],
    ["the title count", { titles: buildTitles(3) }],
    ["the title order", { titles: buildTitles(2).reverse() }],
    ["a title's text", { titles: buildTitles(2, { title: "Renamed" }) }],
    ["the episodes", { titles: buildTitles(2, { episodeRange: { first: 1, last: 3 } }) }],
    ["isCancelled", { isCancelled: true }],
    ["two fields", { name: "Mecha Marathon", durationMin: 240 }],
  ])("changing %s raises only revision, by 1", (_, edit) => {
    expect(editHostedParty(party, edit, NOW)).toEqual({ ...party, ...edit, revision: 5 });
  });

  test.each([{ startsAt: "2027-03-14T00:00:00.000Z" }, { locationLabel: "Club room" }])(
    "the edit %j also sets scheduleRevision",
    (edit) => {
      expect(editHostedParty(party, edit, NOW)).toMatchObject({ revision: 5, scheduleRevision: 5 });
    },
  );

  test("restoring a cancelled party raises revision by 1", () => {
    const restoredParty = editHostedParty(
      { ...party, isCancelled: true },
      { isCancelled: false },
      NOW,
    );

    expect(restoredParty).toMatchObject({ isCancelled: false, revision: 5 });
  });

  test.each([
    ["equal titles", { titles: buildTitles(2) }],
    ["only added spaces", { name: ` ${party.name} ` }],
  ])("a save with %s is not an edit", (_, edit) => {
    expect(editHostedParty(party, edit, NOW)).toBe(party);
  });
});

describe("createNextDetails for Friday 2027-03-12 at 19:00 in America/New_York", () => {
  test.each([
    ["2027-03-10T12:00-05:00", "2027-03-19T19:00-04:00"],
    ["2027-03-19T18:59-04:00", "2027-03-19T19:00-04:00"],
    ["2027-03-19T19:00-04:00", "2027-03-26T19:00-04:00"],
    ["2027-11-08T12:00-05:00", "2027-11-12T19:00-05:00"],
  ])("at %s selects %s", (now, expectedStart) => {
    const { startsAt } = createNextDetails(buildHostedParty(), new Date(now));

    expect(new Date(startsAt)).toEqual(new Date(expectedStart));
  });

  test("keeps the other details and drops the id", () => {
    const details = createNextDetails(buildHostedParty({ addressNote: "Second bell" }), NOW);

    expect(details).toEqual(
      buildPartyDetails({ addressNote: "Second bell", startsAt: expect.any(String) }),
    );
  });

  test.each([
    [{ first: 1, last: 3 }, 26, { first: 4, last: 6 }],
    [{ first: 5, last: 5 }, null, { first: 6, last: 6 }],
    [{ first: 22, last: 24 }, 26, { first: 25, last: 26 }],
    [{ first: 24, last: 26 }, 26, null],
    [null, 26, null],
  ])("follows episodes %j of %p with %j", (episodeRange, episodeCount, expectedRange) => {
    const party = buildHostedParty({ titles: [buildPartyTitle({ episodeRange, episodeCount })] });

    expect(createNextDetails(party, NOW).titles[0].episodeRange).toEqual(expectedRange);
  });
});

test.each([
  ["a party with 9 titles", undefined, { titles: buildTitles(9) }],
  [
    "a party that has begun",
    undefined,
    { titles: buildTitles(1), startsAt: "2027-03-10T16:30:00.000Z" },
  ],
  ["a party with the title", "duplicate", {}],
  ["a party with 10 titles", "tooMany", { titles: buildTitles(10) }],
  [
    "a party whose code is at the size limit",
    "codeTooLarge",
    { titles: buildTitles(1), addressNote: "道".repeat(200), locationLabel: "家".repeat(37) },
  ],
])("validateAddedTitle for %s returns %p", (_, expectedError, overrides) => {
  expect(validateAddedTitle(buildHostedParty(overrides), buildPartyTitle(), NOW)).toBe(
    expectedError,
  );
});
