import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { layoutStyles } from "@/components/ui/layout-styles";
import { usePartyNavigation } from "@/hooks/parties/use-party-navigation";

export function PartiesHeaderActions(): ReactNode {
  const { t } = useTranslation();
  const { openEditor, openScanner } = usePartyNavigation();
  return (
    <View style={layoutStyles.row}>
      <Button
        label={t("parties.scan")}
        icon="qr-code-scanner"
        variant="secondary"
        isCompact
        onPress={openScanner}
      />
      <IconButton
        label={t("parties.new")}
        icon="add"
        variant="accent"
        onPress={() => openEditor()}
      />
    </View>
  );
}
