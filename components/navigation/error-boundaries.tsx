import type { ErrorBoundaryProps } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { FatalError } from "@/components/navigation/fatal-error";
import { Button } from "@/components/ui/button";
import { RetryButton } from "@/components/ui/retry-button";
import { useGoBack } from "@/hooks/use-go-back";

/** Catches a render error outside the navigator, where there is no screen to go back to. */
export function RootErrorBoundary({
  retry,
  children,
}: ErrorBoundaryProps & { children?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <FatalError title={t("crash.title")} message={t("crash.message")}>
      <RetryButton onPress={retry} />
      {children}
    </FatalError>
  );
}

export function ScreenErrorBoundary(props: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <RootErrorBoundary {...props}>
      <Button label={t("common.goBack")} variant="secondary" onPress={goBack} />
    </RootErrorBoundary>
  );
}
