import type {
  ExpoSpeechRecognitionErrorCode,
  ExpoSpeechRecognitionModule,
} from "expo-speech-recognition";

import type { SpeechFailure, SpeechOutcome } from "@/model/speech.model";
import { collapseWhitespace } from "@/model/text";
import type { SpeechListeners, SpeechRecognizer, SpeechSession } from "@/services/services.model";

type NativeSpeechModule = typeof ExpoSpeechRecognitionModule;

const MAX_SESSION_DURATION_MS = 10_000;

/** iOS accepts only the exact tags that it lists, and phones also report others, such as "en-DE". */
const FALLBACK_LANGUAGE_TAG = "en-US";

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
  let errorCode: ExpoSpeechRecognitionErrorCode | null = null;
  let canFallBack = languageTag !== FALLBACK_LANGUAGE_TAG;
  let hasEnded = false;

  const durationTimer = setTimeout(stopRecognition, MAX_SESSION_DURATION_MS);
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
      else errorCode = error;
    }),
    nativeModule.addListener("end", () => {
      if (transcript) {
        endSession({ kind: "transcript", transcript });
      } else if (errorCode === "language-not-supported" && canFallBack) {
        canFallBack = false;
        startRecognition(FALLBACK_LANGUAGE_TAG);
      } else {
        endSession({ kind: "failure", failure: getFailure(errorCode) });
      }
    }),
  ];

  function stopRecognition(): void {
    canFallBack = false;
    nativeModule.stop();
  }

  function startRecognition(lang: string): void {
    errorCode = null;
    nativeModule.start({ lang, interimResults: true, iosTaskHint: "search" });
  }

  function endSession(outcome: SpeechOutcome): void {
    hasEnded = true;
    clearTimeout(durationTimer);
    for (const subscription of subscriptions) subscription.remove();
    listeners.onEnd(outcome);
  }

  startRecognition(languageTag);

  return {
    stop: stopRecognition,
    abort() {
      if (hasEnded) return;
      endSession({ kind: "aborted" });
      nativeModule.abort();
    },
  };
}

function getFailure(errorCode: ExpoSpeechRecognitionErrorCode | null): SpeechFailure {
  if (errorCode === null) return "silence";
  return FAILURES_BY_ERROR_CODE[errorCode] ?? "unknown";
}
