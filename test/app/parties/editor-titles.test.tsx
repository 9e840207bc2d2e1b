import { act, fireEventAsync, screen } from "@testing-library/react-native";

import {
  CODE_URL,
  EDITOR_URL,
  enterText,
  getButton,
  getQrCodeProps,
  getShownPayload,
  openAsHost,
  PARTY_URL,
  readStoredParties,
} from "@/test/app/parties/party-screens";
import { buildList, buildPartyTitle, buildWatchlistItem } from "@/test/support/builders";
import { getRequestedUrls } from "@/test/support/jikan-requests";
import { setUpJikanServer } from "@/test/support/jikan-server";
import { dismissSheet, finishSheetClosing, pressButton } from "@/test/support/native-controls";
import { openScreen } from "@/test/support/open-screen";
import { getTexts } from "@/test/support/screen-queries";

const SEARCH_LABEL = "Search or type a title";

function buildNumberedTitles(count, minLength = 0) {
  return buildList(count, (malId) =>
    buildPartyTitle({ malId, title: `Title ${malId}`.padEnd(minLength, "x") }),
  );
}

async function openPicker(phoneOptions) {
  const phone = await openScreen("/party-editor", phoneOptions);
  await pressButton(/^Add titles/);
  return phone;
}

async function toggleOption(name) {
  await fireEventAsync.press(await screen.findByRole("checkbox", { name }));
}

async function submitEpisodeRange(firstText, lastText) {
  await pressButton(/Choose episodes/);
  await enterText("From episode", firstText);
  await enterText("To (optional)", lastText);
  await pressButton("Done");
}

describe("the picker", () => {
  const jikanServer = setUpJikanServer();

  test("prompts for a search when the watchlist is empty", async () => {
    await openPicker();

    expect(screen.getByText("What are you watching?")).toBeOnTheScreen();
  });

  test("adds a watchlist title with no request", async () => {
    const phone = await openPicker({ watchlist: [buildWatchlistItem()] });

    await toggleOption(/Frieren/);
    await pressButton("Done");

    expect(screen.getByText("Frieren: Beyond Journey's End")).toBeOnTheScreen();
    expect(getRequestedUrls(phone)).toEqual([]);
  });

  test("deselects a title on its second tap", async () => {
    await openPicker({ watchlist: [buildWatchlistItem()] });
    await toggleOption(/Frieren/);

    await toggleOption(/Frieren/);

    expect(screen.getByText("0 of 10 chosen")).toBeOnTheScreen();
  });

  test("adds a search result", async () => {
    await openPicker({ jikanServer });
    await enterText(SEARCH_LABEL, "bebop");

    await toggleOption(/Cowboy Bebop/);
    await pressButton("Done");

    expect(screen.getByText("Cowboy Bebop")).toBeOnTheScreen();
  });

  test("says when a search finds nothing", async () => {
    await openPicker({ jikanServer });

    await enterText(SEARCH_LABEL, "zzqqxx");

    expect(await screen.findByText("No anime found for “zzqqxx”")).toBeOnTheScreen();
  });

  test("adds a typed title offline", async () => {
    const phone = await openPicker();
    await act(async () => phone.setOffline(true));
    await enterText(SEARCH_LABEL, "Porco Rosso");
    await screen.findByText("You’re offline");

    await toggleOption(/Add “Porco Rosso”/);
    await pressButton("Done");

    expect(screen.getByText("Porco Rosso")).toBeOnTheScreen();
  });

  test("adds a typed title while Jikan answers 500", async () => {
    jikanServer.setFault("serverError");
    await openPicker({ jikanServer });
    await enterText(SEARCH_LABEL, "Porco Rosso");
    await screen.findByText("The anime data source is having trouble.");

    await toggleOption(/Add “Porco Rosso”/);
    await pressButton("Done");

    expect(screen.getByText("Porco Rosso")).toBeOnTheScreen();
  });

  test("refuses a typed title of 301 characters", async () => {
    await openPicker();

    await enterText(SEARCH_LABEL, "a".repeat(301));

    expect(screen.getByText("Use 300 characters or fewer")).toBeOnTheScreen();
    expect(screen.queryByRole("checkbox")).not.toBeOnTheScreen();
  });

  test("disables an eleventh title and says why", async () => {
    await openAsHost(EDITOR_URL, { titles: buildNumberedTitles(10) });
    await pressButton(/^Add titles/);

    await enterText(SEARCH_LABEL, "Porco Rosso");

    expect(screen.getByRole("checkbox")).toBeDisabled();
    expect(screen.getByText("That’s 10 titles, the most a party holds")).toBeOnTheScreen();
  });
});

describe("the title list", () => {
  test.each([
    ["moveUp", [2, 1, 3]],
    ["moveDown", [1, 3, 2]],
  ])("saves the order after the %s accessibility action", async (actionName, expectedMalIds) => {
    const phone = await openAsHost(EDITOR_URL, { titles: buildNumberedTitles(3) });

    await fireEventAsync(getButton("Reorder Title 2"), "accessibilityAction", {
      nativeEvent: { actionName },
    });
    await pressButton("Save");

    const [{ titles }] = await readStoredParties(phone);
    expect(titles.map(({ malId }) => malId)).toEqual(expectedMalIds);
  });

  test("offers no move past either end", async () => {
    await openAsHost(EDITOR_URL, { titles: buildNumberedTitles(2) });

    expect(getButton("Reorder Title 1").props.accessibilityActions).toMatchObject([
      { label: "Move down" },
    ]);
    expect(getButton("Reorder Title 2").props.accessibilityActions).toMatchObject([
      { label: "Move up" },
    ]);
  });

  test("removes one title", async () => {
    await openAsHost(EDITOR_URL, { titles: buildNumberedTitles(3) });

    await pressButton("Remove Title 2");

    expect(getTexts(/^Title \d/)).toEqual(["Title 1", "Title 3"]);
  });

  test("disables Save once the last title is removed", async () => {
    await openAsHost(EDITOR_URL);

    await pressButton("Remove Neon Genesis Evangelion");

    expect(screen.getByText("Add at least one title")).toBeOnTheScreen();
    expect(getButton("Save")).toBeDisabled();
  });
});

describe("ten titles of 100 characters", () => {
  const titles = buildNumberedTitles(10, 100);

  test("show a warning that does not block Save", async () => {
    await openAsHost(EDITOR_URL, { titles });

    expect(screen.getByText("Long titles are shortened in the code")).toBeOnTheScreen();
    expect(getButton("Save")).toBeEnabled();
  });

  test("stay complete on the host's phone", async () => {
    await openAsHost(EDITOR_URL, { titles });
    await enterText("Party name", "Marathon");

    await pressButton("Save");

    expect(screen).toHavePathname(PARTY_URL);
    expect(getTexts(/^Title \d/)).toEqual(titles.map(({ title }) => title));
  });

  test("give a code under 1,200 bytes", async () => {
    await openAsHost(CODE_URL, { titles });

    expect(Buffer.byteLength(getQrCodeProps().value)).toBeLessThan(1200);
    expect(getShownPayload().ti).toHaveLength(10);
  });
});

describe("an episode range", () => {
  const titles = [buildPartyTitle({ episodeCount: 26 })];
  const titlesWithRange = [buildPartyTitle({ episodeRange: { first: 1, last: 3 } })];

  test.each([
    ["24", "26", "Episodes 24–26"],
    ["5", "", "Episode 5"],
  ])("from %j to %j shows on the saved party as %j", async (firstText, lastText, expectedText) => {
    await openAsHost(EDITOR_URL, { titles });
    await submitEpisodeRange(firstText, lastText);
    await finishSheetClosing();

    await pressButton("Save");

    expect(screen).toHavePathname(PARTY_URL);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test.each([
    ["1", "27", "Pick episodes from 1 to 26"],
    ["4", "2", "The last episode can’t come before the first"],
    ["", "3", "Enter episode numbers, such as 1 and 3"],
  ])("from %j to %j is refused with %j", async (firstText, lastText, expectedError) => {
    await openAsHost(EDITOR_URL, { titles });

    await submitEpisodeRange(firstText, lastText);

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
  });

  test("is removed by Clear", async () => {
    await openAsHost(EDITOR_URL, { titles: titlesWithRange });
    await pressButton(/Episodes 1–3/);

    await pressButton("Clear");
    await finishSheetClosing();

    expect(screen.getByText("Choose episodes")).toBeOnTheScreen();
  });

  test("is unchanged when its sheet is dismissed", async () => {
    await openAsHost(EDITOR_URL, { titles: titlesWithRange });
    await pressButton(/Episodes 1–3/);
    await enterText("To (optional)", "9");

    await dismissSheet();

    expect(screen.getByText("Episodes 1–3")).toBeOnTheScreen();
    expect(screen.queryByText("Which episodes?")).not.toBeOnTheScreen();
  });
});
