import { useTranslation } from "react-i18next";

import { useServices } from "@/hooks/use-services";
import { useStores } from "@/hooks/use-stores";
import { useToasts } from "@/hooks/use-toasts";
import type { Guest, Rsvp } from "@/model/party.model";
import { describeGuestError } from "@/utils/party-text";

type GuestListHandlers = {
  /** Resolves to an error message when the name is refused. */
  addGuest: (name: string) => Promise<string | undefined>;
  renameGuest: (guestId: string, name: string) => Promise<string | undefined>;
  setGuestRsvp: (guestId: string, rsvp: Rsvp) => void;
  removeGuest: (guestId: string) => void;
};

export function useGuestListActions(partyId: string): GuestListHandlers {
  const { t } = useTranslation();
  const { playHaptic } = useServices();
  const { parties } = useStores();
  const { offerUndo, reportFailure, showMessage } = useToasts();

  async function restoreGuest(guest: Guest): Promise<void> {
    const reason = describeGuestError(t, await parties.restoreGuest(partyId, guest));
    if (reason) showMessage(t("guests.restoreRefused", { name: guest.name, reason }));
  }

  async function removeWithUndo(guestId: string): Promise<void> {
    const guest = await parties.removeGuest(partyId, guestId);
    offerUndo(guest.name, () => restoreGuest(guest));
  }

  return {
    addGuest: async (name) => describeGuestError(t, await parties.addGuest(partyId, name)),
    renameGuest: async (guestId, name) =>
      describeGuestError(t, await parties.renameGuest(partyId, guestId, name)),
    setGuestRsvp(guestId, rsvp) {
      playHaptic("selection");
      reportFailure(parties.setGuestRsvp(partyId, guestId, rsvp));
    },
    removeGuest: (guestId) => reportFailure(removeWithUndo(guestId)),
  };
}
