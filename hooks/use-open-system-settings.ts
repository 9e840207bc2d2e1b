import { useTranslation } from "react-i18next";

import { useServices } from "@/hooks/use-services";
import { useToasts } from "@/hooks/use-toasts";

export function useOpenSystemSettings(): () => void {
  const { t } = useTranslation();
  const { openSystemSettings } = useServices();
  const { reportFailure } = useToasts();
  return () => reportFailure(openSystemSettings(), t("common.openSettingsFailed"));
}
