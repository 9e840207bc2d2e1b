import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";

import { usePartyNavigation } from "@/hooks/parties/use-party-navigation";
import { useDiscardGuard } from "@/hooks/party-editor/use-discard-guard";
import { useNow } from "@/hooks/use-now";
import { useServices } from "@/hooks/use-services";
import { useStores } from "@/hooks/use-stores";
import { useToasts } from "@/hooks/use-toasts";
import { createBlankDetails, createNextDetails } from "@/model/hosted-party";
import { cleanPartyDetails, validateParty } from "@/model/party-validation";
import type { HostedParty, PartyDetails, PartyTitle } from "@/model/party.model";
import { describePartyErrors, type PartyErrorMessages } from "@/utils/party-error-text";

export type EditorSource =
  { mode: "new"; titles: PartyTitle[] } | { mode: "edit" | "next"; party: HostedParty };

export type PartyEditor = {
  details: PartyDetails;
  errorMessages: PartyErrorMessages;
  truncatesTitles: boolean;
  canSave: boolean;
  setField: <Field extends keyof PartyDetails>(field: Field, value: PartyDetails[Field]) => void;
  markVisited: (field: keyof PartyDetails) => void;
  /** A repeated call stores nothing more, because the party id is fixed when the editor opens. */
  saveParty: () => void;
};

export function usePartyEditor(source: EditorSource): PartyEditor {
  const { t } = useTranslation();
  const { createId, getNow, playHaptic } = useServices();
  const { parties, ui } = useStores();
  const { returnToParty } = usePartyNavigation();
  const { reportFailure, showMessage } = useToasts();
  const now = useNow();

  const storedParty = source.mode === "edit" ? source.party : undefined;
  const [partyId] = useState(() => storedParty?.id ?? createId());
  const [initialDetails] = useState(() => createInitialDetails(source, now));
  const [details, setDetails] = useState(initialDetails);
  const [visitedFields, setVisitedFields] = useState(new Set<keyof PartyDetails>());
  const [isSaved, setIsSaved] = useState(false);

  const { isValid, errors, truncatesTitles } = validateParty(details, now, storedParty?.startsAt);
  useDiscardGuard(!isSaved && JSON.stringify(details) !== JSON.stringify(initialDetails));

  // Navigation waits for the render that turns the discard guard off.
  const showSavedParty = useEffectEvent(() => returnToParty(partyId));
  useEffect(() => {
    if (isSaved) showSavedParty();
  }, [isSaved]);

  function markVisited(field: keyof PartyDetails): void {
    setVisitedFields((fields) => new Set(fields).add(field));
  }

  async function writeParty(): Promise<void> {
    // `now` can be up to a minute old, and the start can have passed since.
    if (validateParty(details, getNow(), storedParty?.startsAt).errors.startsAt) {
      return showMessage(t("editor.startInPast"));
    }
    if (storedParty) await parties.editParty(partyId, details);
    else
      await parties.createParty(
        partyId,
        details,
        source.mode === "next" ? source.party.id : undefined,
      );

    playHaptic("success");
    ui.selectPartyListRole("host");
    setIsSaved(true);
  }

  return {
    details,
    errorMessages: describePartyErrors(t, errors, visitedFields),
    truncatesTitles,
    canSave: isValid,
    setField(field, value) {
      setDetails((currentDetails) => ({ ...currentDetails, [field]: value }));
      markVisited(field);
    },
    markVisited,
    saveParty: () => reportFailure(writeParty()),
  };
}

function createInitialDetails(source: EditorSource, now: Date): PartyDetails {
  if (source.mode === "new") return createBlankDetails(now, source.titles);
  return source.mode === "next"
    ? createNextDetails(source.party, now)
    : cleanPartyDetails(source.party);
}
