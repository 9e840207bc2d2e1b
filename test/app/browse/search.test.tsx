import { act, fireEventAsync, screen, waitFor } from "@testing-library/react-native";

import { deferResponses, getRequestedUrls } from "@/test/support/jikan-requests";
import { FRIEREN_TITLE, setUpJikanServer } from "@/test/support/jikan-server";
import { pressButton } from "@/test/support/native-controls";
import { openScreen, relaunchApp } from "@/test/support/open-screen";
import { renderApp } from "@/test/support/render-app";
import { getImageUrls, getTexts } from "@/test/support/screen-queries";
import { scrollListToIndex } from "@/test/support/scroll-list";
import { createTestPhone } from "@/test/support/test-phone";
import { failNextWrite, SAVE_FAILED_MESSAGE } from "@/test/support/write-failure";

const PROMPT_TITLE = "Find your next show";

const jikanServer = setUpJikanServer();

function openSearch(recentSearches = []) {
  return openScreen("/search", { jikanServer, preferences: { recentSearches } });
}

function getSearchField() {
  return screen.getByLabelText("Search anime");
}

function typeQuery(text) {
  return fireEventAsync.changeText(getSearchField(), text);
}

function getSentQueries(phone) {
  return getRequestedUrls(phone).map((url) => new URL(url).searchParams.get("q"));
}

describe("results", () => {
  test("shows a prompt before the first search", async () => {
    await openSearch();

    expect(screen.getByText(PROMPT_TITLE)).toBeOnTheScreen();
  });

  test("shows a skeleton until the results arrive", async () => {
    deferResponses(await openSearch());

    await typeQuery("frieren");

    expect(screen.getByLabelText("Loading")).toBeOnTheScreen();
  });

  test("lists a result with its poster, score and year", async () => {
    await openSearch();

    await typeQuery("frieren");

    const row = await screen.findByRole("button", { name: FRIEREN_TITLE });
    expect(row).toHaveTextContent(/9\.27 · 2023/);
    expect(getImageUrls(row)).toEqual([expect.stringContaining("/posters/52991.jpg")]);
  });

  test("opens Anime Detail from a result", async () => {
    await openSearch();
    await typeQuery("frieren");

    await pressButton(FRIEREN_TITLE);

    expect(screen).toHavePathname("/anime/52991");
  });

  test("saves a result to the watchlist", async () => {
    await openSearch();
    await typeQuery("naruto");

    await pressButton("Add Naruto to watchlist");

    expect(screen.getByLabelText("Remove Naruto from watchlist")).toBeOnTheScreen();
  });

  test("quotes a query that has no results", async () => {
    await openSearch();

    await typeQuery("zzqqxx");

    expect(await screen.findByText("No anime found for “zzqqxx”")).toBeOnTheScreen();
  });

  test.each(["Start over", "Clear text"])("“%s” returns to the prompt", async (buttonName) => {
    await openSearch();
    await typeQuery("zzqqxx");

    await pressButton(buttonName);

    expect(getSearchField()).toHaveDisplayValue("");
    expect(screen.getByText(PROMPT_TITLE)).toBeOnTheScreen();
  });

  test("never shows the late results of a superseded query", async () => {
    const phone = await openSearch();
    const deliverResponses = deferResponses(phone, /q=frieren/);
    await typeQuery("frieren");
    await waitFor(() => expect(getSentQueries(phone)).toEqual(["frieren"]));
    await typeQuery("naruto");
    await screen.findByText("Naruto");

    await deliverResponses();

    expect(screen.queryByText(FRIEREN_TITLE)).not.toBeOnTheScreen();
    expect(screen.getByText("Naruto")).toBeOnTheScreen();
  });
});

describe("request timing", () => {
  async function typeAndAdvanceTimers(text, durationMs) {
    await typeQuery(text);
    await act(() => jest.advanceTimersByTimeAsync(durationMs));
  }

  afterEach(() => jest.useRealTimers());

  test.each([
    ["fr", 399, []],
    ["fr", 400, ["fr"]],
    ["f", 5000, []],
    [" f ", 5000, []],
  ])("%j followed by %i ms sends %j", async (text, durationMs, expectedQueries) => {
    const phone = await openSearch();
    jest.useFakeTimers();

    await typeAndAdvanceTimers(text, durationMs);

    expect(getSentQueries(phone)).toEqual(expectedQueries);
  });

  test("restarts the debounce on each keystroke", async () => {
    const phone = await openSearch();
    jest.useFakeTimers();

    await typeAndAdvanceTimers("fr", 300);
    await typeAndAdvanceTimers("fri", 300);
    await typeAndAdvanceTimers("frie", 400);

    expect(getSentQueries(phone)).toEqual(["frie"]);
  });

  test("never sends a query that is superseded while it waits for the rate limit", async () => {
    const phone = await createTestPhone({ jikanServer });
    phone.services.jikanLimits.secondIntervalMs = 5000;
    await renderApp(phone, "/search");
    jest.useFakeTimers();
    await typeAndAdvanceTimers("first", 400);
    await typeAndAdvanceTimers("second", 400);
    await typeAndAdvanceTimers("third", 400);
    await typeAndAdvanceTimers("queued", 400);

    await typeAndAdvanceTimers("latest", 400);
    await act(() => jest.advanceTimersByTimeAsync(5000));

    expect(getSentQueries(phone)).toEqual(["first", "second", "third", "latest"]);
  });
});

describe("paging", () => {
  const TWO_PAGE_QUERY = "a n";
  const FIRST_PAGE_TITLE = "Akane-banashi";
  const SECOND_PAGE_TITLE = "Edge Case: Unknown Facts";

  async function scrollToEndOfFirstPage() {
    await openSearch();
    await typeQuery(TWO_PAGE_QUERY);
    await screen.findByText("Steins;Gate");
    await scrollListToIndex(20);
  }

  test("loads the second page at the end of the first", async () => {
    await scrollToEndOfFirstPage();

    expect(await screen.findByText(SECOND_PAGE_TITLE)).toBeOnTheScreen();
  });

  describe("after the second page fails", () => {
    beforeEach(async () => {
      jikanServer.setFault("serverError", { pathPattern: /page=2/ });
      await scrollToEndOfFirstPage();
    });

    test("shows the error and keeps the first page", async () => {
      expect(await screen.findByText("Couldn’t load")).toBeOnTheScreen();
      expect(screen.getByText(FIRST_PAGE_TITLE)).toBeOnTheScreen();
    });

    test("Retry loads the second page", async () => {
      await screen.findByText("Couldn’t load");

      jikanServer.reset();
      await pressButton("Retry");

      expect(await screen.findByText(SECOND_PAGE_TITLE)).toBeOnTheScreen();
    });
  });
});

describe("errors", () => {
  test("shows the results on Retry after an error", async () => {
    await openSearch();
    jikanServer.setFault("serverError");
    await typeQuery("frieren");
    await screen.findByText("Couldn’t load");
    jikanServer.reset();

    await pressButton("Retry");

    expect(await screen.findByText(FRIEREN_TITLE)).toBeOnTheScreen();
  });

  test("shows an offline notice until the network returns", async () => {
    const phone = await openSearch();
    await act(async () => phone.setOffline(true));

    await typeQuery("frieren");
    expect(await screen.findByText("You’re offline")).toBeOnTheScreen();

    await act(async () => phone.setOffline(false));
    expect(await screen.findByText(FRIEREN_TITLE)).toBeOnTheScreen();
  });
});

describe("recent searches", () => {
  test.each([
    ["that was submitted", () => fireEventAsync(getSearchField(), "submitEditing")],
    ["whose result was opened", () => pressButton(FRIEREN_TITLE)],
  ])("lists a query %s first, after a relaunch", async (_, commitSearch) => {
    const phone = await openSearch(["naruto"]);
    await typeQuery("frieren");

    await commitSearch();
    await relaunchApp(phone, "/search");

    expect(getTexts(/^(frieren|naruto)$/)).toEqual(["frieren", "naruto"]);
  });

  test("runs a recent search on a tap", async () => {
    await openSearch(["frieren"]);

    await pressButton("frieren");

    expect(await screen.findByText(FRIEREN_TITLE)).toBeOnTheScreen();
  });

  test("still searches when the query cannot be recorded", async () => {
    failNextWrite(await openSearch(["frieren"]), "preferences");

    await pressButton("frieren");

    expect(await screen.findByText(FRIEREN_TITLE)).toBeOnTheScreen();
  });

  test("stays cleared after a relaunch", async () => {
    const phone = await openSearch(["frieren"]);

    await pressButton("Clear recent searches");
    await relaunchApp(phone, "/search");

    expect(screen.getByText(PROMPT_TITLE)).toBeOnTheScreen();
  });

  describe("after a failed Clear", () => {
    beforeEach(async () => {
      failNextWrite(await openSearch(["frieren"]), "preferences");
      await pressButton("Clear recent searches");
    });

    test("shows the error and keeps the list", () => {
      expect(screen.getByText(SAVE_FAILED_MESSAGE)).toBeOnTheScreen();
      expect(screen.getByText("frieren")).toBeOnTheScreen();
    });

    test("a retry clears the list", async () => {
      await pressButton("Clear recent searches");

      expect(screen.getByText(PROMPT_TITLE)).toBeOnTheScreen();
    });
  });
});
