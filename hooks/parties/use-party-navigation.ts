import { useRouter } from "expo-router";

export type EditorParameters = { partyId?: string; previousPartyId?: string; malId?: string };

type PartyNavigation = {
  openParty: (partyId: string) => void;
  /** Shows the party in the nearest Party Detail under this screen, or else replaces this screen. */
  returnToParty: (partyId: string) => void;
  /** Opens the host's invitation code, or the guest's reply code. */
  openCode: (partyId: string, intent?: "leave") => void;
  openEditor: (parameters?: EditorParameters) => void;
  openScanner: (mode?: "replies") => void;
};

/** `navigate` ignores the screen that is already on top, so a double tap opens one. */
export function usePartyNavigation(): PartyNavigation {
  const router = useRouter();
  return {
    openParty: (partyId) => router.navigate({ pathname: "/party/[partyId]", params: { partyId } }),
    returnToParty: (partyId) =>
      router.dismissTo({ pathname: "/party/[partyId]", params: { partyId } }),
    openCode: (partyId, intent) =>
      router.navigate({ pathname: "/party/[partyId]/code", params: { partyId, intent } }),
    openEditor: (params) => router.navigate({ pathname: "/party-editor", params }),
    openScanner: (mode) => router.navigate({ pathname: "/scanner", params: { mode } }),
  };
}
