import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { JoinPreview } from "@/components/codes/join-preview";
import {
  LoadingScreen,
  NotFoundScreen,
  StorageErrorScreen,
} from "@/components/navigation/fallback-screen";
import { PartyChangesNotice } from "@/components/party-detail/party-changes-notice";
import { PartyFacts } from "@/components/party-detail/party-facts";
import { PartyScreen } from "@/components/party-detail/party-screen";
import { ReplyRow } from "@/components/scanner/reply-row";
import { UnchangedScanNotice } from "@/components/scanner/scan-notice";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { InlineError } from "@/components/ui/inline-error";
import { Notice } from "@/components/ui/notice";
import { usePartyNavigation } from "@/hooks/parties/use-party-navigation";
import { useCodeLink } from "@/hooks/scanner/use-code-link";
import { useNow } from "@/hooks/use-now";
import type { ConflictResolution, ScanResult } from "@/model/scan.model";
import { describeTiming } from "@/utils/party-text";
import { describeConflict, describeRejection } from "@/utils/scan-text";

export function CodeLinkScreen({ code }: { code: string }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const { preview, submitError, confirmCode, retryPreview } = useCodeLink(code);

  if (preview.kind === "loading") return <LoadingScreen />;
  if (preview.kind === "readFailed") return <StorageErrorScreen onRetry={retryPreview} />;
  if (preview.kind === "rejected")
    return <NotFoundScreen icon="link-off" {...describeRejection(t, preview.reason)} />;
  if (preview.kind === "invitation") return <JoinPreview payload={preview.payload} />;

  return (
    <PartyScreen
      party={preview.party}
      overline={describeTiming(t, preview.party, now)}
      backButtonKind="close"
    >
      <LinkConfirmation result={preview} onConfirm={confirmCode} />
      <InlineError message={submitError} />
      <PartyFacts party={preview.party} showsTitles />
    </PartyScreen>
  );
}

type LinkConfirmationProps = {
  result: Exclude<ScanResult, { kind: "rejected" | "invitation" }>;
  onConfirm: (conflictResolution?: ConflictResolution) => void;
};

function LinkConfirmation({ result, onConfirm }: LinkConfirmationProps): ReactNode {
  const { t } = useTranslation();
  const { returnToParty } = usePartyNavigation();

  switch (result.kind) {
    case "partyUpdate":
      return (
        <>
          <PartyChangesNotice previousParty={result.previousParty} party={result.party} />
          <Button label={t("link.update")} onPress={onConfirm} />
        </>
      );
    case "newReply":
      return (
        <>
          <Card>
            <ReplyRow
              reply={result}
              subtitle={result.previousRsvp === null ? t("link.newGuest") : undefined}
            />
          </Card>
          <Button label={t("link.record")} onPress={onConfirm} />
        </>
      );
    case "nameConflict": {
      const { title, message, actions } = describeConflict(t, result);
      return (
        <>
          <Notice tone="warning" icon="help-outline" title={title} message={message} />
          {actions.map(({ id, label }) => (
            <Button key={id} label={label} variant="secondary" onPress={() => onConfirm(id)} />
          ))}
        </>
      );
    }
    default:
      return (
        <>
          <UnchangedScanNotice result={result} />
          <Button label={t("link.openParty")} onPress={() => returnToParty(result.party.id)} />
        </>
      );
  }
}
