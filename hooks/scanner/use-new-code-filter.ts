import { useFocusEffect } from "expo-router";
import { useCallback, useRef } from "react";

import { useServices } from "@/hooks/use-services";

const REPEAT_INTERVAL_MS = 3000;

/**
 * The camera reports a code in every frame. The returned function accepts a code once, and again
 * after it has been out of view for `REPEAT_INTERVAL_MS` or the screen has regained focus.
 */
export function useNewCodeFilter(): (text: string, isPaused: boolean) => boolean {
  const { getNow } = useServices();
  const lastSeenTimesRef = useRef(new Map<string, number>());

  useFocusEffect(useCallback(() => lastSeenTimesRef.current.clear(), []));

  return (text, isPaused) => {
    const time = getNow().getTime();
    const lastSeenTime = lastSeenTimesRef.current.get(text);
    const isNew = lastSeenTime === undefined || time - lastSeenTime > REPEAT_INTERVAL_MS;
    // A code that first appears during a pause is still new when the pause ends.
    if (isNew && isPaused) return false;
    lastSeenTimesRef.current.set(text, time);
    return isNew;
  };
}
