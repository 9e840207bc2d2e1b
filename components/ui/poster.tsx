import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import {
  StyleSheet,
  View,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from "react-native";

import { AppText } from "@/components/ui/app-text";
import { layoutStyles } from "@/components/ui/layout-styles";
import { RemoteImage } from "@/components/ui/remote-image";
import {
  FIXED_COLORS,
  PLACEHOLDER_GRADIENTS,
  POSTER_ASPECT_RATIO,
  RADII,
  SIZES,
  type TextVariant,
} from "@/constants/theme";
import { getInitials, selectByHash } from "@/utils/display-text";

const MAX_THUMBNAIL_WIDTH = 64;

export type ArtSource = { title: string; imageUrl: string | null };

type ArtProps = {
  source: ArtSource;
  initialsVariant?: TextVariant;
  blurRadius?: number;
  style: StyleProp<ViewStyle>;
};

/** A poster in any shape, over a gradient landscape with the title's initials as its placeholder. */
export function Art({
  source,
  initialsVariant = "screenTitle",
  blurRadius,
  style,
}: ArtProps): ReactNode {
  const gradient = selectByHash<readonly [string, string]>(PLACEHOLDER_GRADIENTS, source.title);
  return (
    <View aria-hidden style={[layoutStyles.centered, styles.art, style]}>
      <LinearGradient
        colors={gradient}
        start={[0, 0]}
        end={[1, 1]}
        style={StyleSheet.absoluteFill}
      />
      {blurRadius === undefined && (
        <>
          <View style={styles.sun} />
          <View style={[styles.hill, styles.leftHill]} />
          <View style={[styles.hill, styles.rightHill]} />
          <AppText variant={initialsVariant} color="onAccent" allowFontScaling={false}>
            {getInitials(source.title, 2)}
          </AppText>
        </>
      )}
      <RemoteImage url={source.imageUrl} blurRadius={blurRadius} />
    </View>
  );
}

export function Poster({
  source,
  width = SIZES.thumbnail,
}: {
  source: ArtSource;
  width?: DimensionValue;
}): ReactNode {
  const isThumbnail = typeof width === "number" && width <= MAX_THUMBNAIL_WIDTH;
  return (
    <Art
      source={source}
      initialsVariant={isThumbnail ? "link" : "screenTitle"}
      style={{
        width,
        aspectRatio: POSTER_ASPECT_RATIO,
        borderRadius: isThumbnail ? RADII.thumbnail : RADII.poster,
      }}
    />
  );
}

const styles = StyleSheet.create({
  art: { overflow: "hidden" },
  sun: {
    position: "absolute",
    top: "10%",
    right: "14%",
    height: "16%",
    aspectRatio: 1,
    borderRadius: "50%",
    backgroundColor: FIXED_COLORS.placeholderHighlight,
  },
  hill: {
    position: "absolute",
    width: "120%",
    height: "60%",
    borderRadius: "50%",
    backgroundColor: FIXED_COLORS.placeholderShade,
  },
  leftHill: { top: "70%", left: "-45%" },
  rightHill: { top: "78%", right: "-40%" },
});
