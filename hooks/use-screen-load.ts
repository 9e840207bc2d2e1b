import { useEffect, useEffectEvent } from "react";
import { useStore } from "zustand";

import { useIsActive } from "@/hooks/use-is-active";
import { useIsOffline } from "@/hooks/use-is-offline";
import { useStores } from "@/hooks/use-stores";

/**
 * Calls `startLoad` on focus, on foreground, after the cache is cleared, and when `loadKey` or the
 * network state changes. Its signal aborts when the screen is left or the load is started again.
 */
export function useScreenLoad(loadKey: string, startLoad: (signal: AbortSignal) => void): void {
  const isActive = useIsActive();
  const isOffline = useIsOffline();
  const cacheResetCount = useStore(useStores().cache.state, ({ resetCount }) => resetCount);
  const startLatestLoad = useEffectEvent(startLoad);

  useEffect(() => {
    if (!isActive) return;
    const controller = new AbortController();
    startLatestLoad(controller.signal);
    return () => controller.abort();
  }, [loadKey, isActive, isOffline, cacheResetCount]);
}
