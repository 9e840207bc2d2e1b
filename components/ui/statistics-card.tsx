import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { Icon, type IconName } from "@/components/ui/icon";
import { SPACING, type ColorName } from "@/constants/theme";
import { useIsLargeText } from "@/hooks/use-is-large-text";

type Statistic = { value: string; label: string; color?: ColorName; icon?: IconName };

export function StatisticsCard({ statistics }: { statistics: Statistic[] }): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <Card style={styles.card}>
      {statistics.map(({ value, label, color, icon }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${value}, ${label}`}
          style={[styles.statistic, isLargeText && styles.halfWidth]}
        >
          <View style={styles.value}>
            {icon && <Icon name={icon} color="warning" />}
            <AppText variant="statistic" color={color}>
              {value}
            </AppText>
          </View>
          <AppText variant="caption" color="textSecondary" isCentered>
            {label}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    flexWrap: "wrap",
    rowGap: SPACING.md,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.md,
  },
  statistic: { flex: 1, alignItems: "center", gap: SPACING.xxs },
  halfWidth: { minWidth: "50%" },
  value: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xs,
  },
});
