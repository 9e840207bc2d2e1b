import { expect } from "@playwright/test";

import { selectSpeechResult } from "@/test/e2e/support/dev-controls";
import { test } from "@/test/e2e/support/fixtures";
import {
  dragElement,
  fillSearchField,
  getButton,
  getText,
  openTab,
  pressButton,
} from "@/test/e2e/support/screen-actions";

const FRIEREN_PATH = "/anime/52991";
const FRIEREN_ROW = /^Frieren: Beyond Journey's End Score/;

function getDiscoverRow(phone, name) {
  return phone.getByRole("region", { name, exact: true });
}

test("a fresh install fills Discover and has no watchlist or parties", async ({ openPhone }) => {
  const phone = await openPhone();

  await expect(getDiscoverRow(phone, "Trending")).toContainText("Witch Hat Atelier");
  await expect(getDiscoverRow(phone, "Top")).toContainText("Frieren");
  await expect(getDiscoverRow(phone, "This Season")).toContainText("Witch Hat Atelier");
  await openTab(phone, "Watchlist");
  await expect(
    getText(phone, "Your watchlist is empty — find something in Discover."),
  ).toBeVisible();
  await openTab(phone, "Parties");
  await expect(getText(phone, "No parties yet")).toBeVisible();
});

test("text search shows a match, and a message when there is none", async ({ openPhone }) => {
  const phone = await openPhone({ path: "/search" });

  await fillSearchField(phone, "frieren");
  await expect(getButton(phone, FRIEREN_ROW)).toBeVisible();

  await fillSearchField(phone, "zzqqxx");
  await expect(getText(phone, "No anime found for “zzqqxx”")).toBeVisible();
});

test("a denied microphone opens a sheet that links to Settings", async ({ openPhone }) => {
  const phone = await openPhone({ path: "/search" });
  await selectSpeechResult(phone, "denied");

  await pressButton(phone, "Search by voice");

  await expect(getText(phone, "Turn on the microphone")).toBeVisible();
  await pressButton(phone, "Open Settings");
  await expect(phone.getByRole("heading", { name: "System settings" })).toBeVisible();
});

test("a detail page shows its facts and opens the trailer externally", async ({ openPhone }) => {
  const phone = await openPhone({ path: FRIEREN_PATH });
  await phone.context().route("https://www.youtube.com/**", (route) => route.fulfill({ body: "" }));

  await expect(getText(phone, /\belf\b/)).toBeVisible();
  await expect(phone.getByRole("group", { name: /^9\.27, [\d,]+ votes/ })).toBeVisible();
  await expect(phone.getByRole("group", { name: "28, Episodes" })).toBeVisible();
  await expect(getText(phone, /^Fantasy$/)).toBeVisible();
  await expect(getText(phone, "Madhouse")).toBeVisible();
  await expect(getText(phone, "Main · Tanezaki Atsumi")).toBeVisible();
  const [trailerPage] = await Promise.all([
    phone.context().waitForEvent("page"),
    pressButton(phone, "Trailer"),
  ]);
  await expect(trailerPage).toHaveURL("https://www.youtube.com/watch?v=ZEkwCGJ3o7M");
});

test("Undo after a swipe restores an item with its status", async ({ openPhone }) => {
  const phone = await openPhone({ path: FRIEREN_PATH });
  await pressButton(phone, "Add to watchlist");
  await pressButton(phone, "Back");
  await openTab(phone, "Watchlist");
  await pressButton(phone, /Plan to watch\. Change status$/);

  await dragElement(phone, getButton(phone, FRIEREN_ROW), { x: -200, y: 0 });
  await getText(phone, "Nothing saved yet").waitFor();
  await pressButton(phone, "Undo");

  await expect(getButton(phone, /^Frieren.*Watching\. Change status$/)).toBeVisible();
});

test("the watchlist opens after a relaunch without a network", async ({
  openPhone,
  jikanServer,
}) => {
  const phone = await openPhone();
  await pressButton(phone, "Add Frieren: Beyond Journey's End to watchlist");
  await pressButton(phone, "Add Fullmetal Alchemist: Brotherhood to watchlist");
  await pressButton(phone, "Add Steins;Gate to watchlist");
  await getButton(phone, "Remove Steins;Gate from watchlist").waitFor();

  // A browser cannot reload the app itself offline, so only the data and poster host is cut off.
  await phone.route(
    (url) => url.port === String(jikanServer.port),
    (route) => route.abort("internetdisconnected"),
  );
  await phone.addInitScript(() => Object.defineProperty(navigator, "onLine", { value: false }));
  await phone.goto("/watchlist");

  // Each row starts with the initials of its placeholder poster.
  await expect(getButton(phone, /Score/)).toHaveText([
    /^SSteins;Gate/,
    /^FAFullmetal/,
    /^FBFrieren/,
  ]);
});

test("a detail page loads without an error after two 429 responses", async ({
  openPhone,
  jikanServer,
}) => {
  jikanServer.setFault("rateLimitTwice");

  const phone = await openPhone({ path: FRIEREN_PATH });

  await expect(getText(phone, "Main · Tanezaki Atsumi")).toBeVisible();
  await expect(getButton(phone, "Retry")).toHaveCount(0);
  expect(jikanServer.requests.filter(({ path }) => path.endsWith("/full"))).toHaveLength(3);
});
