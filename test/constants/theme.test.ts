import {
  AVATAR_COLORS,
  COLORS,
  FIXED_COLORS,
  PLACEHOLDER_GRADIENTS,
  TONES,
} from "@/constants/theme";

const MIN_CONTRAST_RATIO = 4.5;

const BODY_TEXT_TOKENS = [
  "textPrimary",
  "textSecondary",
  "placeholder",
  "accentText",
  "success",
  "warning",
  "danger",
];

/** The text tokens that components draw on each fill token, besides the pairs in `TONES`. */
const TEXT_TOKENS_BY_FILL = {
  background: BODY_TEXT_TOKENS,
  surface: BODY_TEXT_TOKENS,
  controlFill: ["placeholder", "accentText"],
  accent: ["onAccent"],
};

const TOKEN_PAIRS = [
  ...Object.entries(TEXT_TOKENS_BY_FILL).flatMap(([fill, texts]) =>
    texts.map((text) => [text, fill]),
  ),
  // A chip has its tone's text color. A notice has the primary and secondary ones.
  ...Object.values(TONES).flatMap((tone) =>
    [...new Set([tone.text, "textPrimary", "textSecondary"])].map((text) => [text, tone.fill]),
  ),
];

/** Returns the sRGB channels, from 0 to 1, of `#rrggbb` or `#rrggbbaa` composited over white. */
function parseColor(color) {
  const [red, green, blue, alpha = 1] = color
    .match(/\w\w/g)
    .map((byte) => parseInt(byte, 16) / 255);
  return [red, green, blue].map((channel) => channel * alpha + (1 - alpha));
}

/** The relative luminance that WCAG 2 defines. */
function getLuminance(color) {
  const [red, green, blue] = parseColor(color).map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(textColor, fillColor) {
  const luminances = [textColor, fillColor].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([
  ["#000000", 21],
  ["#767676", 4.54],
  ["#00000089", 4.54],
])("the contrast ratio of white on %s is %d", (fillColor, expectedRatio) => {
  expect(getContrastRatio("#ffffff", fillColor)).toBeCloseTo(expectedRatio);
});

describe.each(Object.entries(COLORS))("in the %s scheme", (_, colors) => {
  test.each(TOKEN_PAIRS)("%s on %s has a contrast of at least 4.5", (text, fill) => {
    expect(getContrastRatio(colors[text], colors[fill])).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });

  test.each(PLACEHOLDER_GRADIENTS.flat())(
    "poster initials on %s have a contrast of at least 4.5",
    (fillColor) => {
      expect(getContrastRatio(colors.onAccent, fillColor)).toBeGreaterThanOrEqual(
        MIN_CONTRAST_RATIO,
      );
    },
  );
});

test.each([
  ["onAccent", "scrim"],
  ["textPrimary", "scrim"],
  ["accentText", "scrim"],
  ["warning", "scrim"],
  ["textPrimary", "strongScrim"],
  ["warning", "strongScrim"],
  ["textPrimary", "watchlistRow"],
  ["warning", "watchlistRow"],
  ["danger", "watchlistRow"],
  ["onAccent", "destructiveFill"],
])("the dark scheme's %s on %s over white art has a contrast of at least 4.5", (text, fill) => {
  expect(getContrastRatio(COLORS.dark[text], FIXED_COLORS[fill])).toBeGreaterThanOrEqual(
    MIN_CONTRAST_RATIO,
  );
});

test.each(AVATAR_COLORS)(
  "an avatar's initial on %s has a contrast of at least 4.5",
  (fillColor) => {
    expect(getContrastRatio(FIXED_COLORS.onPastel, fillColor)).toBeGreaterThanOrEqual(
      MIN_CONTRAST_RATIO,
    );
  },
);
