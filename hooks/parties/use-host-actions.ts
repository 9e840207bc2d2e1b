import { useTranslation } from "react-i18next";

import { useGoBack } from "@/hooks/use-go-back";
import { useServices } from "@/hooks/use-services";
import { useStores } from "@/hooks/use-stores";
import { useToasts } from "@/hooks/use-toasts";
import { getPartyState } from "@/model/party-state";
import type { HostedParty } from "@/model/party.model";

type HostHandlers = {
  confirmCancellation: () => Promise<void>;
  confirmDeletion: () => Promise<void>;
  restoreParty: () => void;
  dismissSharePrompt: () => void;
};

export function useHostActions(party: HostedParty): HostHandlers {
  const { t } = useTranslation();
  const { showDialog, getNow } = useServices();
  const { parties } = useStores();
  const { reportFailure } = useToasts();
  const goBack = useGoBack();

  async function confirmCancellation(): Promise<void> {
    const choice = await showDialog({
      title: t("host.cancelDialog.title"),
      message: t("host.cancelDialog.message"),
      actions: [{ id: "cancel", label: t("host.cancel"), isDestructive: true }],
      cancelLabel: t("host.keep"),
    });
    if (choice === "cancel") reportFailure(parties.setCancelled(party.id, true));
  }

  async function confirmDeletion(): Promise<void> {
    const offersCancellation =
      party.guests.length > 0 && getPartyState(party, getNow()) === "upcoming";
    const cancelAction = { id: "cancel", label: t("host.deleteDialog.cancelInstead") };
    const deleteAction = { id: "delete", label: t("host.delete"), isDestructive: true };
    const choice = await showDialog({
      title: t("host.deleteDialog.title"),
      message: t(
        offersCancellation ? "host.deleteDialog.guestsMessage" : "host.deleteDialog.message",
      ),
      actions: offersCancellation ? [deleteAction, cancelAction] : [deleteAction],
      cancelLabel: t("host.keep"),
    });

    if (choice === "cancel") reportFailure(parties.setCancelled(party.id, true));
    if (choice === "delete") {
      // Leaving first keeps the not-found state out of the closing transition.
      goBack();
      reportFailure(parties.deleteParty(party.id));
    }
  }

  return {
    confirmCancellation,
    confirmDeletion,
    restoreParty: () => reportFailure(parties.setCancelled(party.id, false)),
    dismissSharePrompt: () => reportFailure(parties.markCodeShared(party.id)),
  };
}
