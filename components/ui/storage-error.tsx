import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/ui/empty-state";
import { RetryButton } from "@/components/ui/retry-button";

export function StorageError({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="error-outline"
      title={t("common.loadFailed")}
      message={t("common.readFailed")}
    >
      <RetryButton onPress={onRetry} />
    </EmptyState>
  );
}
