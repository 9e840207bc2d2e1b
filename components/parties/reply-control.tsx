import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { SegmentedControl } from "@/components/ui/segmented-control";
import { REPLIES, type Reply } from "@/model/party.model";

export function ReplyControl({
  reply,
  onSelect,
}: {
  reply: Reply;
  onSelect: (reply: Reply) => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      options={REPLIES}
      selectedOption={reply}
      getLabel={(option) => t(`rsvp.${option}`)}
      onSelect={onSelect}
    />
  );
}
