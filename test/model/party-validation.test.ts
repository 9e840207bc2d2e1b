import { validateParty } from "@/model/party-validation";
import { buildPartyDetails, buildPartyTitle, buildTitles, NOW } from "@/test/support/builders";

test.each([
  ["a name of 60 emoji", { name: "🎉".repeat(60) }],
  ["a name of 60 characters between spaces", { name: ` ${"a".repeat(60)} ` }],
  ["a location of 80 characters", { locationLabel: "a".repeat(80) }],
  ["a note of 200 characters", { addressNote: "a".repeat(200) }],
  ["30 minutes", { durationMin: 30 }],
  ["720 minutes", { durationMin: 720 }],
  ["10 titles", { titles: buildTitles(10) }],
  [
    "a typed title with an anime's text",
    { titles: [buildPartyTitle(), buildPartyTitle({ malId: null })] },
  ],
])("accepts %s without a warning", (_, overrides) => {
  expect(validateParty(buildPartyDetails(overrides), NOW)).toEqual({
    isValid: true,
    errors: {},
    truncatesTitles: false,
  });
});

test.each([
  ["a blank name", { name: " \u3000\n" }, { name: "required" }],
  ["a name of 61 characters", { name: "a".repeat(61) }, { name: "tooLong" }],
  ["a blank location", { locationLabel: "" }, { locationLabel: "required" }],
  ["a location of 81 characters", { locationLabel: "a".repeat(81) }, { locationLabel: "tooLong" }],
  ["a note of 201 characters", { addressNote: "a".repeat(201) }, { addressNote: "tooLong" }],
  ["a start that equals now", { startsAt: NOW.toISOString() }, { startsAt: "notInFuture" }],
  ["29 minutes", { durationMin: 29 }, { durationMin: "outOfBounds" }],
  ["721 minutes", { durationMin: 721 }, { durationMin: "outOfBounds" }],
  ["a fractional duration", { durationMin: 90.5 }, { durationMin: "outOfBounds" }],
])("rejects %s", (_, overrides, expectedErrors) => {
  const { isValid, errors } = validateParty(buildPartyDetails(overrides), NOW);

  expect({ isValid, errors }).toEqual({ isValid: false, errors: expectedErrors });
});

test.each([
  ["no titles", "required", []],
  ["11 titles", "tooMany", buildTitles(11)],
  ["a repeated malId", "duplicate", [buildPartyTitle(), buildPartyTitle({ title: "Eva" })]],
  ["a repeated typed title", "duplicate", buildTitles(2, { malId: null })],
  ["a title of 301 characters", "invalid", buildTitles(1, { title: "a".repeat(301) })],
  [
    "an episode past the total",
    "invalid",
    buildTitles(1, { episodeCount: 26, episodeRange: { first: 25, last: 27 } }),
  ],
])("reports %s as %s", (_, expectedError, titles) => {
  expect(validateParty(buildPartyDetails({ titles }), NOW).errors).toEqual({
    titles: expectedError,
  });
});

describe("a 19:00 party at 19:30", () => {
  const { startsAt } = buildPartyDetails();
  const now = new Date("2027-03-12T19:30:00-05:00");

  test("can be extended", () => {
    expect(validateParty(buildPartyDetails({ durationMin: 240 }), now, startsAt).isValid).toBe(
      true,
    );
  });

  test("cannot be moved to 19:15", () => {
    const details = buildPartyDetails({ startsAt: "2027-03-13T00:15:00.000Z" });

    expect(validateParty(details, now, startsAt).errors).toEqual({ startsAt: "notInFuture" });
  });
});

test("warns about ten titles of 100 characters", () => {
  const details = buildPartyDetails({ titles: buildTitles(10, { title: "a".repeat(100) }) });

  expect(validateParty(details, NOW)).toMatchObject({ isValid: true, truncatesTitles: true });
});

test("names the field to shorten when full-length Japanese text does not fit", () => {
  const details = buildPartyDetails({
    name: "会".repeat(60),
    locationLabel: "家".repeat(80),
    addressNote: "道".repeat(200),
  });

  expect(validateParty(details, NOW)).toMatchObject({
    isValid: false,
    errors: { oversizedField: "addressNote" },
  });
});
