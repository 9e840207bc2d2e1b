import { act, fireEvent, fireEventAsync, screen } from "@testing-library/react-native";
import { EventEmitter } from "node:events";

import { createSpeechRecognizer } from "@/services/device/speech-recognizer";
import { changeAppState } from "@/test/support/app-state";
import { setUpJikanServer } from "@/test/support/jikan-server";
import { finishSheetClosing, pressButton, selectTab } from "@/test/support/native-controls";
import { renderApp } from "@/test/support/render-app";
import { getAnnouncements, getTexts } from "@/test/support/screen-queries";
import { createTestPhone } from "@/test/support/test-phone";

const LISTENING_TITLE = "Listening…";
const DENIED_TITLE = "Turn on the microphone";

const jikanServer = setUpJikanServer();

/** A stub of expo-speech-recognition's native module, for the production adapter to call. */
function createSpeechModule(overrides) {
  const emitter = new EventEmitter();
  return {
    isRecognitionAvailable: () => true,
    requestPermissionsAsync: async () => ({ granted: true }),
    start: jest.fn(),
    stop: () => emitter.emit("end"),
    abort: jest.fn(),
    addListener(eventName, listener) {
      emitter.on(eventName, listener);
      return { remove: () => emitter.off(eventName, listener) };
    },
    emitEvent: (eventName, event) => act(async () => emitter.emit(eventName, event)),
    ...overrides,
  };
}

async function openSearch(speechModuleOverrides) {
  const phone = await createTestPhone({ jikanServer });
  const speechModule = createSpeechModule(speechModuleOverrides);
  phone.services.speechRecognizer = createSpeechRecognizer(speechModule);
  await renderApp(phone, "/search");
  return { phone, speechModule };
}

async function startVoiceSearch(speechModuleOverrides) {
  const context = await openSearch(speechModuleOverrides);
  await pressButton("Search by voice");
  return context;
}

function emitTranscript(speechModule, transcript) {
  return speechModule.emitEvent("result", { results: [{ transcript }], isFinal: false });
}

afterEach(() => jest.useRealTimers());

describe("listening", () => {
  test("prompts for a title", async () => {
    await startVoiceSearch();

    expect(screen.getByText(LISTENING_TITLE)).toBeOnTheScreen();
    expect(screen.getByText("Say the title of an anime")).toBeOnTheScreen();
  });

  test("shows the live transcript", async () => {
    const { speechModule } = await startVoiceSearch();

    await emitTranscript(speechModule, "cowboy");

    expect(screen.getByText("cowboy")).toBeOnTheScreen();
  });

  test("searches for the transcript after a tap to stop", async () => {
    const { speechModule } = await startVoiceSearch();
    await emitTranscript(speechModule, "cowboy");

    await pressButton("Stop listening");

    expect(screen.getByLabelText("Search anime")).toHaveDisplayValue("cowboy");
    expect(await screen.findByText("Cowboy Bebop")).toBeOnTheScreen();
  });

  test.each([
    [9_999, [LISTENING_TITLE]],
    [10_000, []],
  ])("after %i ms the listening title is %j", async (durationMs, expectedTexts) => {
    await openSearch();
    jest.useFakeTimers();
    await fireEventAsync.press(screen.getByLabelText("Search by voice"));

    await act(() => jest.advanceTimersByTimeAsync(durationMs));

    expect(getTexts(LISTENING_TITLE)).toEqual(expectedTexts);
  });

  test.each([
    ["the tab", () => selectTab("Watchlist")],
    ["the app", () => changeAppState("background")],
  ])("leaving %s stops the microphone and discards the transcript", async (_, leaveScreen) => {
    const { speechModule } = await startVoiceSearch();
    await emitTranscript(speechModule, "cowboy");

    await leaveScreen();

    expect(speechModule.abort).toHaveBeenCalledTimes(1);
    expect(screen.getByLabelText("Search anime")).toHaveDisplayValue("");
  });

  test("does not listen again when the app returns to the foreground", async () => {
    const { speechModule } = await startVoiceSearch();
    await changeAppState("background");

    await changeAppState("active");

    expect(speechModule.start).toHaveBeenCalledTimes(1);
  });

  test("does not listen when the tab was left during the permission prompt", async () => {
    let resolvePermission;
    const permission = new Promise((resolve) => (resolvePermission = resolve));
    const { speechModule } = await openSearch({ requestPermissionsAsync: () => permission });
    fireEvent.press(screen.getByLabelText("Search by voice"));
    await selectTab("Watchlist");

    await act(async () => resolvePermission({ granted: true }));
    await selectTab("Search");

    expect(speechModule.start).not.toHaveBeenCalled();
  });
});

describe("failures", () => {
  test.each([
    ["no-speech", "Didn’t hear anything"],
    ["service-not-allowed", "Voice search isn’t available"],
    ["network", "Voice search needs the network"],
    ["audio-capture", "Voice search stopped"],
  ])("the error %s shows and announces “%s”", async (error, expectedTitle) => {
    const { speechModule } = await startVoiceSearch();

    await speechModule.emitEvent("error", { error });
    await speechModule.emitEvent("end");

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(getAnnouncements()).toContainEqual(expect.stringContaining(expectedTitle));
  });

  test("says that voice search is unavailable on a phone with no recognizer", async () => {
    await startVoiceSearch({ isRecognitionAvailable: () => false });

    expect(screen.getByText("Voice search isn’t available")).toBeOnTheScreen();
  });

  test.each([
    ["Dismiss", () => pressButton("Dismiss")],
    ["typing", () => fireEventAsync.changeText(screen.getByLabelText("Search anime"), "c")],
  ])("%s removes the message", async (_, dismissMessage) => {
    await startVoiceSearch({ isRecognitionAvailable: () => false });

    await dismissMessage();

    expect(screen.queryByText("Voice search isn’t available")).not.toBeOnTheScreen();
  });
});

describe("with the permission denied", () => {
  function startDeniedVoiceSearch() {
    return startVoiceSearch({ requestPermissionsAsync: async () => ({ granted: false }) });
  }

  test("shows the explainer sheet and does not listen", async () => {
    const { speechModule } = await startDeniedVoiceSearch();

    expect(screen.getByText(DENIED_TITLE)).toBeOnTheScreen();
    expect(speechModule.start).not.toHaveBeenCalled();
  });

  test("opens the system settings from the sheet", async () => {
    const { phone } = await startDeniedVoiceSearch();

    await pressButton("Open Settings");
    await finishSheetClosing();

    expect(phone.services.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  test("closes the sheet on Not now", async () => {
    const { phone } = await startDeniedVoiceSearch();

    await pressButton("Not now");
    await finishSheetClosing();

    expect(screen.queryByText(DENIED_TITLE)).not.toBeOnTheScreen();
    expect(phone.services.openSystemSettings).not.toHaveBeenCalled();
  });
});
