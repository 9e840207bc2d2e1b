import type {
  ExpoSpeechRecognitionErrorCode,
  ExpoSpeechRecognitionModule,
} from "expo-speech-recognition";

import type { SpeechFailure, SpeechOutcome } from "@/model/speech.model";
import { collapseWhitespace } from "@/model/text";
import type { SpeechListeners, SpeechRecognizer, SpeechSession } from "@/services/services.model";

type NativeSpeechModule = typeof ExpoSpeechRecognitionModule;

const MAX_SESSION_DURATION_MS = 10_000;

const FAILURES_BY_ERROR_CODE: Partial<Record<ExpoSpeechRecognitionErrorCode, SpeechFailure>> = {
  "not-allowed": "denied",
  "service-not-allowed": "unavailable",
  "language-not-supported": "unavailable",
  "no-speech": "silence",
  "speech-timeout": "silence",
  network: "network",
};

/** `nativeModule` is a parameter because importing it throws where it is not linked. */
export function createSpeechRecognizer(nativeModule: NativeSpeechModule): SpeechRecognizer {
  return {
    async requestAccess() {
      if (!nativeModule.isRecognitionAvailable()) return "unavailable";
      const permission = await nativeModule.requestPermissionsAsync();
      return permission.granted ? null : "denied";
    },
    startSession: (languageTag, listeners) => startSession(nativeModule, languageTag, listeners),
  };
}

function startSession(
  nativeModule: NativeSpeechModule,
  languageTag: string,
  listeners: SpeechListeners,
): SpeechSession {
  let finalTranscript = "";
  let transcript = "";
  let failure: SpeechFailure = "silence";
  let hasEnded = false;

  const durationTimer = setTimeout(() => nativeModule.stop(), MAX_SESSION_DURATION_MS);
  const subscriptions = [
    nativeModule.addListener("result", ({ results, isFinal }) => {
      const segment = results[0]?.transcript.trim();
      if (!segment) return;
      // iOS can send several final results. Each continues the previous one, or repeats it.
      transcript =
        segment === finalTranscript ? segment : collapseWhitespace(`${finalTranscript} ${segment}`);
      if (isFinal) finalTranscript = transcript;
      listeners.onTranscript(transcript);
    }),
    nativeModule.addListener("error", ({ error }) => {
      if (error === "aborted") endSession({ kind: "aborted" });
      else failure = FAILURES_BY_ERROR_CODE[error] ?? "unknown";
    }),
    nativeModule.addListener("end", () => {
      endSession(transcript ? { kind: "transcript", transcript } : { kind: "failure", failure });
    }),
  ];

  function endSession(outcome: SpeechOutcome): void {
    hasEnded = true;
    clearTimeout(durationTimer);
    for (const subscription of subscriptions) subscription.remove();
    listeners.onEnd(outcome);
  }

  nativeModule.start({ lang: languageTag, interimResults: true, iosTaskHint: "search" });

  return {
    stop: () => nativeModule.stop(),
    abort() {
      if (hasEnded) return;
      endSession({ kind: "aborted" });
      nativeModule.abort();
    },
  };
}
