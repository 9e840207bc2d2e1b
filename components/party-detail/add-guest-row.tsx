import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppTextInput } from "@/components/ui/app-text-input";
import { Icon } from "@/components/ui/icon";
import { InlineError } from "@/components/ui/inline-error";
import { layoutStyles } from "@/components/ui/layout-styles";
import { TextButton } from "@/components/ui/text-button";
import { SIZES, SPACING } from "@/constants/theme";
import { useTextForm } from "@/hooks/use-text-form";

export function AddGuestRow({
  onAdd,
}: {
  onAdd: (name: string) => Promise<string | undefined>;
}): ReactNode {
  const { t } = useTranslation();
  const { text, error, changeText, submitText } = useTextForm("", onAdd);

  function addGuest(): void {
    void submitText(() => changeText(""));
  }

  return (
    <View style={styles.row}>
      <Icon name="person-add" color="accentText" />
      <View style={layoutStyles.fill}>
        <AppTextInput
          aria-label={t("guests.addPlaceholder")}
          placeholder={t("guests.addPlaceholder")}
          value={text}
          onChangeText={changeText}
          onSubmitEditing={addGuest}
          submitBehavior="submit"
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="done"
          style={styles.input}
        />
        <InlineError message={error} />
      </View>
      <TextButton label={t("common.add")} onPress={addGuest} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The icon and the text line up with the avatars and names in the rows below.
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 19,
    paddingLeft: 23,
    paddingRight: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  input: { minHeight: SIZES.touchTarget, marginVertical: -SPACING.sm },
});
