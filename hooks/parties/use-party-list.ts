import { useParties } from "@/hooks/parties/use-parties";
import { useNow } from "@/hooks/use-now";
import { useStores } from "@/hooks/use-stores";
import { useUiState } from "@/hooks/use-ui-state";
import { groupPartiesByTime } from "@/model/party-state";
import type { Party, PartyRole } from "@/model/party.model";
import type { LoadStatus } from "@/store/store.model";

export type PartyListRow =
  | { kind: "upcoming"; party: Party }
  | { kind: "past"; party: Party; isFirst: boolean; isLast: boolean };

type PartyList = {
  loadStatus: LoadStatus;
  rows: PartyListRow[];
  now: Date;
  role: PartyRole;
  selectRole: (role: PartyRole) => void;
  retryLoad: () => void;
};

export function usePartyList(): PartyList {
  const { ui } = useStores();
  const { loadStatus, parties, retryLoad } = useParties();
  const role = useUiState("partyListRole");
  const now = useNow();

  const listedParties = [...parties.values()].filter((party) => party.role === role);
  const { upcoming, past } = groupPartiesByTime(listedParties, now);
  const rows = [
    ...upcoming.map((party): PartyListRow => ({ kind: "upcoming", party })),
    ...past.map((party, index): PartyListRow => ({
      kind: "past",
      party,
      isFirst: index === 0,
      isLast: index === past.length - 1,
    })),
  ];

  return { loadStatus, rows, now, role, selectRole: ui.selectPartyListRole, retryLoad };
}
