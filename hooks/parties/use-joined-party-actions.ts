import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";

import { usePartyNavigation } from "@/hooks/parties/use-party-navigation";
import { useServices } from "@/hooks/use-services";
import { useStores } from "@/hooks/use-stores";
import { useToasts } from "@/hooks/use-toasts";
import { getPartyState } from "@/model/party-state";
import type { JoinedParty, Reply } from "@/model/party.model";
import { describeGuestNameError } from "@/utils/party-text";

type JoinedPartyHandlers = {
  /** Stores the reply and shows its new code. */
  changeReply: (reply: Reply) => void;
  /** Resolves to an error message when the name is refused. */
  changeName: (name: string) => Promise<string | undefined>;
  confirmLeaving: () => Promise<void>;
  leaveParty: () => void;
};

export function useJoinedPartyActions(party: JoinedParty): JoinedPartyHandlers {
  const { t } = useTranslation();
  const router = useRouter();
  const { showDialog, getNow } = useServices();
  const { parties } = useStores();
  const { reportFailure } = useToasts();
  const { openCode } = usePartyNavigation();

  function changeReply(myRsvp: Reply, intent?: "leave"): void {
    reportFailure(parties.changeReply(party.id, { myRsvp }).then(() => openCode(party.id, intent)));
  }

  async function changeName(myName: string): Promise<string | undefined> {
    const error = describeGuestNameError(t, myName);
    if (!error) await parties.changeReply(party.id, { myName });
    return error;
  }

  function leaveParty(): void {
    // Leaving the screen first keeps the not-found state out of the closing transition.
    router.dismissTo("/parties");
    reportFailure(parties.deleteParty(party.id));
  }

  async function confirmLeaving(): Promise<void> {
    const acceptsReplies = getPartyState(party, getNow()) === "upcoming";
    const declineAction = { id: "decline", label: t("joined.leaveDialog.tellHost") };
    const leaveAction = { id: "leave", label: t("joined.leaveDialog.leave"), isDestructive: true };
    const choice = await showDialog({
      title: t("joined.leaveDialog.title"),
      message: t(acceptsReplies ? "joined.leaveDialog.replyMessage" : "joined.leaveDialog.message"),
      actions: acceptsReplies ? [leaveAction, declineAction] : [leaveAction],
      cancelLabel: t("joined.leaveDialog.stay"),
    });

    if (choice === "decline") changeReply("no", "leave");
    if (choice === "leave") leaveParty();
  }

  return { changeReply, changeName, confirmLeaving, leaveParty };
}
