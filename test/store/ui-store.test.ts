import { createUiStore } from "@/store/ui-store";

let ui;

beforeEach(() => {
  jest.useFakeTimers();
  ui = createUiStore();
  ui.showToast({ message: "Removed Naruto" });
  jest.advanceTimersByTime(4999);
  ui.showToast({ message: "Removed K-On!" });
});

afterEach(() => jest.useRealTimers());

function getMessages() {
  return ui.state.getState().toasts.map(({ message }) => message);
}

test("a new toast keeps the earlier one", () => {
  expect(getMessages()).toEqual(["Removed Naruto", "Removed K-On!"]);
});

test("each toast expires 5 s after it was shown", () => {
  jest.advanceTimersByTime(1);

  expect(getMessages()).toEqual(["Removed K-On!"]);
});

test("dismissing a toast keeps the others", () => {
  ui.dismissToast(ui.state.getState().toasts[1].id);

  expect(getMessages()).toEqual(["Removed Naruto"]);
});

test("resetState removes every toast, so no Undo restores erased data", () => {
  ui.resetState();

  expect(getMessages()).toEqual([]);
});
