import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { processColor } from "react-native";

import keepAwakeModule from "@/node_modules/expo-keep-awake/src/ExpoKeepAwake";
import {
  CODE_URL,
  getQrCodeProps,
  getShownPayload,
  openAsGuest,
  openAsHost,
} from "@/test/app/parties/party-screens";
import { changeAppState } from "@/test/support/app-state";
import {
  buildGuest,
  buildPartyPayload,
  buildPartyTitle,
  buildRsvpPayload,
} from "@/test/support/builders";
import { pressButton } from "@/test/support/native-controls";

function getWakeLockCount() {
  return keepAwakeModule.activate.mock.calls.length - keepAwakeModule.deactivate.mock.calls.length;
}

/** Counts the `maximizeBrightness` calls whose restore function has not been called. */
function getBrightnessOverrideCount(phone) {
  const { results } = phone.services.maximizeBrightness.mock;
  return results.filter(({ value: restoreBrightness }) => restoreBrightness.mock.calls.length === 0)
    .length;
}

async function sendMessage(phone) {
  await pressButton("Send as a message");
  return phone.services.shareMessage.mock.lastCall[0];
}

describe("the party code", () => {
  test("holds the party in UTC, without posters or guests", async () => {
    const titles = [
      buildPartyTitle({
        imageUrl: "https://images.invalid/30.jpg",
        episodeRange: { first: 1, last: 3 },
      }),
    ];

    await openAsHost(CODE_URL, { titles, guests: [buildGuest()] });

    expect(getShownPayload()).toEqual(
      buildPartyPayload({ ti: [[30, "Neon Genesis Evangelion", 1, 3]] }),
    );
  });

  test("is a mirukai:// link", async () => {
    await openAsHost(CODE_URL);

    expect(getQrCodeProps().value).toMatch(/^mirukai:\/\/code\/[\w-]+$/);
  });

  test("is drawn black on white at error correction L with a quiet zone", async () => {
    await openAsHost(CODE_URL);

    const { color, backgroundColor, ecl, quietZone } = getQrCodeProps();

    expect([color, backgroundColor].map(processColor)).toEqual(
      ["black", "white"].map(processColor),
    );
    expect(ecl).toBe("L");
    expect(quietZone).toBeGreaterThan(0);
  });

  test("shows the party's name and a caption", async () => {
    await openAsHost(CODE_URL);

    expect(screen.getByText("Friday Mecha Night")).toBeOnTheScreen();
    expect(screen.getByText("In Mirukai, open Parties and tap Scan.")).toBeOnTheScreen();
  });

  test("carries and shows a cancellation", async () => {
    await openAsHost(CODE_URL, { isCancelled: true });

    expect(getShownPayload().x).toBe(1);
    expect(screen.getByText("Cancelled")).toBeOnTheScreen();
  });

  test("is sent with its titles", async () => {
    const phone = await openAsHost(CODE_URL);

    expect(await sendMessage(phone)).toContain("Watching: Neon Genesis Evangelion");
  });

  test("is sent as a cancellation when the party is cancelled", async () => {
    const phone = await openAsHost(CODE_URL, { isCancelled: true });

    expect(await sendMessage(phone)).toMatch(/^Cancelled: Friday Mecha Night/);
  });
});

describe("the reply code", () => {
  test.each([
    ["going", "Ben is going"],
    ["maybe", "Ben might come"],
    ["no", "Ben isn’t going"],
  ])("holds the reply %j under the heading %j", async (rsvp, expectedHeading) => {
    await openAsGuest(CODE_URL, { myRsvp: rsvp });

    expect(getShownPayload()).toEqual(buildRsvpPayload({ rsvp }));
    expect(screen.getByText(expectedHeading)).toBeOnTheScreen();
  });
});

describe.each([
  ["party", openAsHost, "You’re invited: Friday Mecha Night"],
  ["reply", openAsGuest, "Ben is going: Friday Mecha Night"],
])("the %s code screen", (_, openWithParty, expectedFirstLine) => {
  test("shares a readable summary and the link that it shows", async () => {
    const phone = await openWithParty(CODE_URL);

    const lines = (await sendMessage(phone)).split("\n");

    expect(lines.slice(0, 2)).toEqual([expectedFirstLine, "Fri, Mar 12 · 19:00 · Sam’s flat"]);
    expect(lines.at(-1)).toBe(getQrCodeProps().value);
  });

  test("says when the share sheet fails to open", async () => {
    const phone = await openWithParty(CODE_URL);
    phone.services.shareMessage.mockRejectedValueOnce(new Error("Injected shareMessage failure"));

    await pressButton("Send as a message");

    expect(screen.getByText("Couldn’t open the share sheet. Try again.")).toBeOnTheScreen();
  });

  test("holds the wake lock and full brightness", async () => {
    const phone = await openWithParty(CODE_URL);

    expect(getWakeLockCount()).toBe(1);
    expect(getBrightnessOverrideCount(phone)).toBe(1);
  });

  test.each([
    ["it closes", () => pressButton("Close")],
    ["another screen covers it", () => act(async () => router.push("/settings/privacy"))],
  ])("releases the wake lock and the brightness when %s", async (_, leaveScreen) => {
    const phone = await openWithParty(CODE_URL);

    await leaveScreen();

    expect(getWakeLockCount()).toBe(0);
    expect(getBrightnessOverrideCount(phone)).toBe(0);
  });

  test.each(["inactive", "background"])(
    "restores the brightness in the %s state",
    async (status) => {
      const phone = await openWithParty(CODE_URL);

      await changeAppState(status);

      expect(getBrightnessOverrideCount(phone)).toBe(0);
    },
  );

  test("returns to full brightness on foreground", async () => {
    const phone = await openWithParty(CODE_URL);
    await changeAppState("background");

    await changeAppState("active");

    expect(getBrightnessOverrideCount(phone)).toBe(1);
  });
});
