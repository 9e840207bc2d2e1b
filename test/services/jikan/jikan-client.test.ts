import { createJikanClient } from "@/services/jikan/jikan-client";
import { createHttpClient } from "@/test/services/jikan/test-clients";
import { FRIEREN_MAL_ID, setUpJikanServer } from "@/test/support/jikan-server";

const ONE_PIECE_MAL_ID = 21;
const NULL_FIELDS_MAL_ID = 900001;

const jikanServer = setUpJikanServer();

describe("requests", () => {
  test.each([
    ["fetchAnimeList", ["trending", 1], "/top/anime?filter=airing&sfw=true&page=1"],
    ["fetchAnimeList", ["top", 2], "/top/anime?sfw=true&page=2"],
    ["fetchAnimeList", ["season", 1], "/seasons/now?sfw=true&page=1"],
    ["searchAnime", ["frieren", 3], "/anime?q=frieren&sfw=true&limit=25&page=3"],
    ["fetchAnimeDetail", [21], "/anime/21/full"],
    ["fetchCharacters", [21], "/anime/21/characters"],
    ["fetchEpisodes", [21, 2], "/anime/21/episodes?page=2"],
  ])("%s with %j requests %s", async (methodName, methodArguments, expectedPath) => {
    await createHttpClient(jikanServer)[methodName](...methodArguments);

    expect(jikanServer.requests).toMatchObject([{ path: expectedPath }]);
  });

  test("ignores a trailing slash in baseUrl", async () => {
    const client = createJikanClient({ baseUrl: `${jikanServer.baseUrl}/`, fetch });

    await client.fetchAnimeDetail(1);

    expect(jikanServer.requests).toMatchObject([{ path: "/anime/1/full" }]);
  });

  test("calls fetch without a receiver, as a browser requires", async () => {
    const fetchSpy = jest.fn(fetch);

    await createJikanClient({ baseUrl: jikanServer.baseUrl, fetch: fetchSpy }).fetchAnimeDetail(1);

    expect(fetchSpy.mock.contexts).toEqual([undefined]);
  });
});

describe("lists", () => {
  test.each([
    ["trending", "Witch Hat Atelier"],
    ["top", "Frieren: Beyond Journey's End"],
    ["season", "Daemons of the Shadow Realm"],
  ])("%s begins with %s", async (listKind, expectedTitle) => {
    const page = await createHttpClient(jikanServer).fetchAnimeList(listKind, 1);

    expect(page.items[0].titleEnglish).toBe(expectedTitle);
  });

  test.each([
    ["fetchAnimeList", ["top", 1], 25, true],
    ["fetchAnimeList", ["top", 2], 7, false],
    ["searchAnime", ["a n", 1], 25, true],
    ["searchAnime", ["a n", 2], 2, false],
    ["fetchEpisodes", [ONE_PIECE_MAL_ID, 1], 100, true],
    ["fetchEpisodes", [ONE_PIECE_MAL_ID, 12], 60, false],
  ])(
    "%s with %j returns %i items and hasNextPage %s",
    async (methodName, methodArguments, itemCount, hasNextPage) => {
      const page = await createHttpClient(jikanServer)[methodName](...methodArguments);

      expect(page.items).toHaveLength(itemCount);
      expect(page.hasNextPage).toBe(hasNextPage);
    },
  );
});

describe("search", () => {
  test.each([
    ["FRIÉREN", [FRIEREN_MAL_ID, 59978]],
    ["attack on titan", [16498]],
    ["shingeki", [16498]],
    ["zzqqxx", []],
  ])("%j finds the ids %j", async (query, expectedMalIds) => {
    const page = await createHttpClient(jikanServer).searchAnime(query, 1);

    expect(page.items.map((anime) => anime.malId)).toEqual(expectedMalIds);
  });

  test.each([
    ["keeps URL syntax as text", "a&sfw=false#b+c 100%?", "a&sfw=false#b+c 100%?"],
    ["keeps Japanese text", "葬送のフリーレン", "葬送のフリーレン"],
    ["replaces control characters with one space", " one\n\tpiece\0film ", "one piece film"],
    ["removes lone surrogates", "\udc00one\ud83d", "one"],
    ["truncates to 255 characters", "a".repeat(256), "a".repeat(255)],
    ["truncates between surrogate pairs", "🍜".repeat(256), "🍜".repeat(255)],
  ])("the query %s", async (_description, query, expectedQuery) => {
    await createHttpClient(jikanServer).searchAnime(query, 1);

    const requestUrl = new URL(jikanServer.requests[0].path, jikanServer.baseUrl);
    expect(requestUrl.searchParams.get("q")).toBe(expectedQuery);
  });

  test("returns an empty page for a blank query without a request", async () => {
    const page = await createHttpClient(jikanServer).searchAnime(" \0\n", 1);

    expect(page).toEqual({ items: [], hasNextPage: false });
    expect(jikanServer.requests).toEqual([]);
  });
});

describe("details", () => {
  test("maps every field of an anime", async () => {
    const anime = await createHttpClient(jikanServer).fetchAnimeDetail(FRIEREN_MAL_ID);

    expect(anime).toEqual({
      malId: FRIEREN_MAL_ID,
      title: "Sousou no Frieren",
      titleEnglish: "Frieren: Beyond Journey's End",
      imageUrl: `http://127.0.0.1:${jikanServer.port}/posters/52991.jpg`,
      largeImageUrl: `http://127.0.0.1:${jikanServer.port}/posters/52991.jpg?size=large`,
      score: 9.27,
      scoredBy: expect.any(Number),
      rank: 1,
      episodes: 28,
      status: "Finished Airing",
      type: "TV",
      season: "fall",
      year: 2023,
      genres: ["Adventure", "Award Winning", "Drama", "Fantasy"],
      studios: ["Madhouse"],
      synopsis: expect.stringContaining("Frieren helped to save the world"),
      trailerYoutubeId: "ZEkwCGJ3o7M",
      fetchedAt: expect.stringMatching(/^\d{4}-\d\d-\d\dT.+Z$/),
    });
  });

  test("maps missing values to null", async () => {
    const anime = await createHttpClient(jikanServer).fetchAnimeDetail(NULL_FIELDS_MAL_ID);

    expect(anime).toMatchObject({
      titleEnglish: null,
      imageUrl: null,
      largeImageUrl: null,
      score: null,
      scoredBy: null,
      rank: null,
      episodes: null,
      status: null,
      type: null,
      season: null,
      year: null,
      synopsis: null,
      trailerYoutubeId: null,
    });
  });

  test("maps 1,475 characters to under 15% of the response size", async () => {
    const response = await fetch(`${jikanServer.baseUrl}/anime/${ONE_PIECE_MAL_ID}/characters`);
    const responseText = await response.text();

    const cast = await createHttpClient(jikanServer).fetchCharacters(ONE_PIECE_MAL_ID);

    expect(cast).toHaveLength(1475);
    expect(JSON.stringify(cast).length / responseText.length).toBeLessThan(0.15);
  });
});
