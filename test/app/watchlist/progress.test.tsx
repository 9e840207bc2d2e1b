import { fireEvent, fireEventAsync, screen } from "@testing-library/react-native";

import {
  FRIEREN,
  getListedTitles,
  getStatusChip,
  ONE_PIECE,
  SAVED_ITEMS,
} from "@/test/app/watchlist/saved-items";
import {
  finishSheetClosing,
  pressButton,
  selectSegment,
  selectTab,
} from "@/test/support/native-controls";
import { openScreen } from "@/test/support/open-screen";
import { getAnnouncements } from "@/test/support/screen-queries";
import { failNextWrite, SAVE_FAILED_MESSAGE } from "@/test/support/write-failure";

function openWatchlist(...watchlist) {
  return openScreen("/watchlist", { watchlist });
}

function pressStatusChip() {
  return fireEventAsync.press(getStatusChip("Frieren"));
}

describe("status chip", () => {
  test.each([
    ["plan", "Watching"],
    ["watching", "Watched"],
    ["watched", "Plan to watch"],
  ])("cycles from %s to “%s”", async (status, expectedLabel) => {
    await openWatchlist({ ...FRIEREN, status });

    await pressStatusChip();

    expect(getStatusChip("Frieren")).toHaveTextContent(expectedLabel);
  });

  test("applies both of two quick taps", async () => {
    await openWatchlist(FRIEREN);

    fireEvent.press(getStatusChip("Frieren"));
    await pressStatusChip();

    expect(getStatusChip("Frieren")).toHaveTextContent("Plan to watch");
  });

  describe("after a failed write", () => {
    beforeEach(async () => {
      failNextWrite(await openWatchlist(FRIEREN), "watchlist_items");
      await pressStatusChip();
    });

    test("shows and announces the error, and keeps the status", () => {
      expect(screen.getByText(SAVE_FAILED_MESSAGE)).toBeOnTheScreen();
      expect(getAnnouncements()).toContain(SAVE_FAILED_MESSAGE);
      expect(getStatusChip("Frieren")).toHaveTextContent("Watching");
    });

    test("a retry changes the status", async () => {
      await pressStatusChip();

      expect(getStatusChip("Frieren")).toHaveTextContent("Watched");
    });
  });
});

describe("a row whose status no longer matches the filter", () => {
  beforeEach(async () => {
    await openWatchlist(...SAVED_ITEMS);
    await selectSegment("Watching");
    await pressStatusChip();
  });

  test("stays in the list", () => {
    expect(getStatusChip("Frieren")).toHaveTextContent("Watched");
  });

  test("moves to its new status when the filter changes", async () => {
    await selectSegment("Watched");

    expect(getListedTitles()).toEqual(["Frieren", "Cowboy Bebop"]);
  });

  test("is removed after the tab was left", async () => {
    await selectTab("Search");
    await selectTab("Watchlist");

    expect(getListedTitles()).toEqual([]);
  });
});

describe("episode progress", () => {
  const INCREMENT_LABEL = /^Watched one more episode/;

  test("shows the count and a bar on a Watching row", async () => {
    await openWatchlist(FRIEREN);

    expect(screen.getByText(/12 of 28 episodes/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Episodes watched")).toHaveAccessibilityValue({
      now: 12,
      max: 28,
    });
  });

  test("has no bar and no +1 on a row of another status", async () => {
    await openWatchlist({ ...FRIEREN, status: "plan" });

    expect(screen.queryByLabelText("Episodes watched")).not.toBeOnTheScreen();
    expect(screen.queryByLabelText(INCREMENT_LABEL)).not.toBeOnTheScreen();
  });

  test("sets Watched on +1 for the last episode", async () => {
    await openWatchlist({ ...FRIEREN, watchedEpisodeCount: 27 });

    await pressButton(INCREMENT_LABEL);

    expect(getStatusChip("Frieren")).toHaveTextContent("Watched");
  });

  test("counts without a bar and stays Watching when the total is unknown", async () => {
    await openWatchlist({ ...ONE_PIECE, status: "watching", watchedEpisodeCount: 99 });

    await pressButton(INCREMENT_LABEL);

    expect(screen.getByText(/100 episodes watched/)).toBeOnTheScreen();
    expect(screen.queryByLabelText("Episodes watched")).not.toBeOnTheScreen();
    expect(getStatusChip("One Piece")).toHaveTextContent("Watching");
  });

  describe("after a failed +1", () => {
    beforeEach(async () => {
      failNextWrite(await openWatchlist(FRIEREN), "watchlist_items");
      await pressButton(INCREMENT_LABEL);
    });

    test("shows the error and keeps the count", () => {
      expect(screen.getByText(SAVE_FAILED_MESSAGE)).toBeOnTheScreen();
      expect(screen.getByText(/12 of 28 episodes/)).toBeOnTheScreen();
    });

    test("a retry increments the count", async () => {
      await pressButton(INCREMENT_LABEL);

      expect(screen.getByText(/13 of 28 episodes/)).toBeOnTheScreen();
    });
  });
});

describe("episode count sheet", () => {
  async function enterCount(text) {
    const phone = await openWatchlist(FRIEREN);
    await pressButton("Set episodes watched of Frieren");
    await fireEventAsync.changeText(screen.getByDisplayValue("12"), text);
    return phone;
  }

  test.each([
    ["Save", /\b5 of 28 episodes/],
    ["Cancel", /12 of 28 episodes/],
  ])("closes on %s, and the row matches %s", async (buttonName, expectedProgress) => {
    await enterCount("5");

    await pressButton(buttonName);
    await finishSheetClosing();

    expect(screen.queryByText("How far are you?")).not.toBeOnTheScreen();
    expect(screen.getByText(expectedProgress)).toBeOnTheScreen();
  });

  test("shows and announces an error for a count above the total", async () => {
    await enterCount("29");

    await pressButton("Save");

    expect(screen.getByText("Enter a number from 0 to 28")).toBeOnTheScreen();
    expect(getAnnouncements()).toContain("Enter a number from 0 to 28");
  });

  describe("after a failed write", () => {
    beforeEach(async () => {
      failNextWrite(await enterCount("20"), "watchlist_items");
      await pressButton("Save");
    });

    test("shows the error and keeps the input unsaved", () => {
      expect(screen.getByText(SAVE_FAILED_MESSAGE)).toBeOnTheScreen();
      expect(screen.getByText(/12 of 28 episodes/)).toBeOnTheScreen();
      expect(screen.getByDisplayValue("20")).toBeOnTheScreen();
    });

    test("a retry stores the count", async () => {
      await pressButton("Save");

      expect(screen.getByText(/20 of 28 episodes/)).toBeOnTheScreen();
    });
  });
});
