import { useNavigation } from "expo-router";
import { useTranslation } from "react-i18next";

import { useGoBack } from "@/hooks/use-go-back";
import { usePreference } from "@/hooks/use-preference";
import { useServices } from "@/hooks/use-services";
import { useStores } from "@/hooks/use-stores";
import { useTextForm, type TextForm } from "@/hooks/use-text-form";
import { useToasts } from "@/hooks/use-toasts";
import { parseDataSourceUrl } from "@/model/data-source-url";

type DataSourceForm = Omit<TextForm, "submitText"> & {
  isUnchanged: boolean;
  isDefault: boolean;
  saveAddress: () => Promise<void>;
  resetAddress: () => void;
};

export function useDataSourceForm(): DataSourceForm {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { defaultJikanBaseUrl } = useServices();
  const { selectDataSource, testDataSource } = useStores();
  const { reportFailure, showMessage } = useToasts();
  const goBack = useGoBack();
  const storedBaseUrl = usePreference("jikanBaseUrl") ?? defaultJikanBaseUrl;

  async function applyBaseUrl(baseUrl: string): Promise<void> {
    await selectDataSource(baseUrl === defaultJikanBaseUrl ? null : baseUrl);
    showMessage(t("dataSource.saved", { host: new URL(baseUrl).host }));
  }

  async function testAndApplyAddress(address: string): Promise<string | undefined> {
    const result = parseDataSourceUrl(address);
    if (result.error !== undefined) return t(`dataSource.error.${result.error}`);

    const failure = await testDataSource(result.baseUrl);
    if (failure) return t(`dataSource.error.${failure}`);
    // Leaving the screen during the test abandons the change.
    if (!navigation.isFocused()) return t("dataSource.error.aborted");

    await applyBaseUrl(result.baseUrl);
    return undefined;
  }

  const { submitText, ...form } = useTextForm(storedBaseUrl, testAndApplyAddress);
  const isUnchanged = form.text === storedBaseUrl;
  return {
    ...form,
    isUnchanged,
    isDefault: isUnchanged && storedBaseUrl === defaultJikanBaseUrl,
    saveAddress: () => submitText(goBack),
    resetAddress: () => reportFailure(applyBaseUrl(defaultJikanBaseUrl).then(goBack)),
  };
}
