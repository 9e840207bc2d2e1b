import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppPressable } from "@/components/ui/app-pressable";
import { AppText } from "@/components/ui/app-text";
import { layoutStyles } from "@/components/ui/layout-styles";
import { RADII, SIZES, SPACING } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";
import type { SegmentsProps } from "@/services/services.model";

/** The browser version of the @expo/ui control has fixed colors and fonts, and a height of 32. */
export function BrowserSegments({ labels, selectedIndex, onSelect }: SegmentsProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" style={[styles.track, { backgroundColor: colors.controlFill }]}>
      {labels.map((label, index) => {
        const isSelected = index === selectedIndex;
        return (
          <AppPressable
            key={label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(index)}
            style={[layoutStyles.centered, styles.segment]}
          >
            {isSelected && (
              <View style={[styles.selection, { backgroundColor: colors.selectedFill }]} />
            )}
            <AppText variant="detailStrong" color={isSelected ? "textPrimary" : "textSecondary"}>
              {label}
            </AppText>
          </AppPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", borderRadius: RADII.pill },
  segment: { flexGrow: 1, minWidth: SIZES.touchTarget, height: SIZES.touchTarget },
  selection: { position: "absolute", inset: SPACING.xxs + 1, borderRadius: RADII.pill },
});
