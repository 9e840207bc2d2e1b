import type { NativeStackHeaderProps } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/ui/app-text";
import { layoutStyles } from "@/components/ui/layout-styles";
import { SPACING } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";

export function BrowserStackHeader({ options }: NativeStackHeaderProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        layoutStyles.row,
        styles.header,
        { paddingTop: insets.top + SPACING.md, backgroundColor: colors.background },
        options.headerStyle,
      ]}
    >
      <View style={styles.side}>{options.headerLeft?.({})}</View>
      {options.title !== "" && (
        <AppText
          role="heading"
          variant="headline"
          numberOfLines={1}
          style={[styles.title, { color: options.headerTintColor ?? colors.textPrimary }]}
        >
          {options.title}
        </AppText>
      )}
      <View style={[styles.side, styles.rightSide]}>{options.headerRight?.({})}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  side: { flex: 1, flexDirection: "row", minWidth: "auto" },
  rightSide: { justifyContent: "flex-end" },
  title: { flexShrink: 1 },
});
