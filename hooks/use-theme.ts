import { createContext, use } from "react";
import { useColorScheme } from "react-native";

import { COLORS, type ColorScheme, type ThemeColors } from "@/constants/theme";

/** Fixes the scheme of a subtree, such as text over art, whatever the phone's setting. */
export const ColorSchemeContext = createContext<ColorScheme | null>(null);

export function useTheme(): { scheme: ColorScheme; colors: ThemeColors } {
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const scheme = use(ColorSchemeContext) ?? systemScheme;
  return { scheme, colors: COLORS[scheme] };
}
