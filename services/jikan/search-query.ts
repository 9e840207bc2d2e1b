import { cleanText, sliceCodePoints } from "@/model/text";

const MAX_QUERY_LENGTH = 255;
const WHITESPACE_OR_CONTROL_PATTERN = /[\s\u0000-\u001f\u007f-\u009f]+/g;

/**
 * Returns `query` in a form that can be sent. Jikan returns status 400 for a control character or
 * more than 255 code points, and `encodeURIComponent` throws on a lone surrogate.
 */
export function sanitizeSearchQuery(query: string): string {
  const singleLine = cleanText(query.replace(WHITESPACE_OR_CONTROL_PATTERN, " "));
  return sliceCodePoints(singleLine, MAX_QUERY_LENGTH).trim();
}
