import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  StyleSheet,
  View,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import Animated, { css, useReducedMotion } from "react-native-reanimated";

import { RowGroup } from "@/components/ui/card";
import { POSTER_ASPECT_RATIO, RADII, SIZES, SPACING } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";

type SkeletonProps = { style?: StyleProp<ViewStyle>; children: ReactNode };

/** Wraps `SkeletonBlock`s that have the shape of the content being loaded. */
export function Skeleton({ style, children }: SkeletonProps): ReactNode {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t("common.loading")}
      style={[style, !isMotionReduced && animations.pulse]}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock({ style }: { style: StyleProp<ViewStyle> }): ReactNode {
  const { colors } = useTheme();
  return <View style={[styles.block, { backgroundColor: colors.separator }, style]} />;
}

export function SkeletonLine({ width }: { width: DimensionValue }): ReactNode {
  return <SkeletonBlock style={[styles.line, { width }]} />;
}

type RowsSkeletonProps = { rowCount: number; posterWidth?: number };

export function RowsSkeleton({
  rowCount,
  posterWidth = SIZES.thumbnail,
}: RowsSkeletonProps): ReactNode {
  return (
    <Skeleton>
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <SkeletonBlock style={[styles.poster, { width: posterWidth }]} />
            <View style={styles.rowText}>
              <SkeletonLine width="75%" />
              <SkeletonLine width="40%" />
            </View>
          </View>
        ))}
      </RowGroup>
    </Skeleton>
  );
}

const animations = css.create({
  pulse: {
    animationName: { from: { opacity: 1 }, to: { opacity: 0.65 } },
    animationDuration: "900ms",
    animationDirection: "alternate",
    animationIterationCount: "infinite",
  },
});

const styles = StyleSheet.create({
  block: { borderRadius: RADII.poster },
  line: { height: SPACING.md },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  poster: { aspectRatio: POSTER_ASPECT_RATIO, borderRadius: RADII.thumbnail },
  rowText: { flex: 1, gap: SPACING.sm },
});
