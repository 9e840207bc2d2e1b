import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { TabScreen } from "@/components/navigation/tab-screen";
import { OrderMenu } from "@/components/watchlist/order-menu";
import { WatchlistContent } from "@/components/watchlist/watchlist-content";

export default function WatchlistRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <TabScreen title={t("tabs.watchlist")} actions={<OrderMenu />}>
      <WatchlistContent />
    </TabScreen>
  );
}
