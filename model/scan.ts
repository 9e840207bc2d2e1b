import { applyPartyUpdate } from "@/model/joined-party";
import { readInvitation } from "@/model/party-payload";
import { decodeQrText, exceedsInputLimit } from "@/model/qr-codec";
import type { PartyPayload } from "@/model/qr-payload.model";
import { evaluateRsvpCode } from "@/model/rsvp-scan";
import type { ScanContext, ScanResult } from "@/model/scan.model";

/** Decides what scanned, pasted or linked `text` means for the stored parties. */
export function evaluateScan(text: string, context: ScanContext): ScanResult {
  if (exceedsInputLimit(text)) return { kind: "rejected", reason: "inputTooLong" };

  const code = decodeQrText(text);
  if (code.kind === "party") return evaluatePartyCode(code.payload, context);
  if (code.kind === "rsvp") return evaluateRsvpCode(code.payload, context);
  return { kind: "rejected", reason: code.kind };
}

function evaluatePartyCode(payload: PartyPayload, context: ScanContext): ScanResult {
  const storedParty = context.parties.get(payload.id);
  if (!storedParty) return { kind: "invitation", payload };
  if (storedParty.role === "host") return { kind: "ownParty", party: storedParty };
  if (payload.rev <= storedParty.revision) return { kind: "upToDate", party: storedParty };

  return {
    kind: "partyUpdate",
    party: applyPartyUpdate(storedParty, readInvitation(payload), context.nextSeq, context.now),
    previousParty: storedParty,
  };
}
