import { isValid } from "date-fns/isValid";
import { parseISO } from "date-fns/parseISO";
import * as v from "valibot";

import { MAX_EPISODE_NUMBER } from "@/model/anime";
import { hasDuplicateTitles } from "@/model/party-titles";
import { PARTY_LIMITS, REPLIES } from "@/model/party.model";
import { ELLIPSIS, validateText, type TextLimits } from "@/model/text";

export const QR_FORMAT_VERSION = 1;

function createTextSchema(limits: TextLimits): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.check((text) => validateText(text, limits) === undefined),
  );
}

function createIntegerSchema(min: number, max = Number.MAX_SAFE_INTEGER): v.GenericSchema<number> {
  return v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
}

const uuidSchema = v.pipe(v.string(), v.uuid());
const revisionSchema = createIntegerSchema(1);
const malIdSchema = v.nullable(createIntegerSchema(1));
const titleSchema = createTextSchema(PARTY_LIMITS.title);
const episodeNumberSchema = createIntegerSchema(1, MAX_EPISODE_NUMBER);

const titleEntrySchema = v.union([
  v.strictTuple([malIdSchema, titleSchema]),
  v.pipe(
    v.strictTuple([malIdSchema, titleSchema, episodeNumberSchema, episodeNumberSchema]),
    v.check(([, , firstEpisode, lastEpisode]) => firstEpisode <= lastEpisode),
  ),
]);

export type TitleEntry = v.InferOutput<typeof titleEntrySchema>;

/** Truncation can make two different typed titles equal, so those are not compared. */
function areEntriesUnique(entries: TitleEntry[]): boolean {
  const comparableTitles = entries
    .map(([malId, title]) => ({ malId, title }))
    .filter(({ malId, title }) => malId !== null || !title.endsWith(ELLIPSIS));
  return !hasDuplicateTitles(comparableTitles);
}

const partyPayloadSchema = v.object({
  v: v.literal(QR_FORMAT_VERSION),
  t: v.literal("party"),
  id: uuidSchema,
  rev: revisionSchema,
  n: createTextSchema(PARTY_LIMITS.name),
  s: v.pipe(
    v.string(),
    v.isoTimestamp(),
    v.check((timestamp) => isValid(parseISO(timestamp))),
  ),
  d: createIntegerSchema(PARTY_LIMITS.durationMin.min, PARTY_LIMITS.durationMin.max),
  l: createTextSchema(PARTY_LIMITS.locationLabel),
  a: createTextSchema(PARTY_LIMITS.addressNote),
  ti: v.pipe(
    v.array(titleEntrySchema),
    v.minLength(PARTY_LIMITS.titleCount.min),
    v.maxLength(PARTY_LIMITS.titleCount.max),
    v.check(areEntriesUnique),
  ),
  x: v.optional(v.literal(1)),
});

const rsvpPayloadSchema = v.pipe(
  v.object({
    v: v.literal(QR_FORMAT_VERSION),
    t: v.literal("rsvp"),
    partyId: uuidSchema,
    name: createTextSchema(PARTY_LIMITS.guestName),
    rsvp: v.picklist(REPLIES),
    deviceId: v.optional(uuidSchema),
    seq: v.optional(createIntegerSchema(0)),
    rev: v.optional(revisionSchema),
  }),
  // `deviceId`, `seq` and `rev` come together or not at all.
  v.check(({ deviceId, seq, rev }) =>
    [seq, rev].every((value) => (value === undefined) === (deviceId === undefined)),
  ),
);

export const qrPayloadSchema = v.union([partyPayloadSchema, rsvpPayloadSchema]);

export const newerPayloadSchema = v.object({ v: createIntegerSchema(QR_FORMAT_VERSION + 1) });

export type PartyPayload = v.InferOutput<typeof partyPayloadSchema>;
export type RsvpPayload = v.InferOutput<typeof rsvpPayloadSchema>;
