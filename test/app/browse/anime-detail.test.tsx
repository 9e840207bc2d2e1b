import { act, screen } from "@testing-library/react-native";

import {
  buildHostedParty,
  buildPartyTitle,
  buildSnapshot,
  buildWatchlistItem,
  PARTY_ID,
} from "@/test/support/builders";
import { getRequestedUrls } from "@/test/support/jikan-requests";
import {
  FRIEREN_SYNOPSIS_PATTERN,
  FRIEREN_TITLE,
  FRIEREN_URL,
  setUpJikanServer,
} from "@/test/support/jikan-server";
import { pressButton } from "@/test/support/native-controls";
import { openScreen } from "@/test/support/open-screen";
import { readTables } from "@/test/support/read-tables";
import { getAnnouncements, getImageUrls, getTexts } from "@/test/support/screen-queries";
import { failNextWrite, SAVE_FAILED_MESSAGE } from "@/test/support/write-failure";

const jikanServer = setUpJikanServer();

async function openFrieren(storedData) {
  const phone = await openScreen(FRIEREN_URL, { jikanServer, ...storedData });
  await screen.findByText(FRIEREN_SYNOPSIS_PATTERN);
  return phone;
}

describe("content", () => {
  test("shows every field of the record", async () => {
    await openFrieren();

    expect(screen.getByRole("heading", { name: FRIEREN_TITLE })).toBeOnTheScreen();
    expect(screen.getByText("Sousou no Frieren")).toBeOnTheScreen();
    expect(screen.getByText("TV · Fall 2023 · Madhouse")).toBeOnTheScreen();
    expect(screen.getByText("Finished Airing")).toBeOnTheScreen();
    expect(screen.getByLabelText("9.27, 882,662 votes")).toBeOnTheScreen();
    expect(screen.getByLabelText("#1, Rank")).toBeOnTheScreen();
    expect(screen.getByLabelText("28, Episodes")).toBeOnTheScreen();
    expect(getTexts(/^(Adventure|Award Winning|Drama|Fantasy)$/)).toHaveLength(4);
    expect(getImageUrls(screen.root)).toContainEqual(expect.stringContaining("/posters/52991.jpg"));
  });

  test("shows placeholders for a record with no score, poster, synopsis or year", async () => {
    await openScreen("/anime/900001", { jikanServer });

    expect(await screen.findByText("No synopsis yet.")).toBeOnTheScreen();
    expect(screen.getByLabelText("–, Score")).toBeOnTheScreen();
    expect(getImageUrls(screen.root)).toEqual([]);
    expect(getTexts(/null|undefined|NaN/)).toEqual([]);
  });

  test("does not truncate a 170-character title", async () => {
    await openScreen("/anime/900002", { jikanServer });

    expect(await screen.findByText(/^Edge Case.*Far Wider Shelves$/)).not.toHaveProp(
      "numberOfLines",
    );
  });

  test("collapses a long synopsis until Read more", async () => {
    await openFrieren();
    expect(screen.getByText(FRIEREN_SYNOPSIS_PATTERN).props.numberOfLines).toBeGreaterThan(0);

    await pressButton("Read more");

    expect(screen.getByText(FRIEREN_SYNOPSIS_PATTERN).props.numberOfLines).toBeUndefined();
    expect(screen.getByLabelText("Show less")).toBeOnTheScreen();
  });
});

describe("trailer", () => {
  test("opens outside the app", async () => {
    const phone = await openFrieren();

    await pressButton("Trailer");

    expect(phone.services.openUrl).toHaveBeenCalledWith(
      "https://www.youtube.com/watch?v=ZEkwCGJ3o7M",
    );
  });

  test("reports that it could not be opened", async () => {
    const phone = await openFrieren();
    phone.services.openUrl.mockRejectedValueOnce(new Error("No activity handles the URL"));

    await pressButton("Trailer");

    expect(screen.getByText("Couldn’t open the trailer on this phone.")).toBeOnTheScreen();
  });

  test("has no button when the record has no trailer", async () => {
    await openScreen("/anime/30", { jikanServer });

    expect(await screen.findByText("Neon Genesis Evangelion")).toBeOnTheScreen();
    expect(screen.queryByLabelText("Trailer")).not.toBeOnTheScreen();
  });
});

describe("before the response", () => {
  test("shows a skeleton for a title that the phone does not have", async () => {
    jikanServer.setFault("delay");

    await openScreen(FRIEREN_URL, { jikanServer });

    expect(screen.getByLabelText("Loading")).toBeOnTheScreen();
  });

  test.each([
    ["Discover", "/", {}],
    ["the watchlist", "/watchlist", { watchlist: [buildWatchlistItem()] }],
    [
      "a party",
      `/party/${PARTY_ID}`,
      {
        parties: [
          buildHostedParty({ titles: [buildPartyTitle({ malId: 52991, title: FRIEREN_TITLE })] }),
        ],
      },
    ],
  ])("draws the header of a title opened from %s", async (_, url, storedData) => {
    jikanServer.setFault("delay", { pathPattern: /anime\/52991/ });
    await openScreen(url, { jikanServer, ...storedData });

    await pressButton(FRIEREN_TITLE);

    expect(screen).toHavePathname(FRIEREN_URL);
    expect(screen.getByRole("heading", { name: FRIEREN_TITLE })).toBeOnTheScreen();
  });
});

describe("errors", () => {
  test("shows a not-found state for an unknown id", async () => {
    await openScreen("/anime/999999", { jikanServer });

    expect(await screen.findByText("Anime not found")).toBeOnTheScreen();
  });

  test("loads without an error after two 429 responses", async () => {
    jikanServer.setFault("rateLimitTwice");

    const phone = await openFrieren();

    expect(getRequestedUrls(phone, /full$/)).toHaveLength(3);
    expect(getAnnouncements()).toEqual([]);
  });

  test("loads the detail, cast and episodes with one Retry", async () => {
    jikanServer.setFault("serverError");
    await openScreen(FRIEREN_URL, { jikanServer });
    await screen.findByText("Couldn’t load");
    jikanServer.reset();

    await pressButton("Retry");

    expect(await screen.findByText(FRIEREN_SYNOPSIS_PATTERN)).toBeOnTheScreen();
    expect(await screen.findByText("Fern")).toBeOnTheScreen();
    expect(await screen.findByText("The Journey's End")).toBeOnTheScreen();
  });

  test("keeps the saved snapshot under a notice when the refresh fails", async () => {
    jikanServer.setFault("serverError", { pathPattern: /full$/ });

    await openScreen(FRIEREN_URL, { jikanServer, watchlist: [buildWatchlistItem()] });

    expect(await screen.findByText("Couldn’t load the latest details")).toBeOnTheScreen();
    expect(screen.getByText(buildSnapshot().synopsis)).toBeOnTheScreen();
  });

  test("shows the saved snapshot offline, until the network returns", async () => {
    const phone = await openScreen("/watchlist", {
      jikanServer,
      watchlist: [buildWatchlistItem()],
    });
    await act(async () => phone.setOffline(true));

    await pressButton(FRIEREN_TITLE);
    expect(screen.getByText("Showing what’s on this phone")).toBeOnTheScreen();
    expect(screen.getByText(buildSnapshot().synopsis)).toBeOnTheScreen();

    await act(async () => phone.setOffline(false));
    expect(await screen.findByText(FRIEREN_SYNOPSIS_PATTERN)).toBeOnTheScreen();
  });
});

describe("watchlist toggle", () => {
  test("stores the snapshot", async () => {
    const phone = await openFrieren();

    await pressButton("Add to watchlist");

    const [{ json }] = readTables(phone.connection).watchlist_snapshots;
    expect(JSON.parse(json)).toMatchObject({ malId: 52991, score: 9.27, studios: ["Madhouse"] });
    expect(screen.getByLabelText("In watchlist")).toBeOnTheScreen();
  });

  test("offers Undo after a removal", async () => {
    await openFrieren({ watchlist: [buildWatchlistItem()] });

    await pressButton("In watchlist");

    expect(screen.getByLabelText("Add to watchlist")).toBeOnTheScreen();
    expect(screen.getByLabelText("Undo")).toBeOnTheScreen();
  });

  describe("after a failed write", () => {
    beforeEach(async () => {
      failNextWrite(await openFrieren(), "watchlist_items");
      await pressButton("Add to watchlist");
    });

    test("shows the error", () => {
      expect(screen.getByText(SAVE_FAILED_MESSAGE)).toBeOnTheScreen();
    });

    test("a retry saves the title", async () => {
      await pressButton("Add to watchlist");

      expect(screen.getByLabelText("In watchlist")).toBeOnTheScreen();
    });
  });
});
