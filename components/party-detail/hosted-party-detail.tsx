import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { GuestList } from "@/components/party-detail/guest-list";
import { PartyFacts } from "@/components/party-detail/party-facts";
import { PartyScreen } from "@/components/party-detail/party-screen";
import { PartyTitleList } from "@/components/party-detail/party-title-list";
import { SharePrompt } from "@/components/party-detail/share-prompt";
import { Button } from "@/components/ui/button";
import { ButtonRow } from "@/components/ui/button-row";
import { IconButton } from "@/components/ui/icon-button";
import { layoutStyles } from "@/components/ui/layout-styles";
import { OverflowMenu } from "@/components/ui/menu";
import { Notice } from "@/components/ui/notice";
import { useHostActions } from "@/hooks/parties/use-host-actions";
import { usePartyNavigation } from "@/hooks/parties/use-party-navigation";
import { useNow } from "@/hooks/use-now";
import type { MenuItem } from "@/hooks/use-services";
import { getPartyState } from "@/model/party-state";
import type { HostedParty } from "@/model/party.model";
import { describeTiming } from "@/utils/party-text";

export function HostedPartyDetail({ party }: { party: HostedParty }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const { openCode, openEditor, openScanner } = usePartyNavigation();
  const { confirmCancellation, confirmDeletion, restoreParty, dismissSharePrompt } =
    useHostActions(party);
  const state = getPartyState(party, now);
  const hasUnsharedChange = state !== "past" && party.revision > party.sharedRevision;

  function showCode(): void {
    openCode(party.id);
    if (hasUnsharedChange) dismissSharePrompt();
  }

  function planNextParty(): void {
    openEditor({ previousPartyId: party.id });
  }

  const menuItems: MenuItem[] = [
    { label: t("host.planNext"), onSelect: planNextParty },
    ...(state === "upcoming" ? [{ label: t("host.cancel"), onSelect: confirmCancellation }] : []),
    { label: t("host.delete"), onSelect: confirmDeletion, isDestructive: true },
  ];

  return (
    // A new key scrolls back to the top, where a change is explained.
    <PartyScreen
      key={party.revision}
      party={party}
      overline={describeTiming(t, party, now)}
      renderActions={(variant) => (
        <View style={layoutStyles.row}>
          <IconButton
            icon="edit"
            label={t("host.edit")}
            variant={variant}
            onPress={() => openEditor({ partyId: party.id })}
          />
          <OverflowMenu items={menuItems} variant={variant} />
        </View>
      )}
    >
      {state === "cancelled" && (
        <Notice
          tone="danger"
          icon="event-busy"
          title={t("party.closed.cancelled")}
          message={t("host.cancelledMessage")}
        />
      )}
      {hasUnsharedChange && (
        <SharePrompt party={party} onShowCode={showCode} onDismiss={dismissSharePrompt} />
      )}
      <ButtonRow>
        {state === "past" && (
          <Button label={t("host.planNext")} icon="event-repeat" onPress={planNextParty} />
        )}
        {state !== "past" && (
          <Button label={t("host.showQr")} icon="qr-code-2" onPress={showCode} />
        )}
        {state === "upcoming" && (
          <Button
            label={t("host.scanReplies")}
            icon="qr-code-scanner"
            variant="secondary"
            onPress={() => openScanner("replies")}
          />
        )}
        {state === "cancelled" && (
          <Button
            label={t("host.restore")}
            icon="restore"
            variant="secondary"
            onPress={restoreParty}
          />
        )}
      </ButtonRow>
      <PartyFacts party={party} />
      <PartyTitleList titles={party.titles} />
      <GuestList party={party} />
      {state !== "past" && (
        <Button
          label={t("host.planNext")}
          icon="event-repeat"
          variant="secondary"
          onPress={planNextParty}
        />
      )}
    </PartyScreen>
  );
}
