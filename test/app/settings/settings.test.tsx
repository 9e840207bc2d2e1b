import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import Constants from "expo-constants";
import { RefreshControl } from "react-native";

import { buildHostedParty, buildWatchlistItem } from "@/test/support/builders";
import { deferResponses, getRequestedUrls } from "@/test/support/jikan-requests";
import { setUpJikanServer } from "@/test/support/jikan-server";
import { pressButton, selectTab } from "@/test/support/native-controls";
import { openScreen } from "@/test/support/open-screen";
import { readAllRows, readTables } from "@/test/support/read-tables";
import { renderApp } from "@/test/support/render-app";
import { createTestPhone } from "@/test/support/test-phone";
import { failNextWrite, SAVE_FAILED_MESSAGE } from "@/test/support/write-failure";

const STORED_DATA = {
  parties: [buildHostedParty()],
  watchlist: [buildWatchlistItem()],
  preferences: { recentSearches: ["naruto"] },
};

const jikanServer = setUpJikanServer();

/** Opens Settings from Discover's header, once Discover's three responses are cached. */
async function openSettings() {
  const phone = await openScreen("/", { jikanServer, ...STORED_DATA });
  await waitFor(() => expect(readTables(phone.connection).cache_entries).toHaveLength(3));
  await pressButton("Settings");
  return phone;
}

describe("about", () => {
  test("says that the app does not stream anime, and credits Jikan", async () => {
    await openScreen("/settings");

    expect(screen.getByText(/does not stream or host anime.*Jikan/)).toBeOnTheScreen();
  });

  test("shows the version from the app configuration", async () => {
    Constants.expoConfig.version = "2.3.4";

    await openScreen("/settings");

    expect(screen.getByText("Version 2.3.4")).toBeOnTheScreen();
  });

  test("the privacy page names each way that data leaves the phone, offline", async () => {
    const phone = await openScreen("/settings");
    await act(async () => phone.setOffline(true));

    await pressButton("Privacy");

    expect(
      screen.getByText(/Data source sees your IP address, what you search for/),
    ).toBeOnTheScreen();
    expect(screen.getByText(/load from the image host/)).toBeOnTheScreen();
    expect(screen.getByText(/speech service, which may send the audio/)).toBeOnTheScreen();
    expect(screen.getByText(/own backup.*includes Mirukai’s data/)).toBeOnTheScreen();
    expect(screen.getByText(/Anyone with a party code can read/)).toBeOnTheScreen();
  });
});

describe("Clear cache", () => {
  test("deletes the responses and images, and nothing else", async () => {
    const phone = await openSettings();
    const initialTables = readTables(phone.connection);

    await pressButton("Clear cache");

    expect(readTables(phone.connection)).toEqual({ ...initialTables, cache_entries: [] });
    expect(phone.services.clearImageCache).toHaveBeenCalledTimes(1);
    expect(screen.getByText("Cache cleared")).toBeOnTheScreen();
  });

  test("reloads Discover when it finishes after the user has gone back", async () => {
    const phone = await openSettings();
    let finishClearing;
    phone.services.clearImageCache.mockReturnValueOnce(
      new Promise((resolve) => (finishClearing = resolve)),
    );
    await pressButton("Clear cache");
    await pressButton("Back");

    await act(async () => finishClearing());

    await waitFor(() => expect(getRequestedUrls(phone)).toHaveLength(6));
  });

  describe("after a failed write", () => {
    beforeEach(async () => {
      failNextWrite(await openSettings(), "cache_entries");
      await pressButton("Clear cache");
    });

    test("shows the error and a nonzero cache size", () => {
      expect(screen.getByText(SAVE_FAILED_MESSAGE)).toBeOnTheScreen();
      expect(screen.getByText(/^[1-9][\d.]* KB$/)).toBeOnTheScreen();
    });

    test("a retry clears the cache", async () => {
      await pressButton("Clear cache");

      expect(screen.getByText("0 KB")).toBeOnTheScreen();
    });
  });
});

describe("Erase all data", () => {
  async function confirmErase(phone) {
    phone.answerNextDialog("Erase everything");
    await pressButton("Erase all data");
  }

  test("lists the affected data in its dialog", async () => {
    const phone = await openScreen("/settings", STORED_DATA);

    await pressButton("Erase all data");

    expect(phone.services.showDialog).toHaveBeenCalledWith(
      expect.objectContaining({ message: expect.stringMatching(/watchlist, every party/) }),
    );
  });

  test("erases nothing when its dialog is cancelled", async () => {
    const phone = await openScreen("/settings", STORED_DATA);
    const initialRows = readAllRows(phone.connection);

    await pressButton("Erase all data");

    expect(readAllRows(phone.connection)).toEqual(initialRows);
  });

  test("empties every table and the image cache", async () => {
    const phone = await openSettings();

    await confirmErase(phone);

    expect(readAllRows(phone.connection)).toEqual([]);
    expect(phone.services.clearImageCache).toHaveBeenCalledTimes(1);
    expect(screen.getByText("All data erased")).toBeOnTheScreen();
  });

  test.each([
    ["Search", "/search", "Find your next show"],
    ["Watchlist", "/watchlist", "Nothing saved yet"],
    ["Parties", "/parties", "No parties yet"],
  ])("returns the opened %s tab to its first-run state", async (tabLabel, url, expectedText) => {
    const phone = await openScreen(url, STORED_DATA);
    await selectTab("Discover");
    await pressButton("Settings");

    await confirmErase(phone);
    await pressButton("Back");
    await selectTab(tabLabel);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test("loads Discover again on return", async () => {
    const phone = await openSettings();
    await confirmErase(phone);
    phone.services.fetch.mockClear();

    await pressButton("Back");

    expect(await screen.findByLabelText(/^Add Frieren.* to watchlist$/)).toBeOnTheScreen();
    expect(getRequestedUrls(phone)).toHaveLength(3);
  });

  test("a response that was in flight writes nothing back", async () => {
    const phone = await createTestPhone({ jikanServer, ...STORED_DATA });
    const deliverResponses = deferResponses(phone);
    await renderApp(phone);
    // Leaving the screen aborts its first load, but not a pull to refresh.
    fireEvent(screen.UNSAFE_getByType(RefreshControl), "refresh");
    await pressButton("Settings");
    await confirmErase(phone);

    await deliverResponses();

    expect(readAllRows(phone.connection)).toEqual([]);
  });

  describe("after a failed write", () => {
    let phone;
    let initialRows;

    beforeEach(async () => {
      phone = await openScreen("/settings", STORED_DATA);
      initialRows = readAllRows(phone.connection);
      failNextWrite(phone, "cache_entries");
      await confirmErase(phone);
    });

    test("shows the error and keeps every row", () => {
      expect(screen.getByText(SAVE_FAILED_MESSAGE)).toBeOnTheScreen();
      expect(readAllRows(phone.connection)).toEqual(initialRows);
    });

    test("a retry deletes every row", async () => {
      await confirmErase(phone);

      expect(readAllRows(phone.connection)).toEqual([]);
    });
  });
});
