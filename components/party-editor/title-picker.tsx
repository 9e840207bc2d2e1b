import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Modal, StyleSheet, View } from "react-native";
import { SafeAreaProvider, SafeAreaView } from "react-native-safe-area-context";

import { TitleOptionList, type TitleSelection } from "@/components/party-editor/title-option-list";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { layoutStyles } from "@/components/ui/layout-styles";
import { Notice } from "@/components/ui/notice";
import { SearchField } from "@/components/ui/search-field";
import { SPACING } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";
import { PARTY_LIMITS } from "@/model/party.model";

export function TitlePicker({
  titles,
  onToggle,
  onClose,
}: TitleSelection & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [text, setText] = useState("");
  const { max } = PARTY_LIMITS.titleCount;

  return (
    <Modal
      animationType="slide"
      presentationStyle="pageSheet"
      allowSwipeDismissal
      onRequestClose={onClose}
    >
      <SafeAreaProvider style={{ backgroundColor: colors.background }}>
        <SafeAreaView edges={["top"]} style={[layoutStyles.fill, layoutStyles.column]}>
          <View style={styles.controls}>
            <View style={layoutStyles.row}>
              <View style={layoutStyles.fill}>
                <AppText role="heading" variant="cardTitle">
                  {t("editor.addTitles")}
                </AppText>
                <AppText variant="detail" color="textSecondary">
                  {t("picker.selectedCount", { count: titles.length, max })}
                </AppText>
              </View>
              <Button label={t("common.done")} isCompact onPress={onClose} />
            </View>
            <SearchField label={t("picker.searchLabel")} value={text} onChangeText={setText} />
            {titles.length >= max && (
              <Notice tone="warning" icon="info-outline" title={t("picker.full", { max })} />
            )}
          </View>
          <TitleOptionList text={text} titles={titles} onToggle={onToggle} />
        </SafeAreaView>
      </SafeAreaProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.md, padding: SPACING.lg, paddingBottom: SPACING.md },
});
