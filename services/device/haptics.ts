import { notificationAsync, NotificationFeedbackType, selectionAsync } from "expo-haptics";

import type { HapticKind } from "@/services/services.model";

const HAPTIC_EFFECTS: Record<HapticKind, () => Promise<void>> = {
  selection: selectionAsync,
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

/** A failure is ignored: every haptic accompanies a visible result. */
export function playHaptic(kind: HapticKind): void {
  HAPTIC_EFFECTS[kind]().catch(() => undefined);
}
