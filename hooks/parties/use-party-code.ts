import { useTranslation } from "react-i18next";

import { useFormatters } from "@/hooks/use-formatters";
import { usePreference } from "@/hooks/use-preference";
import { useServices } from "@/hooks/use-services";
import { useToasts } from "@/hooks/use-toasts";
import { createPartyPayload, createRsvpPayload } from "@/model/party-payload";
import type { Party } from "@/model/party.model";
import { encodeQrText } from "@/model/qr-codec";
import { describeSchedule, describeTitles } from "@/utils/party-text";

/** Encodes a hosted `party` as an invitation link, and a joined one as an RSVP link. */
export function usePartyCode(party: Party): { link: string; sendCode: () => void } {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { shareMessage } = useServices();
  const { reportFailure } = useToasts();
  const deviceId = usePreference("deviceId");
  const link = encodeQrText(
    party.role === "host" ? createPartyPayload(party) : createRsvpPayload(party, deviceId),
  );

  function buildMessage(): string {
    const values = { name: party.name, summary: describeSchedule(formatters, party), link };
    if (party.role === "guest") {
      const reply = t(`rsvp.sentence.${party.myRsvp}`, { name: party.myName });
      return t("code.replyMessage", { ...values, reply });
    }
    if (party.isCancelled) return t("code.cancelledMessage", values);
    return t("code.invitationMessage", {
      ...values,
      titles: describeTitles(t, party.titles).join(", "),
    });
  }

  return {
    link,
    sendCode: () => reportFailure(shareMessage(buildMessage()), t("code.sendFailed")),
  };
}
