import { Base64 } from "js-base64";
import * as v from "valibot";

import {
  newerPayloadSchema,
  qrPayloadSchema,
  type PartyPayload,
  type RsvpPayload,
} from "@/model/qr-payload.model";
import { countCodePoints } from "@/model/text";

const LINK_PREFIX = "mirukai://code/";
const MAX_INPUT_LENGTH = 10_000;
const BASE64URL_RUN = /[\w-]{8,}/g;
/** A line break that a mail program inserts, with the quote markers that can follow it. */
const LINE_WRAP = / ?\r?\n[> ]*/g;

export type DecodedQrText =
  | { kind: "party"; payload: PartyPayload }
  | { kind: "rsvp"; payload: RsvpPayload }
  | { kind: "invalid" | "unsupportedVersion" | "multipleCodes" };

/** Returns the base64url text that follows the link prefix. */
export function encodePayload(payload: PartyPayload | RsvpPayload): string {
  return Base64.encodeURI(JSON.stringify(payload));
}

export function encodeQrText(payload: PartyPayload | RsvpPayload): string {
  return LINK_PREFIX + encodePayload(payload);
}

export function exceedsInputLimit(text: string): boolean {
  // A code point has at most two UTF-16 units, so a huge text is refused without being counted.
  return text.length > 2 * MAX_INPUT_LENGTH || countCodePoints(text) > MAX_INPUT_LENGTH;
}

/** Finds the one code in `text`, which can be a link, bare base64url or a whole message. */
export function decodeQrText(text: string): DecodedQrText {
  if (exceedsInputLimit(text)) return { kind: "invalid" };

  const runs = [text, text.replace(LINE_WRAP, "")].flatMap(
    (variant) => variant.match(BASE64URL_RUN) ?? [],
  );
  const codes = [...new Set(runs)].map(decodeRun).filter((code) => code.kind !== "invalid");
  const distinctCodeCount = new Set(codes.map((code) => JSON.stringify(code))).size;

  if (distinctCodeCount > 1) return { kind: "multipleCodes" };
  return codes[0] ?? { kind: "invalid" };
}

function decodeRun(run: string): DecodedQrText {
  const json = parseBase64Json(run);
  if (v.is(newerPayloadSchema, json)) return { kind: "unsupportedVersion" };

  const { success, output: payload } = v.safeParse(qrPayloadSchema, json);
  if (!success) return { kind: "invalid" };
  return payload.t === "party" ? { kind: "party", payload } : { kind: "rsvp", payload };
}

function parseBase64Json(run: string): unknown {
  // Adjacent text, such as the "_" that closes italics, extends the run past the JSON object.
  const wholeBytes = run.length % 4 === 1 ? run.slice(0, -1) : run;
  try {
    const decodedText = Base64.decode(wholeBytes);
    return JSON.parse(decodedText.slice(0, decodedText.lastIndexOf("}") + 1));
  } catch {
    return undefined;
  }
}
