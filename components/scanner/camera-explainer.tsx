import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { RetryButton } from "@/components/ui/retry-button";
import { useOpenSystemSettings } from "@/hooks/use-open-system-settings";

export function CameraDenied({ onRequestAccess }: { onRequestAccess?: () => void }): ReactNode {
  const { t } = useTranslation();
  const openSystemSettings = useOpenSystemSettings();
  return (
    <EmptyState
      icon="no-photography"
      title={t("scan.camera.denied.title")}
      message={t("scan.camera.denied.message")}
    >
      {onRequestAccess && <Button label={t("scan.camera.allow")} onPress={onRequestAccess} />}
      <Button
        label={t("common.openSettings")}
        variant={onRequestAccess ? "secondary" : "primary"}
        onPress={openSystemSettings}
      />
    </EmptyState>
  );
}

export function CameraFailed({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="no-photography"
      title={t("scan.camera.failed.title")}
      message={t("scan.camera.failed.message")}
    >
      <RetryButton onPress={onRetry} />
    </EmptyState>
  );
}
