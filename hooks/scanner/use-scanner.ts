import { useFocusEffect, useRouter } from "expo-router";
import { useCallback, useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { usePartyNavigation } from "@/hooks/parties/use-party-navigation";
import { useNewCodeFilter } from "@/hooks/scanner/use-new-code-filter";
import { useServices } from "@/hooks/use-services";
import { useStores } from "@/hooks/use-stores";
import { encodePayload } from "@/model/qr-codec";
import type { NewReply, ScanResult, UnchangedScan } from "@/model/scan.model";
import { describeConflict, describeRejection } from "@/utils/scan-text";

const ACCEPTED_RESULT_KINDS: ScanResult["kind"][] = ["invitation", "partyUpdate", "newReply"];

/** A result that leaves the camera open and adds no reply row. */
export type ScanFeedback =
  UnchangedScan | Extract<ScanResult, { kind: "rejected" }> | { kind: "writeFailed"; text: string };

export type Scanner = {
  /** One per guest of the latest reply's party, newest first. */
  replies: NewReply[];
  feedback: ScanFeedback | null;
  handleCameraText: (text: string) => void;
  /** Resolves to why pasted `text` cannot be used, if it cannot. */
  validatePastedText: (text: string) => Promise<string | undefined>;
  scanText: (text: string) => Promise<void>;
};

export function useScanner(): Scanner {
  const { t } = useTranslation();
  const router = useRouter();
  const { playHaptic, showDialog } = useServices();
  const { parties, ui } = useStores();
  const { returnToParty } = usePartyNavigation();
  const isNewCode = useNewCodeFilter();
  const [replies, setReplies] = useState<NewReply[]>([]);
  const [feedback, setFeedback] = useState<ScanFeedback | null>(null);
  // Set while a dialog is open or another screen is opening.
  const isPausedRef = useRef(false);

  useFocusEffect(
    useCallback(() => {
      isPausedRef.current = false;
    }, []),
  );

  async function applyScan(text: string): Promise<ScanResult> {
    const result = await parties.applyScan(text);
    if (result.kind !== "nameConflict") return result;

    isPausedRef.current = true;
    playHaptic("warning");
    const resolution = await showDialog({
      ...describeConflict(t, result),
      cancelLabel: t("common.cancel"),
    });
    isPausedRef.current = false;
    return resolution === null ? result : parties.applyScan(text, resolution);
  }

  function showResult(result: ScanResult): void {
    if (result.kind === "nameConflict") return;
    playHaptic(ACCEPTED_RESULT_KINDS.includes(result.kind) ? "success" : "warning");

    switch (result.kind) {
      case "invitation":
        isPausedRef.current = true;
        router.navigate({
          pathname: "/code/[code]",
          params: { code: encodePayload(result.payload) },
        });
        break;
      case "partyUpdate":
        isPausedRef.current = true;
        ui.setReplacedParty(result.previousParty);
        returnToParty(result.party.id);
        break;
      case "newReply":
        setReplies((earlierReplies) => [
          result,
          ...earlierReplies.filter(
            ({ party, guest }) => party.id === result.party.id && guest.id !== result.guest.id,
          ),
        ]);
        break;
      default:
        setFeedback(result);
    }
  }

  async function scanText(text: string): Promise<void> {
    setFeedback(null);
    try {
      showResult(await applyScan(text));
    } catch {
      playHaptic("warning");
      setFeedback({ kind: "writeFailed", text });
    }
  }

  async function validatePastedText(text: string): Promise<string | undefined> {
    const result = await parties.previewScan(text);
    if (result.kind !== "rejected") return undefined;
    const { title, message } = describeRejection(t, result.reason);
    return `${title}. ${message}`;
  }

  function handleCameraText(text: string): void {
    if (isNewCode(text, isPausedRef.current)) void scanText(text);
  }

  return { replies, feedback, handleCameraText, validatePastedText, scanText };
}
