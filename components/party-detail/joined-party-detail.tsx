import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { MyReplySection } from "@/components/party-detail/my-reply-section";
import { PartyChangesNotice } from "@/components/party-detail/party-changes-notice";
import { PartyFacts } from "@/components/party-detail/party-facts";
import { PartyScreen } from "@/components/party-detail/party-screen";
import { PartyTitleList } from "@/components/party-detail/party-title-list";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { OverflowMenu } from "@/components/ui/menu";
import { Notice } from "@/components/ui/notice";
import { useJoinedPartyActions } from "@/hooks/parties/use-joined-party-actions";
import { useStoredPosters } from "@/hooks/parties/use-missing-posters";
import { usePartyNavigation } from "@/hooks/parties/use-party-navigation";
import { useFormatters } from "@/hooks/use-formatters";
import { useNow } from "@/hooks/use-now";
import { useStores } from "@/hooks/use-stores";
import { useUiState } from "@/hooks/use-ui-state";
import { getPartyState } from "@/model/party-state";
import type { JoinedParty } from "@/model/party.model";
import { describeTiming } from "@/utils/party-text";

export function JoinedPartyDetail({ party }: { party: JoinedParty }): ReactNode {
  const { t } = useTranslation();
  const { formatAge } = useFormatters();
  const { ui } = useStores();
  const { openScanner } = usePartyNavigation();
  const { confirmLeaving } = useJoinedPartyActions(party);
  const replacedParty = useUiState("replacedParty");
  const now = useNow();
  useStoredPosters(party);

  const showsChanges = replacedParty?.id === party.id;
  const menuItems = [{ label: t("joined.leave"), onSelect: confirmLeaving, isDestructive: true }];

  return (
    // A new key scrolls back to the top, where an update is explained.
    <PartyScreen
      key={party.revision}
      party={party}
      overline={describeTiming(t, party, now)}
      renderActions={(variant) => <OverflowMenu items={menuItems} variant={variant} />}
    >
      {showsChanges && (
        <PartyChangesNotice
          previousParty={replacedParty}
          party={party}
          onDismiss={() => ui.setReplacedParty(null)}
        />
      )}
      {party.isCancelled && !showsChanges && (
        <Notice
          tone="danger"
          icon="event-busy"
          title={t("party.closed.cancelled")}
          message={t("joined.cancelledMessage")}
        />
      )}
      <PartyFacts party={party} />
      {getPartyState(party, now) === "upcoming" && <MyReplySection party={party} />}
      <Button
        label={t("joined.rescan")}
        icon="qr-code-scanner"
        variant="secondary"
        onPress={openScanner}
      />
      <AppText variant="caption" color="textSecondary" isCentered>
        {t("joined.lastUpdated", { age: formatAge(party.updatedAt, now) })}
      </AppText>
      <PartyTitleList titles={party.titles} />
    </PartyScreen>
  );
}
