import { useTranslation } from "react-i18next";

import { useStores } from "@/hooks/use-stores";

type Toasts = {
  showMessage: (message: string) => void;
  /** Shows `message` when `task` rejects, by default that a write failed. Never rejects. */
  reportFailure: (task: Promise<unknown>, message?: string) => Promise<void>;
  /** Says that `name` was removed. A failed `restoreItem` is offered again. */
  offerUndo: (name: string, restoreItem: () => Promise<unknown>) => void;
};

export function useToasts(): Toasts {
  const { t } = useTranslation();
  const { showToast } = useStores().ui;

  return {
    showMessage: (message) => showToast({ message }),

    async reportFailure(task, message) {
      await task.catch(() => showToast({ message: message ?? t("common.saveFailed") }));
    },

    offerUndo(name, restoreItem) {
      function offerRetry(retryTask: () => void): void {
        showToast({
          message: t("common.undoFailed", { name }),
          action: { label: t("common.retry"), onPress: retryTask },
        });
      }
      showToast({
        message: t("common.removed", { name }),
        action: { label: t("common.undo"), onPress: () => runWithRetry(restoreItem, offerRetry) },
      });
    },
  };
}

function runWithRetry(
  runTask: () => Promise<unknown>,
  offerRetry: (retryTask: () => void) => void,
): void {
  runTask().catch(() => offerRetry(() => runWithRetry(runTask, offerRetry)));
}
