import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { TextButton } from "@/components/ui/text-button";
import { SPACING } from "@/constants/theme";

const MAX_UNCOLLAPSED_LENGTH = 240;
const COLLAPSED_LINE_COUNT = 3;

export function Synopsis({ text }: { text: string | null }): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);

  if (text === null) return <AppText color="textSecondary">{t("detail.noSynopsis")}</AppText>;
  if (text.length <= MAX_UNCOLLAPSED_LENGTH) return <AppText>{text}</AppText>;

  return (
    <View>
      <AppText numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}>{text}</AppText>
      <View style={styles.toggle}>
        <TextButton
          label={t(isExpanded ? "detail.showLess" : "detail.readMore")}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: { alignSelf: "flex-start", marginVertical: -SPACING.sm },
});
