import * as v from "valibot";

import type { Episode, Page } from "@/model/anime.model";
import { fallBackToNull, positiveIntegerSchema, textSchema } from "@/services/jikan/field-schemas";
import { parseRecordPage } from "@/services/jikan/response-envelope";

/** `aired` is a calendar date written as a timestamp. A time zone conversion would shift the day. */
const broadcastDateSchema = v.pipe(
  v.string(),
  v.transform((timestamp) => timestamp.slice(0, "YYYY-MM-DD".length)),
  v.isoDate(),
);

const episodeRecordSchema = v.object({
  mal_id: positiveIntegerSchema,
  title: fallBackToNull(textSchema),
  aired: fallBackToNull(broadcastDateSchema),
  filler: v.fallback(v.boolean(), false),
  recap: v.fallback(v.boolean(), false),
});

export function parseEpisodePage(body: unknown): Page<Episode> {
  const page = parseRecordPage(episodeRecordSchema, body, (record) => record.mal_id);
  const items = page.items.map((record) => ({
    number: record.mal_id,
    title: record.title,
    airedOn: record.aired,
    isFiller: record.filler,
    isRecap: record.recap,
  }));
  return { ...page, items };
}
