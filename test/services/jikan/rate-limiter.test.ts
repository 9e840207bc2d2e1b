import { createJikanClient } from "@/services/jikan/jikan-client";
import { setUpStubClient, startDetailRequests } from "@/test/services/jikan/test-clients";

const BACKGROUND = { priority: "background" };

const stub = setUpStubClient();

function startSearch() {
  Promise.allSettled([stub.client.searchAnime("frieren", 1)]);
}

function getRequestedUrls() {
  return stub.fetchMock.mock.calls.map(([url]) => url);
}

describe("foreground requests", () => {
  test.each([
    [999, 3],
    [1_000, 6],
    [59_999, 60],
    [60_000, 63],
  ])("after %i ms, %i of 100 are sent", async (elapsedMs, expectedCount) => {
    startDetailRequests(stub.client, 100);

    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(stub.fetchMock).toHaveBeenCalledTimes(expectedCount);
  });

  test("the per-second limit is a sliding window", async () => {
    startDetailRequests(stub.client, 1);
    await jest.advanceTimersByTimeAsync(900);
    startDetailRequests(stub.client, 5);

    await jest.advanceTimersByTimeAsync(999);

    expect(stub.fetchMock).toHaveBeenCalledTimes(4);
  });

  test("pending responses do not delay later requests", async () => {
    stub.fetchMock.mockReturnValue(new Promise(() => {}));
    startDetailRequests(stub.client, 6);

    await jest.advanceTimersByTimeAsync(1_000);

    expect(stub.fetchMock).toHaveBeenCalledTimes(6);
  });

  test.each([
    [1_999, 6],
    [59_999, 60],
  ])("retries count: after %i ms, %i attempts are sent", async (elapsedMs, expectedCount) => {
    stub.fetchMock.mockImplementation(async () => new Response("", { status: 429 }));
    startDetailRequests(stub.client, 20);

    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(stub.fetchMock).toHaveBeenCalledTimes(expectedCount);
  });

  test("intervals of 0 disable both limits", async () => {
    const limits = { secondIntervalMs: 0, minuteIntervalMs: 0 };
    startDetailRequests(createJikanClient({ baseUrl: "", fetch: stub.fetchMock, limits }), 100);

    await jest.advanceTimersByTimeAsync(0);

    expect(stub.fetchMock).toHaveBeenCalledTimes(100);
  });
});

describe("background requests", () => {
  test.each([
    [999, 1],
    [1_000, 2],
    [59_999, 30],
    [60_000, 31],
  ])("after %i ms, %i of 100 are sent", async (elapsedMs, expectedCount) => {
    startDetailRequests(stub.client, 100, BACKGROUND);

    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(stub.fetchMock).toHaveBeenCalledTimes(expectedCount);
  });

  test.each([
    [10, 0],
    [10, 3_400],
    [100, 59_000],
  ])("%i of them do not delay a search at %i ms", async (requestCount, elapsedMs) => {
    startDetailRequests(stub.client, requestCount, BACKGROUND);
    await jest.advanceTimersByTimeAsync(elapsedMs);

    startSearch();
    await jest.advanceTimersByTimeAsync(0);

    expect(getRequestedUrls().at(-1)).toContain("q=frieren");
  });

  test("a later foreground request is sent first", async () => {
    startDetailRequests(stub.client, 5);
    startDetailRequests(stub.client, 1, BACKGROUND);
    startSearch();

    await jest.advanceTimersByTimeAsync(1_000);

    expect(getRequestedUrls()[5]).toContain("q=frieren");
  });

  test("they stay one second apart after waiting behind foreground requests", async () => {
    startDetailRequests(stub.client, 6);
    startDetailRequests(stub.client, 3, BACKGROUND);

    await jest.advanceTimersByTimeAsync(2_999);

    expect(stub.fetchMock).toHaveBeenCalledTimes(7);
  });
});

describe.each(["foreground", "background"])("an aborted %s request in the queue", (priority) => {
  let controller;

  beforeEach(async () => {
    controller = new AbortController();
    startDetailRequests(stub.client, 3);
    await jest.advanceTimersByTimeAsync(0);
  });

  test("rejects without waiting for a permit", async () => {
    const request = stub.client.fetchAnimeDetail(1, { priority, signal: controller.signal });

    controller.abort();

    await expect(request).rejects.toMatchObject({ failure: "aborted" });
  });

  test("is never sent", async () => {
    startDetailRequests(stub.client, 2, { priority, signal: controller.signal });

    controller.abort();
    await jest.runAllTimersAsync();

    expect(stub.fetchMock).toHaveBeenCalledTimes(3);
  });

  test("does not delay the next request", async () => {
    startDetailRequests(stub.client, 10, { priority, signal: controller.signal });
    startDetailRequests(stub.client, 1, { priority });

    controller.abort();
    await jest.advanceTimersByTimeAsync(1_000);

    expect(stub.fetchMock).toHaveBeenCalledTimes(4);
  });
});
