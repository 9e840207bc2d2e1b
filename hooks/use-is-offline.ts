import { useStore } from "zustand";

import { useStores } from "@/hooks/use-stores";

export function useIsOffline(): boolean {
  return useStore(useStores().cache.state, ({ isOffline }) => isOffline);
}
