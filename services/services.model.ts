import type { NativeStackHeaderProps } from "expo-router";
import type { ComponentType, ReactNode } from "react";

import type { SpeechFailure, SpeechOutcome } from "@/model/speech.model";
import type { SqlConnection } from "@/services/database/database";
import type { FetchFunction, RequestLimits } from "@/services/jikan/request.model";

/** Android shows at most three buttons: two actions and the cancel button. */
export type Dialog<ActionId extends string> = {
  title: string;
  message: string;
  actions: { id: ActionId; label: string; isDestructive?: boolean }[];
  cancelLabel: string;
};

export type HapticKind = "selection" | "success" | "warning";

export type SpeechListeners = {
  onTranscript: (transcript: string) => void;
  /** Called exactly once per session. */
  onEnd: (outcome: SpeechOutcome) => void;
};

export type SpeechSession = {
  /** Ends the session with the current transcript. */
  stop: () => void;
  /** Ends the session and discards the current transcript. */
  abort: () => void;
};

export type SpeechRecognizer = {
  /** Asks for the microphone and speech permissions. Resolves to `null` when a session can start. */
  requestAccess: () => Promise<SpeechFailure | null>;
  startSession: (languageTag: string, listeners: SpeechListeners) => SpeechSession;
};

export type DateTimeFieldProps = { value: Date; onChange: (value: Date) => void };

export type MenuItem = {
  label: string;
  onSelect: () => void;
  /** Set on every item of a single-choice group. */
  isChecked?: boolean;
  isDestructive?: boolean;
};

/** `children` is the trigger's appearance. The menu handles the press. */
export type MenuProps = { label: string; items: MenuItem[]; children: ReactNode };

export type SegmentsProps = {
  labels: string[];
  selectedIndex: number;
  onSelect: (index: number) => void;
};

/** The controls that the operating system draws. */
type NativeControls = {
  TabNavigator: ComponentType;
  DateTimeField: ComponentType<DateTimeFieldProps>;
  Menu: ComponentType<MenuProps>;
  Segments: ComponentType<SegmentsProps>;
  /** Replaces the platform's stack header. */
  renderStackHeader?: (props: NativeStackHeaderProps) => ReactNode;
};

/** Everything outside the app's own code. An entry point creates it and hands it to `AppRoot`. */
export type Services = {
  openDatabase: () => Promise<SqlConnection>;
  fetch: FetchFunction;
  defaultJikanBaseUrl: string;
  jikanLimits?: Partial<RequestLimits>;
  createId: () => string;
  getNow: () => Date;
  /** Reports the current state and every change. Returns the function that unsubscribes. */
  watchNetwork: (listener: (isOffline: boolean) => void) => () => void;
  speechRecognizer: SpeechRecognizer;
  /** Resolves to the chosen action's id, or `null` when the dialog is cancelled. */
  showDialog: <ActionId extends string>(dialog: Dialog<ActionId>) => Promise<ActionId | null>;
  shareMessage: (message: string) => Promise<void>;
  openUrl: (url: string) => Promise<unknown>;
  openSystemSettings: () => Promise<void>;
  /** Returns the function that restores the previous brightness. */
  maximizeBrightness: () => () => void;
  playHaptic: (kind: HapticKind) => void;
  clearImageCache: () => Promise<void>;
  controls: NativeControls;
};
