import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet, View, type DimensionValue } from "react-native";

import { Art, type ArtSource } from "@/components/ui/poster";
import { FIXED_COLORS } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";

const BLUR_RADIUS = 28;

type BackdropProps = { source: ArtSource; height: DimensionValue; isDimmed?: boolean };

/** A blurred poster at the top of its parent, faded into the screen's background. */
export function Backdrop({ source, height, isDimmed }: BackdropProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.backdrop, { height }]}>
      <View style={styles.clip}>
        <Art
          source={source}
          blurRadius={BLUR_RADIUS}
          style={[styles.art, isDimmed && styles.dimmed]}
        />
      </View>
      <LinearGradient
        colors={[FIXED_COLORS.softScrim, FIXED_COLORS.clearScrim]}
        locations={[0, 0.45]}
        style={StyleSheet.absoluteFill}
      />
      <LinearGradient
        colors={[`${colors.background}00`, colors.background]}
        locations={[0.35, 0.98]}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: "absolute", top: 0, left: 0, right: 0, pointerEvents: "none" },
  clip: { flex: 1, marginBottom: 1, overflow: "hidden" },
  // A blur fades out at the image's edges, so the edges lie outside the clip.
  art: { flex: 1, margin: -2 * BLUR_RADIUS },
  dimmed: { opacity: 0.5 },
});
