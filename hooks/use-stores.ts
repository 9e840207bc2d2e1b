import { createContext } from "react";

import { useRequiredContext } from "@/hooks/use-required-context";
import type { Stores } from "@/store/stores";

export const StoresContext = createContext<Stores | null>(null);

export function useStores(): Stores {
  return useRequiredContext(StoresContext, "StoresContext");
}
