import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { layoutStyles } from "@/components/ui/layout-styles";
import { ART_SHADOW, POSTER_ASPECT_RATIO, RADII } from "@/constants/theme";
import { useIsShortWindow } from "@/hooks/use-is-short-window";

/** Draws up to three poster-shaped children: in front, behind on the left, behind on the right. */
export function CardFan({ children }: { children: ReactNode }): ReactNode {
  const isShortWindow = useIsShortWindow();
  const [frontCard, leftCard, rightCard] = Children.toArray(children);
  const isPair = leftCard !== undefined && rightCard === undefined;
  return (
    <View aria-hidden style={[layoutStyles.centered, isShortWindow && styles.smallFan]}>
      {leftCard && (
        <View style={[styles.card, isPair ? styles.pairBack : styles.left]}>{leftCard}</View>
      )}
      {rightCard && <View style={[styles.card, styles.right]}>{rightCard}</View>}
      <View style={[styles.card, isPair && styles.pairFront]}>{frontCard}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  // A transform does not change the layout, so the margin takes up the freed height.
  smallFan: { marginVertical: -30, transform: [{ scale: 0.6 }] },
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
