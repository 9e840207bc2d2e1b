import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useTranslation } from "react-i18next";

import { useServices } from "@/hooks/use-services";

/** Asks before the close button, a swipe or Android's back button discards unsaved changes. */
export function useDiscardGuard(hasUnsavedChanges: boolean): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showDialog } = useServices();

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const choice = await showDialog({
      title: t("editor.discardDialog.title"),
      message: t("editor.discardDialog.message"),
      actions: [{ id: "discard", label: t("editor.discardDialog.discard"), isDestructive: true }],
      cancelLabel: t("editor.discardDialog.keep"),
    });
    if (choice === "discard") navigation.dispatch(data.action);
  });
}
