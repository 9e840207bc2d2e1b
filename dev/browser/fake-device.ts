import { createStore } from "zustand/vanilla";

import type { SpeechOutcome } from "@/model/speech.model";
import type { SpeechRecognizer } from "@/services/services.model";

export const SPEECH_BEHAVIORS = [
  "transcript",
  "denied",
  "silence",
  "unavailable",
  "network",
] as const;

const SPOKEN_WORDS = ["cowboy", "bebop"];
const WORD_INTERVAL_MS = 1200;

type FakeDeviceState = {
  speechBehavior: (typeof SPEECH_BEHAVIORS)[number];
  isBrightnessFull: boolean;
};

/** The phone hardware that a browser lacks. The control panel shows and sets it. */
export const fakeDevice = createStore<FakeDeviceState>(() => ({
  speechBehavior: "transcript",
  isBrightnessFull: false,
}));

export function maximizeFakeBrightness(): () => void {
  fakeDevice.setState({ isBrightnessFull: true });
  return () => fakeDevice.setState({ isBrightnessFull: false });
}

export function createFakeSpeechRecognizer(): SpeechRecognizer {
  return {
    async requestAccess() {
      const { speechBehavior } = fakeDevice.getState();
      return speechBehavior === "denied" || speechBehavior === "unavailable"
        ? speechBehavior
        : null;
    },

    startSession(_, { onTranscript, onEnd }) {
      const { speechBehavior } = fakeDevice.getState();
      const finalOutcome: SpeechOutcome =
        speechBehavior === "transcript"
          ? { kind: "transcript", transcript: SPOKEN_WORDS.join(" ") }
          : { kind: "failure", failure: speechBehavior };
      let wordCount = 0;
      let hasEnded = false;

      const wordTimer = setInterval(() => {
        wordCount += 1;
        if (wordCount > SPOKEN_WORDS.length || finalOutcome.kind === "failure")
          endSession(finalOutcome);
        else onTranscript(SPOKEN_WORDS.slice(0, wordCount).join(" "));
      }, WORD_INTERVAL_MS);

      function endSession(outcome: SpeechOutcome): void {
        if (hasEnded) return;
        hasEnded = true;
        clearInterval(wordTimer);
        onEnd(outcome);
      }

      return { stop: () => endSession(finalOutcome), abort: () => endSession({ kind: "aborted" }) };
    },
  };
}
