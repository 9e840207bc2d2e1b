import { screen } from "@testing-library/react-native";

import {
  getGuestRows,
  getLastDialog,
  getWriteStatements,
  openAsHost,
  PARTY_URL,
  readStoredParties,
} from "@/test/app/parties/party-screens";
import {
  buildGuest,
  buildGuests,
  buildHostedParty,
  buildJoinedParty,
  buildList,
  buildRsvpLink,
  buildScannedGuest,
  buildUuid,
  OTHER_DEVICE_ID,
  PAST_START,
} from "@/test/support/builders";
import { emitCameraFrames, queryCamera, scanCode } from "@/test/support/camera";
import { pressButton } from "@/test/support/native-controls";
import { openScreen } from "@/test/support/open-screen";
import { getTexts } from "@/test/support/screen-queries";
import { failNextWrite, SAVE_FAILED_MESSAGE } from "@/test/support/write-failure";

function openReplyScanner(partyOverrides) {
  return openAsHost("/scanner?mode=replies", partyOverrides);
}

async function readStoredGuests(phone) {
  const [party] = await readStoredParties(phone);
  return party.guests;
}

describe("a new guest's reply", () => {
  test("shows a row and the count over the running camera", async () => {
    await openReplyScanner();

    await scanCode(buildRsvpLink());

    expect(screen.getByText("Ben")).toBeOnTheScreen();
    expect(screen.getByText("Added to the list")).toBeOnTheScreen();
    expect(screen.getByText("1 reply scanned")).toBeOnTheScreen();
    expect(queryCamera()).toBeOnTheScreen();
  });

  test("is on the guest list after Done", async () => {
    await openAsHost(PARTY_URL);
    await pressButton("Scan replies");
    await scanCode(buildRsvpLink());

    await pressButton("Done");

    expect(getGuestRows()).toEqual(["Ben: Going"]);
  });

  test("is confirmed once while its code stays in view", async () => {
    const phone = await openReplyScanner();

    await emitCameraFrames(buildList(5, () => ({ data: buildRsvpLink() })));

    expect(phone.services.playHaptic.mock.calls).toEqual([["success"]]);
    expect(screen.queryByText("Already recorded")).not.toBeOnTheScreen();
  });

  describe("after a failed write", () => {
    beforeEach(async () => {
      const phone = await openReplyScanner();
      failNextWrite(phone, "guests");
      await scanCode(buildRsvpLink());
    });

    test("shows the error and no confirmation", () => {
      expect(screen.getByText(SAVE_FAILED_MESSAGE)).toBeOnTheScreen();
      expect(screen.queryByText("1 reply scanned")).not.toBeOnTheScreen();
    });

    test("Retry records the reply", async () => {
      await pressButton("Retry");

      expect(screen.getByText("1 reply scanned")).toBeOnTheScreen();
      expect(screen.queryByText(SAVE_FAILED_MESSAGE)).not.toBeOnTheScreen();
    });
  });
});

test("twelve guests each get a row and a haptic, with no tap between them", async () => {
  const phone = await openReplyScanner();
  const frames = buildList(12, (number) => ({
    data: buildRsvpLink({ name: `Guest ${number}`, deviceId: buildUuid(100 + number) }),
  }));

  await emitCameraFrames(frames);

  expect(screen.getByText("12 replies scanned")).toBeOnTheScreen();
  expect(getTexts(/^Guest \d+$/)).toHaveLength(12);
  expect(phone.services.playHaptic).toHaveBeenCalledTimes(12);
  expect(await readStoredGuests(phone)).toHaveLength(12);
});

describe("a rejected reply", () => {
  test.each([
    [
      "an unknown party",
      "This reply is for a party you aren’t hosting",
      buildHostedParty({ id: buildUuid(9) }),
    ],
    ["a joined party", "This reply is for a party you aren’t hosting", buildJoinedParty()],
    ["a cancelled party", "This party is cancelled", buildHostedParty({ isCancelled: true })],
    ["a past party", "This party has ended", buildHostedParty({ startsAt: PAST_START })],
    ["a 51st guest", "The guest list is full", buildHostedParty({ guests: buildGuests(50) })],
  ])("for %s shows %j and writes nothing", async (_, expectedMessage, party) => {
    const phone = await openScreen("/scanner", { parties: [party] });

    await scanCode(buildRsvpLink());

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(getWriteStatements(phone)).toEqual([]);
  });
});

describe("a reply from a known deviceId", () => {
  test("is already recorded when seq is not higher", async () => {
    const phone = await openReplyScanner({ guests: [buildScannedGuest()] });

    await scanCode(buildRsvpLink());

    expect(screen.getByText("Already recorded")).toBeOnTheScreen();
    expect(getWriteStatements(phone)).toEqual([]);
  });

  test("updates the reply, names the previous one and keeps the listed name", async () => {
    const phone = await openReplyScanner({ guests: [buildScannedGuest({ rsvp: "maybe" })] });

    await scanCode(buildRsvpLink({ name: "Benny", seq: 101 }));

    expect(screen.getByText("Was maybe")).toBeOnTheScreen();
    expect(await readStoredGuests(phone)).toMatchObject([{ name: "Ben", rsvp: "going" }]);
  });

  test('stays "no" when the earlier "going" code is scanned again', async () => {
    const phone = await openReplyScanner();
    await scanCode(buildRsvpLink());
    await scanCode(buildRsvpLink({ rsvp: "no", seq: 101 }));
    phone.setNow("2027-03-10T12:00:10");

    await scanCode(buildRsvpLink());

    expect(screen.getByText("Ben isn’t going")).toBeOnTheScreen();
    expect(await readStoredGuests(phone)).toMatchObject([{ name: "Ben", rsvp: "no" }]);
  });

  test("updates a guest on a full list", async () => {
    await openReplyScanner({ guests: [buildScannedGuest(), ...buildGuests(49)] });

    await scanCode(buildRsvpLink({ rsvp: "no", seq: 101 }));

    expect(screen.getByText("Was going")).toBeOnTheScreen();
    expect(screen.getByText("Not going")).toBeOnTheScreen();
  });
});

describe("a reply that matches by name", () => {
  test("gives its deviceId to a guest without one, and keeps the host's spelling", async () => {
    const phone = await openReplyScanner({ guests: [buildGuest()] });

    await scanCode(buildRsvpLink({ name: "BEN" }));

    expect(screen.getByText("Was invited")).toBeOnTheScreen();
    expect(await readStoredGuests(phone)).toEqual([buildScannedGuest()]);
  });

  test("keeps the stored deviceId and seq when the code has none", async () => {
    const phone = await openReplyScanner({ guests: [buildScannedGuest()] });

    await scanCode(
      buildRsvpLink({ rsvp: "no", deviceId: undefined, seq: undefined, rev: undefined }),
    );

    expect(await readStoredGuests(phone)).toEqual([buildScannedGuest({ rsvp: "no" })]);
  });
});

describe("a reply from a second phone's Sam", () => {
  const guests = [buildScannedGuest({ name: "Sam" })];
  const link = buildRsvpLink({ name: "Sam", rsvp: "no", deviceId: OTHER_DEVICE_ID, seq: 50 });

  test("opens the name conflict dialog", async () => {
    const phone = await openReplyScanner({ guests });

    await scanCode(link);

    expect(getLastDialog(phone)).toEqual({
      title: "Is this the same Sam?",
      actionLabels: ["Same person", "Add as Sam 2"],
    });
  });

  test("writes nothing when the dialog is cancelled", async () => {
    const phone = await openReplyScanner({ guests });

    await scanCode(link);

    expect(getWriteStatements(phone)).toEqual([]);
  });

  test("gives two guests on Add as Sam 2", async () => {
    const phone = await openReplyScanner({ guests });
    phone.answerNextDialog("Add as Sam 2");

    await scanCode(link);

    expect(await readStoredGuests(phone)).toMatchObject([
      { name: "Sam", rsvp: "going" },
      { name: "Sam 2", rsvp: "no" },
    ]);
  });

  test("replaces the reply, deviceId and seq on Same person", async () => {
    const phone = await openReplyScanner({ guests });
    phone.answerNextDialog("Same person");

    await scanCode(link);

    expect(await readStoredGuests(phone)).toMatchObject([
      { name: "Sam", rsvp: "no", deviceId: OTHER_DEVICE_ID, replySeq: 50 },
    ]);
  });

  test("cannot be added to a full list", async () => {
    const phone = await openReplyScanner({ guests: [...guests, ...buildGuests(49)] });

    await scanCode(link);

    expect(getLastDialog(phone).actionLabels).toEqual(["Same person"]);
  });

  test("pauses scanning while the dialog is open", async () => {
    const phone = await openReplyScanner({ guests });
    phone.services.showDialog.mockReturnValueOnce(new Promise(() => undefined));
    await scanCode(link);

    await scanCode(buildRsvpLink({ name: "Ana", deviceId: buildUuid(4) }));

    expect(getWriteStatements(phone)).toEqual([]);
  });
});

describe("a reply that is already recorded", () => {
  test("names its party's date, which distinguishes weekly parties", async () => {
    await openReplyScanner({ guests: [buildScannedGuest()] });

    await scanCode(buildRsvpLink());

    expect(screen.getByText("Friday Mecha Night · Fri, Mar 12")).toBeOnTheScreen();
  });

  test("plays a warning haptic, not the one for a new reply", async () => {
    const phone = await openReplyScanner({ guests: [buildScannedGuest()] });

    await scanCode(buildRsvpLink());

    expect(phone.services.playHaptic.mock.calls).toEqual([["warning"]]);
  });
});
