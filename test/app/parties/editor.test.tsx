import { fireEventAsync, screen } from "@testing-library/react-native";

import {
  addTypedTitle,
  EDITOR_URL,
  enterText,
  getButton,
  getLastDialog,
  getWriteStatements,
  openAsHost,
  PARTY_URL,
  pickStart,
  pressButtonTwice,
  readPickerDate,
  readStoredParties,
} from "@/test/app/parties/party-screens";
import { pressButton } from "@/test/support/native-controls";
import { openScreen } from "@/test/support/open-screen";
import { failNextWrite, SAVE_FAILED_MESSAGE } from "@/test/support/write-failure";

async function openCompletedForm() {
  const phone = await openScreen("/parties");
  await pressButton("New party");
  await enterText("Party name", "Ghibli Night");
  await enterText("Place", "Ana’s flat");
  await addTypedTitle("Porco Rosso");
  return phone;
}

describe("validation", () => {
  test("disables Save on a blank form, with no error yet", async () => {
    await openScreen("/party-editor");

    expect(getButton("Save")).toBeDisabled();
    expect(screen.queryByRole("alert")).not.toBeOnTheScreen();
  });

  test.each([
    ["Party name", "Give the party a name", "  "],
    ["Party name", "Use 60 characters or fewer", "a".repeat(61)],
    ["Place", "Say where it is", ""],
    ["Place", "Use 80 characters or fewer", "a".repeat(81)],
    ["Address note (optional)", "Use 200 characters or fewer", "a".repeat(201)],
  ])("%s shows %j and disables Save", async (label, expectedError, text) => {
    await openAsHost(EDITOR_URL);

    await enterText(label, text);

    expect(screen.getByRole("alert")).toHaveTextContent(expectedError);
    expect(getButton("Save")).toBeDisabled();
  });

  test("reports a required field that loses focus while empty", async () => {
    await openScreen("/party-editor");

    await fireEventAsync(screen.getByLabelText("Party name"), "blur");

    expect(screen.getByRole("alert")).toHaveTextContent("Give the party a name");
  });

  test("reports a past start together with the missing titles", async () => {
    await openScreen("/party-editor");

    await pickStart("2027-03-09T19:00:00");

    expect(screen.getByText("Pick a time in the future")).toBeOnTheScreen();
    expect(screen.getByText("Add at least one title")).toBeOnTheScreen();
    expect(getButton("Save")).toBeDisabled();
  });

  test("refuses a start that passed while the form was open", async () => {
    const phone = await openAsHost(EDITOR_URL);
    await pickStart("2027-03-10T12:01:00");
    phone.setNow("2027-03-10T12:01:30");

    await pressButton("Save");

    expect(screen.getByText("Pick a time in the future")).toBeOnTheScreen();
    expect(getWriteStatements(phone)).toEqual([]);
  });

  test("blocks full-length Japanese text and names the field to shorten", async () => {
    await openAsHost(EDITOR_URL);

    await enterText("Party name", "会".repeat(60));
    await enterText("Place", "家".repeat(80));
    await enterText("Address note (optional)", "道".repeat(200));

    expect(
      screen.getByText("Too much text for a QR code. Shorten the address note."),
    ).toBeOnTheScreen();
    expect(getButton("Save")).toBeDisabled();
  });
});

describe("the schedule", () => {
  test("shows the stored start in the platform's picker", async () => {
    await openAsHost(EDITOR_URL);

    expect(await readPickerDate()).toEqual(new Date("2027-03-12T19:00:00"));
  });

  test("stores the picked local start in UTC, without seconds", async () => {
    const phone = await openAsHost(EDITOR_URL);
    await pickStart("2027-03-20T20:30:45");

    await pressButton("Save");

    expect(await readStoredParties(phone)).toMatchObject([
      { startsAt: "2027-03-21T00:30:00.000Z" },
    ]);
  });

  test.each([
    ["30 minutes shorter", "30 min", 60],
    ["30 minutes longer", "12 h", 690],
  ])("disables %j at %s", async (buttonName, expectedDuration, durationMin) => {
    await openAsHost(EDITOR_URL, { durationMin });

    await pressButton(buttonName);

    expect(screen.getByText(expectedDuration)).toBeOnTheScreen();
    expect(getButton(buttonName)).toBeDisabled();
  });

  test("saves a 19:00 party that is extended at 19:30", async () => {
    const phone = await openAsHost(PARTY_URL);
    phone.setNow("2027-03-12T19:30:00");
    await pressButton("Edit");
    await pressButton("30 minutes longer");

    await pressButton("Save");

    expect(screen.getByText("19:00 – 22:30 · 3 h 30 min")).toBeOnTheScreen();
  });
});

describe("Save", () => {
  test("opens the new party's detail without a discard dialog", async () => {
    const phone = await openCompletedForm();

    await pressButton("Save");

    expect(screen.getByRole("heading", { name: "Ghibli Night" })).toBeOnTheScreen();
    expect(phone.services.showDialog).not.toHaveBeenCalled();
  });

  test("leaves the list, not the editor, under the new party", async () => {
    await openCompletedForm();
    await pressButton("Save");

    await pressButton("Back");

    expect(screen).toHavePathname("/parties");
    expect(screen.getByText("Ghibli Night")).toBeOnTheScreen();
  });

  test("creates one party on a double tap", async () => {
    const phone = await openCompletedForm();

    await pressButtonTwice("Save");

    expect(await readStoredParties(phone)).toMatchObject([{ name: "Ghibli Night", revision: 1 }]);
  });

  test("raises the revision by 1 on a double tap", async () => {
    const phone = await openAsHost(EDITOR_URL);
    await enterText("Party name", "Ghibli Night");

    await pressButtonTwice("Save");

    expect(await readStoredParties(phone)).toMatchObject([{ name: "Ghibli Night", revision: 2 }]);
  });

  test("writes nothing when nothing changed", async () => {
    const phone = await openAsHost(EDITOR_URL);

    await pressButton("Save");

    expect(screen).toHavePathname(PARTY_URL);
    expect(getWriteStatements(phone)).toEqual([]);
  });

  describe("after a failed write of a new party", () => {
    let phone;

    beforeEach(async () => {
      phone = await openCompletedForm();
      failNextWrite(phone, "party_titles");
      await pressButton("Save");
    });

    test("shows the error and keeps the input", () => {
      expect(screen.getByText(SAVE_FAILED_MESSAGE)).toBeOnTheScreen();
      expect(screen.getByLabelText("Party name")).toHaveDisplayValue("Ghibli Night");
    });

    test("a retry creates the party", async () => {
      await pressButton("Save");

      expect(await readStoredParties(phone)).toMatchObject([
        { name: "Ghibli Night", titles: [{ title: "Porco Rosso" }] },
      ]);
    });
  });

  describe("after a failed write of an edit", () => {
    let phone;

    beforeEach(async () => {
      phone = await openAsHost(EDITOR_URL);
      await enterText("Place", "Ana’s flat");
      failNextWrite(phone, "parties");
      await pressButton("Save");
    });

    test("shows the error and keeps the input", () => {
      expect(screen.getByText(SAVE_FAILED_MESSAGE)).toBeOnTheScreen();
      expect(screen.getByLabelText("Place")).toHaveDisplayValue("Ana’s flat");
    });

    test("a retry stores the edit", async () => {
      await pressButton("Save");

      expect(await readStoredParties(phone)).toMatchObject([
        { locationLabel: "Ana’s flat", revision: 2 },
      ]);
    });
  });
});

describe("leaving", () => {
  test("closes an unchanged form without asking", async () => {
    const phone = await openAsHost(EDITOR_URL);

    await pressButton("Close");

    expect(screen).toHavePathname("/");
    expect(phone.services.showDialog).not.toHaveBeenCalled();
  });

  test("asks first, and keeps the changes when the dialog is cancelled", async () => {
    const phone = await openAsHost(EDITOR_URL);
    await enterText("Party name", "Ghibli Night");

    await pressButton("Close");

    expect(getLastDialog(phone).title).toBe("Discard your changes?");
    expect(screen.getByLabelText("Party name")).toHaveDisplayValue("Ghibli Night");
  });

  test("drops the changes on Discard", async () => {
    const phone = await openAsHost(EDITOR_URL);
    await enterText("Party name", "Ghibli Night");
    phone.answerNextDialog("Discard");

    await pressButton("Close");

    expect(screen).toHavePathname("/");
    expect(getWriteStatements(phone)).toEqual([]);
  });
});
