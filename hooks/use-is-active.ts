import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";
import { AppState, type AppStateStatus } from "react-native";

export function useAppStateStatus(): AppStateStatus {
  const [status, setStatus] = useState<AppStateStatus>("active");
  useEffect(() => {
    const subscription = AppState.addEventListener("change", setStatus);
    return () => subscription.remove();
  }, []);
  return status;
}

/** The screen is focused and the app is visible. An iOS system prompt ("inactive") counts as visible. */
export function useIsActive(): boolean {
  const isFocused = useIsFocused();
  const status = useAppStateStatus();
  return isFocused && status !== "background";
}
