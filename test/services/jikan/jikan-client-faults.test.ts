import { createJikanClient } from "@/services/jikan/jikan-client";
import { JikanError } from "@/services/jikan/jikan-error";
import { startFakeJikanServer } from "@/test/fake-jikan/fake-jikan-server";

const FRIEREN_MAL_ID = 52991;

let server;

beforeEach(async () => {
  server = await startFakeJikanServer();
});

afterEach(() => server.close());

function createClient(limits = {}) {
  return createJikanClient({
    baseUrl: server.baseUrl,
    fetch,
    limits: { retryDelayMs: 0, secondIntervalMs: 0, ...limits },
  });
}

describe("faults", () => {
  test.each([
    ["rateLimitAlways", "rateLimited", 4],
    ["serverError", "server", 1],
    ["notFound", "notFound", 1],
    ["errorInOkResponse", "server", 1],
    ["closeConnection", "network", 1],
    ["html", "invalidResponse", 1],
    ["truncatedJson", "invalidResponse", 1],
  ])("%s rejects as %s after %i request(s)", async (fault, expectedFailure, requestCount) => {
    server.setFault(fault);

    const request = createClient().fetchAnimeList("top", 1);

    await expect(request).rejects.toMatchObject({ failure: expectedFailure });
    expect(server.requests).toHaveLength(requestCount);
  });

  test.each(["delay", "hangDuringBody"])("%s rejects as timeout", async (fault) => {
    server.setFault(fault);

    const request = createClient({ timeoutMs: 200 }).fetchAnimeDetail(FRIEREN_MAL_ID);

    await expect(request).rejects.toMatchObject({ failure: "timeout" });
  });

  test("rateLimitTwice resolves on the third request", async () => {
    server.setFault("rateLimitTwice");

    const anime = await createClient().fetchAnimeDetail(FRIEREN_MAL_ID);

    expect(anime.malId).toBe(FRIEREN_MAL_ID);
    expect(server.requests).toHaveLength(3);
  });

  test("emptyLists resolves to an empty last page", async () => {
    server.setFault("emptyLists");

    const page = await createClient().fetchAnimeList("top", 1);

    expect(page).toEqual({ items: [], hasNextPage: false });
  });

  test("an unknown id rejects with a notFound JikanError", async () => {
    const request = createClient().fetchAnimeDetail(7);

    await expect(request).rejects.toBeInstanceOf(JikanError);
    await expect(request).rejects.toMatchObject({ failure: "notFound" });
  });

  test("a failed request does not affect a concurrent request", async () => {
    await fetch(new URL("/control/fault", server.baseUrl), {
      method: "POST",
      body: JSON.stringify({ fault: "serverError", pathPattern: "/characters$" }),
    });
    const client = createClient();

    const results = await Promise.allSettled([
      client.fetchCharacters(1),
      client.fetchAnimeDetail(1),
    ]);

    expect(results).toMatchObject([{ status: "rejected" }, { status: "fulfilled" }]);
  });
});
