import { test } from "@/test/e2e/support/fixtures";
import { addTypedTitles } from "@/test/e2e/support/party-actions";
import { getButton, pressButton } from "@/test/e2e/support/screen-actions";
import { captureScreen, scrollScreen } from "@/test/screenshots/capture-screen";
import { buildList } from "@/test/support/builders";

test("failures of one section or page", async ({ openPhone, jikanServer }) => {
  jikanServer.setFault("serverError", { pathPattern: /characters|episodes|page=2/ });
  const phone = await openPhone({ path: "/anime/52991" });
  await pressButton(phone, "Add to party…");
  await captureScreen(phone, "rare-no-party-to-add-to", "You aren’t hosting");
  await phone.reload();
  await getButton(phone, "Retry").nth(1).scrollIntoViewIfNeeded();
  await captureScreen(phone, "rare-section-errors", "Couldn’t load");
  await phone.goto("/lists/top");
  await getButton(phone, /^Steins;Gate/).waitFor();
  await scrollScreen(phone, 5000);
  await getButton(phone, "Retry").scrollIntoViewIfNeeded();
  await captureScreen(phone, "rare-later-page-error", "Couldn’t load");
  await phone.goto("/party/deleted");
  await captureScreen(phone, "rare-party-not-found", "Party not found");
});

test("a full title list and unsaved changes", async ({ openPhone }) => {
  const phone = await openPhone({ path: "/party-editor" });
  await addTypedTitles(
    phone,
    buildList(10, (number) => `Short film ${number}`),
  );
  await pressButton(phone, "Add titles");
  await captureScreen(phone, "rare-picker-full", "the most a party holds");
  await pressButton(phone, "Done");
  await pressButton(phone, "Close");
  await captureScreen(phone, "rare-discard", "Discard your changes?");
});

test("a render error", async ({ openPhone }) => {
  const phone = await openPhone({ path: "/parties" });
  await getButton(phone, "Scan a code").waitFor();
  // The editor formats a date while it renders.
  await phone.evaluate(() => delete Intl.DateTimeFormat);
  await pressButton(phone, "New party");
  await captureScreen(phone, "rare-render-error", "Something went wrong");
});
