import PQueue from "p-queue";

import { rejectOnAbort, throwIfAborted, waitForDelay } from "@/services/jikan/abortable";
import type { RequestLimits, RequestOptions } from "@/services/jikan/request.model";

const REQUESTS_PER_SECOND = 3;
const REQUESTS_PER_MINUTE = 60;
const BACKGROUND_REQUESTS_PER_MINUTE = 30;
const QUEUE_PRIORITIES = { foreground: 1, background: 0 };

type RateLimiter = {
  /** Resolves when one request may be sent. Rejects as soon as `options.signal` aborts. */
  acquirePermit: (options: RequestOptions) => Promise<void>;
};

// No queue receives `signal`, because p-queue calls `signal.throwIfAborted`. Requests wait in a
// serial queue instead, so one that is aborted before it reaches the head consumes no permit.
export function createRateLimiter(limits: RequestLimits): RateLimiter {
  const serialQueue = new PQueue({ concurrency: 1 });
  const secondQueue = createWindowQueue(REQUESTS_PER_SECOND, limits.secondIntervalMs);
  const minuteQueue = createWindowQueue(REQUESTS_PER_MINUTE, limits.minuteIntervalMs);
  const backgroundSerialQueue = new PQueue({ concurrency: 1 });
  const backgroundMinuteQueue = createWindowQueue(
    BACKGROUND_REQUESTS_PER_MINUTE,
    limits.minuteIntervalMs,
  );

  function acquireSharedPermit({ signal, priority = "foreground" }: RequestOptions): Promise<void> {
    return serialQueue.add(
      async () => {
        throwIfAborted(signal);
        await minuteQueue.add(() => secondQueue.add(() => undefined));
      },
      { priority: QUEUE_PRIORITIES[priority] },
    );
  }

  function acquireBackgroundPermit(options: RequestOptions): Promise<void> {
    const permit = backgroundSerialQueue.add(async () => {
      throwIfAborted(options.signal);
      await backgroundMinuteQueue.add(() => acquireSharedPermit(options));
    });
    // The next background request waits one second from the time this permit is granted.
    void backgroundSerialQueue.add(async () => {
      if (!options.signal?.aborted) await waitForDelay(limits.secondIntervalMs);
    });
    return permit;
  }

  function acquirePermit(options: RequestOptions): Promise<void> {
    const isBackground = options.priority === "background";
    const permit = isBackground ? acquireBackgroundPermit(options) : acquireSharedPermit(options);
    return rejectOnAbort(permit, options.signal);
  }

  return { acquirePermit };
}

/** Returns a queue that starts at most `intervalCap` tasks in any window of `intervalMs`. */
function createWindowQueue(intervalCap: number, intervalMs: number): PQueue {
  return new PQueue({ intervalCap, interval: intervalMs, strict: intervalMs > 0 });
}
