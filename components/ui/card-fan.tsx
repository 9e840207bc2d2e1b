import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { layoutStyles } from "@/components/ui/layout-styles";
import { ART_SHADOW, POSTER_ASPECT_RATIO, RADII } from "@/constants/theme";

/** Draws up to three poster-shaped children: in front, behind on the left, behind on the right. */
export function CardFan({ children }: { children: ReactNode }): ReactNode {
  const [frontCard, leftCard, rightCard] = Children.toArray(children);
  const isPair = leftCard !== undefined && rightCard === undefined;
  return (
    <View aria-hidden style={layoutStyles.centered}>
      {leftCard && (
        <View style={[styles.card, isPair ? styles.pairBack : styles.left]}>{leftCard}</View>
      )}
      {rightCard && <View style={[styles.card, styles.right]}>{rightCard}</View>}
      <View style={[styles.card, isPair && styles.pairFront]}>{frontCard}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    width: 108,
    aspectRatio: POSTER_ASPECT_RATIO,
    borderRadius: RADII.poster,
    boxShadow: ART_SHADOW,
  },
  left: {
    position: "absolute",
    transform: [{ translateX: -70 }, { translateY: 4 }, { rotate: "-9deg" }, { scale: 0.86 }],
  },
  right: {
    position: "absolute",
    transform: [{ translateX: 70 }, { translateY: 4 }, { rotate: "9deg" }, { scale: 0.86 }],
  },
  pairFront: { transform: [{ translateX: -40 }, { rotate: "-5deg" }] },
  pairBack: {
    position: "absolute",
    transform: [{ translateX: 44 }, { rotate: "7deg" }, { scale: 0.92 }],
  },
});
