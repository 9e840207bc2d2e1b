import { useEffect } from "react";
import { useStore } from "zustand";

import { useStores } from "@/hooks/use-stores";
import type { PartiesState } from "@/store/party-collection";

export function useParties(): PartiesState & { retryLoad: () => void } {
  const { state, loadParties } = useStores().parties;
  const partiesState = useStore(state);

  useEffect(() => {
    void loadParties();
  }, [loadParties]);

  return { ...partiesState, retryLoad: loadParties };
}
