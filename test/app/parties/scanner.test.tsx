import { fireEventAsync, screen } from "@testing-library/react-native";

import {
  CODE_URL,
  enterText,
  getWriteStatements,
  openAsGuest,
  openAsHost,
  readStoredParties,
} from "@/test/app/parties/party-screens";
import { changeAppState } from "@/test/support/app-state";
import { buildList, buildPartyLink, buildRsvpLink } from "@/test/support/builders";
import {
  emitCameraFrames,
  queryCamera,
  scanCode,
  setCameraPermission,
} from "@/test/support/camera";
import { dismissSheet, finishSheetClosing, pressButton } from "@/test/support/native-controls";
import { openScreen } from "@/test/support/open-screen";

async function submitPastedText(text) {
  await pressButton("Paste a code");
  await enterText("Message or link", text);
  await pressButton("Open code");
}

function openWithPermission(state) {
  setCameraPermission(state);
  return openScreen("/scanner");
}

describe("the camera permission", () => {
  test("shows neither the camera nor the explainer during the system prompt", async () => {
    await openWithPermission("pending");

    expect(queryCamera()).not.toBeOnTheScreen();
    expect(screen.queryByText("Turn on the camera")).not.toBeOnTheScreen();
  });

  test("can be requested again after a denial that is not final", async () => {
    await openWithPermission("denied");
    setCameraPermission("granted");

    await pressButton("Allow camera");

    expect(queryCamera()).toBeOnTheScreen();
  });

  test("shows the explainer without a request button after a final denial", async () => {
    await openWithPermission("blocked");

    expect(screen.getByText("Turn on the camera")).toBeOnTheScreen();
    expect(screen.queryByText("Allow camera")).not.toBeOnTheScreen();
    expect(queryCamera()).not.toBeOnTheScreen();
  });

  test("links to Settings", async () => {
    const phone = await openWithPermission("blocked");

    await pressButton("Open Settings");

    expect(phone.services.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  test("is read again on foreground", async () => {
    await openWithPermission("blocked");
    await changeAppState("background");
    setCameraPermission("granted");

    await changeAppState("active");

    expect(queryCamera()).toBeOnTheScreen();
  });
});

describe("the camera", () => {
  test("turns the torch on", async () => {
    await openScreen("/scanner");

    await pressButton("Turn on the torch");

    expect(queryCamera()).toHaveProp("enableTorch", true);
  });

  test("turns the torch off", async () => {
    await openScreen("/scanner");
    await pressButton("Turn on the torch");

    await pressButton("Turn off the torch");

    expect(queryCamera()).toHaveProp("enableTorch", false);
  });

  test("stops in the background", async () => {
    await openScreen("/scanner");

    await changeAppState("background");

    expect(queryCamera()).not.toBeOnTheScreen();
  });

  test("stops under Join Preview", async () => {
    await openScreen("/scanner");

    await scanCode(buildPartyLink());

    expect(screen.getByText("Join")).toBeOnTheScreen();
    expect(queryCamera()).not.toBeOnTheScreen();
  });

  describe("after a mount error", () => {
    beforeEach(async () => {
      await openScreen("/scanner");
      await fireEventAsync(queryCamera(), "mountError", {
        nativeEvent: { message: "Camera in use" },
      });
    });

    test("shows the error", () => {
      expect(screen.getByText("The camera isn’t working")).toBeOnTheScreen();
    });

    test("Retry starts the camera", async () => {
      await pressButton("Retry");

      expect(queryCamera()).toBeOnTheScreen();
    });
  });

  test("reads `raw` when `data` is only a display value", async () => {
    await openScreen("/scanner");

    await emitCameraFrames([{ raw: buildPartyLink(), data: "mirukai" }]);

    expect(screen.getByText("Join")).toBeOnTheScreen();
  });
});

describe("the same code in five frames", () => {
  const frames = buildList(5, () => ({ data: buildPartyLink() }));

  test("gives one result", async () => {
    const phone = await openScreen("/scanner");

    await emitCameraFrames(frames);
    await pressButton("Close");

    expect(screen).toHavePathname("/scanner");
    expect(phone.services.playHaptic).toHaveBeenCalledTimes(1);
  });

  test("is scanned again after going back", async () => {
    await openScreen("/scanner");
    await emitCameraFrames(frames);
    await pressButton("Close");

    await emitCameraFrames(frames);

    expect(screen.getByText("Join")).toBeOnTheScreen();
  });
});

describe("a code that changes nothing", () => {
  test.each([
    ["a web address", "This isn’t a party code", "https://example.invalid/menu"],
    ["version 2", "This code needs a newer version of Mirukai", buildPartyLink({ v: 2 })],
    ["an equal revision", "Already up to date", buildPartyLink({ rev: 2 })],
    ["a lower revision", "Already up to date", buildPartyLink({ rev: 1 })],
  ])("with %s shows %j over the running camera", async (_, expectedMessage, text) => {
    const phone = await openAsGuest("/scanner", { revision: 2 });

    await scanCode(text);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(queryCamera()).toBeOnTheScreen();
    expect(getWriteStatements(phone)).toEqual([]);
  });

  test("tells a host that the party is theirs, even at a higher revision", async () => {
    const phone = await openAsHost("/scanner");

    await scanCode(buildPartyLink({ rev: 2 }));

    expect(screen.getByText("You’re hosting this party")).toBeOnTheScreen();
    expect(getWriteStatements(phone)).toEqual([]);
  });

  test("does not block the next code", async () => {
    await openScreen("/scanner");
    await scanCode("not a code");

    await scanCode(buildPartyLink());

    expect(screen.getByText("Join")).toBeOnTheScreen();
  });
});

describe("Paste a code", () => {
  test.each(["granted", "blocked"])(
    "opens Join Preview from a whole message with the camera %s",
    async (state) => {
      await openWithPermission(state);

      await submitPastedText(`See you! ${buildPartyLink()} 🎉`);
      await finishSheetClosing();

      expect(screen.getByText("Friday Mecha Night")).toBeOnTheScreen();
      expect(screen.getByText("Join")).toBeOnTheScreen();
    },
  );

  test("records the reply in a message that a guest sent", async () => {
    const guestPhone = await openAsGuest(CODE_URL, { myRsvp: "maybe" });
    await pressButton("Send as a message");
    const [message] = guestPhone.services.shareMessage.mock.lastCall;
    await screen.unmountAsync();
    const phone = await openAsHost("/scanner");

    await submitPastedText(message);
    await finishSheetClosing();

    expect(await readStoredParties(phone)).toMatchObject([
      { guests: [{ name: "Ben", rsvp: "maybe" }] },
    ]);
  });

  test.each([
    [/This isn’t a party code/, "See you!"],
    [/This holds more than one code/, `${buildPartyLink()} ${buildRsvpLink()}`],
    [/This text is too long/, `${buildPartyLink()} `.padEnd(10_001, "a")],
  ])("shows %s and keeps the text", async (expectedError, text) => {
    await openScreen("/scanner");

    await submitPastedText(text);

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(screen.getByLabelText("Message or link")).toHaveDisplayValue(text);
  });

  test("returns to the camera when its sheet is dismissed", async () => {
    await openScreen("/scanner");
    await pressButton("Paste a code");

    await dismissSheet();

    expect(queryCamera()).toBeOnTheScreen();
  });
});
