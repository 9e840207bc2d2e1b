import { expect } from "@playwright/test";

import { pointCameraAt } from "@/test/e2e/support/fake-camera";
import { test } from "@/test/e2e/support/fixtures";
import {
  addGuest,
  changeStartTime,
  createParty,
  joinByCamera,
  openNewPartyEditor,
  PARTY_NAME,
} from "@/test/e2e/support/party-actions";
import {
  fillField,
  getButton,
  getText,
  pressButton,
  setOffline,
} from "@/test/e2e/support/screen-actions";

test("a past time and no titles disable Save and show both errors", async ({ openPhone }) => {
  const host = await openPhone();
  await openNewPartyEditor(host);

  await fillField(host, "Date", "2020-01-03");

  await expect(getButton(host, "Save")).toBeDisabled();
  await expect(getText(host, "Pick a time in the future")).toBeVisible();
  await expect(getText(host, "Add at least one title")).toBeVisible();
});

test("a created party rejects a duplicate guest and is listed as upcoming", async ({
  openPhone,
}) => {
  const host = await openPhone();
  await createParty(host);

  await addGuest(host, "Ana");
  await getButton(host, /^Ana: Invited/).waitFor();
  await addGuest(host, "ana");

  await expect(getText(host, "Ana is already on the list")).toBeVisible();
  await pressButton(host, "Back");
  await expect(host.getByRole("radio", { name: "Hosting" })).toBeChecked();
  await expect(getButton(host, new RegExp(`^Tomorrow.*${PARTY_NAME}.*1 invited`))).toBeVisible();
});

for (const networkState of ["online", "offline"]) {
  test.describe(`while ${networkState}`, () => {
    let host;
    let guest;

    test.beforeEach(async ({ openPhone }) => {
      [host, guest] = await Promise.all([openPhone(), openPhone()]);
      await createParty(host);
      await setOffline(host, networkState === "offline");
      await setOffline(guest, networkState === "offline");
      await joinByCamera(guest, host, "Ben");
    });

    test("a guest who joins by QR has the party under Joined", async () => {
      await pressButton(guest, "Close");
      await pressButton(guest, "Back");

      await expect(guest.getByRole("radio", { name: "Joined" })).toBeChecked();
      await pressButton(guest, new RegExp(`^Tomorrow.*${PARTY_NAME}`));
      await expect(getText(guest, /7:00\sPM – 10:00\sPM/)).toBeVisible();
      await expect(getButton(guest, "Neon Genesis Evangelion")).toBeVisible();
      await expect(getButton(guest, "Cowboy Bebop")).toBeVisible();
    });

    test("a rescan shows the new time and keeps the reply", async () => {
      await changeStartTime(host, "20:30");
      await pressButton(host, "Show new code");

      await pressButton(guest, "Close");
      await pressButton(guest, "Rescan for updates");
      await pointCameraAt(guest, host);

      await expect(getText(guest, /7:00\sPM → 8:30\sPM/)).toBeVisible();
      await expect(getText(guest, /8:30\sPM – 11:30\sPM/)).toBeVisible();
      await expect(guest.getByRole("radio", { name: "Going", exact: true })).toBeChecked();
    });

    test("scanning a reply code lists the guest as going", async () => {
      await pressButton(host, "Scan replies");

      await pointCameraAt(host, guest);

      await pressButton(host, "Done");
      await expect(getButton(host, /^Ben: Going/)).toBeVisible();
    });
  });
}
