import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { IconCircle } from "@/components/ui/icon-button";
import { Menu } from "@/components/ui/menu";
import { usePreference } from "@/hooks/use-preference";
import { useStores } from "@/hooks/use-stores";
import { useToasts } from "@/hooks/use-toasts";
import { WATCHLIST_ORDERS } from "@/model/watchlist.model";

export function OrderMenu(): ReactNode {
  const { t } = useTranslation();
  const { preferences } = useStores();
  const { reportFailure } = useToasts();
  const selectedOrder = usePreference("watchlistOrder");

  const items = WATCHLIST_ORDERS.map((watchlistOrder) => ({
    label: t(`watchlist.order.${watchlistOrder}`),
    isChecked: watchlistOrder === selectedOrder,
    onSelect: () => reportFailure(preferences.updatePreferences({ watchlistOrder })),
  }));

  return (
    <Menu label={t("watchlist.sort")} items={items}>
      <IconCircle icon="swap-vert" />
    </Menu>
  );
}
