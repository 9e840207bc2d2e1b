import { JikanError } from "@/services/jikan/jikan-error";
import { createHttpClient } from "@/test/services/jikan/test-clients";
import { FRIEREN_MAL_ID, setUpJikanServer } from "@/test/support/jikan-server";

const jikanServer = setUpJikanServer();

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
    jikanServer.setFault(fault);

    const request = createHttpClient(jikanServer).fetchAnimeList("top", 1);

    await expect(request).rejects.toMatchObject({ failure: expectedFailure });
    expect(jikanServer.requests).toHaveLength(requestCount);
  });

  test.each(["delay", "hangDuringBody"])("%s rejects as timeout", async (fault) => {
    jikanServer.setFault(fault);

    const request = createHttpClient(jikanServer, { timeoutMs: 200 }).fetchAnimeDetail(
      FRIEREN_MAL_ID,
    );

    await expect(request).rejects.toMatchObject({ failure: "timeout" });
  });

  test("rateLimitTwice resolves on the third request", async () => {
    jikanServer.setFault("rateLimitTwice");

    const anime = await createHttpClient(jikanServer).fetchAnimeDetail(FRIEREN_MAL_ID);

    expect(anime.malId).toBe(FRIEREN_MAL_ID);
    expect(jikanServer.requests).toHaveLength(3);
  });

  test("emptyLists resolves to an empty last page", async () => {
    jikanServer.setFault("emptyLists");

    const page = await createHttpClient(jikanServer).fetchAnimeList("top", 1);

    expect(page).toEqual({ items: [], hasNextPage: false });
  });

  test("an unknown id rejects with a notFound JikanError", async () => {
    const request = createHttpClient(jikanServer).fetchAnimeDetail(7);

    await expect(request).rejects.toBeInstanceOf(JikanError);
    await expect(request).rejects.toMatchObject({ failure: "notFound" });
  });

  test("a failed request does not affect a concurrent request", async () => {
    await fetch(new URL("/control/fault", jikanServer.baseUrl), {
      method: "POST",
      body: JSON.stringify({ fault: "serverError", pathPattern: "/characters$" }),
    });
    const client = createHttpClient(jikanServer);

    const results = await Promise.allSettled([
      client.fetchCharacters(1),
      client.fetchAnimeDetail(1),
    ]);

    expect(results).toMatchObject([{ status: "rejected" }, { status: "fulfilled" }]);
  });
});
