import { act, screen, waitFor, within } from "@testing-library/react-native";
import { addHours, addMinutes } from "date-fns";
import { RefreshControl } from "react-native";

import {
  buildHostedParty,
  buildPartyTitle,
  buildWatchlistItem,
  NOW,
} from "@/test/support/builders";
import { deferResponses, getRequestedUrls } from "@/test/support/jikan-requests";
import { FRIEREN_TITLE, setUpJikanServer } from "@/test/support/jikan-server";
import { pressButton, selectTab } from "@/test/support/native-controls";
import { openScreen, relaunchApp } from "@/test/support/open-screen";
import { readTables } from "@/test/support/read-tables";
import { renderApp } from "@/test/support/render-app";
import { getAnnouncements, getImageUrls } from "@/test/support/screen-queries";
import { createTestPhone } from "@/test/support/test-phone";
import { failNextWrite, SAVE_FAILED_MESSAGE } from "@/test/support/write-failure";

const SOURCE_DOWN_TITLE = "The anime data source isn’t answering";
const TOP_LIST_PATTERN = /top\/anime\?sfw/;

const jikanServer = setUpJikanServer();

function withinRow(name) {
  return within(screen.getByLabelText(name));
}

async function waitForRows() {
  await waitFor(() => expect(screen.queryAllByLabelText("Loading").length).toBe(0));
}

async function openDiscover(storedData) {
  const phone = await openScreen("/", { jikanServer, ...storedData });
  await waitForRows();
  return phone;
}

function pullToRefresh() {
  return act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
}

describe("content", () => {
  test("fills the Trending, Top and This Season rows", async () => {
    await openDiscover();

    expect(withinRow("Trending").getByText("Witch Hat Atelier")).toBeOnTheScreen();
    expect(withinRow("Top").getByText(FRIEREN_TITLE)).toBeOnTheScreen();
    expect(withinRow("This Season").getByText("Daemons of the Shadow Realm")).toBeOnTheScreen();
  });

  test("shows the poster, score and type on a card", async () => {
    await openDiscover();

    const card = screen.getByRole("button", { name: FRIEREN_TITLE });
    expect(card).toHaveTextContent(/9\.27 · TV/);
    expect(getImageUrls(card)).toEqual([expect.stringContaining("/posters/52991.jpg")]);
  });

  test("opens Anime Detail from a card", async () => {
    await openDiscover();

    await pressButton("Witch Hat Atelier");

    expect(screen).toHavePathname("/anime/51553");
  });

  test("shows a skeleton only in the row that is loading", async () => {
    const phone = await createTestPhone({ jikanServer });
    deferResponses(phone, TOP_LIST_PATTERN);

    await renderApp(phone);

    expect(await screen.findByText("Witch Hat Atelier")).toBeOnTheScreen();
    expect(withinRow("Top").getByLabelText("Loading")).toBeOnTheScreen();
  });

  test("shows an empty state in each row that has no titles", async () => {
    jikanServer.setFault("emptyLists");

    await openDiscover();

    expect(screen.getAllByText("Nothing here yet")).toHaveLength(3);
  });
});

describe("errors", () => {
  test("shows and announces an error only for the row that failed", async () => {
    jikanServer.setFault("serverError", { pathPattern: TOP_LIST_PATTERN });

    await openDiscover();

    expect(withinRow("Top").getByText("Couldn’t load")).toBeOnTheScreen();
    expect(screen.getByText("Witch Hat Atelier")).toBeOnTheScreen();
    expect(getAnnouncements()).toEqual(["Couldn’t load"]);
  });

  test("requests only the failed row on Retry", async () => {
    jikanServer.setFault("serverError", { pathPattern: TOP_LIST_PATTERN });
    await openDiscover();
    jikanServer.reset();

    await pressButton("Retry");

    expect(await screen.findByText(FRIEREN_TITLE)).toBeOnTheScreen();
    expect(jikanServer.requests).toHaveLength(1);
  });

  test("says that the data source is not answering when all three rows fail", async () => {
    jikanServer.setFault("serverError");

    await openDiscover();

    expect(screen.getByText(SOURCE_DOWN_TITLE)).toBeOnTheScreen();
    expect(screen.getByText(/Parties and your watchlist still work/)).toBeOnTheScreen();
  });

  test("links to Settings when all three rows fail", async () => {
    jikanServer.setFault("serverError");
    await openDiscover();

    await pressButton("Open Settings");

    expect(screen).toHavePathname("/settings");
  });
});

describe("refreshing", () => {
  test("replaces rows that are still fresh on pull to refresh", async () => {
    await openDiscover();
    jikanServer.setFault("emptyLists");

    await pullToRefresh();

    expect(screen.getAllByText("Nothing here yet")).toHaveLength(3);
  });

  test("keeps the rows and stops the spinner when a refresh fails", async () => {
    await openDiscover();
    jikanServer.setFault("serverError");

    await pullToRefresh();

    expect(screen.getByText(SOURCE_DOWN_TITLE)).toBeOnTheScreen();
    expect(screen.getByText(FRIEREN_TITLE)).toBeOnTheScreen();
    expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(false);
  });

  test("shows rows older than an hour while it refreshes them", async () => {
    const phone = await openDiscover();
    phone.setNow(addMinutes(NOW, 61));
    deferResponses(phone);

    await relaunchApp(phone);

    expect(await screen.findByText(FRIEREN_TITLE)).toBeOnTheScreen();
    expect(getRequestedUrls(phone, TOP_LIST_PATTERN)).toHaveLength(2);
  });
});

describe("offline", () => {
  async function launchOffline() {
    const phone = await createTestPhone({ jikanServer });
    jikanServer.setFault("closeConnection");
    phone.setOffline(true);
    await renderApp(phone);
    await waitForRows();
    return phone;
  }

  test("shows the cached rows under the Offline banner", async () => {
    const phone = await openDiscover();
    phone.setNow(addHours(NOW, 3));
    jikanServer.setFault("closeConnection");
    phone.setOffline(true);

    await relaunchApp(phone);

    expect(await screen.findByText(FRIEREN_TITLE)).toBeOnTheScreen();
    expect(screen.getByRole("alert")).toHaveTextContent(/Offline.*saved 3 hours ago/);
  });

  test("reports the network, not the data source, when nothing is cached", async () => {
    await launchOffline();

    expect(screen.getByRole("alert")).toHaveTextContent(/Offline.*watchlist still work/);
    expect(screen.queryByText(SOURCE_DOWN_TITLE)).not.toBeOnTheScreen();
  });

  test("loads the rows when the network returns", async () => {
    const phone = await launchOffline();
    jikanServer.reset();

    await act(async () => phone.setOffline(false));

    expect(await screen.findByText(FRIEREN_TITLE)).toBeOnTheScreen();
    expect(screen.queryByText("Offline")).not.toBeOnTheScreen();
  });
});

describe("bookmarks", () => {
  const ADD_LABEL = `Add ${FRIEREN_TITLE} to watchlist`;
  const REMOVE_LABEL = `Remove ${FRIEREN_TITLE} from watchlist`;

  test("saves a title to the watchlist", async () => {
    await openDiscover();

    await pressButton(ADD_LABEL);
    await selectTab("Watchlist");

    expect(await screen.findByLabelText(/^Frieren.*Plan to watch/)).toBeOnTheScreen();
  });

  test("removes a saved title and offers Undo", async () => {
    await openDiscover({ watchlist: [buildWatchlistItem()] });

    await pressButton(REMOVE_LABEL);

    expect(screen.getByLabelText(ADD_LABEL)).toBeOnTheScreen();
    expect(screen.getByLabelText("Undo")).toBeOnTheScreen();
  });

  describe("after a failed write", () => {
    let phone;

    beforeEach(async () => {
      phone = await openDiscover();
      failNextWrite(phone, "watchlist_snapshots");
      await pressButton(ADD_LABEL);
    });

    test("shows the error and stores nothing", () => {
      expect(screen.getByText(SAVE_FAILED_MESSAGE)).toBeOnTheScreen();
      expect(readTables(phone.connection).watchlist_items).toEqual([]);
    });

    test("a retry saves the title", async () => {
      await pressButton(ADD_LABEL);

      expect(screen.getByLabelText(REMOVE_LABEL)).toBeOnTheScreen();
    });
  });
});

describe("request counts", () => {
  test("sends 3 requests on a cold cache, and none for the unopened tabs", async () => {
    // The Parties tab would request this party's missing poster.
    const parties = [buildHostedParty({ titles: [buildPartyTitle({ malId: 900002 })] })];

    const phone = await openDiscover({ parties, watchlist: [buildWatchlistItem()] });

    expect(getRequestedUrls(phone)).toHaveLength(3);
  });

  test("sends no request on a warm cache", async () => {
    const phone = await openDiscover();
    phone.setNow(addMinutes(NOW, 59));
    phone.services.fetch.mockClear();

    await relaunchApp(phone);

    expect(await screen.findByText(FRIEREN_TITLE)).toBeOnTheScreen();
    expect(getRequestedUrls(phone)).toEqual([]);
  });

  test("sends no request when the app opens on another tab", async () => {
    const phone = await openScreen("/watchlist", { jikanServer });

    expect(await screen.findByText("Nothing saved yet")).toBeOnTheScreen();
    expect(getRequestedUrls(phone)).toEqual([]);
  });
});
