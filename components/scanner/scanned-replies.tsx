import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ReplyRow } from "@/components/scanner/reply-row";
import { AppText } from "@/components/ui/app-text";
import { RowGroup } from "@/components/ui/card";
import { SectionHeader } from "@/components/ui/section-header";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useFormatters } from "@/hooks/use-formatters";
import type { NewReply } from "@/model/scan.model";
import { describeNameAndDate, describeRsvpCounts } from "@/utils/party-text";

type ScannedRepliesProps = { replies: NewReply[]; latestReply: NewReply };

export function ScannedReplies({ replies, latestReply }: ScannedRepliesProps): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { guest, party } = latestReply;
  useAnnouncement(t(`rsvp.sentence.${guest.rsvp}`, { name: guest.name }));

  return (
    <View>
      <AppText variant="overline" color="accentText">
        {describeNameAndDate(formatters, party)}
      </AppText>
      <SectionHeader
        title={t("scan.replyCount", { count: replies.length })}
        detail={describeRsvpCounts(t, party.guests)}
      />

      <RowGroup>
        {replies.map((reply) => (
          <ReplyRow key={reply.guest.id} reply={reply} />
        ))}
      </RowGroup>
    </View>
  );
}
