import * as v from "valibot";

import { rejectOnAbort, throwIfAborted } from "@/services/jikan/abortable";
import { JikanError } from "@/services/jikan/jikan-error";
import type { FetchFunction } from "@/services/jikan/request.model";

export type JikanResponse = {
  /** The HTTP status, or the body's `status` when an error body arrives with a 2xx status. */
  status: number;
  /** The parsed JSON, or `undefined` when the body is not valid JSON. */
  body: unknown;
  /** The `Retry-After` header, or 0 when it is absent or not a number of seconds. */
  retryAfterMs: number;
};

type SendOptions = { fetch: FetchFunction; timeoutMs: number; signal?: AbortSignal };

const errorBodySchema = v.object({
  status: v.pipe(v.union([v.number(), v.string()]), v.transform(Number), v.minValue(400)),
});

/** Sends one GET request. `timeoutMs` covers the response headers and the body. */
export async function sendRequest(
  url: string,
  { fetch, timeoutMs, signal }: SendOptions,
): Promise<JikanResponse> {
  throwIfAborted(signal);
  const controller = new AbortController();
  function abortFetch(): void {
    controller.abort();
  }
  const timer = setTimeout(abortFetch, timeoutMs);
  signal?.addEventListener("abort", abortFetch);

  try {
    const response = fetch(url, { signal: controller.signal }).then(readResponse);
    return await rejectOnAbort(response, controller.signal);
  } catch (cause) {
    // React Native names an abort error "Error", so only the signals identify the cause.
    throwIfAborted(signal);
    throw controller.signal.aborted
      ? new JikanError("timeout", `GET ${url} exceeded the timeout of ${timeoutMs} ms`)
      : new JikanError("network", `GET ${url} failed with a network error`, { cause });
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener("abort", abortFetch);
  }
}

async function readResponse(response: Response): Promise<JikanResponse> {
  const body = parseJson(await response.text());
  const errorBody = v.safeParse(errorBodySchema, body);
  return {
    status: response.ok && errorBody.success ? errorBody.output.status : response.status,
    body,
    retryAfterMs: (Number(response.headers.get("Retry-After")) || 0) * 1000,
  };
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
