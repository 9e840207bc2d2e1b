import * as v from "valibot";

import type { CastMember } from "@/model/anime.model";
import {
  createLenientArraySchema,
  fallBackToNull,
  imagesSchema,
  positiveIntegerSchema,
  textSchema,
} from "@/services/jikan/field-schemas";
import { parseRecordPage } from "@/services/jikan/response-envelope";

/** Removes the comma of "Last, First" and keeps the order, which "Monkey D., Luffy" requires. */
const nameSchema = v.pipe(
  textSchema,
  v.transform((name) => name.replace(/,\s+/g, " ")),
);

const characterRecordSchema = v.object({
  character: v.object({
    mal_id: positiveIntegerSchema,
    name: nameSchema,
    images: fallBackToNull(imagesSchema),
  }),
  role: fallBackToNull(textSchema),
  favorites: v.fallback(v.number(), 0),
  voice_actors: createLenientArraySchema(
    v.object({ language: v.string(), person: v.object({ name: nameSchema }) }),
  ),
});

type CharacterRecord = v.InferOutput<typeof characterRecordSchema>;

/** Returns main characters first, then by descending `favorites`. Jikan's order is alphabetical. */
export function parseCast(body: unknown): CastMember[] {
  const page = parseRecordPage(characterRecordSchema, body, (record) => record.character.mal_id);
  return page.items.sort(compareCharacters).map(mapCharacterRecord);
}

function compareCharacters(left: CharacterRecord, right: CharacterRecord): number {
  const roleOrder = Number(right.role === "Main") - Number(left.role === "Main");
  return roleOrder || right.favorites - left.favorites;
}

function mapCharacterRecord(record: CharacterRecord): CastMember {
  const japaneseActor = record.voice_actors.find((actor) => actor.language === "Japanese");
  return {
    characterId: record.character.mal_id,
    name: record.character.name,
    imageUrl: record.character.images?.jpg.image_url ?? null,
    role: record.role,
    voiceActor: japaneseActor?.person.name ?? null,
  };
}
