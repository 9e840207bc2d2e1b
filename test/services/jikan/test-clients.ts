import { createJikanClient } from "@/services/jikan/jikan-client";

/** Returns a client for `jikanServer`, with no retry delay and no per-second limit. */
export function createHttpClient(jikanServer, limits = {}) {
  return createJikanClient({
    baseUrl: jikanServer.baseUrl,
    fetch,
    limits: { retryDelayMs: 0, secondIntervalMs: 0, ...limits },
  });
}

/** Returns a client with the default limits. Every request goes to `fetchStub`. */
function createStubClient(fetchStub) {
  return createJikanClient({ baseUrl: "https://jikan.test/v4", fetch: fetchStub });
}

/**
 * Gives each test fake timers, a new `client` and its `fetchMock`, which resolves to a valid anime
 * detail. The returned object always holds the current test's values.
 */
export function setUpStubClient() {
  const stub = {};
  beforeEach(() => {
    jest.useFakeTimers({ doNotFake: ["queueMicrotask"] });
    stub.fetchMock = jest.fn(async () => Response.json({ data: buildAnimeRecord() }));
    stub.client = createStubClient(stub.fetchMock);
  });
  afterEach(() => jest.useRealTimers());
  return stub;
}

export function createClientReturning(body, responseInit = {}) {
  return createStubClient(async () => Response.json(body, responseInit));
}

/** Returns the smallest valid anime record, with `overrides` applied. */
export function buildAnimeRecord(overrides = {}) {
  return { mal_id: 1, title: "Cowboy Bebop", ...overrides };
}

/** Starts `requestCount` detail requests and ignores their outcomes. */
export function startDetailRequests(client, requestCount, options = {}) {
  Promise.allSettled(
    Array.from({ length: requestCount }, () => client.fetchAnimeDetail(1, options)),
  );
}
