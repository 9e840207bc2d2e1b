import { Tabs, type BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";

import { AppPressable } from "@/components/ui/app-pressable";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { layoutStyles } from "@/components/ui/layout-styles";
import { TABS } from "@/constants/tabs";
import { ART_SHADOW, RADII, SPACING } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";

const BAR_HEIGHT = 62;
const BAR_MARGIN = 20;

/** Like the iOS tab bar, this one floats over each tab and extends the tab's bottom inset. */
export function BrowserTabNavigator(): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <SafeAreaInsetsContext value={{ ...insets, bottom: BAR_HEIGHT + BAR_MARGIN }}>
      <Tabs
        screenOptions={{ headerShown: false, lazy: false }}
        tabBar={(props) => <FloatingTabBar {...props} />}
      >
        {TABS.map(({ routeName }) => (
          <Tabs.Screen key={routeName} name={routeName} />
        ))}
      </Tabs>
    </SafeAreaInsetsContext>
  );
}

function FloatingTabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View
      role="tablist"
      style={[styles.bar, { backgroundColor: colors.surface, borderColor: colors.separator }]}
    >
      {TABS.map(({ routeName, labelKey, md }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? "accentText" : "textSecondary";
        return (
          <AppPressable
            key={routeName}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(routeName)}
            style={[
              layoutStyles.centered,
              styles.tab,
              isSelected && { backgroundColor: colors.controlFill },
            ]}
          >
            <Icon name={md} color={color} />
            <AppText variant="captionStrong" color={color} style={styles.label}>
              {t(labelKey)}
            </AppText>
          </AppPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: "absolute",
    left: BAR_MARGIN,
    right: BAR_MARGIN,
    bottom: BAR_MARGIN,
    flexDirection: "row",
    height: BAR_HEIGHT,
    padding: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADII.pill,
    boxShadow: ART_SHADOW,
  },
  tab: { flex: 1, borderRadius: RADII.pill },
  label: { fontSize: 11 },
});
