import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { PartyLoader } from "@/components/parties/party-loader";
import { HostedPartyDetail } from "@/components/party-detail/hosted-party-detail";
import { JoinedPartyDetail } from "@/components/party-detail/joined-party-detail";

export default function PartyDetailRoute(): ReactNode {
  const { partyId } = useLocalSearchParams<{ partyId: string }>();
  return (
    <PartyLoader
      key={partyId}
      partyId={partyId}
      renderHosted={(party) => <HostedPartyDetail party={party} />}
      renderJoined={(party) => <JoinedPartyDetail party={party} />}
    />
  );
}
