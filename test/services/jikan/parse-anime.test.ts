import { parseAnimeDetail, parseAnimePage } from "@/services/jikan/parse-anime";
import { buildAnimeRecord } from "@/test/services/jikan/test-clients";

const NOW = new Date("2026-05-01T12:00:00Z");
const POSTER_URL = "https://images.test/1.jpg";

function parseRecord(overrides) {
  return parseAnimeDetail({ data: buildAnimeRecord(overrides) }, NOW);
}

function parseRecords(data) {
  return parseAnimePage({ data, pagination: { has_next_page: true } }, NOW);
}

describe("parseAnimeDetail", () => {
  test.each([
    [{ youtube_id: "abc123" }, "abc123"],
    [{ youtube_id: null, embed_url: "https://video.test/embed/-tviZ_Y6CSw?a=1" }, "-tviZ_Y6CSw"],
    [{ youtube_id: "abc&list=1", embed_url: null }, null],
    [{ youtube_id: null, embed_url: "https://video.test/" }, null],
    [null, null],
  ])("maps the trailer %j to the id %j", (trailer, expectedId) => {
    expect(parseRecord({ trailer }).trailerYoutubeId).toBe(expectedId);
  });

  test.each(["score", "rank", "episodes"])("maps %s 0 to null", (fieldName) => {
    expect(parseRecord({ [fieldName]: 0 })[fieldName]).toBeNull();
  });

  test.each([
    ["score", "high", null],
    ["synopsis", " ", null],
    ["genres", null, []],
    ["studios", [{ name: 7 }, { name: "Bones" }], ["Bones"]],
  ])("maps the malformed %s %j to %j", (fieldName, value, expectedValue) => {
    expect(parseRecord({ [fieldName]: value })[fieldName]).toEqual(expectedValue);
  });

  test.each([
    [null, 2001],
    [2002, 2002],
  ])("maps year %j with a 2001 air date to %i", (year, expectedYear) => {
    const anime = parseRecord({ year, aired: { prop: { from: { year: 2001 } } } });

    expect(anime.year).toBe(expectedYear);
  });

  test.each([
    "https://images.test/icon/apple-touch-icon-256.png",
    "https://images.test/questionmark_23.gif",
    "file:///poster.jpg",
  ])("treats %s as no image", (url) => {
    const anime = parseRecord({ images: { jpg: { image_url: url, large_image_url: url } } });

    expect(anime).toMatchObject({ imageUrl: null, largeImageUrl: null });
  });

  test("uses image_url when large_image_url is missing", () => {
    const anime = parseRecord({ images: { jpg: { image_url: POSTER_URL } } });

    expect(anime.largeImageUrl).toBe(POSTER_URL);
  });

  test.each([
    ["Journey&#039;s End &amp; More", "Journey's End & More"],
    ["Q&notes", "Q&notes"],
  ])("decodes the title %j to %j", (title, expectedTitle) => {
    expect(parseRecord({ title }).title).toBe(expectedTitle);
  });

  test.each(["[Written by MAL Rewrite]", "(Source: Publisher)"])(
    "keeps the credit %s",
    (credit) => {
      const synopsis = `A story.\n\n${credit}`;

      expect(parseRecord({ synopsis }).synopsis).toBe(synopsis);
    },
  );

  test.each([undefined, null, {}, { data: [] }, { data: { mal_id: 1 } }])(
    "throws invalidResponse for the body %j",
    (body) => {
      expect(() => parseAnimeDetail(body, NOW)).toThrow(
        expect.objectContaining({ failure: "invalidResponse" }),
      );
    },
  );
});

describe("parseAnimePage", () => {
  test("keeps the first record with a repeated mal_id", () => {
    const page = parseRecords([
      buildAnimeRecord({ title: "First" }),
      buildAnimeRecord({ title: "Second" }),
    ]);

    expect(page.items).toMatchObject([{ title: "First" }]);
  });

  test.each([null, "text", { mal_id: 2 }, { mal_id: "2", title: "Naruto" }])(
    "drops only the malformed record %j",
    (malformedRecord) => {
      const page = parseRecords([malformedRecord, buildAnimeRecord({ mal_id: 1 })]);

      expect(page.items).toMatchObject([{ malId: 1 }]);
    },
  );

  test.each([
    { genres: [{ mal_id: 12, name: "Hentai" }] },
    { genres: [{ mal_id: 49, name: "Erotica" }] },
    { explicit_genres: [{ mal_id: 49, name: "Erotica" }] },
    { rating: "Rx - Hentai" },
  ])("drops the adult record %j", (overrides) => {
    expect(parseRecords([buildAnimeRecord(overrides)]).items).toEqual([]);
  });

  test("keeps a record rated R", () => {
    expect(parseRecords([buildAnimeRecord({ rating: "R - 17+" })]).items).toHaveLength(1);
  });

  test("keeps hasNextPage when every record is dropped", () => {
    expect(parseRecords([buildAnimeRecord({ rating: "Rx - Hentai" })]).hasNextPage).toBe(true);
  });

  test("treats a page without pagination as the last", () => {
    expect(parseAnimePage({ data: [buildAnimeRecord()] }, NOW).hasNextPage).toBe(false);
  });
});
