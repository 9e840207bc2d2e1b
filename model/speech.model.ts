export type SpeechFailure = "denied" | "unavailable" | "silence" | "network" | "unknown";

export type SpeechOutcome =
  | { kind: "transcript"; transcript: string }
  | { kind: "failure"; failure: SpeechFailure }
  | { kind: "aborted" };
