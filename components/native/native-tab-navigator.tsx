import { NativeTabs } from "expo-router/unstable-native-tabs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { TABS } from "@/constants/tabs";
import { useTheme } from "@/hooks/use-theme";

export function NativeTabNavigator(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <NativeTabs
      tintColor={colors.accentText}
      indicatorColor={colors.accentFill}
      backgroundColor={Platform.select({ android: colors.surface })}
      labelVisibilityMode="labeled"
      disableTransparentOnScrollEdge
    >
      {TABS.map((tab) => (
        // On iOS each tab pads its own lists by the safe area, which includes the tab bar.
        <NativeTabs.Trigger
          key={tab.routeName}
          name={tab.routeName}
          disableAutomaticContentInsets={Platform.OS === "ios"}
        >
          <NativeTabs.Trigger.Label>{t(tab.labelKey)}</NativeTabs.Trigger.Label>
          <NativeTabs.Trigger.Icon sf={tab.sf} md={tab.md} />
        </NativeTabs.Trigger>
      ))}
    </NativeTabs>
  );
}
