import { addRecentSearch, parseSearchQuery } from "@/model/search-query";
import { buildList } from "@/test/support/builders";

test.each([
  ["86", "86"],
  ["  Cowboy \n Bebop ", "cowboy bebop"],
  ["ＦＲＩＥＲＥＮ", "frieren"],
  ["Pokémon", "pokemon"],
  ["JoJo’s", "jojo's"],
  ["Ranma ½", "ranma 1/2"],
  ["ｶﾞﾝﾀﾞﾑ", "ガンダム"],
  ["나루토", "나루토"],
  ["", null],
  [" a ", null],
  ["🎉", null],
  ["ガ", null],
])("parseSearchQuery(%j) returns %j", (input, expectedQuery) => {
  expect(parseSearchQuery(input)).toBe(expectedQuery);
});

describe("addRecentSearch", () => {
  test.each([
    ["puts the trimmed search first", ["naruto"], " Cowboy  Bebop ", ["Cowboy Bebop", "naruto"]],
    ["replaces another spelling", ["naruto", "pokemon"], "Pokémon", ["Pokémon", "naruto"]],
    ["replaces a prefix of the search", ["frie"], "frieren", ["frieren"]],
  ])("%s", (_, recentSearches, input, expectedSearches) => {
    expect(addRecentSearch(recentSearches, input)).toEqual(expectedSearches);
  });

  test("drops the oldest of more than 8 searches", () => {
    const recentSearches = buildList(8, (number) => `search ${number}`);

    expect(addRecentSearch(recentSearches, "naruto")).toEqual([
      "naruto",
      ...recentSearches.slice(0, 7),
    ]);
  });
});
