import { getDisplayTitle, getPosterSource, getTrailerUrl, removeDuplicates } from "@/model/anime";
import { buildSnapshot } from "@/test/support/builders";

test.each([
  ["Frieren", "Frieren"],
  [null, "Sousou no Frieren"],
])("the English title %p displays as %p", (titleEnglish, expectedTitle) => {
  expect(getDisplayTitle(buildSnapshot({ titleEnglish }))).toBe(expectedTitle);
});

test.each([
  ["small", "large.jpg", "small.jpg"],
  ["large", "large.jpg", "large.jpg"],
  ["large", null, "small.jpg"],
])("the %s poster with largeImageUrl %p is %p", (size, largeImageUrl, expectedUrl) => {
  const anime = buildSnapshot({ imageUrl: "small.jpg", largeImageUrl });

  expect(getPosterSource(anime, size).imageUrl).toBe(expectedUrl);
});

test("the trailer URL escapes the video id", () => {
  expect(getTrailerUrl("a&b")).toBe("https://www.youtube.com/watch?v=a%26b");
});

test("removeDuplicates keeps the first item with each id", () => {
  const items = [
    buildSnapshot({ malId: 2 }),
    buildSnapshot({ malId: 1 }),
    buildSnapshot({ malId: 2, rank: 9 }),
  ];

  expect(removeDuplicates(items, ({ malId }) => malId)).toEqual(items.slice(0, 2));
});
