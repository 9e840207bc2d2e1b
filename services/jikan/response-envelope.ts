import * as v from "valibot";

import { removeDuplicates } from "@/model/anime";
import type { Page } from "@/model/anime.model";
import { fallBackToNull, parseValidItems } from "@/services/jikan/field-schemas";
import { JikanError } from "@/services/jikan/jikan-error";

const listEnvelopeSchema = v.object({
  data: v.array(v.unknown()),
  pagination: fallBackToNull(v.object({ has_next_page: v.boolean() })),
});

/** Returns the output of `schema` for `body`, or throws an "invalidResponse" error. */
export function parseBody<Output>(schema: v.GenericSchema<unknown, Output>, body: unknown): Output {
  const result = v.safeParse(schema, body);
  if (!result.success) {
    throw new JikanError("invalidResponse", `Invalid response body: ${v.summarize(result.issues)}`);
  }
  return result.output;
}

/** Returns the valid records of a list response, keeping the first record with each id. */
export function parseRecordPage<Item>(
  recordSchema: v.GenericSchema<unknown, Item>,
  body: unknown,
  getId: (record: Item) => number,
): Page<Item> {
  const { data, pagination } = parseBody(listEnvelopeSchema, body);
  const items = removeDuplicates(parseValidItems(recordSchema, data), getId);
  // Jikan can set `has_next_page` past the last page, so an empty page ends the list.
  const hasNextPage = data.length > 0 && pagination?.has_next_page === true;
  return { items, hasNextPage };
}
