import { useWindowDimensions } from "react-native";

const MAX_SHORT_WINDOW_HEIGHT = 680;

/** On a small phone, illustrations and spacing shrink so that the main action stays in view. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height <= MAX_SHORT_WINDOW_HEIGHT;
}
