import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Sheet } from "@/components/ui/sheet";
import { RADII, SPACING } from "@/constants/theme";
import { useCloseSheet } from "@/hooks/use-close-sheet";
import { useOpenSystemSettings } from "@/hooks/use-open-system-settings";
import { useTheme } from "@/hooks/use-theme";

export function MicrophoneSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const illustration = (
    <View style={[styles.illustration, { backgroundColor: colors.controlFill }]}>
      <Icon name="mic-off" size="large" color="accentText" />
    </View>
  );
  return (
    <Sheet
      illustration={illustration}
      title={t("voice.denied.title")}
      message={t("voice.denied.message")}
      onClose={onClose}
    >
      <MicrophoneSheetActions />
    </Sheet>
  );
}

function MicrophoneSheetActions(): ReactNode {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const openSystemSettings = useOpenSystemSettings();
  return (
    <>
      <Button label={t("common.openSettings")} onPress={() => closeSheet(openSystemSettings)} />
      <Button label={t("common.notNow")} variant="secondary" onPress={closeSheet} />
    </>
  );
}

const styles = StyleSheet.create({
  illustration: { alignSelf: "center", padding: SPACING.lg, borderRadius: RADII.pill },
});
