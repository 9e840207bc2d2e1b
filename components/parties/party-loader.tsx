import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import {
  LoadingScreen,
  NotFoundScreen,
  StorageErrorScreen,
} from "@/components/navigation/fallback-screen";
import { useParties } from "@/hooks/parties/use-parties";
import type { HostedParty, JoinedParty } from "@/model/party.model";

type PartyLoaderProps = {
  partyId: string;
  renderHosted: (party: HostedParty) => ReactNode;
  /** Without it, a joined party counts as not found. */
  renderJoined?: (party: JoinedParty) => ReactNode;
};

/** Renders the screen for a stored party, or its loading, error or not-found state. */
export function PartyLoader({ partyId, renderHosted, renderJoined }: PartyLoaderProps): ReactNode {
  const { t } = useTranslation();
  const { loadStatus, parties, retryLoad } = useParties();
  const party = parties.get(partyId);

  if (party?.role === "host") return renderHosted(party);
  if (party && renderJoined) return renderJoined(party);
  if (loadStatus === "loading") return <LoadingScreen />;
  if (loadStatus === "failed") return <StorageErrorScreen onRetry={retryLoad} />;
  return <NotFoundScreen title={t("party.notFound.title")} message={t("party.notFound.message")} />;
}
