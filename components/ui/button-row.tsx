import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/theme";
import { useIsShortWindow } from "@/hooks/use-is-short-window";

/** Puts buttons side by side, and stacks them when their labels do not fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  const cellStyle = [styles.cell, !useIsShortWindow() && styles.equalWidth];
  return (
    <View style={styles.row}>
      {Children.map(children, (button) => button && <View style={cellStyle}>{button}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  cell: { flexGrow: 1, flexShrink: 1 },
  equalWidth: { minWidth: "48%" },
});
