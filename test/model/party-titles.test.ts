import {
  completeTitles,
  createPartyTitle,
  createTypedTitle,
  getCoverTitle,
  includesTitle,
  moveTitle,
  parseEpisodeRange,
  toggleTitle,
} from "@/model/party-titles";
import {
  buildPartyDetails,
  buildPartyTitle,
  buildSnapshot,
  buildTitles,
} from "@/test/support/builders";

const TITLE_WITH_POSTER = buildPartyTitle({ imageUrl: "https://images.invalid/30.jpg" });

test("an anime's title is truncated to 300 characters", () => {
  const { title } = createPartyTitle(buildSnapshot({ titleEnglish: "a".repeat(301) }));

  expect(title).toBe(`${"a".repeat(299)}…`);
});

test.each(["home video", " Home   Video\n", "Ｈｏｍｅ　ｖｉｄｅｏ"])(
  "the typed title %j duplicates Home video",
  (text) => {
    expect(includesTitle([createTypedTitle("Home video")], createTypedTitle(text))).toBe(true);
  },
);

describe("toggleTitle", () => {
  const [firstTitle, secondTitle] = buildTitles(2);

  test("appends a new title", () => {
    expect(toggleTitle([firstTitle], secondTitle)).toEqual([firstTitle, secondTitle]);
  });

  test("removes a listed title", () => {
    expect(toggleTitle([firstTitle, secondTitle], { ...firstTitle })).toEqual([secondTitle]);
  });
});

test.each([
  [0, 2, [2, 3, 1]],
  [2, 1, [1, 3, 2]],
])("moveTitle from index %i to %i gives %j", (fromIndex, toIndex, expectedMalIds) => {
  expect(moveTitle(buildTitles(3), fromIndex, toIndex).map(({ malId }) => malId)).toEqual(
    expectedMalIds,
  );
});

describe("completeTitles", () => {
  test("adds the poster and the full title, and keeps the episodes", () => {
    const episodeRange = { first: 1, last: 3 };

    const titles = completeTitles(
      [buildPartyTitle({ title: "Neon Genesi…", episodeRange })],
      [TITLE_WITH_POSTER],
    );

    expect(titles).toEqual([{ ...TITLE_WITH_POSTER, episodeRange }]);
  });

  test.each([
    ["the host's whole title", { title: "Eva" }, {}],
    ["a poster that the source lacks", TITLE_WITH_POSTER, {}],
    [
      "the longer of two truncated titles",
      { title: "Neon Genesis Evan…" },
      { title: "Neon Genesi…" },
    ],
    ["a typed title", { malId: null, title: "Our home vi…" }, { malId: null }],
  ])("keeps %s", (_, titleOverrides, sourceOverrides) => {
    const titles = [buildPartyTitle(titleOverrides)];

    expect(completeTitles(titles, [buildPartyTitle(sourceOverrides)])).toEqual(titles);
  });
});

test.each([
  ["1", "26", 26, { range: { first: 1, last: 26 } }],
  [" 04 ", " ", 26, { range: { first: 4, last: 4 } }],
  ["１", "１２", 26, { range: { first: 1, last: 12 } }],
  ["1100", "1102", null, { range: { first: 1100, last: 1102 } }],
  ["", "3", 26, { error: "notANumber" }],
  ["1.5", "3", 26, { error: "notANumber" }],
  ["0", "3", 26, { error: "outOfBounds" }],
  ["1", "27", 26, { error: "outOfBounds" }],
  ["1", "10000", null, { error: "outOfBounds" }],
  ["3", "1", 26, { error: "reversed" }],
])(
  "parseEpisodeRange(%j, %j, %p) returns %j",
  (firstText, lastText, episodeCount, expectedResult) => {
    expect(parseEpisodeRange(firstText, lastText, episodeCount)).toEqual(expectedResult);
  },
);

test("the cover is the first title that has a poster", () => {
  const party = buildPartyDetails({ titles: [createTypedTitle("Home video"), TITLE_WITH_POSTER] });

  expect(getCoverTitle(party)).toBe(TITLE_WITH_POSTER);
});
