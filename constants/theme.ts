const lightColors = {
  background: "#f5f7fb",
  surface: "#ffffff",
  controlFill: "#e6ebf4",
  selectedFill: "#ffffff",
  separator: "#e1e7f0",
  textPrimary: "#182437",
  textSecondary: "#4c5b70",
  placeholder: "#5d6b7f",
  accent: "#2463dc",
  onAccent: "#ffffff",
  accentText: "#2456a8",
  accentFill: "#e0e9fa",
  success: "#1f7039",
  successFill: "#e0ebe3",
  warning: "#8d5200",
  warningFill: "#fdeed8",
  danger: "#a72d17",
  dangerFill: "#f6e2de",
};

export type ColorName = keyof typeof lightColors;
export type ThemeColors = Record<ColorName, string>;

const darkColors: ThemeColors = {
  background: "#10151e",
  surface: "#1d2633",
  controlFill: "#2a3546",
  selectedFill: "#46556d",
  separator: "#323e51",
  textPrimary: "#eef3ff",
  textSecondary: "#b5c0d0",
  placeholder: "#94a1b4",
  accent: "#2463dc",
  onAccent: "#ffffff",
  accentText: "#a9c7ff",
  accentFill: "#24334d",
  success: "#78d99a",
  successFill: "#253c38",
  warning: "#ffcc80",
  warningFill: "#403829",
  danger: "#ffb6a8",
  dangerFill: "#433237",
};

export const COLORS = { light: lightColors, dark: darkColors };
export type ColorScheme = keyof typeof COLORS;

/** The text and fill colors of chips and notices. */
export const TONES = {
  neutral: { text: "textSecondary", fill: "controlFill" },
  accent: { text: "accentText", fill: "accentFill" },
  success: { text: "success", fill: "successFill" },
  warning: { text: "warning", fill: "warningFill" },
  danger: { text: "danger", fill: "dangerFill" },
} as const satisfies Record<string, { text: ColorName; fill: ColorName }>;

export type Tone = keyof typeof TONES;

/** Colors that are the same in both schemes. Light text on `scrim` stays legible over white art. */
export const FIXED_COLORS = {
  scrim: "#0b0e14b8",
  strongScrim: "#0b0e14e0",
  softScrim: "#0b0e1466",
  clearScrim: "#0b0e1400",
  placeholderHighlight: "#ffffff47",
  placeholderShade: "#0b0e1438",
  watchlistRow: "#17171c",
  destructiveFill: "#b8321a",
  onPastel: "#182437",
  qrModule: "#000000",
  qrBackground: "#ffffff",
};

/** White initials keep a contrast of 4.5 on every stop. */
export const PLACEHOLDER_GRADIENTS = [
  ["#3a66d6", "#2b2a8c"],
  ["#c2456b", "#6a2168"],
  ["#13807a", "#16406e"],
  ["#bb5426", "#7c2043"],
  ["#7d52d1", "#34287e"],
  ["#2f7f45", "#134a55"],
] as const;

export const ILLUSTRATION_GRADIENTS = {
  center: ["#5b95ff", "#3b3cc4"],
  left: ["#ff9a6b", "#d6407f"],
  right: ["#4fd1b5", "#1f7a9c"],
} as const;

export const AVATAR_COLORS = [
  "#ffd0c2",
  "#c9d8ff",
  "#c4eed2",
  "#e4c9ff",
  "#ffe6a8",
  "#bde8f2",
  "#ffc9e2",
] as const;

export const FONTS = {
  regular: "Inter_400Regular",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
};

export const TEXT_STYLES = {
  screenTitle: { fontFamily: FONTS.bold, fontSize: 30, lineHeight: 36, letterSpacing: -0.7 },
  heroTitle: { fontFamily: FONTS.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.7 },
  cardTitle: { fontFamily: FONTS.bold, fontSize: 23, lineHeight: 28, letterSpacing: -0.4 },
  statistic: { fontFamily: FONTS.bold, fontSize: 20, lineHeight: 25 },
  section: { fontFamily: FONTS.semibold, fontSize: 19, lineHeight: 24, letterSpacing: -0.2 },
  headline: { fontFamily: FONTS.semibold, fontSize: 17, lineHeight: 22 },
  rowTitle: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 24 },
  link: { fontFamily: FONTS.semibold, fontSize: 15, lineHeight: 20 },
  detail: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 19 },
  detailStrong: { fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 18 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 17 },
  captionStrong: { fontFamily: FONTS.semibold, fontSize: 13, lineHeight: 17 },
  overline: {
    fontFamily: FONTS.semibold,
    fontSize: 13,
    lineHeight: 17,
    letterSpacing: 0.3,
    textTransform: "uppercase",
  },
  input: { fontFamily: FONTS.regular, fontSize: 17 },
} as const;

export type TextVariant = keyof typeof TEXT_STYLES;

export const MAX_FONT_SCALE = 2;

export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const RADII = { thumbnail: 8, poster: 12, card: 20, largeCard: 24, sheet: 28, pill: 999 };

export const SIZES = { touchTarget: 44, button: 50, row: 56, thumbnail: 42, maxContentWidth: 600 };

export const ICON_SIZES = { small: 16, medium: 22, large: 36, illustration: 44 };

export const POSTER_ASPECT_RATIO = 0.705;

export const OPACITY = { pressed: 0.6, disabled: 0.45 };

export const ART_SHADOW = "0 10px 24px #0000004d";

export const TRANSITION_DURATION_MS = 180;
