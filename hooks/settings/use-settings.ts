import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useScreenLoad } from "@/hooks/use-screen-load";
import { useServices } from "@/hooks/use-services";
import { useStores } from "@/hooks/use-stores";
import { useToasts } from "@/hooks/use-toasts";

type Settings = {
  /** The size of the cached responses. The image cache does not report its size. */
  cacheByteCount: number | undefined;
  clearCache: () => void;
  confirmErase: () => Promise<void>;
};

export function useSettings(): Settings {
  const { t } = useTranslation();
  const { showDialog } = useServices();
  const stores = useStores();
  const { reportFailure, showMessage } = useToasts();
  const [cacheByteCount, setCacheByteCount] = useState<number>();

  useScreenLoad("cacheByteCount", () => void stores.cache.getByteCount().then(setCacheByteCount));

  function reportDeletion(deletion: Promise<void>, successMessage: string): void {
    reportFailure(
      deletion.then(() => {
        setCacheByteCount(0);
        showMessage(successMessage);
      }),
    );
  }

  async function confirmErase(): Promise<void> {
    const choice = await showDialog({
      title: t("settings.eraseDialog.title"),
      message: t("settings.eraseDialog.message"),
      actions: [{ id: "erase", label: t("settings.eraseDialog.confirm"), isDestructive: true }],
      cancelLabel: t("common.cancel"),
    });
    if (choice === "erase") reportDeletion(stores.eraseAllData(), t("settings.erased"));
  }

  return {
    cacheByteCount,
    clearCache: () => reportDeletion(stores.clearCache(), t("settings.cacheCleared")),
    confirmErase,
  };
}
