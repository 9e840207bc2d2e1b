import { StyleSheet } from "react-native";

import { SIZES, SPACING } from "@/constants/theme";

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  centered: { alignItems: "center", justifyContent: "center" },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  stack: { gap: SPACING.md },
  screenPadding: { paddingHorizontal: SPACING.lg },
  /** The full width of a phone, and a centered column on a tablet. */
  column: { width: "100%", maxWidth: SIZES.maxContentWidth, alignSelf: "center" },
});
