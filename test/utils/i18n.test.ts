import { i18n } from "@/utils/i18n";

test.each(["Fate/Zero & <JoJo's>", "$& $1", "$t(common.undo)", "{{name}}"])(
  "interpolates the name %s literally",
  (name) => {
    expect(i18n.t("common.removed", { name })).toBe(`Removed ${name}`);
  },
);

test.each([
  [0, "0 episodes"],
  [1, "1 episode"],
  [2, "2 episodes"],
])("pluralizes %i as %s without Intl.PluralRules", (count, expectedText) => {
  expect(i18n.t("anime.episodeCount", { count })).toBe(expectedText);
});
