import { useStore } from "zustand";

import { useStores } from "@/hooks/use-stores";
import type { Preferences } from "@/model/preferences.model";

export function usePreference<Key extends keyof Preferences>(key: Key): Preferences[Key] {
  return useStore(useStores().preferences.state, (preferences) => preferences[key]);
}
