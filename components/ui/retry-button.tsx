import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";

type RetryButtonProps = { onPress: () => void; isInline?: boolean };

export function RetryButton({ onPress, isInline }: RetryButtonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Button
      label={t("common.retry")}
      icon="refresh"
      variant={isInline ? "secondary" : "primary"}
      isCompact={isInline}
      onPress={onPress}
    />
  );
}
