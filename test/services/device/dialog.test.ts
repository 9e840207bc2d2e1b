import { Alert } from "react-native";

import { showDialog } from "@/services/device/dialog";

jest.mock("react-native", () => ({ Alert: { alert: jest.fn() } }));

const DELETE_ACTION = { id: "delete", label: "Delete", isDestructive: true };
const ARCHIVE_ACTION = { id: "archive", label: "Archive" };

function openDialog(actions = [DELETE_ACTION, ARCHIVE_ACTION]) {
  const choice = showDialog({ title: "Delete?", message: "Sure?", cancelLabel: "Keep", actions });
  const [, , buttons, options] = Alert.alert.mock.lastCall;
  return {
    choice,
    buttons,
    options,
    getButton: (label) => buttons.find(({ text }) => text === label),
  };
}

test.each([
  ["Delete", "delete"],
  ["Archive", "archive"],
  ["Keep", null],
])("pressing %s resolves to %p", async (label, expectedChoice) => {
  const { choice, getButton } = openDialog();

  getButton(label).onPress();

  await expect(choice).resolves.toBe(expectedChoice);
});

test("lets Android's back button dismiss the dialog", () => {
  expect(openDialog().options.cancelable).toBe(true);
});

test("resolves to null when the dialog is dismissed", async () => {
  const { choice, options } = openDialog();

  options.onDismiss();

  await expect(choice).resolves.toBeNull();
});

test.each([
  ["Delete", "destructive"],
  ["Archive", "default"],
  ["Keep", "cancel"],
])("gives %s the %s style", (label, expectedStyle) => {
  expect(openDialog().getButton(label).style).toBe(expectedStyle);
});

test.each([
  [["Keep", "Delete"], [DELETE_ACTION]],
  [
    ["Delete", "Keep", "Archive"],
    [DELETE_ACTION, ARCHIVE_ACTION],
  ],
])("makes cancel the second-to-last button in %j", (expectedLabels, actions) => {
  const { buttons } = openDialog(actions);

  expect(buttons.map(({ text }) => text)).toEqual(expectedLabels);
});
