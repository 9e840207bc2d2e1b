import { waitForDelay } from "@/services/jikan/abortable";
import { JikanError } from "@/services/jikan/jikan-error";
import { createRateLimiter } from "@/services/jikan/rate-limiter";
import type { FetchFunction, RequestLimits, RequestOptions } from "@/services/jikan/request.model";
import { type JikanResponse, sendRequest } from "@/services/jikan/send-request";

const MAX_RETRY_COUNT = 3;
const MAX_RETRY_AFTER_MS = 5_000;

type RequestQueue = {
  /** Resolves to the unvalidated body of a successful response. */
  fetchBody: (url: string, options?: RequestOptions) => Promise<unknown>;
};

/** Sends requests within the rate limits and retries status 429. Every attempt needs a permit. */
export function createRequestQueue(fetch: FetchFunction, limits: RequestLimits): RequestQueue {
  const rateLimiter = createRateLimiter(limits);

  async function sendAttempt(url: string, options: RequestOptions): Promise<JikanResponse> {
    await rateLimiter.acquirePermit(options);
    return sendRequest(url, { fetch, timeoutMs: limits.timeoutMs, signal: options.signal });
  }

  async function fetchBody(url: string, options: RequestOptions = {}): Promise<unknown> {
    let response = await sendAttempt(url, options);
    for (
      let retryCount = 0;
      response.status === 429 && retryCount < MAX_RETRY_COUNT;
      retryCount++
    ) {
      const retryAfterMs = Math.min(response.retryAfterMs, MAX_RETRY_AFTER_MS);
      await waitForDelay(Math.max(limits.retryDelayMs, retryAfterMs), options.signal);
      response = await sendAttempt(url, options);
    }
    throwIfErrorStatus(url, response.status);
    return response.body;
  }

  return { fetchBody };
}

function throwIfErrorStatus(url: string, status: number): void {
  const message = `GET ${url} returned status ${status}`;
  if (status === 404) throw new JikanError("notFound", message);
  if (status === 429) throw new JikanError("rateLimited", message);
  if (status >= 400) throw new JikanError("server", message);
}
