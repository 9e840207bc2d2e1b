import { EventEmitter } from "node:events";

import { createSpeechRecognizer } from "@/services/device/speech-recognizer";

function startSession(languageTag) {
  const emitter = new EventEmitter();
  const start = jest.fn();
  const onEnd = jest.fn();

  function addListener(eventName, listener) {
    emitter.on(eventName, listener);
    return { remove: () => emitter.off(eventName, listener) };
  }

  function rejectLanguage() {
    emitter.emit("error", { error: "language-not-supported" });
    emitter.emit("end");
  }

  createSpeechRecognizer({ start, addListener }).startSession(languageTag, { onEnd });
  return { emitter, start, onEnd, rejectLanguage };
}

beforeEach(() => jest.useFakeTimers());

test("starts again in en-US when the phone's language tag is unsupported", () => {
  const { start, rejectLanguage } = startSession("en-DE");

  rejectLanguage();

  expect(start.mock.calls.map(([{ lang }]) => lang)).toEqual(["en-DE", "en-US"]);
});

test("reports silence, not the first error, when the fallback hears nothing", () => {
  const { emitter, onEnd, rejectLanguage } = startSession("en-DE");
  rejectLanguage();

  emitter.emit("end");

  expect(onEnd.mock.calls).toEqual([[{ kind: "failure", failure: "silence" }]]);
});

test("reports unavailable when the fallback is unsupported too", () => {
  const { onEnd, rejectLanguage } = startSession("en-DE");
  rejectLanguage();

  rejectLanguage();

  expect(onEnd.mock.calls).toEqual([[{ kind: "failure", failure: "unavailable" }]]);
});
