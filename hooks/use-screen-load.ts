import { useEffect, useEffectEvent } from "react";

import { useIsActive } from "@/hooks/use-is-active";
import { useIsOffline } from "@/hooks/use-is-offline";

/**
 * Calls `startLoad` on focus, on foreground, when the network state changes and when `loadKey`
 * changes. Its signal aborts when the screen is left or the load is started again.
 */
export function useScreenLoad(loadKey: string, startLoad: (signal: AbortSignal) => void): void {
  const isActive = useIsActive();
  const isOffline = useIsOffline();
  const startLatestLoad = useEffectEvent(startLoad);

  useEffect(() => {
    if (!isActive) return;
    const controller = new AbortController();
    startLatestLoad(controller.signal);
    return () => controller.abort();
  }, [loadKey, isActive, isOffline]);
}
