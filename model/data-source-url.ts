export type DataSourceUrlError = "required" | "notHttps" | "malformed";

const QUOTATION_MARKS = /[<>"'`“”‘’「」]/g;
const URL_WITH_SCHEME = /[a-z]+:\/\/\S+/i;
/** A mistyped scheme, as in "https:/host", is parsed as the host name. */
const SCHEME_NAME = /^https?$/i;
const TRAILING_PUNCTUATION = /[/.,;!)]+$/;
const MAX_INPUT_LENGTH = 2000;

/** Reads an address as people paste it: without a scheme, with a trailing slash, in a sentence. */
export function parseDataSourceUrl(
  input: string,
): { baseUrl: string; error?: undefined } | { error: DataSourceUrlError } {
  const text = input.normalize("NFKC").replace(QUOTATION_MARKS, " ").trim();
  if (text === "") return { error: "required" };
  if (text.length > MAX_INPUT_LENGTH) return { error: "malformed" };

  const address = URL_WITH_SCHEME.exec(text)?.[0] ?? `https://${text}`;
  const url = parseUrl(address.replace(TRAILING_PUNCTUATION, ""));
  if (!url || /\s/.test(address)) return { error: "malformed" };
  if (url.username !== "" || SCHEME_NAME.test(url.hostname)) return { error: "malformed" };
  if (url.protocol !== "https:") return { error: "notHttps" };

  return { baseUrl: url.origin.toLowerCase() + url.pathname.replace(TRAILING_PUNCTUATION, "") };
}

function parseUrl(address: string): URL | null {
  try {
    return new URL(address);
  } catch {
    return null;
  }
}
