import { encodePayload, encodeQrText } from "@/model/qr-codec";
import { loadSampleData } from "@/test/e2e/support/dev-controls";
import { test } from "@/test/e2e/support/fixtures";
import {
  addGuest,
  addTypedTitles,
  changeStartTime,
  pasteCode,
} from "@/test/e2e/support/party-actions";
import {
  fillField,
  fillSearchField,
  pressButton,
  selectMenuItem,
  selectSegment,
  setOffline,
} from "@/test/e2e/support/screen-actions";
import { captureScreen, scrollScreen } from "@/test/screenshots/capture-screen";
import { buildList, buildRsvpPayload, buildUuid } from "@/test/support/builders";

async function openSampleParty(openPhone) {
  const phone = await openPhone({ path: "/parties" });
  await loadSampleData(phone);
  await pressButton(phone, /Mecha Night/);
  return phone;
}

test("Parties", async ({ openPhone }) => {
  const phone = await openPhone({ path: "/parties" });
  await captureScreen(phone, "parties-empty", "No parties yet");
  await loadSampleData(phone);
  await captureScreen(phone, "parties", "Mecha Night");
  await scrollScreen(phone, 2000);
  await captureScreen(phone, "parties-past", "Frieren Club");
  await pressButton(phone, /Frieren Club/);
  await captureScreen(phone, "host-past", "Ended");
  await pressButton(phone, "Back");
  await pressButton(phone, /Viking Marathon/);
  await captureScreen(phone, "host-cancelled", "This party is cancelled");
  await pressButton(phone, "Back");
  await selectSegment(phone, "Joined");
  await captureScreen(phone, "parties-joined", "Dungeon Dinner");
});

test("Party Detail", async ({ openPhone }) => {
  const phone = await openSampleParty(openPhone);
  await captureScreen(phone, "host", "Show QR");
  await pressButton(phone, "Show QR");
  await captureScreen(phone, "host-code", "You’re invited");
  await pressButton(phone, "Close");
  await changeStartTime(phone, "20:00");
  await captureScreen(phone, "host-share-prompt", "Tell your guests");
  await addGuest(phone, "ana");
  await scrollScreen(phone, 2000);
  await captureScreen(phone, "host-guests", "Ana is already on the list");
  await selectMenuItem(phone, /^Zoë/, "Rename");
  await captureScreen(phone, "host-rename-guest", "Rename guest");
  await pressButton(phone, "Cancel");
  await selectMenuItem(phone, "More actions", "Delete");
  await captureScreen(phone, "host-delete", "Cancel it instead");
});

test("Party Editor", async ({ openPhone }) => {
  const phone = await openSampleParty(openPhone);
  await pressButton(phone, "Edit");
  await captureScreen(phone, "editor", "Edit party");
  await pressButton(phone, /^Neon Genesis Evangelion/);
  await captureScreen(phone, "editor-episodes", "Which episodes?");
  await pressButton(phone, "Done");
  await pressButton(phone, "Add titles");
  await captureScreen(phone, "editor-picker", "From your watchlist");
  await fillSearchField(phone, "frieren");
  await captureScreen(phone, "editor-picker-search", "Season 2");
});

test("Party Editor errors", async ({ openPhone }) => {
  const phone = await openPhone({ path: "/party-editor" });
  await captureScreen(phone, "editor-blank", "New party");
  await fillField(phone, "Date", "2020-01-03");
  await captureScreen(phone, "editor-errors", "Pick a time in the future");
  await setOffline(phone, true);
  await pressButton(phone, /^Add titles/);
  await captureScreen(phone, "editor-picker-empty", "What are you watching?");
  await fillSearchField(phone, "Home movies");
  await captureScreen(phone, "editor-picker-offline", "You’re offline");
  await pressButton(phone, "Done");
  await addTypedTitles(
    phone,
    buildList(3, (number) => `${number} ${"長い題名".repeat(24)}`),
  );
  await captureScreen(phone, "editor-size-warning", "Long titles are shortened");
  await fillField(phone, "Place", "場".repeat(80));
  await fillField(phone, "Address note (optional)", "住".repeat(200));
  await captureScreen(phone, "editor-size-error", "Too much text");
});

test("Scanner", async ({ openPhone }) => {
  const phone = await openSampleParty(openPhone);
  await pressButton(phone, "Scan replies");
  await captureScreen(phone, "scanner", "Point at each guest");
  await pasteCode(phone, encodeQrText(buildRsvpPayload({ name: "Zoë", rsvp: "maybe" })));
  const noorCode = encodeQrText(buildRsvpPayload({ name: "Noor", deviceId: buildUuid(7) }));
  await pasteCode(phone, noorCode);
  await captureScreen(phone, "scanner-replies", "2 replies scanned");
  await pasteCode(phone, noorCode);
  await captureScreen(phone, "scanner-notice", "Already recorded");
  await pasteCode(phone, "See you on Friday!");
  await captureScreen(phone, "scanner-paste", "This isn’t a party code");

  await phone.goto(
    `/code/${encodePayload(buildRsvpPayload({ name: "Theo", deviceId: buildUuid(8) }))}`,
  );
  await captureScreen(phone, "link-reply", "Record");
  await phone.goto(
    `/code/${encodePayload(buildRsvpPayload({ name: "Noor", deviceId: buildUuid(9) }))}`,
  );
  await captureScreen(phone, "link-name-conflict", "Add as Noor 2");
});
