import { useWindowDimensions } from "react-native";

const MAX_REGULAR_FONT_SCALE = 1.3;

/** With large text, layouts that put text side by side stack it. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;
}
