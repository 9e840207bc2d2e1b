import { parseEpisodePage } from "@/services/jikan/parse-episodes";

test("maps every field of an episode", () => {
  const record = {
    mal_id: 4,
    title: "Salt &amp; Pepper\u00a0",
    aired: "2023-09-29T00:00:00+00:00",
    filler: true,
    recap: false,
  };

  const page = parseEpisodePage({ data: [record] });

  expect(page.items).toEqual([
    { number: 4, title: "Salt & Pepper", airedOn: "2023-09-29", isFiller: true, isRecap: false },
  ]);
});

test("keeps an episode that has only a number", () => {
  const page = parseEpisodePage({ data: [{ mal_id: 1 }] });

  expect(page.items).toEqual([
    { number: 1, title: null, airedOn: null, isFiller: false, isRecap: false },
  ]);
});

test.each([
  ["2023-09-29T00:00:00+09:00", "2023-09-29"],
  ["unknown", null],
])("maps aired %j to %j", (aired, expectedDate) => {
  const page = parseEpisodePage({ data: [{ mal_id: 1, aired }] });

  expect(page.items[0].airedOn).toBe(expectedDate);
});

test("ends the list at an empty page although has_next_page is true", () => {
  const page = parseEpisodePage({ data: [], pagination: { has_next_page: true } });

  expect(page.hasNextPage).toBe(false);
});
