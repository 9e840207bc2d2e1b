import { EventEmitter } from "node:events";

import { createSpeechRecognizer } from "@/services/device/speech-recognizer";

const END_EVENT = ["end", null];

let emitter;
let nativeModule;
let listeners;

beforeEach(() => {
  jest.useFakeTimers();
  emitter = new EventEmitter();
  // Node throws an "error" event that has no listener. The native module does not.
  emitter.on("error", () => undefined);
  listeners = { onTranscript: jest.fn(), onEnd: jest.fn() };
  nativeModule = {
    isRecognitionAvailable: jest.fn(() => true),
    requestPermissionsAsync: jest.fn(),
    start: jest.fn(),
    stop: jest.fn(),
    abort: jest.fn(() => emitEvents([buildErrorEvent("aborted"), END_EVENT])),
    addListener(eventName, listener) {
      emitter.on(eventName, listener);
      return { remove: () => emitter.off(eventName, listener) };
    },
  };
});

afterEach(() => jest.useRealTimers());

function buildInterimEvent(transcript) {
  return ["result", { isFinal: false, results: [{ transcript }] }];
}

function buildFinalEvent(transcript) {
  return ["result", { isFinal: true, results: [{ transcript }] }];
}

function buildErrorEvent(error) {
  return ["error", { error }];
}

function emitEvents(events) {
  for (const [eventName, payload] of events) emitter.emit(eventName, payload);
}

function startSession() {
  return createSpeechRecognizer(nativeModule).startSession("en-US", listeners);
}

describe("requestAccess", () => {
  test.each([
    [true, null],
    [false, "denied"],
  ])("with granted %p resolves to %p", async (granted, expectedFailure) => {
    nativeModule.requestPermissionsAsync.mockResolvedValue({ granted });

    expect(await createSpeechRecognizer(nativeModule).requestAccess()).toBe(expectedFailure);
  });

  test("reports an unavailable recognizer without asking for permission", async () => {
    nativeModule.isRecognitionAvailable.mockReturnValue(false);

    expect(await createSpeechRecognizer(nativeModule).requestAccess()).toBe("unavailable");
    expect(nativeModule.requestPermissionsAsync).not.toHaveBeenCalled();
  });
});

describe("transcripts", () => {
  test("recognition starts in the given language, with interim results", () => {
    createSpeechRecognizer(nativeModule).startSession("ja-JP", listeners);

    expect(nativeModule.start.mock.calls).toMatchObject([
      [{ lang: "ja-JP", interimResults: true }],
    ]);
  });

  test("each interim result is reported", () => {
    startSession();

    emitEvents([buildInterimEvent("Cow"), buildInterimEvent("Cowboy")]);

    expect(listeners.onTranscript.mock.calls).toEqual([["Cow"], ["Cowboy"]]);
  });

  test.each([
    ["one final result", [buildInterimEvent("Cow boy"), buildFinalEvent("Cowboy Bebop")]],
    ["no final result", [buildInterimEvent("Cowboy"), buildInterimEvent("Cowboy Bebop")]],
    [
      "consecutive final results",
      [buildFinalEvent("Cowboy"), buildInterimEvent(" Be"), buildFinalEvent(" Bebop")],
    ],
    [
      "a repeated final result",
      [buildFinalEvent("Cowboy Bebop"), buildFinalEvent(" Cowboy Bebop")],
    ],
    ["an empty final result", [buildInterimEvent("Cowboy Bebop"), buildFinalEvent("")]],
    [
      "a result without alternatives",
      [buildInterimEvent("Cowboy Bebop"), ["result", { isFinal: true, results: [] }]],
    ],
    ["an error after speech", [buildInterimEvent("Cowboy Bebop"), buildErrorEvent("no-speech")]],
  ])("a session with %s ends once with the whole transcript", (_, events) => {
    startSession();

    emitEvents([...events, END_EVENT, END_EVENT]);

    expect(listeners.onEnd.mock.calls).toEqual([
      [{ kind: "transcript", transcript: "Cowboy Bebop" }],
    ]);
  });

  test("a new session has no transcript from the previous one", () => {
    const recognizer = createSpeechRecognizer(nativeModule);
    recognizer.startSession("en-US", listeners);
    emitEvents([buildFinalEvent("Naruto"), END_EVENT]);

    recognizer.startSession("en-US", listeners);
    emitEvents([buildFinalEvent("Frieren"), END_EVENT]);

    expect(listeners.onTranscript.mock.calls).toEqual([["Naruto"], ["Frieren"]]);
  });
});

test.each([
  [["nomatch", null], "silence"],
  [buildErrorEvent("no-speech"), "silence"],
  [buildErrorEvent("speech-timeout"), "silence"],
  [buildErrorEvent("not-allowed"), "denied"],
  [buildErrorEvent("service-not-allowed"), "unavailable"],
  [buildErrorEvent("language-not-supported"), "unavailable"],
  [buildErrorEvent("network"), "network"],
  [buildErrorEvent("audio-capture"), "unknown"],
  [buildErrorEvent("undocumented-code"), "unknown"],
])("the event %j ends a session with the failure %s", (event, failure) => {
  startSession();

  emitEvents([event, END_EVENT]);

  expect(listeners.onEnd.mock.calls).toEqual([[{ kind: "failure", failure }]]);
});

test("an unsupported language continues the session in English", () => {
  createSpeechRecognizer(nativeModule).startSession("en-DE", listeners);

  emitEvents([buildErrorEvent("language-not-supported"), END_EVENT]);

  expect(nativeModule.start.mock.calls).toMatchObject([[{ lang: "en-DE" }], [{ lang: "en-US" }]]);
  expect(listeners.onEnd).not.toHaveBeenCalled();
});

test("silence after the English fallback is reported as silence", () => {
  createSpeechRecognizer(nativeModule).startSession("en-DE", listeners);

  emitEvents([buildErrorEvent("language-not-supported"), END_EVENT, END_EVENT]);

  expect(listeners.onEnd.mock.calls).toEqual([[{ kind: "failure", failure: "silence" }]]);
});

test("a stopped session does not start again in English", () => {
  createSpeechRecognizer(nativeModule).startSession("en-DE", listeners).stop();

  emitEvents([buildErrorEvent("language-not-supported"), END_EVENT]);

  expect(nativeModule.start).toHaveBeenCalledTimes(1);
});

describe("ending a session", () => {
  test.each([
    [9_999, 0],
    [10_000, 1],
  ])("after %i ms the microphone has been stopped %i time(s)", (elapsedMs, stopCount) => {
    startSession();

    jest.advanceTimersByTime(elapsedMs);

    expect(nativeModule.stop).toHaveBeenCalledTimes(stopCount);
  });

  test("the end event cancels the timer", () => {
    startSession();

    emitEvents([END_EVENT]);

    expect(jest.getTimerCount()).toBe(0);
  });

  test("stop keeps the final result that follows it", () => {
    nativeModule.stop.mockImplementation(() => emitEvents([buildFinalEvent("Frieren"), END_EVENT]));

    startSession().stop();

    expect(listeners.onEnd.mock.calls).toEqual([[{ kind: "transcript", transcript: "Frieren" }]]);
  });

  test("abort turns the microphone off and discards the transcript", () => {
    const session = startSession();
    emitEvents([buildInterimEvent("Frieren")]);

    session.abort();

    expect(nativeModule.abort).toHaveBeenCalledTimes(1);
    expect(listeners.onEnd.mock.calls).toEqual([[{ kind: "aborted" }]]);
  });

  test("the native aborted error is not a failure", () => {
    startSession();

    emitEvents([buildErrorEvent("aborted"), END_EVENT]);

    expect(listeners.onEnd.mock.calls).toEqual([[{ kind: "aborted" }]]);
  });

  test("abort after the end does not reach the native module", () => {
    const session = startSession();
    emitEvents([END_EVENT]);

    session.abort();

    expect(nativeModule.abort).not.toHaveBeenCalled();
  });
});
