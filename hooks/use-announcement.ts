import { NavigationContext } from "expo-router/react-navigation";
import { use, useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Has the screen reader speak `message` when it appears or changes on the focused screen. */
export function useAnnouncement(message: string | undefined): void {
  // An error screen outside the navigator has no `navigation`.
  const navigation = use(NavigationContext);
  useEffect(() => {
    if (message && navigation?.isFocused() !== false)
      AccessibilityInfo.announceForAccessibility(message);
  }, [message, navigation]);
}
