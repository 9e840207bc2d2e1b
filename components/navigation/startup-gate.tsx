import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { FatalError } from "@/components/navigation/fatal-error";
import { RetryButton } from "@/components/ui/retry-button";
import { FormattersContext, useDeviceFormatters } from "@/hooks/use-formatters";
import { useStartup } from "@/hooks/use-startup";
import { StoresContext } from "@/hooks/use-stores";
import { useTheme } from "@/hooks/use-theme";

/** Renders `children` once the stores are open. The splash screen covers the time before. */
export function StartupGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { startup, retryStartup } = useStartup();
  const formatters = useDeviceFormatters();

  useEffect(() => {
    void setBackgroundColorAsync(colors.background);
  }, [colors.background]);

  return (
    <FormattersContext value={formatters}>
      <StatusBar style="auto" />
      {startup.status === "ready" && (
        <StoresContext value={startup.stores}>{children}</StoresContext>
      )}
      {startup.status === "failed" && (
        <FatalError
          title={t(`startup.${startup.failure}.title`)}
          message={t(`startup.${startup.failure}.message`)}
        >
          <RetryButton onPress={retryStartup} />
        </FatalError>
      )}
    </FormattersContext>
  );
}
