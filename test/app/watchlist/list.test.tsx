import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";

import {
  ALL_TITLES,
  buildNumberedItems,
  FRIEREN,
  getListedTitles,
  SAVED_ITEMS,
} from "@/test/app/watchlist/saved-items";
import { getRequestedUrls } from "@/test/support/jikan-requests";
import { FRIEREN_SYNOPSIS_PATTERN, setUpJikanServer } from "@/test/support/jikan-server";
import {
  getSelectedSegment,
  pressButton,
  selectMenuItem,
  selectSegment,
  selectTab,
} from "@/test/support/native-controls";
import { openScreen, relaunchApp } from "@/test/support/open-screen";
import { renderApp } from "@/test/support/render-app";
import { scrollListToIndex } from "@/test/support/scroll-list";
import { createTestPhone } from "@/test/support/test-phone";
import { failNextWrite, SAVE_FAILED_MESSAGE } from "@/test/support/write-failure";

function openWatchlist(watchlist = SAVED_ITEMS) {
  return openScreen("/watchlist", { watchlist });
}

describe("states", () => {
  describe("with no items", () => {
    beforeEach(async () => {
      await openWatchlist([]);
    });

    test("shows the empty state", () => {
      expect(
        screen.getByText("Your watchlist is empty — find something in Discover."),
      ).toBeOnTheScreen();
    });

    test("Go to Discover opens Discover", async () => {
      await pressButton("Go to Discover");

      expect(screen).toHavePathname("/");
    });
  });

  test("lists the stored snapshots offline, newest first, without a request", async () => {
    const phone = await createTestPhone({ watchlist: SAVED_ITEMS });
    phone.setOffline(true);

    await renderApp(phone, "/watchlist");

    expect(getListedTitles()).toEqual(ALL_TITLES);
    expect(getRequestedUrls(phone)).toEqual([]);
  });

  test("shows a skeleton, not the empty state, while it reads the database", async () => {
    const phone = await openScreen("/search");
    jest.spyOn(phone.connection, "getAllAsync").mockReturnValue(new Promise(() => undefined));

    await selectTab("Watchlist");

    expect(screen.getByLabelText("Loading")).toBeOnTheScreen();
    expect(screen.queryByText("Nothing saved yet")).not.toBeOnTheScreen();
  });

  test("shows a failed read as an error until Retry", async () => {
    const phone = await openScreen("/search", { watchlist: SAVED_ITEMS });
    const readSpy = jest.spyOn(phone.connection, "getAllAsync");
    readSpy.mockRejectedValue(new Error("disk I/O error"));

    await selectTab("Watchlist");
    expect(screen.getByText(/couldn’t read this phone’s storage/)).toBeOnTheScreen();

    readSpy.mockRestore();
    await pressButton("Retry");
    expect(getListedTitles()).toEqual(ALL_TITLES);
  });

  test("mounts at most 30 of 1,000 rows", async () => {
    await openWatchlist(buildNumberedItems(1000));

    await scrollListToIndex(500);

    expect(await screen.findByText("Show 501")).toBeOnTheScreen();
    expect(getListedTitles().length).toBeLessThanOrEqual(30);
  });
});

describe("status filter", () => {
  test.each([
    ["Plan to watch", ["One Piece"]],
    ["Watching", ["Frieren"]],
    ["Watched", ["Cowboy Bebop"]],
  ])("%s lists %j", async (filterLabel, expectedTitles) => {
    await openWatchlist();

    await selectSegment(filterLabel);

    expect(getListedTitles()).toEqual(expectedTitles);
  });

  test("shows “No matches” until Show all", async () => {
    await openWatchlist([FRIEREN]);

    await selectSegment("Watched");
    expect(screen.getByText("No matches")).toBeOnTheScreen();

    await pressButton("Show all");
    expect(getListedTitles()).toEqual(["Frieren"]);
  });

  test("persists after a relaunch", async () => {
    const phone = await openWatchlist();
    await selectSegment("Watching");

    await relaunchApp(phone, "/watchlist");

    expect(getSelectedSegment()).toBe("Watching");
    expect(getListedTitles()).toEqual(["Frieren"]);
  });

  describe("after a failed write", () => {
    beforeEach(async () => {
      failNextWrite(await openWatchlist(), "preferences");
      await selectSegment("Watching");
    });

    test("shows the error and keeps the previous filter", async () => {
      expect(screen.getByText(SAVE_FAILED_MESSAGE)).toBeOnTheScreen();
      expect(getListedTitles()).toEqual(ALL_TITLES);
      await waitFor(() => expect(getSelectedSegment()).toBe("All"));
    });

    test("a retry applies the filter", async () => {
      await waitFor(() => expect(getSelectedSegment()).toBe("All"));

      await selectSegment("Watching");

      expect(getListedTitles()).toEqual(["Frieren"]);
    });
  });
});

describe("sort order", () => {
  const TITLES_BY_NAME = ["Cowboy Bebop", "Frieren", "One Piece"];

  test("Title sorts by the displayed title", async () => {
    await openWatchlist();

    await selectMenuItem("Sort watchlist", "Title");

    expect(getListedTitles()).toEqual(TITLES_BY_NAME);
  });

  test("Score puts the highest first and unscored titles last", async () => {
    await openWatchlist();

    await selectMenuItem("Sort watchlist", "Score");

    expect(getListedTitles()).toEqual(["Frieren", "One Piece", "Cowboy Bebop"]);
  });

  test("persists after a relaunch", async () => {
    const phone = await openWatchlist();
    await selectMenuItem("Sort watchlist", "Title");

    await relaunchApp(phone, "/watchlist");

    expect(getListedTitles()).toEqual(TITLES_BY_NAME);
  });

  describe("after a failed write", () => {
    beforeEach(async () => {
      failNextWrite(await openWatchlist(), "preferences");
      await selectMenuItem("Sort watchlist", "Title");
    });

    test("shows the error and keeps the previous order", () => {
      expect(screen.getByText(SAVE_FAILED_MESSAGE)).toBeOnTheScreen();
      expect(getListedTitles()).toEqual(ALL_TITLES);
    });

    test("a retry applies the order", async () => {
      await selectMenuItem("Sort watchlist", "Title");

      expect(getListedTitles()).toEqual(TITLES_BY_NAME);
    });
  });
});

describe("text filter", () => {
  test("is absent from a short list", async () => {
    await openWatchlist();

    expect(screen.queryByLabelText("Filter by title")).not.toBeOnTheScreen();
  });

  test.each([
    ["BEBOP", ["Cowboy Bebop"]],
    ["kauboi", ["Cowboy Bebop"]],
    ["zzqqxx", []],
  ])("“%s” narrows a long list to %j", async (text, expectedTitles) => {
    await openWatchlist([...SAVED_ITEMS, ...buildNumberedItems(20)]);

    await fireEventAsync.changeText(screen.getByLabelText("Filter by title"), text);

    expect(getListedTitles()).toEqual(expectedTitles);
  });
});

describe("after a visit to Anime Detail", () => {
  const jikanServer = setUpJikanServer();

  async function visitDetail(item, expectedDetailText) {
    await openScreen("/watchlist", { jikanServer, watchlist: [item] });
    await pressButton("Frieren");
    await screen.findByText(expectedDetailText);
    await pressButton("Back");
  }

  test("a row shows the fresh snapshot", async () => {
    await visitDetail(FRIEREN, FRIEREN_SYNOPSIS_PATTERN);

    expect(getListedTitles()).toEqual(["Frieren: Beyond Journey's End"]);
  });

  test("a 404 keeps the row and marks it Unavailable", async () => {
    jikanServer.setFault("notFound");

    await visitDetail(FRIEREN, /no longer lists this title/);

    expect(screen.getByRole("button", { name: "Frieren" })).toHaveTextContent(/Unavailable/);
  });

  test("a 500 does not mark the row Unavailable", async () => {
    jikanServer.setFault("serverError");

    await visitDetail(FRIEREN, "Couldn’t load the latest details");

    expect(screen.getByRole("button", { name: "Frieren" })).not.toHaveTextContent(/Unavailable/);
  });

  test("a later success clears Unavailable", async () => {
    await visitDetail({ ...FRIEREN, isUnavailable: true }, FRIEREN_SYNOPSIS_PATTERN);

    expect(screen.queryByText("Unavailable")).not.toBeOnTheScreen();
  });
});
