import { expect } from "@playwright/test";

import { pointCameraAt } from "@/test/e2e/support/fake-camera";
import { test } from "@/test/e2e/support/fixtures";
import {
  addGuest,
  addTypedTitles,
  copySharedMessage,
  createParty,
  fillPartyEditor,
  getLinkPath,
  joinByCamera,
  openNewPartyEditor,
  PARTY_NAME,
  pasteCode,
  saveParty,
  submitJoinForm,
} from "@/test/e2e/support/party-actions";
import {
  dragElement,
  getButton,
  getText,
  pressButton,
  selectMenuItem,
  setOffline,
} from "@/test/e2e/support/screen-actions";

test("both phones keep their data after a reload", async ({ openPhone }) => {
  const [host, guest] = await Promise.all([openPhone(), openPhone()]);
  await createParty(host);
  await addGuest(host, "Ana");
  await joinByCamera(guest, host, "Ben");

  await Promise.all([host.reload(), guest.reload()]);

  await expect(getButton(host, /^Ana: Invited/)).toBeVisible();
  await expect(guest.getByRole("heading", { name: "Ben is going" })).toBeVisible();
});

test("a guest without a camera joins and replies by message", async ({ openPhone }) => {
  const host = await openPhone();
  const guest = await openPhone({ path: "/scanner", allowsCamera: false });
  await createParty(host);
  await pressButton(host, "Show QR");

  await pasteCode(guest, `See you! ${await copySharedMessage(host)} 🎉`);
  await submitJoinForm(guest, "Ben", "Maybe");
  await host.goto(getLinkPath(await copySharedMessage(guest)));
  await pressButton(host, "Record");

  await expect(getButton(host, /^Ben: Maybe/)).toBeVisible();
});

test("a link opened from a cold start has a way back", async ({ openPhone }) => {
  const host = await openPhone();
  await createParty(host);
  await pressButton(host, "Show QR");
  const guest = await openPhone({ path: getLinkPath(await copySharedMessage(host)) });
  await guest.getByRole("heading", { name: PARTY_NAME }).waitFor();

  await pressButton(guest, "Close");

  await expect(guest.getByRole("heading", { name: "Discover" })).toBeVisible();
});

test("a cancellation reaches the guest, who can no longer reply", async ({ openPhone }) => {
  const [host, guest] = await Promise.all([openPhone(), openPhone()]);
  await createParty(host);
  await joinByCamera(guest, host, "Ben");
  await pressButton(guest, "Close");

  await selectMenuItem(host, "More actions", "Cancel party");
  await pressButton(host, "Cancel party");
  await pressButton(host, "Show new code");
  await pressButton(guest, "Rescan for updates");
  await pointCameraAt(guest, host);

  await expect(getText(guest, "The host cancelled the party")).toBeVisible();
  await expect(getButton(guest, "Show my reply")).toBeHidden();
});

test("two taps plan the next party with the same guests", async ({ openPhone }) => {
  const host = await openPhone();
  await createParty(host);
  await addGuest(host, "Ana");
  await selectMenuItem(host, /^Ana: Invited/, "Going");

  await pressButton(host, "Plan the next one");
  await saveParty(host);

  await expect(getText(host, "In 8 days")).toBeVisible();
  await expect(getButton(host, /^Ana: Invited/)).toBeVisible();
});

test("dragging a title changes the saved order", async ({ openPhone }) => {
  const host = await openPhone();
  await openNewPartyEditor(host);
  await fillPartyEditor(host);

  await getButton(host, "Reorder Cowboy Bebop").hover();
  await dragElement(host, getButton(host, "Reorder Cowboy Bebop"), { x: 0, y: -90 });
  await saveParty(host);

  await expect(getButton(host, /Bebop|Evangelion/)).toContainText([
    "Cowboy Bebop",
    "Neon Genesis Evangelion",
  ]);
});

test("a camera reads the largest code, made offline from typed titles", async ({ openPhone }) => {
  const [host, guest] = await Promise.all([openPhone(), openPhone()]);
  await setOffline(host, true);
  await openNewPartyEditor(host);
  await fillPartyEditor(host, []);
  await addTypedTitles(
    host,
    Array.from({ length: 10 }, (_, index) => `${index} ${"長".repeat(98)}`),
  );
  await saveParty(host);

  await joinByCamera(guest, host, "Ben");

  await pressButton(guest, "Close");
  await expect(getText(guest, /^\d 長+…$/)).toHaveCount(10);
});
