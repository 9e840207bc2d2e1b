import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppTextInput } from "@/components/ui/app-text-input";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { layoutStyles } from "@/components/ui/layout-styles";
import { RADII, SIZES, SPACING } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";

type SearchFieldProps = {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  onSubmit?: () => void;
};

export function SearchField({ label, value, onChangeText, onSubmit }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={[layoutStyles.row, styles.field, { backgroundColor: colors.controlFill }]}>
      <Icon name="search" color="textSecondary" />
      <AppTextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== "" && (
        <IconButton
          icon="cancel"
          variant="plain"
          color="textSecondary"
          label={t("common.clearText")}
          onPress={() => onChangeText("")}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingLeft: SPACING.lg, paddingRight: SPACING.xs, borderRadius: RADII.pill },
  input: { flex: 1, minHeight: SIZES.button },
});
