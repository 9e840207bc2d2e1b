import { useLocalSearchParams } from "expo-router";

import { parseWholeNumber } from "@/model/text";

/** Returns `null` when the route's `malId` is not a positive safe integer. */
export function useRouteMalId(): number | null {
  const parameters = useLocalSearchParams<{ malId: string }>();
  const malId = parseWholeNumber(parameters.malId);
  return malId !== 0 && Number.isSafeInteger(malId) ? malId : null;
}
