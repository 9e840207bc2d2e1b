import { screen, waitFor } from "@testing-library/react-native";

import {
  confirmPartyAction,
  enterText,
  getLastDialog,
  getShownPayload,
  getWriteStatements,
  openAsGuest,
  PARTY_URL,
  readStoredParties,
} from "@/test/app/parties/party-screens";
import {
  buildPartyLink,
  buildPartyTitle,
  buildRsvpPayload,
  DEVICE_ID,
  NOW,
  PAST_START,
} from "@/test/support/builders";
import { scanCode } from "@/test/support/camera";
import {
  finishSheetClosing,
  getSelectedSegment,
  pressButton,
  selectMenuItem,
  selectSegment,
} from "@/test/support/native-controls";
import { failNextWrite, SAVE_FAILED_MESSAGE } from "@/test/support/write-failure";

async function rescanParty(payloadOverrides) {
  await pressButton("Rescan for updates");
  await scanCode(buildPartyLink({ rev: 2, ...payloadOverrides }));
}

async function submitNewName(name) {
  await pressButton("Change my name");
  await enterText("Your name", name);
  await pressButton("Save");
}

describe("the detail", () => {
  test("shows the episodes and none of the host's controls", async () => {
    await openAsGuest(PARTY_URL, {
      titles: [buildPartyTitle({ episodeRange: { first: 1, last: 3 } })],
    });

    expect(screen.getByText("Episodes 1–3")).toBeOnTheScreen();
    expect(screen.queryByText("Guests")).not.toBeOnTheScreen();
    expect(screen.queryByLabelText("Edit")).not.toBeOnTheScreen();
  });

  test("says when the copy was last updated", async () => {
    await openAsGuest(PARTY_URL, { updatedAt: "2027-03-07T17:00:00.000Z" });

    expect(screen.getByText("Last updated 3 days ago")).toBeOnTheScreen();
  });

  test("opens the reply code", async () => {
    await openAsGuest(PARTY_URL);

    await pressButton("Show my reply");

    expect(getShownPayload()).toEqual(buildRsvpPayload());
  });

  test.each([
    ["This party is cancelled", { isCancelled: true }],
    ["Ended", { startsAt: PAST_START }],
  ])("accepts no reply when it shows %j", async (expectedText, overrides) => {
    await openAsGuest(PARTY_URL, overrides);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryByText("Show my reply")).not.toBeOnTheScreen();
  });
});

describe("a rescan", () => {
  test.each([
    ["The time changed", "19:00 → 20:00", { s: "2027-03-13T01:00:00Z" }],
    [
      "The time changed",
      "Fri, Mar 12 · 19:00 → Sat, Mar 13 · 19:00",
      { s: "2027-03-14T00:00:00Z" },
    ],
    ["The titles changed", "Neon Genesis Evangelion → Home video", { ti: [[null, "Home video"]] }],
    ["The host cancelled the party", "Going ahead → Cancelled", { x: 1 }],
  ])("shows %j with %j", async (expectedTitle, expectedValues, overrides) => {
    await openAsGuest(PARTY_URL);

    await rescanParty(overrides);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.getByText(expectedValues)).toBeOnTheScreen();
  });

  test("lists every changed field", async () => {
    await openAsGuest(PARTY_URL);

    await rescanParty({ d: 240, l: "Ana’s flat", a: "Top bell" });

    expect(screen.getByText("3 h → 4 h")).toBeOnTheScreen();
    expect(screen.getByText("Sam’s flat → Ana’s flat")).toBeOnTheScreen();
    expect(screen.getByText("No note → Top bell")).toBeOnTheScreen();
  });

  test("keeps the guest's reply on the updated copy", async () => {
    await openAsGuest(PARTY_URL, { myRsvp: "maybe", updatedAt: PAST_START });

    await rescanParty({ l: "Ana’s flat" });

    expect(getSelectedSegment()).toBe("Maybe");
    expect(screen.getByText("Last updated just now")).toBeOnTheScreen();
  });

  test("opens a restored party to replies", async () => {
    await openAsGuest(PARTY_URL, { isCancelled: true });

    await rescanParty();

    expect(screen.getByText("The party is back on")).toBeOnTheScreen();
    expect(screen.getByText("Show my reply")).toBeOnTheScreen();
  });

  test("still shows a cancellation after its change notice is dismissed", async () => {
    await openAsGuest(PARTY_URL);
    await rescanParty({ x: 1 });

    await pressButton("Dismiss");

    expect(screen.queryByText("The host cancelled the party")).not.toBeOnTheScreen();
    expect(screen.getByText("This party is cancelled")).toBeOnTheScreen();
  });

  describe("after a failed write", () => {
    beforeEach(async () => {
      const phone = await openAsGuest(PARTY_URL);
      failNextWrite(phone, "parties");
      await rescanParty({ l: "Ana’s flat" });
    });

    test("shows the error", () => {
      expect(screen.getByText(SAVE_FAILED_MESSAGE)).toBeOnTheScreen();
    });

    test("Retry updates the party", async () => {
      await pressButton("Retry");

      expect(screen.getByText("Sam’s flat → Ana’s flat")).toBeOnTheScreen();
    });
  });
});

describe("changing the reply", () => {
  test("shows a new code with a higher seq", async () => {
    await openAsGuest(PARTY_URL);

    await selectSegment("Maybe");

    expect(getShownPayload()).toEqual(
      buildRsvpPayload({ rsvp: "maybe", seq: NOW.getTime() / 1000 }),
    );
  });

  describe("after a failed write", () => {
    beforeEach(async () => {
      const phone = await openAsGuest(PARTY_URL);
      failNextWrite(phone, "parties");
      await selectSegment("Maybe");
    });

    test("shows the error and reverts the selection", async () => {
      expect(screen.getByText(SAVE_FAILED_MESSAGE)).toBeOnTheScreen();
      await waitFor(() => expect(getSelectedSegment()).toBe("Going"));
    });

    test("a retry changes the reply", async () => {
      await waitFor(() => expect(getSelectedSegment()).toBe("Going"));

      await selectSegment("Maybe");

      expect(getShownPayload().rsvp).toBe("maybe");
    });
  });
});

describe("changing the name", () => {
  test("shows the new code once the sheet has closed", async () => {
    await openAsGuest(PARTY_URL);

    await submitNewName("Benjamin");
    await finishSheetClosing();

    expect(getShownPayload()).toMatchObject({ name: "Benjamin", deviceId: DEVICE_ID });
  });

  test("refuses an empty name", async () => {
    const phone = await openAsGuest(PARTY_URL);

    await submitNewName(" ");

    expect(screen.getByText("Enter a name")).toBeOnTheScreen();
    expect(getWriteStatements(phone)).toEqual([]);
  });

  describe("after a failed write", () => {
    let phone;

    beforeEach(async () => {
      phone = await openAsGuest(PARTY_URL);
      failNextWrite(phone, "parties");
      await submitNewName("Benjamin");
    });

    test("shows the error", () => {
      expect(screen.getByText(SAVE_FAILED_MESSAGE)).toBeOnTheScreen();
    });

    test("a retry stores the same name", async () => {
      await pressButton("Save");

      expect(await readStoredParties(phone)).toMatchObject([{ myName: "Benjamin" }]);
    });
  });
});

describe("leaving", () => {
  test.each([
    ["an upcoming", ["Leave", "Get a “not going” code"], {}],
    ["a past", ["Leave"], { startsAt: PAST_START }],
  ])("%s party first offers %j", async (_, expectedLabels, overrides) => {
    const phone = await openAsGuest(PARTY_URL, overrides);

    await selectMenuItem("More actions", "Leave party");

    expect(getLastDialog(phone).actionLabels).toEqual(expectedLabels);
    expect(getWriteStatements(phone)).toEqual([]);
  });

  test('shows a "not going" code on request', async () => {
    const phone = await openAsGuest(PARTY_URL);

    await confirmPartyAction(phone, "Leave party", "Get a “not going” code");

    expect(getShownPayload().rsvp).toBe("no");
  });

  test('completes from the "not going" code', async () => {
    const phone = await openAsGuest(PARTY_URL);
    await confirmPartyAction(phone, "Leave party", "Get a “not going” code");

    await pressButton("Leave party");

    expect(screen).toHavePathname("/parties");
    expect(await readStoredParties(phone)).toEqual([]);
  });

  describe("after a failed write", () => {
    let phone;

    beforeEach(async () => {
      phone = await openAsGuest("/parties");
      await selectSegment("Joined");
      await pressButton(/Friday Mecha Night/);
      failNextWrite(phone, "parties");
      await confirmPartyAction(phone, "Leave party", "Leave");
    });

    test("shows the error", () => {
      expect(screen.getByText(SAVE_FAILED_MESSAGE)).toBeOnTheScreen();
    });

    test("a retry from the list removes the party", async () => {
      await pressButton(/Friday Mecha Night/);
      await confirmPartyAction(phone, "Leave party", "Leave");

      expect(screen.getByText("No parties yet")).toBeOnTheScreen();
    });
  });
});
