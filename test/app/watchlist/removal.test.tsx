import { act, fireEventAsync, screen } from "@testing-library/react-native";

import {
  ALL_TITLES,
  FRIEREN,
  getListedTitles,
  SAVED_ITEMS,
} from "@/test/app/watchlist/saved-items";
import { buildHostedParty, buildPartyTitle } from "@/test/support/builders";
import { setUpJikanServer } from "@/test/support/jikan-server";
import { pressButton } from "@/test/support/native-controls";
import { openScreen, relaunchApp } from "@/test/support/open-screen";
import { readTables } from "@/test/support/read-tables";
import { getAnnouncements } from "@/test/support/screen-queries";
import { failNextWrite, SAVE_FAILED_MESSAGE } from "@/test/support/write-failure";

const REMAINING_TITLES = ["One Piece", "Cowboy Bebop"];

const jikanServer = setUpJikanServer();

function openWatchlist() {
  return openScreen("/watchlist", { jikanServer, watchlist: SAVED_ITEMS });
}

/** Emits the event that ends a swipe. The gesture itself needs a layout, which Jest lacks. */
function swipeRow(title) {
  return fireEventAsync(screen.getByText(title), "swipeableOpen");
}

afterEach(() => jest.useRealTimers());

test("a swipe removes the row, also after a relaunch", async () => {
  const phone = await openWatchlist();

  await swipeRow("Frieren");
  await relaunchApp(phone, "/watchlist");

  expect(getListedTitles()).toEqual(REMAINING_TITLES);
});

test("the Remove accessibility action removes the row", async () => {
  await openWatchlist();
  const row = screen.getByRole("button", { name: "Frieren" });
  const action = row.props.accessibilityActions.find(({ label }) => label === "Remove");

  await fireEventAsync(row, "accessibilityAction", { nativeEvent: { actionName: action.name } });

  expect(getListedTitles()).toEqual(REMAINING_TITLES);
});

test("announces the removal and Undo", async () => {
  await openWatchlist();

  await swipeRow("Frieren");

  expect(getAnnouncements()).toContain("Removed Frieren. Undo");
});

test("Undo restores the whole item in its old position", async () => {
  const phone = await openWatchlist();
  const initialTables = readTables(phone.connection);
  await swipeRow("Frieren");

  await pressButton("Undo");

  expect(getListedTitles()).toEqual(ALL_TITLES);
  expect(readTables(phone.connection)).toEqual(initialTables);
});

test("offers Undo for 5 s", async () => {
  await openWatchlist();
  jest.useFakeTimers();
  await swipeRow("Frieren");

  await act(() => jest.advanceTimersByTimeAsync(4999));
  expect(screen.getByLabelText("Undo")).toBeOnTheScreen();

  await act(() => jest.advanceTimersByTimeAsync(1));
  expect(screen.queryByLabelText("Undo")).not.toBeOnTheScreen();
});

test("each of several quick removals can be undone", async () => {
  await openWatchlist();
  await swipeRow("Frieren");
  await swipeRow("One Piece");
  await swipeRow("Cowboy Bebop");

  await pressButton("Undo");
  await pressButton("Undo");
  await pressButton("Undo");

  expect(getListedTitles()).toEqual(ALL_TITLES);
});

test("Undo replaces a title that was saved again meanwhile", async () => {
  const phone = await openScreen("/", { jikanServer, watchlist: [FRIEREN] });
  const initialRows = readTables(phone.connection).watchlist_items;
  await pressButton(/^Remove Frieren.* from watchlist$/);
  await pressButton(/^Add Frieren.* to watchlist$/);

  await pressButton("Undo");

  expect(readTables(phone.connection).watchlist_items).toEqual(initialRows);
});

test("a removal leaves a party with the same title unchanged", async () => {
  const parties = [buildHostedParty({ titles: [buildPartyTitle({ malId: FRIEREN.malId })] })];
  const phone = await openScreen("/watchlist", { parties, watchlist: [FRIEREN] });
  const initialTables = readTables(phone.connection);

  await swipeRow("Frieren");

  expect(readTables(phone.connection)).toEqual({
    ...initialTables,
    watchlist_items: [],
    watchlist_snapshots: [],
  });
});

describe("after a failed removal", () => {
  beforeEach(async () => {
    failNextWrite(await openWatchlist(), "watchlist_items");
    await swipeRow("Frieren");
  });

  test("shows the error and keeps the row", () => {
    expect(screen.getByText(SAVE_FAILED_MESSAGE)).toBeOnTheScreen();
    expect(getListedTitles()).toEqual(ALL_TITLES);
  });

  test("a retry removes the row", async () => {
    await swipeRow("Frieren");

    expect(getListedTitles()).toEqual(REMAINING_TITLES);
  });
});

describe("after a failed Undo", () => {
  beforeEach(async () => {
    const phone = await openWatchlist();
    await swipeRow("Frieren");
    failNextWrite(phone, "watchlist_items");
    await pressButton("Undo");
  });

  test("shows the error", () => {
    expect(screen.getByText("Couldn’t bring back Frieren")).toBeOnTheScreen();
  });

  test("Retry restores the item", async () => {
    await pressButton("Retry");

    expect(getListedTitles()).toEqual(ALL_TITLES);
  });
});
