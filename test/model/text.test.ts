import { cleanText, countCodePoints, truncateText } from "@/model/text";

test.each([
  ["会", 1],
  ["🎉", 1],
  ["e\u0301", 2],
])("%j has %i code point(s)", (text, expectedCount) => {
  expect(countCodePoints(text)).toBe(expectedCount);
});

test.each([
  ["trims white space", "\u3000 a\n", "a"],
  ["keeps inner line breaks", "a\nb", "a\nb"],
  ["drops NUL", "a\0b", "ab"],
  ["drops an unpaired surrogate", "🎉\ud83c", "🎉"],
])("cleanText %s", (_, text, expectedText) => {
  expect(cleanText(text)).toBe(expectedText);
});

test.each([
  ["abc", "abc"],
  ["abcd", "ab…"],
  ["🎉🎉🎉🎉", "🎉🎉…"],
])("%j truncated to 3 code points is %j", (text, expectedText) => {
  expect(truncateText(text, 3)).toBe(expectedText);
});
