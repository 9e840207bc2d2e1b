import { filterItems, sortItems } from "@/model/watchlist-order";
import { buildSnapshot, buildWatchlistItem } from "@/test/support/builders";

function buildItem(malId, status, snapshotOverrides) {
  const snapshot = buildSnapshot({ malId, titleEnglish: null, ...snapshotOverrides });
  return buildWatchlistItem({ snapshot, status, addedAt: `2027-01-0${malId}T00:00:00.000Z` });
}

function getMalIds(items) {
  return items.map(({ malId }) => malId);
}

const ITEMS = Object.freeze([
  buildItem(1, "plan", { title: "Ranma ½", score: null }),
  buildItem(2, "watching", {
    title: "Sousou no Frieren",
    titleEnglish: "Frieren: Beyond Journey's End",
    score: 9.27,
  }),
  buildItem(3, "watched", { title: "Ōoku", score: 7.7 }),
  buildItem(4, "plan", { title: "ef: A Tale of Memories", score: 7.9 }),
]);

describe("sortItems", () => {
  test.each([
    ["addedAt", "newest first", [4, 3, 2, 1]],
    ["title", "by displayed title, ignoring case and accents", [4, 2, 3, 1]],
    ["score", "highest first and unscored last", [2, 4, 3, 1]],
  ])("%s sorts %s", (order, _, expectedMalIds) => {
    expect(getMalIds(sortItems(ITEMS, order))).toEqual(expectedMalIds);
  });

  test.each(["addedAt", "title", "score"])(
    "%s orders ties the same for any input order",
    (order) => {
      const [first, second] = [1, 2].map((malId) =>
        buildWatchlistItem({ snapshot: buildSnapshot({ malId }) }),
      );

      expect(sortItems([second, first], order)).toEqual(sortItems([first, second], order));
    },
  );
});

test.each([
  ["all", " ", [1, 2, 3, 4]],
  ["plan", "", [1, 4]],
  ["watching", "", [2]],
  ["watched", "", [3]],
  ["all", " SOUSOU ", [2]],
  ["all", "journey’s", [2]],
  ["all", "frieren  beyond", [2]],
  ["all", "ｆｒｉｅｒｅｎ", [2]],
  ["all", "ooku", [3]],
  ["all", "mémories", [4]],
  ["all", "ranma 1/2", [1]],
  ["all", ".*", []],
  ["plan", "frieren", []],
])("the filter %s with the text %j matches %j", (filter, query, expectedMalIds) => {
  expect(getMalIds(filterItems(ITEMS, filter, query))).toEqual(expectedMalIds);
});
