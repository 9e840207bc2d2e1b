import { screen } from "@testing-library/react-native";

import {
  addGuest,
  enterText,
  getGuestRows,
  getWriteStatements,
  openAsHost,
  PARTY_URL,
  pickStart,
  selectGuestAction,
} from "@/test/app/parties/party-screens";
import { buildGuest, buildGuests, buildRsvpLink, buildScannedGuest } from "@/test/support/builders";
import { scanCode } from "@/test/support/camera";
import { finishSheetClosing, pressButton } from "@/test/support/native-controls";
import { failNextWrite, SAVE_FAILED_MESSAGE } from "@/test/support/write-failure";

function openGuestList(guests = [buildGuest()]) {
  return openAsHost(PARTY_URL, { guests });
}

async function submitNewName(guestName, newName) {
  await selectGuestAction(guestName, "Rename");
  await enterText("Guest name", newName);
  await pressButton("Save");
}

test("an empty list says how guests are added", async () => {
  await openGuestList([]);

  expect(screen.getByText(/Guests appear here when you scan their reply/)).toBeOnTheScreen();
});

describe("adding a guest", () => {
  test("lists them as invited, sorted by name", async () => {
    await openGuestList();

    await addGuest("Ana");

    expect(getGuestRows()).toEqual(["Ana: Invited", "Ben: Invited"]);
  });

  test("clears the field", async () => {
    await openGuestList();

    await addGuest("Ana");

    expect(screen.getByLabelText("Add a guest by name")).toHaveDisplayValue("");
  });

  test('rejects " ana " after "Ana", naming Ana', async () => {
    await openGuestList([]);
    await addGuest("Ana");

    await addGuest(" ana ");

    expect(screen.getByText("Ana is already on the list")).toBeOnTheScreen();
    expect(getGuestRows()).toEqual(["Ana: Invited"]);
  });

  test.each([
    ["Enter a name", " ", 0],
    ["Use 40 characters or fewer", "a".repeat(41), 0],
    ["The guest list is full", "Ana", 50],
  ])("is refused with %j", async (expectedError, name, guestCount) => {
    const phone = await openGuestList(buildGuests(guestCount));

    await addGuest(name);

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(getWriteStatements(phone)).toEqual([]);
  });

  describe("after a failed write", () => {
    beforeEach(async () => {
      const phone = await openGuestList([]);
      failNextWrite(phone, "guests");
      await addGuest("Ana");
    });

    test("shows the error and adds no guest", () => {
      expect(screen.getByText(SAVE_FAILED_MESSAGE)).toBeOnTheScreen();
      expect(getGuestRows()).toEqual([]);
    });

    test("a retry adds the same name", async () => {
      await pressButton("Add");

      expect(getGuestRows()).toEqual(["Ana: Invited"]);
    });
  });
});

describe("setting a reply", () => {
  test("updates the row and the counts", async () => {
    await openGuestList();

    await selectGuestAction("Ben", "Maybe");

    expect(getGuestRows()).toEqual(["Ben: Maybe"]);
    expect(screen.getByLabelText("1, Maybe")).toBeOnTheScreen();
    expect(screen.getByLabelText("0, Invited")).toBeOnTheScreen();
  });

  describe("after a failed write", () => {
    beforeEach(async () => {
      const phone = await openGuestList();
      failNextWrite(phone, "guests");
      await selectGuestAction("Ben", "Going");
    });

    test("shows the error and keeps the previous reply", () => {
      expect(screen.getByText(SAVE_FAILED_MESSAGE)).toBeOnTheScreen();
      expect(getGuestRows()).toEqual(["Ben: Invited"]);
    });

    test("a retry changes the reply", async () => {
      await selectGuestAction("Ben", "Going");

      expect(getGuestRows()).toEqual(["Ben: Going"]);
    });
  });
});

describe("an outdated reply", () => {
  const movedParty = { guests: [buildScannedGuest()], revision: 2, scheduleRevision: 2 };

  test("stays going and is marked when the party moves to Saturday", async () => {
    await openGuestList([buildScannedGuest()]);
    await pressButton("Edit");
    await pickStart("2027-03-13T19:00:00");

    await pressButton("Save");

    expect(getGuestRows()).toEqual(["Ben: Going"]);
    expect(screen.getByText("Replied before the change")).toBeOnTheScreen();
  });

  test("loses its mark when the host sets the reply", async () => {
    await openAsHost(PARTY_URL, movedParty);

    await selectGuestAction("Ben", "Going");

    expect(screen.queryByText("Replied before the change")).not.toBeOnTheScreen();
  });

  test("loses its mark when a code for the new revision is scanned", async () => {
    await openAsHost(PARTY_URL, movedParty);
    await pressButton("Scan replies");

    await scanCode(buildRsvpLink({ seq: 101, rev: 2 }));
    await pressButton("Done");

    expect(getGuestRows()).toEqual(["Ben: Going"]);
    expect(screen.queryByText("Replied before the change")).not.toBeOnTheScreen();
  });
});

describe("renaming a guest", () => {
  test("keeps their reply", async () => {
    await openGuestList([buildScannedGuest()]);

    await submitNewName("Ben", "Benjamin");
    await finishSheetClosing();

    expect(getGuestRows()).toEqual(["Benjamin: Going"]);
  });

  test("refuses another guest's name", async () => {
    await openGuestList([buildGuest({ name: "Ana" }), buildGuest()]);

    await submitNewName("Ben", "ANA");

    expect(screen.getByText("Ana is already on the list")).toBeOnTheScreen();
    expect(getGuestRows()).toEqual(["Ana: Invited", "Ben: Invited"]);
  });

  describe("after a failed write", () => {
    beforeEach(async () => {
      const phone = await openGuestList();
      failNextWrite(phone, "guests");
      await submitNewName("Ben", "Benjamin");
    });

    test("shows the error and lists the previous name", () => {
      expect(screen.getByText(SAVE_FAILED_MESSAGE)).toBeOnTheScreen();
      expect(getGuestRows()).toEqual(["Ben: Invited"]);
    });

    test("a retry stores the same new name", async () => {
      await pressButton("Save");
      await finishSheetClosing();

      expect(getGuestRows()).toEqual(["Benjamin: Invited"]);
    });
  });
});

describe("removing a guest", () => {
  describe("after a failed write", () => {
    beforeEach(async () => {
      const phone = await openGuestList();
      failNextWrite(phone, "guests");
      await selectGuestAction("Ben", "Remove");
    });

    test("shows the error and keeps the guest", () => {
      expect(screen.getByText(SAVE_FAILED_MESSAGE)).toBeOnTheScreen();
      expect(getGuestRows()).toEqual(["Ben: Invited"]);
    });

    test("a retry removes the guest", async () => {
      await selectGuestAction("Ben", "Remove");

      expect(screen.getByText("Removed Ben")).toBeOnTheScreen();
      expect(getGuestRows()).toEqual([]);
    });
  });
});

describe("Undo", () => {
  // Fake timers keep the toast from expiring on a slow machine.
  async function removeBen(otherGuests = []) {
    const phone = await openGuestList([buildScannedGuest(), ...otherGuests]);
    jest.useFakeTimers();
    await selectGuestAction("Ben", "Remove");
    return phone;
  }

  afterEach(() => jest.useRealTimers());

  test("restores the guest with their reply", async () => {
    await removeBen();

    await pressButton("Undo");

    expect(getGuestRows()).toEqual(["Ben: Going"]);
  });

  test("says that the name has been taken meanwhile", async () => {
    await removeBen();
    await addGuest("BEN");

    await pressButton("Undo");

    expect(
      screen.getByText("Couldn’t bring back Ben: BEN is already on the list"),
    ).toBeOnTheScreen();
    expect(getGuestRows()).toEqual(["BEN: Invited"]);
  });

  test("says that the list has filled meanwhile", async () => {
    await removeBen(buildGuests(49));
    await addGuest("Ana");

    await pressButton("Undo");

    expect(screen.getByText("Couldn’t bring back Ben: The guest list is full")).toBeOnTheScreen();
  });

  describe("after a failed write", () => {
    beforeEach(async () => {
      const phone = await removeBen();
      failNextWrite(phone, "guests");
      await pressButton("Undo");
    });

    test("shows the error and restores no guest", () => {
      expect(screen.getByText("Couldn’t bring back Ben")).toBeOnTheScreen();
      expect(getGuestRows()).toEqual([]);
    });

    test("Retry restores the guest", async () => {
      await pressButton("Retry");

      expect(getGuestRows()).toEqual(["Ben: Going"]);
    });
  });
});
