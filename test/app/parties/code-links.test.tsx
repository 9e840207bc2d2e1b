import { screen } from "@testing-library/react-native";

import {
  enterText,
  getGuestRows,
  getShownPayload,
  getWriteStatements,
  openAsGuest,
  openAsHost,
  PARTY_URL,
  pressButtonTwice,
  readStoredParties,
} from "@/test/app/parties/party-screens";
import {
  buildHostedParty,
  buildJoinedParty,
  buildPartyLink,
  buildRsvpLink,
  buildScannedGuest,
  buildUuid,
  OTHER_DEVICE_ID,
  PARTY_ID,
} from "@/test/support/builders";
import { scanCode } from "@/test/support/camera";
import { getSelectedSegment, pressButton, selectSegment } from "@/test/support/native-controls";
import { openScreen, relaunchApp } from "@/test/support/open-screen";
import { renderApp } from "@/test/support/render-app";
import { createTestPhone } from "@/test/support/test-phone";
import { failNextWrite, SAVE_FAILED_MESSAGE } from "@/test/support/write-failure";

async function submitJoinForm(name) {
  await enterText("Your name", name);
  await pressButton("Join");
}

describe("a link at a cold start", () => {
  test.each([
    ["a new party", "Join", buildPartyLink(), []],
    ["a party update", "Update", buildPartyLink({ rev: 2, l: "Ana’s flat" }), [buildJoinedParty()]],
    ["a reply", "Record", buildRsvpLink(), [buildHostedParty()]],
    [
      "a conflicting name",
      "Is this the same Ben?",
      buildRsvpLink({ deviceId: OTHER_DEVICE_ID }),
      [buildHostedParty({ guests: [buildScannedGuest()] })],
    ],
    [
      "a recorded reply",
      "Already recorded",
      buildRsvpLink(),
      [buildHostedParty({ guests: [buildScannedGuest()] })],
    ],
    ["a hosted party", "You’re hosting this party", buildPartyLink(), [buildHostedParty()]],
    ["a stored revision", "Already up to date", buildPartyLink(), [buildJoinedParty()]],
    [
      "an unknown party's reply",
      "This reply is for a party you aren’t hosting",
      buildRsvpLink(),
      [],
    ],
    ["a truncated code", "This isn’t a party code", buildPartyLink().slice(0, 80), []],
  ])("with %s shows %j and writes nothing", async (_, expectedText, link, parties) => {
    const phone = await openScreen(link, { parties });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(getWriteStatements(phone)).toEqual([]);
  });

  test("closes to the tabs", async () => {
    await openScreen(buildPartyLink());

    await pressButton("Close");

    expect(screen).toHavePathname("/");
  });

  test("offers to open a party that needs no change", async () => {
    await openAsGuest(buildPartyLink());

    await pressButton("Open party");

    expect(screen).toHavePathname(PARTY_URL);
  });
});

describe("an update link", () => {
  const link = buildPartyLink({ rev: 2, l: "Ana’s flat" });

  test("shows the old and the new value before Update", async () => {
    await openAsGuest(link);

    expect(screen.getByText("Sam’s flat → Ana’s flat")).toBeOnTheScreen();
  });

  describe("after a failed write", () => {
    let phone;

    beforeEach(async () => {
      phone = await openAsGuest(link);
      failNextWrite(phone, "parties");
      await pressButton("Update");
    });

    test("shows the error", () => {
      expect(screen.getByText(SAVE_FAILED_MESSAGE)).toBeOnTheScreen();
    });

    test("a retry updates the party", async () => {
      await pressButton("Update");

      expect(screen).toHavePathname(PARTY_URL);
      expect(await readStoredParties(phone)).toMatchObject([
        { locationLabel: "Ana’s flat", revision: 2 },
      ]);
    });
  });
});

describe("a reply link", () => {
  test("opens the guest list with the reply on Record", async () => {
    await openAsHost(buildRsvpLink());

    await pressButton("Record");

    expect(getGuestRows()).toEqual(["Ben: Going"]);
  });

  test.each([
    ["Same person", ["Ben: Not going"]],
    ["Add as Ben 2", ["Ben: Going", "Ben 2: Not going"]],
  ])("resolves a name conflict with %j", async (buttonName, expectedRows) => {
    const link = buildRsvpLink({ rsvp: "no", deviceId: OTHER_DEVICE_ID });
    await openAsHost(link, { guests: [buildScannedGuest()] });

    await pressButton(buttonName);

    expect(getGuestRows()).toEqual(expectedRows);
  });

  describe("after a failed write", () => {
    beforeEach(async () => {
      const phone = await openAsHost(buildRsvpLink());
      failNextWrite(phone, "guests");
      await pressButton("Record");
    });

    test("shows the error", () => {
      expect(screen.getByText(SAVE_FAILED_MESSAGE)).toBeOnTheScreen();
    });

    test("a retry records the reply", async () => {
      await pressButton("Record");

      expect(getGuestRows()).toEqual(["Ben: Going"]);
    });
  });
});

describe("Join Preview", () => {
  test("shows the name, local time, location and episodes", async () => {
    await openScreen(buildPartyLink({ ti: [[30, "Neon Genesis Evangelion", 1, 3]] }));

    expect(screen.getByText("Friday Mecha Night")).toBeOnTheScreen();
    expect(screen.getByText("Friday, March 12")).toBeOnTheScreen();
    expect(screen.getByText("19:00 – 22:00 · 3 h")).toBeOnTheScreen();
    expect(screen.getByText("Sam’s flat")).toBeOnTheScreen();
    expect(screen.getByText("Neon Genesis Evangelion · Episodes 1–3")).toBeOnTheScreen();
  });

  test.each([
    ["This party is cancelled", { x: 1 }],
    ["This party has ended", { s: "2027-03-06T00:00:00Z" }],
  ])("is read-only with the reason %j", async (expectedReason, overrides) => {
    await openScreen(buildPartyLink(overrides));

    expect(screen.getByText(expectedReason)).toBeOnTheScreen();
    expect(screen.queryByText("Join")).not.toBeOnTheScreen();
  });

  test.each([
    ["Enter a name", " "],
    ["Use 40 characters or fewer", "a".repeat(41)],
  ])("refuses a name with %j", async (expectedError, name) => {
    const phone = await openScreen(buildPartyLink());

    await submitJoinForm(name);

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(getWriteStatements(phone)).toEqual([]);
  });

  test("shows the chosen reply's code without waiting for the network", async () => {
    const phone = await createTestPhone();
    phone.services.fetch.mockReturnValue(new Promise(() => undefined));
    await renderApp(phone, buildPartyLink());
    await selectSegment("Maybe");

    await submitJoinForm(" Ben ");

    expect(getShownPayload()).toMatchObject({ partyId: PARTY_ID, name: "Ben", rsvp: "maybe" });
  });

  test("prefills the guest's name for the next party", async () => {
    const phone = await openScreen(buildPartyLink());
    await submitJoinForm("Ben");

    await relaunchApp(phone, buildPartyLink({ id: buildUuid(9) }));

    expect(screen.getByLabelText("Your name")).toHaveDisplayValue("Ben");
  });

  describe("after a failed write", () => {
    let phone;

    beforeEach(async () => {
      phone = await openScreen(buildPartyLink());
      await selectSegment("Maybe");
      failNextWrite(phone, "parties");
      await submitJoinForm("Ben");
    });

    test("shows the error", () => {
      expect(screen.getByText(SAVE_FAILED_MESSAGE)).toBeOnTheScreen();
    });

    test("a retry joins with the same name and reply", async () => {
      await pressButton("Join");

      expect(await readStoredParties(phone)).toMatchObject([{ myName: "Ben", myRsvp: "maybe" }]);
    });
  });
});

async function openPreviewByScan() {
  await openScreen("/parties");
  await pressButton("Scan");
  await scanCode(buildPartyLink());
}

describe.each([
  ["a link", () => openScreen(buildPartyLink())],
  ["a scan", openPreviewByScan],
])("after joining from %s", (_, openPreview) => {
  test("the reply code closes to the party, also after a double tap", async () => {
    await openPreview();
    await enterText("Your name", "Ben");
    await pressButtonTwice("Join");

    await pressButton("Close");

    expect(screen).toHavePathname(PARTY_URL);
  });

  test("the party goes back to the Joined list", async () => {
    await openPreview();
    await submitJoinForm("Ben");
    await pressButton("Close");

    await pressButton("Back");

    expect(screen).toHavePathname("/parties");
    expect(getSelectedSegment()).toBe("Joined");
    expect(screen.getByText("Friday Mecha Night")).toBeOnTheScreen();
  });
});
