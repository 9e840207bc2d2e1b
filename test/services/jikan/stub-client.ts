import { createJikanClient } from "@/services/jikan/jikan-client";

/** Returns a client with the default limits. Every request goes to the `fetch` stub. */
export function createStubClient(fetch) {
  return createJikanClient({ baseUrl: "https://jikan.test/v4", fetch });
}

export function createClientReturning(body, responseInit = {}) {
  return createStubClient(async () => Response.json(body, responseInit));
}

/** Returns the smallest valid anime record, with `overrides` applied. */
export function buildAnimeRecord(overrides = {}) {
  return { mal_id: 1, title: "Cowboy Bebop", ...overrides };
}

/** Returns a `fetch` mock that answers every request with a valid anime detail. */
export function createDetailFetchMock() {
  return jest.fn(async () => Response.json({ data: buildAnimeRecord() }));
}

/** Starts `requestCount` detail requests and ignores their outcomes. */
export function startDetailRequests(client, requestCount, options = {}) {
  Promise.allSettled(
    Array.from({ length: requestCount }, () => client.fetchAnimeDetail(1, options)),
  );
}
