import { createStore, type StoreApi } from "zustand/vanilla";

import type { Invitation, PartyRole } from "@/model/party.model";

const TOAST_DURATION_MS = 5000;

export type Toast = {
  id: number;
  message: string;
  action?: { label: string; onPress: () => void };
};

/** UI state that screens share. It is not persisted. */
export type UiState = {
  toasts: Toast[];
  /** The selected segment of the Parties tab. */
  partyListRole: PartyRole;
  /** The version of a joined party that the latest update replaced, until it is dismissed. */
  replacedParty: Invitation | null;
  /** Counts how often all data was erased. Tabs use it as a key, to drop their own state. */
  eraseCount: number;
};

export type UiStore = {
  state: StoreApi<UiState>;
  showToast: (toast: Omit<Toast, "id">) => void;
  dismissToast: (toastId: number) => void;
  selectPartyListRole: (role: PartyRole) => void;
  setReplacedParty: (party: Invitation | null) => void;
  resetState: () => void;
};

export function createUiStore(): UiStore {
  const state = createStore<UiState>(() => ({
    toasts: [],
    partyListRole: "host",
    replacedParty: null,
    eraseCount: 0,
  }));
  let lastToastId = 0;

  function dismissToast(toastId: number): void {
    state.setState(({ toasts }) => ({ toasts: toasts.filter(({ id }) => id !== toastId) }));
  }

  return {
    state,
    showToast(toast) {
      lastToastId += 1;
      const id = lastToastId;
      state.setState(({ toasts }) => ({ toasts: [...toasts, { ...toast, id }] }));
      setTimeout(() => dismissToast(id), TOAST_DURATION_MS);
    },
    dismissToast,
    selectPartyListRole: (partyListRole) => state.setState({ partyListRole }),
    setReplacedParty: (replacedParty) => state.setState({ replacedParty }),
    resetState: () =>
      state.setState(({ eraseCount }) => ({
        ...state.getInitialState(),
        eraseCount: eraseCount + 1,
      })),
  };
}
