import type { ReactNode } from "react";

import { Avatar } from "@/components/ui/avatar";
import { ListRow } from "@/components/ui/list-row";
import type { CastMember } from "@/model/anime.model";
import { joinDetails } from "@/utils/display-text";

export function CastRow({ member }: { member: CastMember }): ReactNode {
  return (
    <ListRow
      title={member.name}
      maxTitleLines={2}
      subtitle={joinDetails([member.role, member.voiceActor])}
      leading={<Avatar name={member.name} imageUrl={member.imageUrl} size="large" />}
    />
  );
}
