import { useStore } from "zustand";

import { useStores } from "@/hooks/use-stores";
import type { UiState } from "@/store/ui-store";

export type { Toast } from "@/store/ui-store";

export function useUiState<Key extends keyof UiState>(key: Key): UiState[Key] {
  return useStore(useStores().ui.state, (uiState) => uiState[key]);
}
