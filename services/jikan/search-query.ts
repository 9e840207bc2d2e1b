const MAX_QUERY_LENGTH = 255;
const WHITESPACE_OR_CONTROL_PATTERN = /[\s\u0000-\u001f\u007f-\u009f]+/g;
const LONE_SURROGATE_PATTERN = /^[\ud800-\udfff]$/;

/**
 * Returns `query` in a form that can be sent. Jikan returns status 400 for a control character or
 * more than 255 code points, and `encodeURIComponent` throws on a lone surrogate.
 */
export function sanitizeSearchQuery(query: string): string {
  const codePoints = Array.from(query.replace(WHITESPACE_OR_CONTROL_PATTERN, " ").trim());
  return codePoints
    .filter((codePoint) => !LONE_SURROGATE_PATTERN.test(codePoint))
    .slice(0, MAX_QUERY_LENGTH)
    .join("")
    .trim();
}
