import { createContext } from "react";

import { useRequiredContext } from "@/hooks/use-required-context";
import type { Services } from "@/services/services.model";

// Components cannot import from services/, and these are the props of their native controls.
export type {
  DateTimeFieldProps,
  MenuItem,
  MenuProps,
  SegmentsProps,
} from "@/services/services.model";

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, "ServicesContext");
}
