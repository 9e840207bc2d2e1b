import { addDays } from "date-fns/addDays";

import { encodePayload } from "@/model/qr-codec";
import { test } from "@/test/e2e/support/fixtures";
import { submitJoinForm } from "@/test/e2e/support/party-actions";
import { fillField, pressButton, selectMenuItem } from "@/test/e2e/support/screen-actions";
import { captureScreen } from "@/test/screenshots/capture-screen";
import { buildPartyPayload } from "@/test/support/builders";

const START_DATE = addDays(new Date(), 1).toISOString().slice(0, 10);

function buildLinkPath(overrides) {
  const payload = buildPartyPayload({
    n: "Mecha Night",
    s: `${START_DATE}T23:00:00Z`,
    a: "12 Alder Street, ring the top bell",
    ti: [
      [30, "Neon Genesis Evangelion", 1, 3],
      [1, "Cowboy Bebop", 5, 5],
      [52588, "Kaiju No. 8", 1, 2],
    ],
    ...overrides,
  });
  return `/code/${encodePayload(payload)}`;
}

test("joining, updating and leaving", async ({ openPhone }) => {
  const phone = await openPhone({ path: buildLinkPath() });
  await fillField(phone, "Your name", "Ben");
  await phone.locator("img[src*='52588']").waitFor();
  await captureScreen(phone, "join", "You’re invited");
  await submitJoinForm(phone, "Ben");
  await captureScreen(phone, "guest-code", "Ben is going");
  await phone.goto(buildLinkPath());
  await captureScreen(phone, "link-up-to-date", "Already up to date");
  await phone.goto(buildLinkPath({ rev: 2, s: `${START_DATE}T22:00:00Z`, l: "Hana’s kitchen" }));
  await captureScreen(phone, "link-update", "The time changed");
  await pressButton(phone, "Update");
  await captureScreen(phone, "guest-changes", "Show my reply");
  await pressButton(phone, "Dismiss");
  await captureScreen(phone, "guest", "Last updated");
  await selectMenuItem(phone, "More actions", "Leave party");
  await pressButton(phone, "Get a “not going” code");
  await captureScreen(phone, "guest-leaving", "Ben isn’t going");
  await phone.goto(buildLinkPath({ rev: 3, x: 1 }));
  await pressButton(phone, "Update");
  await pressButton(phone, "Dismiss");
  await captureScreen(phone, "guest-cancelled", "The host called it off");
});

test("without a camera or a data source", async ({ openPhone, jikanServer }) => {
  jikanServer.setFault("serverError");
  const phone = await openPhone({ path: "/scanner", allowsCamera: false });
  await captureScreen(phone, "scanner-denied", "Turn on the camera");
  await phone.goto(buildLinkPath());
  await pressButton(phone, "Join");
  await captureScreen(phone, "join-placeholders", "Enter a name");
  await phone.goto(
    buildLinkPath({
      x: 1,
      ti: [
        [199, "Spirited Away"],
        [null, "Home movies"],
      ],
    }),
  );
  await captureScreen(phone, "join-cancelled", "It can’t be joined");
  await phone.goto("/code/invalid");
  await captureScreen(phone, "link-invalid", "This isn’t a party code");
});
