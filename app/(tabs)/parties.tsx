import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { TabScreen } from "@/components/navigation/tab-screen";
import { PartiesHeaderActions } from "@/components/parties/parties-header-actions";
import { PartyList } from "@/components/parties/party-list";

export default function PartiesRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <TabScreen title={t("tabs.parties")} actions={<PartiesHeaderActions />}>
      <PartyList />
    </TabScreen>
  );
}
