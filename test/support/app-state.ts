import { act } from "@testing-library/react-native";
import { AppState } from "react-native";

const listeners = new Set();

AppState.currentState = "active";
AppState.addEventListener = (eventName, listener) => {
  if (eventName === "change") listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
};

afterEach(() => {
  AppState.currentState = "active";
});

/** Emits `status` ("active", "inactive" or "background") to the `AppState` listeners. */
export async function changeAppState(status) {
  AppState.currentState = status;
  await act(async () => [...listeners].forEach((listener) => listener(status)));
}
