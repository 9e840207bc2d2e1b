import { GlassView, isLiquidGlassAvailable } from "expo-glass-effect";
import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";

import { FIXED_COLORS } from "@/constants/theme";

/** The dark background of a control that lies over art. */
export function GlassSurface({ style, ...viewProps }: ViewProps): ReactNode {
  if (!isLiquidGlassAvailable()) {
    return <View style={[{ backgroundColor: FIXED_COLORS.scrim }, style]} {...viewProps} />;
  }
  return (
    <GlassView colorScheme="dark" tintColor={FIXED_COLORS.scrim} style={style} {...viewProps} />
  );
}
