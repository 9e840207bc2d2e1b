import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from "expo-router";
import type { ReactNode } from "react";

import { BackButton } from "@/components/navigation/header-buttons";
import { TEXT_STYLES } from "@/constants/theme";
import { useServices } from "@/hooks/use-services";
import { useTheme } from "@/hooks/use-theme";

export function RootStack(): ReactNode {
  const { controls } = useServices();
  const { scheme, colors } = useTheme();
  const baseTheme = scheme === "dark" ? DarkTheme : DefaultTheme;
  const navigationColors = {
    background: colors.background,
    card: colors.background,
    text: colors.textPrimary,
    primary: colors.accentText,
  };
  const { fontFamily, fontSize } = TEXT_STYLES.headline;

  return (
    <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, ...navigationColors } }}>
      <Stack
        screenOptions={{
          title: "",
          header: controls.renderStackHeader,
          headerLeft: () => <BackButton />,
          headerBackVisible: false,
          headerShadowVisible: false,
          headerTitleAlign: "center",
          headerTitleStyle: { fontFamily, fontSize },
        }}
      >
        <Stack.Screen name="(tabs)" options={{ headerShown: false }} />
        <Stack.Screen name="party-editor" options={{ presentation: "modal" }} />
        <Stack.Screen
          name="scanner"
          options={{ headerTransparent: true, animation: "fade_from_bottom" }}
        />
        <Stack.Screen
          name="party/[partyId]/code"
          options={{ headerTransparent: true, animation: "fade_from_bottom" }}
        />
        <Stack.Screen name="party/[partyId]/index" options={{ headerTransparent: true }} />
        <Stack.Screen name="code/[code]" options={{ headerTransparent: true }} />
        <Stack.Screen name="anime/[malId]/index" options={{ headerTransparent: true }} />
      </Stack>
    </ThemeProvider>
  );
}
