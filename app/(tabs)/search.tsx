import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { TabScreen } from "@/components/navigation/tab-screen";
import { SearchContent } from "@/components/search/search-content";

export default function SearchRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <TabScreen title={t("tabs.search")}>
      <SearchContent />
    </TabScreen>
  );
}
