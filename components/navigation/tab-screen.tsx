import { useIsFocused } from "expo-router";
import { Fragment, type ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/ui/app-text";
import { layoutStyles } from "@/components/ui/layout-styles";
import { Screen } from "@/components/ui/screen";
import { SIZES, SPACING } from "@/constants/theme";
import { useLatch } from "@/hooks/use-latch";
import { useUiState } from "@/hooks/use-ui-state";

const MAX_TITLE_FONT_SCALE = 1.3;

type TabScreenProps = { title: string; actions?: ReactNode; children: ReactNode };

/** Native tabs all mount at launch, so `children` waits until its tab is first opened. */
export function TabScreen({ title, actions, children }: TabScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const hasBeenFocused = useLatch(useIsFocused());
  const eraseCount = useUiState("eraseCount");

  return (
    // Android lays a tab out above the tab bar. On iOS the bar floats over the tab.
    <Screen bottomInset={Platform.OS === "android" ? 0 : insets.bottom}>
      <View style={[layoutStyles.row, styles.header, { marginTop: insets.top }]}>
        <AppText
          role="heading"
          variant="screenTitle"
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </AppText>
        {actions}
      </View>
      {hasBeenFocused && <Fragment key={eraseCount}>{children}</Fragment>}
    </Screen>
  );
}

/** The controls that stay fixed between a tab's title and its list. */
export function TabControls({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.controls}>{children}</View>;
}

const styles = StyleSheet.create({
  header: {
    flexWrap: "wrap",
    alignContent: "center",
    minHeight: SIZES.touchTarget + 2 * SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  title: { flexGrow: 1 },
  controls: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
