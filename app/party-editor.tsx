import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { PartyLoader } from "@/components/parties/party-loader";
import {
  AnimePartyEditorScreen,
  PartyEditorScreen,
} from "@/components/party-editor/party-editor-screen";
import type { EditorParameters } from "@/hooks/parties/use-party-navigation";

export default function PartyEditorRoute(): ReactNode {
  const { partyId, previousPartyId, malId } = useLocalSearchParams<EditorParameters>();
  const sourcePartyId = partyId ?? previousPartyId;

  if (sourcePartyId) {
    const mode = partyId ? "edit" : "next";
    return (
      <PartyLoader
        partyId={sourcePartyId}
        renderHosted={(party) => <PartyEditorScreen source={{ mode, party }} />}
      />
    );
  }
  if (malId) return <AnimePartyEditorScreen malId={Number(malId)} />;
  return <PartyEditorScreen source={{ mode: "new", titles: [] }} />;
}
