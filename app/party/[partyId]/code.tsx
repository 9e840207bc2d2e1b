import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { InvitationCodeScreen, ReplyCodeScreen } from "@/components/codes/code-screen";
import { PartyLoader } from "@/components/parties/party-loader";

export default function PartyCodeRoute(): ReactNode {
  const { partyId, intent } = useLocalSearchParams<{ partyId: string; intent?: string }>();
  return (
    <PartyLoader
      partyId={partyId}
      renderHosted={(party) => <InvitationCodeScreen party={party} />}
      renderJoined={(party) => <ReplyCodeScreen party={party} isLeaving={intent === "leave"} />}
    />
  );
}
