import { useIsFocused } from "expo-router";
import { useEffect } from "react";

import { useAppStateStatus } from "@/hooks/use-is-active";
import { useServices } from "@/hooks/use-services";

/** iOS brightness is system-wide, so it is restored as soon as the app stops being active. */
export function useFullBrightness(): void {
  const { maximizeBrightness } = useServices();
  const isFocused = useIsFocused();
  const appStateStatus = useAppStateStatus();

  useEffect(() => {
    if (isFocused && appStateStatus === "active") return maximizeBrightness();
  }, [isFocused, appStateStatus, maximizeBrightness]);
}
