import { loadSampleData, selectSpeechResult } from "@/test/e2e/support/dev-controls";
import { test } from "@/test/e2e/support/fixtures";
import {
  fillSearchField,
  openTab,
  pressButton,
  setOffline,
} from "@/test/e2e/support/screen-actions";
import { captureScreen, scrollScreen } from "@/test/screenshots/capture-screen";

test("Discover", async ({ openPhone }) => {
  const phone = await openPhone();
  await captureScreen(phone, "discover", "Steins;Gate");
  await pressButton(phone, "See all: Top");
  await captureScreen(phone, "discover-grid", "Steins;Gate");
  await pressButton(phone, "Back");
  await setOffline(phone, true);
  await captureScreen(phone, "discover-offline", "Showing what was saved");
  await pressButton(phone, /^#1 Trending/);
  await captureScreen(phone, "detail-offline", "Showing what’s on this phone");
});

test("loading, error and empty states", async ({ openPhone, jikanServer }) => {
  jikanServer.setFault("delay");
  const phone = await openPhone();
  await captureScreen(phone, "discover-loading", "This Season");
  await phone.goto("/anime/52991");
  await phone.getByRole("progressbar").waitFor();
  await captureScreen(phone, "detail-loading");
  jikanServer.setFault("serverError");
  await phone.reload();
  await captureScreen(phone, "detail-error", "Couldn’t load");
  await phone.goto("/");
  await captureScreen(phone, "discover-error", "isn’t answering");
  jikanServer.setFault("emptyLists");
  await phone.reload();
  await captureScreen(phone, "discover-empty", "Nothing here yet");
  await phone.goto("/anime/123");
  await captureScreen(phone, "detail-not-found", "Anime not found");
});

test("Search", async ({ openPhone, jikanServer }) => {
  const phone = await openPhone({ path: "/search" });
  await captureScreen(phone, "search-prompt", "Find your next show");
  await fillSearchField(phone, "the");
  await captureScreen(phone, "search-results", "The Apothecary Diaries");
  await fillSearchField(phone, "zzqqxx");
  await captureScreen(phone, "search-no-results", "No anime found");
  jikanServer.setFault("delay");
  await fillSearchField(phone, "frieren");
  await captureScreen(phone, "search-loading");
  jikanServer.setFault("serverError");
  await fillSearchField(phone, "dungeon");
  await captureScreen(phone, "search-error", "Couldn’t load");
  await setOffline(phone, true);
  await captureScreen(phone, "search-offline", "You’re offline");
});

test("voice search", async ({ openPhone }) => {
  const phone = await openPhone();
  await openTab(phone, "Search");
  await pressButton(phone, "Search by voice");
  await captureScreen(phone, "voice-listening", "cowboy");
  await pressButton(phone, "Clear text");
  await selectSpeechResult(phone, "silence");
  await pressButton(phone, "Search by voice");
  await captureScreen(phone, "voice-silence", "Didn’t hear anything");
  await selectSpeechResult(phone, "denied");
  await pressButton(phone, "Search by voice");
  await captureScreen(phone, "voice-denied", "Turn on the microphone");
});

test("Anime Detail", async ({ openPhone }) => {
  const phone = await openPhone();
  await loadSampleData(phone);
  await phone.goto("/anime/5114");
  await captureScreen(phone, "detail", "Elric Edward");
  await pressButton(phone, "Read more");
  await scrollScreen(phone, 560);
  await captureScreen(phone, "detail-scrolled", "Show less");
  await phone.goto("/anime/30");
  await pressButton(phone, "Add to party…");
  await captureScreen(phone, "detail-add-to-party", "Already in this party");
  await phone.goto("/anime/900001");
  await captureScreen(phone, "detail-missing-facts", "No characters are listed");
  await phone.goto("/anime/900002");
  await captureScreen(phone, "detail-long-title", "Add to watchlist");
  await phone.goto("/anime/21/cast");
  await captureScreen(phone, "detail-cast", "Luffy");
});
