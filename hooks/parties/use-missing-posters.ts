import { useState } from "react";

import { useScreenLoad } from "@/hooks/use-screen-load";
import { useStores } from "@/hooks/use-stores";
import { completeTitles, createPartyTitle } from "@/model/party-titles";
import type { Invitation, Party, PartyTitle } from "@/model/party.model";
import { findSnapshots } from "@/store/find-snapshots";

/** Stores the posters that `party` lacks, while it is on screen. */
export function useStoredPosters(party: Party): void {
  const { completePartyTitle } = useStores().parties;
  usePosterLookup(party, (source) => {
    // After a failed write the placeholder stays, and the next lookup tries again.
    completePartyTitle(party.id, source).catch(() => undefined);
  });
}

/** Returns `invitation` with the posters found so far. No party is stored. */
export function usePreviewPosters(invitation: Invitation): Invitation {
  const [sources, setSources] = useState<PartyTitle[]>([]);
  usePosterLookup(invitation, (source) => setSources((foundSources) => [...foundSources, source]));
  return { ...invitation, titles: completeTitles(invitation.titles, sources) };
}

function usePosterLookup(party: Invitation, onFound: (source: PartyTitle) => void): void {
  const stores = useStores();
  useScreenLoad(`${party.id}:${party.revision}`, (signal) => {
    const malIds = party.titles.flatMap(({ malId, imageUrl }) =>
      malId !== null && imageUrl === null ? [malId] : [],
    );
    if (malIds.length === 0) return;
    void findSnapshots(stores, malIds, signal, (snapshot) => onFound(createPartyTitle(snapshot)));
  });
}
