import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { SettingsPage } from "@/components/settings/settings-page";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { TextField } from "@/components/ui/text-field";
import { useDataSourceForm } from "@/hooks/settings/use-data-source-form";
import { useServices } from "@/hooks/use-services";

export function DataSourceScreen(): ReactNode {
  const { t } = useTranslation();
  const { defaultJikanBaseUrl } = useServices();
  const form = useDataSourceForm();

  return (
    <SettingsPage title={t("dataSource.title")}>
      <AppText color="textSecondary">{t("dataSource.intro")}</AppText>
      <Card>
        <TextField
          label={t("dataSource.label")}
          placeholder={t("dataSource.placeholder")}
          value={form.text}
          error={form.error}
          onChangeText={form.changeText}
          onSubmitEditing={form.isUnchanged ? undefined : form.saveAddress}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="done"
        />
      </Card>
      <Button
        label={t("common.save")}
        isDisabled={form.isUnchanged}
        isBusy={form.isSubmitting}
        onPress={form.saveAddress}
      />
      <Button
        label={t("dataSource.reset")}
        variant="secondary"
        isDisabled={form.isDefault || form.isSubmitting}
        onPress={form.resetAddress}
      />
      <AppText variant="caption" color="textSecondary" isCentered>
        {t("dataSource.defaultHint", { url: defaultJikanBaseUrl })}
      </AppText>
    </SettingsPage>
  );
}
