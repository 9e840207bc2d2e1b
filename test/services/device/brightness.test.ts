import * as Brightness from "expo-brightness";
import { setImmediate as flushPromises } from "node:timers/promises";
import { Platform } from "react-native";

import { maximizeBrightness } from "@/services/device/brightness";

jest.mock("react-native", () => ({ Platform: {} }));
jest.mock("expo-brightness", () => ({
  getBrightnessAsync: jest.fn(),
  setBrightnessAsync: jest.fn(),
  restoreSystemBrightnessAsync: jest.fn(),
}));

const USER_LEVEL = 0.3;

function createDisplay(platform) {
  const display = { level: USER_LEVEL };
  Platform.OS = platform;
  Brightness.getBrightnessAsync.mockImplementation(async () => display.level);
  Brightness.setBrightnessAsync.mockImplementation(async (level) => {
    display.level = level;
  });
  return display;
}

beforeEach(() => jest.resetAllMocks());

test.each(["ios", "android"])("sets full brightness on %s", async (platform) => {
  const display = createDisplay(platform);

  maximizeBrightness();
  await flushPromises();

  expect(display.level).toBe(1);
});

test("restores the previous level on iOS", async () => {
  const display = createDisplay("ios");
  const restoreBrightness = maximizeBrightness();
  await flushPromises();

  restoreBrightness();
  await flushPromises();

  expect(display.level).toBe(USER_LEVEL);
});

test("returns control to the system setting on Android", async () => {
  createDisplay("android");
  const restoreBrightness = maximizeBrightness();

  restoreBrightness();
  await flushPromises();

  expect(Brightness.restoreSystemBrightnessAsync).toHaveBeenCalledTimes(1);
});

test("restores the user's level after two calls in quick succession", async () => {
  const display = createDisplay("ios");
  const restoreAfterFirstCall = maximizeBrightness();
  await flushPromises();

  restoreAfterFirstCall();
  const restoreAfterSecondCall = maximizeBrightness();
  restoreAfterSecondCall();
  await flushPromises();

  expect(display.level).toBe(USER_LEVEL);
});

test("changes nothing when the level cannot be read", async () => {
  createDisplay("ios");
  Brightness.getBrightnessAsync.mockRejectedValue(new Error("Unavailable"));

  const restoreBrightness = maximizeBrightness();
  restoreBrightness();
  await flushPromises();

  expect(Brightness.setBrightnessAsync).not.toHaveBeenCalled();
});
