import {
  createClientReturning,
  setUpStubClient,
  startDetailRequests,
} from "@/test/services/jikan/test-clients";

const stub = setUpStubClient();

describe("error statuses", () => {
  test.each([
    [400, {}, "server"],
    [404, {}, "notFound"],
    [503, {}, "server"],
    [500, { status: 404 }, "server"],
    [200, { status: 500 }, "server"],
    [200, { status: 404 }, "notFound"],
    [200, { status: "429" }, "rateLimited"],
  ])("HTTP %i with the body %j rejects as %s", async (status, body, expectedFailure) => {
    const handleError = jest.fn();

    createClientReturning(body, { status }).fetchAnimeDetail(1).catch(handleError);
    await jest.runAllTimersAsync();

    expect(handleError).toHaveBeenCalledWith(expect.objectContaining({ failure: expectedFailure }));
  });

  test("a request succeeds after a temporary 404", async () => {
    stub.fetchMock.mockResolvedValueOnce(new Response("", { status: 404 }));
    await Promise.allSettled([stub.client.fetchAnimeDetail(1)]);

    const anime = await stub.client.fetchAnimeDetail(1);

    expect(anime.malId).toBe(1);
  });
});

describe("status 429", () => {
  test.each([
    [{}, 1_000],
    [{ "Retry-After": "0" }, 1_000],
    [{ "Retry-After": "invalid" }, 1_000],
    [{ "Retry-After": "3" }, 3_000],
    [{ "Retry-After": "3600" }, 5_000],
  ])("with the headers %j is retried after %i ms", async (headers, expectedDelayMs) => {
    stub.fetchMock.mockResolvedValueOnce(new Response("", { status: 429, headers }));
    startDetailRequests(stub.client, 1);

    await jest.advanceTimersByTimeAsync(expectedDelayMs - 1);
    const countBeforeDelay = stub.fetchMock.mock.calls.length;
    await jest.advanceTimersByTimeAsync(1);

    expect(countBeforeDelay).toBe(1);
    expect(stub.fetchMock).toHaveBeenCalledTimes(2);
  });

  test("is not retried after an abort during the delay", async () => {
    const controller = new AbortController();
    stub.fetchMock.mockResolvedValueOnce(new Response("", { status: 429 }));
    startDetailRequests(stub.client, 1, { signal: controller.signal });
    await jest.advanceTimersByTimeAsync(500);

    controller.abort();
    await jest.runAllTimersAsync();

    expect(stub.fetchMock).toHaveBeenCalledTimes(1);
  });
});

describe("the timeout", () => {
  test.each([
    ["headers", new Promise(() => {})],
    ["body", Promise.resolve(new Response(new ReadableStream()))],
  ])("rejects after 10 s without the response %s", async (_description, pendingResponse) => {
    const handleError = jest.fn();
    stub.fetchMock.mockReturnValue(pendingResponse);

    stub.client.fetchAnimeDetail(1).catch(handleError);
    await jest.advanceTimersByTimeAsync(10_000);

    expect(handleError).toHaveBeenCalledWith(expect.objectContaining({ failure: "timeout" }));
  });

  test("excludes the 1 s spent in the queue", async () => {
    const handleError = jest.fn();
    stub.fetchMock.mockReturnValue(new Promise(() => {}));
    startDetailRequests(stub.client, 3);

    stub.client.fetchAnimeDetail(1).catch(handleError);
    await jest.advanceTimersByTimeAsync(10_999);

    expect(handleError).not.toHaveBeenCalled();
  });

  test("aborts the fetch", async () => {
    stub.fetchMock.mockReturnValue(new Promise(() => {}));
    startDetailRequests(stub.client, 1);

    await jest.advanceTimersByTimeAsync(10_000);

    expect(stub.fetchMock.mock.lastCall[1].signal.aborted).toBe(true);
  });

  test("is cleared by a response", async () => {
    await stub.client.fetchAnimeDetail(1);

    expect(jest.getTimerCount()).toBe(0);
  });
});

describe("signal", () => {
  test("aborts a request in flight", async () => {
    const controller = new AbortController();
    stub.fetchMock.mockReturnValue(new Promise(() => {}));
    const request = stub.client.fetchAnimeDetail(1, { signal: controller.signal });
    await jest.advanceTimersByTimeAsync(0);

    controller.abort();

    await expect(request).rejects.toMatchObject({ failure: "aborted" });
    expect(stub.fetchMock.mock.lastCall[1].signal.aborted).toBe(true);
  });

  test("prevents the request when it is already aborted", async () => {
    const request = stub.client.fetchAnimeDetail(1, { signal: AbortSignal.abort() });

    await expect(request).rejects.toMatchObject({ failure: "aborted" });
    expect(stub.fetchMock).not.toHaveBeenCalled();
  });

  test("works without throwIfAborted, as in React Native", async () => {
    const signal = Object.assign(new EventTarget(), { aborted: false });

    const anime = await stub.client.fetchAnimeDetail(1, { signal });

    expect(anime.malId).toBe(1);
  });
});
