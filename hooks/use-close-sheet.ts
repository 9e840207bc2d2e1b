import { createContext } from "react";

import { useRequiredContext } from "@/hooks/use-required-context";

/** `afterClose` runs once the sheet is gone: iOS cannot navigate while a sheet is closing. */
type CloseSheet = (afterClose?: () => void) => void;

export const CloseSheetContext = createContext<CloseSheet | null>(null);

export function useCloseSheet(): CloseSheet {
  return useRequiredContext(CloseSheetContext, "CloseSheetContext");
}
