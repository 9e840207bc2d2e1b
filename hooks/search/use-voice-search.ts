import { getLocales } from "expo-localization";
import { useNavigation } from "expo-router";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { Keyboard } from "react-native";

import { useIsActive } from "@/hooks/use-is-active";
import { useServices } from "@/hooks/use-services";
import type { SpeechFailure, SpeechOutcome } from "@/model/speech.model";
import type { SpeechSession } from "@/services/services.model";

export type VoiceSearch = {
  isListening: boolean;
  /** The interim transcript. */
  transcript: string;
  failure: SpeechFailure | null;
  startListening: () => Promise<void>;
  stopListening: () => void;
  dismissFailure: () => void;
};

/** The microphone is on only while the screen is active. */
export function useVoiceSearch(onTranscript: (transcript: string) => void): VoiceSearch {
  const { speechRecognizer, playHaptic } = useServices();
  const navigation = useNavigation();
  const isActive = useIsActive();
  const sessionRef = useRef<SpeechSession>(null);
  const [isListening, setIsListening] = useState(false);
  const [transcript, setTranscript] = useState("");
  const [failure, setFailure] = useState<SpeechFailure | null>(null);

  const handleEnd = useEffectEvent((outcome: SpeechOutcome) => {
    setIsListening(false);
    setTranscript("");
    if (outcome.kind === "transcript") onTranscript(outcome.transcript);
    if (outcome.kind === "failure") setFailure(outcome.failure);
  });

  useEffect(() => {
    if (!isListening || !isActive) return;
    const session = speechRecognizer.startSession(getLocales()[0].languageTag, {
      onTranscript: setTranscript,
      onEnd: (outcome) => handleEnd(outcome),
    });
    sessionRef.current = session;
    return session.abort;
  }, [isListening, isActive, speechRecognizer]);

  async function startListening(): Promise<void> {
    Keyboard.dismiss();
    const accessFailure = await speechRecognizer.requestAccess().catch(() => "unknown" as const);
    if (!navigation.isFocused()) return;
    setFailure(accessFailure);
    if (accessFailure) return;
    // A spoken cue would be picked up by the microphone.
    playHaptic("selection");
    setIsListening(true);
  }

  return {
    isListening,
    transcript,
    failure,
    startListening,
    stopListening: () => sessionRef.current?.stop(),
    dismissFailure: () => setFailure(null),
  };
}
