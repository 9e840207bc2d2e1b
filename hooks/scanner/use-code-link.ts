import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { usePartyNavigation } from "@/hooks/parties/use-party-navigation";
import { useServices } from "@/hooks/use-services";
import { useStores } from "@/hooks/use-stores";
import { useSubmission } from "@/hooks/use-submission";
import { useToasts } from "@/hooks/use-toasts";
import type { ConflictResolution, ScanResult } from "@/model/scan.model";

type LinkPreview = ScanResult | { kind: "loading" } | { kind: "readFailed" };

type CodeLink = {
  preview: LinkPreview;
  submitError: string | undefined;
  confirmCode: (conflictResolution?: ConflictResolution) => Promise<void>;
  retryPreview: () => void;
};

/** Shows what a link would do. Nothing is written before `confirmCode`. */
export function useCodeLink(code: string): CodeLink {
  const { t } = useTranslation();
  const { playHaptic } = useServices();
  const { parties, ui } = useStores();
  const { returnToParty } = usePartyNavigation();
  const { showMessage } = useToasts();
  const { submitError, submitOnce } = useSubmission();
  const [preview, setPreview] = useState<LinkPreview>({ kind: "loading" });

  useEffect(() => {
    if (preview.kind !== "loading") return;
    parties.previewScan(code).then(setPreview, () => setPreview({ kind: "readFailed" }));
  }, [code, parties, preview.kind]);

  async function applyCode(conflictResolution?: ConflictResolution): Promise<void> {
    const result = await parties.applyScan(code, conflictResolution);
    if (result.kind === "partyUpdate") {
      ui.setReplacedParty(result.previousParty);
    } else if (result.kind === "newReply") {
      showMessage(t(`rsvp.sentence.${result.guest.rsvp}`, { name: result.guest.name }));
    } else {
      // The party changed after the preview was made.
      return setPreview(result);
    }
    playHaptic("success");
    returnToParty(result.party.id);
  }

  return {
    preview,
    submitError,
    confirmCode: (conflictResolution) => submitOnce(() => applyCode(conflictResolution)),
    retryPreview: () => setPreview({ kind: "loading" }),
  };
}
