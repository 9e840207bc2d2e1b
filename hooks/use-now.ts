import { millisecondsInMinute } from "date-fns/constants";
import { useEffect, useState } from "react";

import { useIsActive } from "@/hooks/use-is-active";
import { useServices } from "@/hooks/use-services";

/** The current time, read again on focus, on foreground and every minute in between. */
export function useNow(): Date {
  const { getNow } = useServices();
  const isActive = useIsActive();
  const [clock, setClock] = useState(() => ({ now: getNow(), isActive }));
  if (clock.isActive !== isActive) setClock({ now: getNow(), isActive });

  useEffect(() => {
    if (!isActive) return;
    const timer = setInterval(() => setClock({ now: getNow(), isActive }), millisecondsInMinute);
    return () => clearInterval(timer);
  }, [getNow, isActive]);

  return clock.now;
}
