import { screen } from "@testing-library/react-native";

import { decodeQrText } from "@/model/qr-codec";
import {
  CODE_URL,
  confirmPartyAction,
  EDITOR_URL,
  enterText,
  getGuestRows,
  getLastDialog,
  getShownPayload,
  getWriteStatements,
  openAsHost,
  PARTY_URL,
  readStoredParties,
} from "@/test/app/parties/party-screens";
import {
  buildGuest,
  buildGuests,
  buildPartyTitle,
  PARTY_ID,
  PAST_START,
} from "@/test/support/builders";
import { pressButton, selectMenuItem } from "@/test/support/native-controls";
import { failNextWrite, SAVE_FAILED_MESSAGE } from "@/test/support/write-failure";

async function openFromList(partyOverrides) {
  const phone = await openAsHost("/parties", partyOverrides);
  await pressButton(/Friday Mecha Night/);
  return phone;
}

describe("the detail", () => {
  test("shows the local schedule, the location and the titles", async () => {
    await openAsHost(PARTY_URL, { addressNote: "Second floor" });

    expect(screen.getByText("Friday, March 12")).toBeOnTheScreen();
    expect(screen.getByText("19:00 – 22:00 · 3 h")).toBeOnTheScreen();
    expect(screen.getByText("Sam’s flat")).toBeOnTheScreen();
    expect(screen.getByText("Second floor")).toBeOnTheScreen();
    expect(screen.getByText("Neon Genesis Evangelion")).toBeOnTheScreen();
  });

  test.each([
    ["Neon Genesis Evangelion", "/anime/30"],
    ["Show QR", CODE_URL],
  ])("%j opens %s", async (buttonName, expectedPathname) => {
    await openAsHost(PARTY_URL);

    await pressButton(buttonName);

    expect(screen).toHavePathname(expectedPathname);
  });

  test("shows a typed title without a link", async () => {
    await openAsHost(PARTY_URL, {
      titles: [buildPartyTitle({ malId: null, title: "Home video" })],
    });

    expect(screen.getByText("Home video")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /Home video/ })).not.toBeOnTheScreen();
  });

  test("offers no code and no scan once the party has ended", async () => {
    await openAsHost(PARTY_URL, { startsAt: PAST_START });

    expect(screen.getByText("Ended")).toBeOnTheScreen();
    expect(screen.queryByText("Show QR")).not.toBeOnTheScreen();
    expect(screen.queryByText("Scan replies")).not.toBeOnTheScreen();
  });
});

describe("Plan the next one", () => {
  test("creates a party at 19:00 a week later, across DST, with 11 guests invited", async () => {
    const phone = await openAsHost(PARTY_URL, { guests: buildGuests(11, { rsvp: "going" }) });

    await pressButton("Plan the next one");
    await pressButton("Save");

    const nextParty = (await readStoredParties(phone)).find(({ id }) => id !== PARTY_ID);
    expect(screen).toHavePathname(`/party/${nextParty.id}`);
    expect(screen.getByText("Friday, March 19")).toBeOnTheScreen();
    expect(screen.getByText("19:00 – 22:00 · 3 h")).toBeOnTheScreen();
    expect(screen.getByLabelText("11, Invited")).toBeOnTheScreen();
  });

  test("proposes the same location and the following episodes of a past party", async () => {
    const titles = [buildPartyTitle({ episodeRange: { first: 1, last: 3 } })];
    await openAsHost(PARTY_URL, { startsAt: PAST_START, titles });

    await selectMenuItem("More actions", "Plan the next one");

    expect(screen.getByLabelText("Place")).toHaveDisplayValue("Sam’s flat");
    expect(screen.getByText("Episodes 4–6")).toBeOnTheScreen();
  });
});

describe("the share prompt", () => {
  test("appears after an edit", async () => {
    await openAsHost(EDITOR_URL);
    await enterText("Place", "Ana’s flat");

    await pressButton("Save");

    expect(screen.getByText("Tell your guests")).toBeOnTheScreen();
  });

  test("shows the new code", async () => {
    await openAsHost(PARTY_URL, { revision: 2 });

    await pressButton("Show new code");

    expect(getShownPayload().rev).toBe(2);
  });

  test("is hidden after the new code was shown", async () => {
    await openAsHost(PARTY_URL, { revision: 2 });
    await pressButton("Show QR");

    await pressButton("Close");

    expect(screen).toHavePathname(PARTY_URL);
    expect(screen.queryByText("Tell your guests")).not.toBeOnTheScreen();
  });

  test("sends the new code", async () => {
    const phone = await openAsHost(PARTY_URL, { revision: 2 });

    await pressButton("Send it");

    const [message] = phone.services.shareMessage.mock.lastCall;
    expect(decodeQrText(message).payload.rev).toBe(2);
  });

  test("stays when the share sheet fails to open", async () => {
    const phone = await openAsHost(PARTY_URL, { revision: 2 });
    phone.services.shareMessage.mockRejectedValueOnce(new Error("Injected shareMessage failure"));

    await pressButton("Send it");

    expect(screen.getByText("Tell your guests")).toBeOnTheScreen();
  });

  describe("after a failed dismissal", () => {
    beforeEach(async () => {
      const phone = await openAsHost(PARTY_URL, { revision: 2 });
      failNextWrite(phone, "parties");
      await pressButton("Dismiss");
    });

    test("shows the error and keeps the prompt", () => {
      expect(screen.getByText(SAVE_FAILED_MESSAGE)).toBeOnTheScreen();
      expect(screen.getByText("Tell your guests")).toBeOnTheScreen();
    });

    test("a retry hides the prompt", async () => {
      await pressButton("Dismiss");

      expect(screen.queryByText("Tell your guests")).not.toBeOnTheScreen();
    });
  });
});

describe("cancellation", () => {
  test("writes nothing when its dialog is cancelled", async () => {
    const phone = await openAsHost(PARTY_URL);

    await selectMenuItem("More actions", "Cancel party");

    expect(getLastDialog(phone).title).toBe("Cancel this party?");
    expect(getWriteStatements(phone)).toEqual([]);
  });

  test("closes the party to replies", async () => {
    const phone = await openAsHost(PARTY_URL);

    await confirmPartyAction(phone, "Cancel party");

    expect(screen.getByText("This party is cancelled")).toBeOnTheScreen();
    expect(screen.queryByText("Scan replies")).not.toBeOnTheScreen();
  });

  test("shows the share prompt", async () => {
    const phone = await openAsHost(PARTY_URL);

    await confirmPartyAction(phone, "Cancel party");

    expect(screen.getByText("Tell your guests")).toBeOnTheScreen();
  });

  describe("after a failed write", () => {
    let phone;

    beforeEach(async () => {
      phone = await openAsHost(PARTY_URL);
      failNextWrite(phone, "parties");
      await confirmPartyAction(phone, "Cancel party");
    });

    test("shows the error and leaves the party upcoming", () => {
      expect(screen.getByText(SAVE_FAILED_MESSAGE)).toBeOnTheScreen();
      expect(screen.queryByText("This party is cancelled")).not.toBeOnTheScreen();
    });

    test("a retry cancels the party", async () => {
      await confirmPartyAction(phone, "Cancel party");

      expect(await readStoredParties(phone)).toMatchObject([{ isCancelled: true, revision: 2 }]);
    });
  });

  test("is reverted by Restore party", async () => {
    await openAsHost(PARTY_URL, { isCancelled: true });

    await pressButton("Restore party");

    expect(screen.getByText("Scan replies")).toBeOnTheScreen();
    expect(screen.queryByText("This party is cancelled")).not.toBeOnTheScreen();
  });

  describe("after a failed restore", () => {
    let phone;

    beforeEach(async () => {
      phone = await openAsHost(PARTY_URL, { isCancelled: true });
      failNextWrite(phone, "parties");
      await pressButton("Restore party");
    });

    test("shows the error and leaves the party cancelled", () => {
      expect(screen.getByText(SAVE_FAILED_MESSAGE)).toBeOnTheScreen();
      expect(screen.getByText("This party is cancelled")).toBeOnTheScreen();
    });

    test("a retry restores the party", async () => {
      await pressButton("Restore party");

      expect(await readStoredParties(phone)).toMatchObject([{ isCancelled: false, revision: 2 }]);
    });
  });
});

describe("deletion", () => {
  const guests = [buildGuest()];

  test.each([
    ["an upcoming party with guests", ["Delete", "Cancel it instead"], { guests }],
    ["a party without guests", ["Delete"], {}],
    ["a past party", ["Delete"], { guests, startsAt: PAST_START }],
    ["a cancelled party", ["Delete"], { guests, isCancelled: true }],
  ])("of %s first offers %j", async (_, expectedLabels, overrides) => {
    const phone = await openAsHost(PARTY_URL, overrides);

    await selectMenuItem("More actions", "Delete");

    expect(getLastDialog(phone).actionLabels).toEqual(expectedLabels);
    expect(getWriteStatements(phone)).toEqual([]);
  });

  test("keeps the party and its guests on Cancel it instead", async () => {
    const phone = await openAsHost(PARTY_URL, { guests });

    await confirmPartyAction(phone, "Delete", "Cancel it instead");

    expect(screen.getByText("This party is cancelled")).toBeOnTheScreen();
    expect(getGuestRows()).toEqual(["Ben: Invited"]);
  });

  test("returns to a list without the party", async () => {
    const phone = await openFromList({ guests });

    await confirmPartyAction(phone, "Delete");

    expect(screen.getByText("No parties yet")).toBeOnTheScreen();
  });

  describe("after a failed write", () => {
    let phone;

    beforeEach(async () => {
      phone = await openFromList();
      failNextWrite(phone, "parties");
      await confirmPartyAction(phone, "Delete");
    });

    test("shows the error", () => {
      expect(screen.getByText(SAVE_FAILED_MESSAGE)).toBeOnTheScreen();
    });

    test("a retry from the list deletes the party", async () => {
      await pressButton(/Friday Mecha Night/);
      await confirmPartyAction(phone, "Delete");

      expect(await readStoredParties(phone)).toEqual([]);
    });
  });
});
