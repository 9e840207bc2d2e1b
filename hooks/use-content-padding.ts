import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SPACING } from "@/constants/theme";

/** The padding of a screen's scrolling content. In a tab, the bottom inset includes a floating tab bar. */
export function useContentPadding(): { paddingHorizontal: number; paddingBottom: number } {
  const insets = useSafeAreaInsets();
  return { paddingHorizontal: SPACING.lg, paddingBottom: insets.bottom + SPACING.xl };
}
