import { Children, isValidElement, type ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { RADII } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";

export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  const { colors } = useTheme();
  return <View style={[styles.card, { backgroundColor: colors.surface }, style]} {...viewProps} />;
}

/** A card with a separator between its children. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card>
      {rows.map((row, index) => (
        <View
          key={row.key}
          style={index > 0 && [styles.separated, { borderColor: colors.separator }]}
        >
          {row}
        </View>
      ))}
    </Card>
  );
}

type GroupedCellProps = { isFirst: boolean; isLast: boolean; children: ReactNode };

/** One row of a virtualized list that looks like a `RowGroup`. */
export function GroupedCell({ isFirst, isLast, children }: GroupedCellProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.cell,
        { backgroundColor: colors.surface, borderColor: colors.separator },
        isFirst ? styles.firstCell : styles.separated,
        isLast && styles.lastCell,
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card, overflow: "hidden" },
  separated: { borderTopWidth: 1 },
  cell: { overflow: "hidden" },
  firstCell: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  lastCell: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
});
