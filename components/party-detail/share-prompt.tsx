import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Notice, NoticeActions } from "@/components/ui/notice";
import { TextButton } from "@/components/ui/text-button";
import { usePartyCode } from "@/hooks/parties/use-party-code";
import type { HostedParty } from "@/model/party.model";

type SharePromptProps = { party: HostedParty; onShowCode: () => void; onDismiss: () => void };

/** Sending leaves the prompt up, because Android does not report whether anything was sent. */
export function SharePrompt({ party, onShowCode, onDismiss }: SharePromptProps): ReactNode {
  const { t } = useTranslation();
  const { sendCode } = usePartyCode(party);

  return (
    <Notice
      tone="warning"
      icon="campaign"
      title={t("host.sharePrompt.title")}
      message={t("host.sharePrompt.message")}
      onDismiss={onDismiss}
    >
      <NoticeActions>
        <TextButton label={t("host.sharePrompt.show")} onPress={onShowCode} />
        <TextButton label={t("host.sharePrompt.send")} onPress={sendCode} />
      </NoticeActions>
    </Notice>
  );
}
