import { loadSampleData } from "@/test/e2e/support/dev-controls";
import { test } from "@/test/e2e/support/fixtures";
import {
  dragElement,
  fillField,
  fillSearchField,
  getButton,
  pressButton,
  selectSegment,
} from "@/test/e2e/support/screen-actions";
import { captureScreen } from "@/test/screenshots/capture-screen";

test("Watchlist", async ({ openPhone }) => {
  const phone = await openPhone({ path: "/watchlist" });
  await captureScreen(phone, "watchlist-empty", "Nothing saved yet");
  await loadSampleData(phone);
  await captureScreen(phone, "watchlist", "12 of 28 episodes");
  await dragElement(phone, getButton(phone, /^Dan Da Dan Score/), { x: -160, y: 0 });
  await captureScreen(phone, "watchlist-undo", "Removed Dan Da Dan");
  await pressButton(phone, /^Set episodes watched of Frieren/);
  await fillField(phone, "Episodes watched", "40");
  await pressButton(phone, "Save");
  await captureScreen(phone, "watchlist-episode-count", "from 0 to 28");
  await pressButton(phone, "Cancel");
  await selectSegment(phone, "Watched");
  await fillSearchField(phone, "frieren");
  await pressButton(phone, "Sort watchlist");
  await captureScreen(phone, "watchlist-no-matches", "Date added");
});

test("Watchlist with incomplete records", async ({ openPhone, jikanServer }) => {
  const phone = await openPhone({ path: "/search" });
  await fillSearchField(phone, "edge case");
  await getButton(phone, /to watchlist$/)
    .first()
    .click();
  await getButton(phone, /from watchlist$/).waitFor();
  await captureScreen(phone, "search-incomplete-records");
  await pressButton(phone, /to watchlist$/);
  jikanServer.setFault("notFound");
  await getButton(phone, /from watchlist$/)
    .nth(1)
    .waitFor();
  await phone.goto("/anime/900001");
  await captureScreen(phone, "detail-unavailable", "no longer lists");
  await phone.goto("/watchlist");
  await captureScreen(phone, "watchlist-incomplete-records", "Unavailable");
});

test("Settings", async ({ openPhone }) => {
  const phone = await openPhone();
  await getButton(phone, "See all: Top").waitFor();
  await pressButton(phone, "Settings");
  await captureScreen(phone, "settings", "Version 1.0.0");
  await pressButton(phone, "Erase all data");
  await captureScreen(phone, "settings-erase", "Erase everything");
  await phone.goto("/settings/data-source");
  await fillField(phone, "Server address", "http://jikan.example/v4");
  await pressButton(phone, "Save");
  await captureScreen(phone, "settings-data-source", "must start with https");
  await phone.goto("/settings/privacy");
  await captureScreen(phone, "settings-privacy", "Your data stays on your phone");
  await phone.goto("/unknown");
  await captureScreen(phone, "system-not-found", "Nothing here");

  // A second tab cannot open the database while the first one holds it.
  const secondTab = await phone.context().newPage();
  await secondTab.goto("/");
  await captureScreen(secondTab, "system-startup-error", "Couldn’t open your data");
});
