import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ScanNotice } from "@/components/scanner/scan-notice";
import { ScannedReplies } from "@/components/scanner/scanned-replies";
import { Button } from "@/components/ui/button";
import { ButtonRow } from "@/components/ui/button-row";
import { COLORS, RADII, SPACING } from "@/constants/theme";
import type { Scanner } from "@/hooks/scanner/use-scanner";
import { useGoBack } from "@/hooks/use-go-back";

export function ScannerPanel({
  scanner,
  onPaste,
}: {
  scanner: Scanner;
  onPaste: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const goBack = useGoBack();
  const [latestReply] = scanner.replies;

  return (
    <View style={[styles.panel, { paddingBottom: insets.bottom + SPACING.lg }]}>
      {scanner.feedback && <ScanNotice feedback={scanner.feedback} onRetry={scanner.scanText} />}
      {latestReply && <ScannedReplies replies={scanner.replies} latestReply={latestReply} />}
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
