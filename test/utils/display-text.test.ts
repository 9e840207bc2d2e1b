import { getInitials, joinDetails, selectByHash } from "@/utils/display-text";

test("joinDetails omits unknown parts", () => {
  expect(joinDetails([null, "TV", "", undefined, 2023, false])).toBe("TV · 2023");
});

test.each([
  ["neon genesis evangelion", "NG"],
  ["[Oshi no Ko]", "ON"],
  ["émile", "É"],
  ["木之本\u3000桜", "木桜"],
  ["🎉 Sam", "S"],
  ["🎉🎉", "🎉"],
  ["", ""],
])("the two initials of %j are %j", (text, expectedInitials) => {
  expect(getInitials(text, 2)).toBe(expectedInitials);
});

describe("selectByHash", () => {
  const colors = ["red", "green", "blue"];

  test("selects the same option for the same text", () => {
    expect(selectByHash(colors, "Sam")).toBe(selectByHash(colors, "Sam"));
  });

  test("distributes similar texts over the options", () => {
    const selectedColors = ["Sam 2", "Sam 3", "Sam 4"].map((name) => selectByHash(colors, name));

    expect(new Set(selectedColors)).toEqual(new Set(colors));
  });
});
