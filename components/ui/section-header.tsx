import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { layoutStyles } from "@/components/ui/layout-styles";
import { TextButton } from "@/components/ui/text-button";
import { SIZES } from "@/constants/theme";

type SectionHeaderProps = {
  title: string;
  detail?: string;
  action?: ReactNode;
  onSeeAll?: () => void;
};

export function SectionHeader({ title, detail, action, onSeeAll }: SectionHeaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={[layoutStyles.row, styles.header]}>
      <AppText role="heading" variant="section" style={styles.title}>
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText variant="detailStrong" color="textSecondary">
          {detail}
        </AppText>
      )}
      {action}
      {onSeeAll && (
        <TextButton
          label={t("common.seeAll")}
          accessibleName={t("common.seeAllOf", { name: title })}
          onPress={onSeeAll}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexWrap: "wrap", alignContent: "center", rowGap: 0, minHeight: SIZES.touchTarget },
  title: { flexGrow: 1, flexShrink: 1 },
});
