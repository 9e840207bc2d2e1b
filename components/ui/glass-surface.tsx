import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";

import { FIXED_COLORS } from "@/constants/theme";

/** The dark background of a control that lies over art. */
export function GlassSurface({ style, ...viewProps }: ViewProps): ReactNode {
  return <View style={[{ backgroundColor: FIXED_COLORS.scrim }, style]} {...viewProps} />;
}
