import { JikanError } from "@/services/jikan/jikan-error";

/** Replaces `AbortSignal.throwIfAborted`, which React Native lacks. */
export function throwIfAborted(signal?: AbortSignal): void {
  if (signal?.aborted) throw createAbortError();
}

/** Settles like `promise`, unless `signal` aborts first. */
export function rejectOnAbort<Value>(
  promise: Promise<Value>,
  signal?: AbortSignal,
): Promise<Value> {
  return new Promise((resolve, reject) => {
    function handleAbort(): void {
      reject(createAbortError());
    }

    if (signal?.aborted) handleAbort();
    signal?.addEventListener("abort", handleAbort);
    promise.then(resolve, reject).finally(() => signal?.removeEventListener("abort", handleAbort));
  });
}

/** Resolves after `delayMs`, unless `signal` aborts first. */
export function waitForDelay(delayMs: number, signal?: AbortSignal): Promise<void> {
  return rejectOnAbort(new Promise((resolve) => setTimeout(resolve, delayMs)), signal);
}

function createAbortError(): JikanError {
  return new JikanError("aborted", "The request's signal was aborted");
}
