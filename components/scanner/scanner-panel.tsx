import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ScanNotice } from "@/components/scanner/scan-notice";
import { ScannedReplies } from "@/components/scanner/scanned-replies";
import { Button } from "@/components/ui/button";
import { ButtonRow } from "@/components/ui/button-row";
import { layoutStyles } from "@/components/ui/layout-styles";
import { COLORS, RADII, SPACING } from "@/constants/theme";
import type { Scanner } from "@/hooks/scanner/use-scanner";
import { useGoBack } from "@/hooks/use-go-back";

/** The results scroll beyond this share of the window, which leaves room for the viewfinder. */
const MAX_RESULTS_HEIGHT_RATIO = 0.27;

export function ScannerPanel({
  scanner,
  onPaste,
}: {
  scanner: Scanner;
  onPaste: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const goBack = useGoBack();
  const [latestReply] = scanner.replies;
  const hasResults = latestReply !== undefined || scanner.feedback !== null;

  return (
    <View style={[styles.panel, { paddingBottom: insets.bottom + SPACING.lg }]}>
      {hasResults && (
        <ScrollView
          style={{ maxHeight: height * MAX_RESULTS_HEIGHT_RATIO }}
          contentContainerStyle={layoutStyles.stack}
        >
          {scanner.feedback && (
            <ScanNotice feedback={scanner.feedback} onRetry={scanner.scanText} />
          )}
          {latestReply && <ScannedReplies replies={scanner.replies} latestReply={latestReply} />}
        </ScrollView>
      )}
      <ButtonRow>
        <Button
          label={t("scan.paste")}
          icon="content-paste"
          variant="secondary"
          onPress={onPaste}
        />
        {latestReply && <Button label={t("common.done")} onPress={goBack} />}
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: COLORS.dark.background,
  },
});
