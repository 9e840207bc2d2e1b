import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { RsvpChip } from "@/components/parties/rsvp-chip";
import { Avatar } from "@/components/ui/avatar";
import { ListRow } from "@/components/ui/list-row";
import type { NewReply } from "@/model/scan.model";
import { describePreviousRsvp } from "@/utils/scan-text";

/** The default `subtitle` names the guest's previous reply. */
export function ReplyRow({ reply, subtitle }: { reply: NewReply; subtitle?: string }): ReactNode {
  const { t } = useTranslation();
  const { name, rsvp } = reply.guest;
  return (
    <ListRow
      title={name}
      subtitle={subtitle ?? describePreviousRsvp(t, reply)}
      leading={<Avatar name={name} />}
      trailing={<RsvpChip rsvp={rsvp} />}
    />
  );
}
