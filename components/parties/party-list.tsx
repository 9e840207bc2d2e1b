import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { TabControls } from "@/components/navigation/tab-screen";
import { PartyCard, PartyCardSkeleton } from "@/components/parties/party-card";
import { PastPartyRow } from "@/components/parties/past-party-row";
import { Button } from "@/components/ui/button";
import { GroupedCell } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { ScreenList } from "@/components/ui/screen-list";
import { SectionHeader } from "@/components/ui/section-header";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { StorageError } from "@/components/ui/storage-error";
import { usePartyList, type PartyListRow } from "@/hooks/parties/use-party-list";
import { usePartyNavigation } from "@/hooks/parties/use-party-navigation";
import type { PartyRole } from "@/model/party.model";

const ROLES: PartyRole[] = ["host", "guest"];

export function PartyList(): ReactNode {
  const { t } = useTranslation();
  const { openEditor, openScanner } = usePartyNavigation();
  const { loadStatus, rows, now, role, selectRole, retryLoad } = usePartyList();

  return (
    <>
      <TabControls>
        <SegmentedControl
          options={ROLES}
          selectedOption={role}
          getLabel={(option) => t(`parties.role.${option}`)}
          onSelect={selectRole}
        />
      </TabControls>
      {loadStatus === "loading" && <PartyCardSkeleton />}
      {loadStatus === "failed" && <StorageError onRetry={retryLoad} />}
      {loadStatus === "loaded" && rows.length === 0 && (
        <EmptyState
          icon="qr-code-2"
          title={t("parties.empty.title")}
          message={t(`parties.empty.${role}`)}
        >
          <Button
            label={t("parties.new")}
            icon="add"
            variant={role === "host" ? "primary" : "secondary"}
            onPress={openEditor}
          />
          <Button
            label={t("parties.scanCode")}
            icon="qr-code-scanner"
            variant={role === "guest" ? "primary" : "secondary"}
            onPress={openScanner}
          />
        </EmptyState>
      )}
      {rows.length > 0 && (
        <ScreenList
          key={role}
          data={rows}
          keyExtractor={(row) => row.party.id}
          getItemType={(row) => row.kind}
          renderItem={({ item }) => <PartyListItem row={item} now={now} />}
        />
      )}
    </>
  );
}

function PartyListItem({ row, now }: { row: PartyListRow; now: Date }): ReactNode {
  const { t } = useTranslation();
  if (row.kind === "upcoming") return <PartyCard party={row.party} now={now} />;
  return (
    <>
      {row.isFirst && <SectionHeader title={t("parties.past")} />}
      <GroupedCell isFirst={row.isFirst} isLast={row.isLast}>
        <PastPartyRow party={row.party} />
      </GroupedCell>
    </>
  );
}
