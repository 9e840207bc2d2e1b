import { screen } from "@testing-library/react-native";

import { getRequestedUrls } from "@/test/support/jikan-requests";
import { FRIEREN_URL, setUpJikanServer } from "@/test/support/jikan-server";
import { pressButton } from "@/test/support/native-controls";
import { openScreen } from "@/test/support/open-screen";
import { getImageUrls, getTexts } from "@/test/support/screen-queries";
import { scrollListToIndex } from "@/test/support/scroll-list";

const CHARACTER_NAME = "Fern";
const EPISODE_TITLE = "The Journey's End";

const jikanServer = setUpJikanServer();

describe.each([
  {
    section: "cast",
    pathPattern: /characters/,
    text: CHARACTER_NAME,
    otherText: EPISODE_TITLE,
    emptyText: /^No characters are listed/,
  },
  {
    section: "episodes",
    pathPattern: /episodes/,
    text: EPISODE_TITLE,
    otherText: CHARACTER_NAME,
    emptyText: /^No episodes are listed/,
  },
])("the $section section of Anime Detail", ({ pathPattern, text, otherText, emptyText }) => {
  async function openWithFault(fault) {
    jikanServer.setFault(fault, { pathPattern });
    await openScreen(FRIEREN_URL, { jikanServer });
    await screen.findByText(otherText);
  }

  test("shows its own skeleton", async () => {
    await openWithFault("delay");

    expect(screen.getByLabelText("Loading")).toBeOnTheScreen();
  });

  test("shows its own empty state", async () => {
    await openWithFault("emptyLists");

    expect(await screen.findByText(emptyText)).toBeOnTheScreen();
  });

  test("shows its own error until Retry", async () => {
    await openWithFault("serverError");
    await screen.findByText("Couldn’t load");
    jikanServer.reset();

    await pressButton("Retry");

    expect(await screen.findByText(text)).toBeOnTheScreen();
  });
});

describe("cast", () => {
  test("shows a character's portrait, role and Japanese voice actor", async () => {
    await openScreen(`${FRIEREN_URL}/cast`, { jikanServer });

    expect(await screen.findByText("Frieren")).toBeOnTheScreen();
    expect(screen.getByText("Main · Tanezaki Atsumi")).toBeOnTheScreen();
    expect(getImageUrls(screen.root)).toEqual([expect.stringContaining("/posters/52991.jpg")]);
  });

  test("opens in full from Anime Detail without another request", async () => {
    const phone = await openScreen(FRIEREN_URL, { jikanServer });

    await pressButton("See all: Characters & Cast");

    expect(await screen.findByText("Sein")).toBeOnTheScreen();
    expect(getRequestedUrls(phone, /characters/)).toHaveLength(1);
  });

  test("offers Retry on its own screen after an error", async () => {
    jikanServer.setFault("serverError");

    await openScreen(`${FRIEREN_URL}/cast`, { jikanServer });

    expect(await screen.findByLabelText("Retry")).toBeOnTheScreen();
  });

  test.each(["/anime/21", "/anime/21/cast"])("%s mounts at most 30 of 1,475 rows", async (url) => {
    await openScreen(url, { jikanServer });

    expect(await screen.findByText("Monkey D. Luffy")).toBeOnTheScreen();
    expect(getTexts(/^(Main|Supporting)\b/).length).toBeLessThanOrEqual(30);
  });

  test("mounts at most 30 rows after scrolling to the last of 1,475", async () => {
    await openScreen("/anime/21/cast", { jikanServer });
    await screen.findByText("Monkey D. Luffy");

    await scrollListToIndex(1470);

    expect(await screen.findByText("Pirate 1475")).toBeOnTheScreen();
    expect(getTexts(/^(Main|Supporting)\b/).length).toBeLessThanOrEqual(30);
  });
});

describe("episodes", () => {
  async function scrollOnePieceToIndex(index) {
    await openScreen("/anime/21", { jikanServer });
    await screen.findByText(/^I'm Luffy/);
    await scrollListToIndex(index);
  }

  test("shows the air date and marks a filler episode", async () => {
    await scrollOnePieceToIndex(49);

    expect(await screen.findByText(/^Nov 29.* · Filler$/)).toBeOnTheScreen();
  });

  test("loads the second page at the end of the first", async () => {
    await scrollOnePieceToIndex(97);

    expect(await screen.findByText("Episode 101")).toBeOnTheScreen();
  });
});
