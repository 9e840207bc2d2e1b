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
/** The base64url of `{"v":`, with which every code from this app starts. */
const CODE_START = /(?=eyJ2Ijo)/;
/** What wraps a long link: a line break with its indent or quote markers, or a zero-width space. */
const LINE_WRAP = / ?\r?\n[> \t]*|\u200b/g;

const jsonTextSchema = v.pipe(v.string(), v.parseJson());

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

  const runs = [text, text.replace(LINE_WRAP, "")].flatMap(findBase64Runs);
  const codes = [...new Set(runs)].map(decodeRun).filter((code) => code.kind !== "invalid");
  const distinctCodeCount = new Set(codes.map((code) => JSON.stringify(code))).size;

  if (distinctCodeCount > 1) return { kind: "multipleCodes" };
  return codes[0] ?? { kind: "invalid" };
}

/** Adjacent text, such as the "_" of italics or a word on the next line, is part of a run. */
function findBase64Runs(text: string): string[] {
  const runs = text.match(BASE64URL_RUN) ?? [];
  return runs.flatMap((run) => [run, ...run.split(CODE_START)]);
}

function decodeRun(run: string): DecodedQrText {
  const json = parseLeadingObject(decodeBase64(run));
  if (v.is(newerPayloadSchema, json)) return { kind: "unsupportedVersion" };

  const { success, output: payload } = v.safeParse(qrPayloadSchema, json);
  if (!success) return { kind: "invalid" };
  return payload.t === "party" ? { kind: "party", payload } : { kind: "rsvp", payload };
}

function decodeBase64(run: string): string {
  const wholeBytes = run.length % 4 === 1 ? run.slice(0, -1) : run;
  try {
    return Base64.decode(wholeBytes);
  } catch {
    return "";
  }
}

/** Ignores what follows the JSON object, since adjacent text decodes to arbitrary characters. */
function parseLeadingObject(text: string): unknown {
  if (!text.trimStart().startsWith("{")) return undefined;
  for (const { index } of text.matchAll(/\}/g)) {
    const { success, output } = v.safeParse(jsonTextSchema, text.slice(0, index + 1));
    if (success) return output;
  }
  return undefined;
}
