export type FetchFunction = (url: string, init: { signal: AbortSignal }) => Promise<Response>;

export type RequestOptions = {
  signal?: AbortSignal;
  /** Use "background" for a request that no user is waiting for. The default is "foreground". */
  priority?: "foreground" | "background";
};

export type RequestLimits = {
  /** The time from sending one attempt until the end of its response body. */
  timeoutMs: number;
  /** The delay before retrying after status 429. */
  retryDelayMs: number;
  /** The window of the per-second rate limits. 0 disables them. */
  secondIntervalMs: number;
  /** The window of the per-minute rate limits. 0 disables them. */
  minuteIntervalMs: number;
};
