import { useRouter } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { usePartyNavigation } from "@/hooks/parties/use-party-navigation";
import { usePreference } from "@/hooks/use-preference";
import { useServices } from "@/hooks/use-services";
import { useStores } from "@/hooks/use-stores";
import { useSubmission } from "@/hooks/use-submission";
import type { Invitation, Reply } from "@/model/party.model";
import { describeGuestNameError } from "@/utils/party-text";

type JoinForm = {
  name: string;
  nameError: string | undefined;
  reply: Reply;
  submitError: string | undefined;
  setName: (name: string) => void;
  setReply: (reply: Reply) => void;
  submitForm: () => Promise<void>;
};

export function useJoinForm(invitation: Invitation): JoinForm {
  const { t } = useTranslation();
  const router = useRouter();
  const { playHaptic } = useServices();
  const { parties, ui } = useStores();
  const { openParty, openCode } = usePartyNavigation();
  const { submitError, submitOnce } = useSubmission();
  const [name, setName] = useState(usePreference("guestName"));
  const [reply, setReply] = useState<Reply>("going");
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const nameError = describeGuestNameError(t, name);

  async function joinParty(): Promise<void> {
    setHasSubmitted(true);
    if (nameError) return;

    await parties.joinParty(invitation, { myName: name, myRsvp: reply });
    playHaptic("success");
    Keyboard.dismiss();
    ui.setReplacedParty(null);
    // Closing the reply code leads to the party, and going back from there to the Joined list.
    ui.selectPartyListRole("guest");
    router.dismissTo("/parties");
    openParty(invitation.id);
    openCode(invitation.id);
  }

  return {
    name,
    nameError: hasSubmitted || name.trim() !== "" ? nameError : undefined,
    reply,
    submitError,
    setName,
    setReply,
    submitForm: () => submitOnce(joinParty),
  };
}
