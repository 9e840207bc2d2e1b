export const ELLIPSIS = "…";
const FRACTION_SLASH = "\u2044";

export type TextLimits = { min: number; max: number };
export type TextError = "required" | "tooLong";

/** Counts code points, as SQLite's `length()` does. */
export function countCodePoints(text: string): number {
  return [...text].length;
}

/** Trims `text` and drops what SQLite cannot store as text: NUL and unpaired surrogates. */
export function cleanText(text: string): string {
  return text.replace(/[\0\uD800-\uDFFF]/gu, "").trim();
}

export function validateText(text: string, limits: TextLimits): TextError | undefined {
  const length = countCodePoints(cleanText(text));
  if (length < limits.min) return "required";
  if (length > limits.max) return "tooLong";
  return undefined;
}

export function sliceCodePoints(text: string, length: number): string {
  return [...text].slice(0, length).join("");
}

/** The result has at most `maxLength` code points, the ellipsis included. */
export function truncateText(text: string, maxLength: number): string {
  if (countCodePoints(text) <= maxLength) return text;
  return sliceCodePoints(text, maxLength - 1) + ELLIPSIS;
}

export function collapseWhitespace(text: string): string {
  return cleanText(text).replace(/\s+/g, " ");
}

/** Returns a comparison key that ignores case, width, spacing and apostrophe style. */
export function normalizeText(text: string): string {
  return collapseWhitespace(text.normalize("NFKC")).toLowerCase().replaceAll("’", "'");
}

/** Returns a comparison key that also ignores accents, and reads "½" as "1/2". */
export function foldAccents(text: string): string {
  return normalizeText(text)
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .replaceAll(FRACTION_SLASH, "/");
}

/** Accepts surrounding spaces and full-width digits. Returns `null` for any other text. */
export function parseWholeNumber(text: string): number | null {
  const digits = normalizeText(text);
  return /^\d+$/.test(digits) ? Number(digits) : null;
}
