import { decode } from "html-entities";
import * as v from "valibot";

const PLACEHOLDER_IMAGE_PATTERN = /apple-touch-icon|questionmark/;

/** Wraps `schema` so that a missing or invalid value becomes `null`. */
export function fallBackToNull<Output>(
  schema: v.GenericSchema<unknown, Output>,
): v.GenericSchema<unknown, Output | null> {
  return v.fallback(v.nullable(schema), null);
}

/** Returns the output of `schema` for each of `values` that is valid. */
export function parseValidItems<Output>(
  schema: v.GenericSchema<unknown, Output>,
  values: unknown[],
): Output[] {
  return values.flatMap((value) => {
    const result = v.safeParse(schema, value);
    return result.success ? [result.output] : [];
  });
}

/** Returns an array schema that drops invalid items. A value that is not an array becomes `[]`. */
export function createLenientArraySchema<Output>(
  itemSchema: v.GenericSchema<unknown, Output>,
): v.GenericSchema<unknown, Output[]> {
  const arraySchema = v.pipe(
    v.array(v.unknown()),
    v.transform((values) => parseValidItems(itemSchema, values)),
  );
  return v.fallback(arraySchema, () => []);
}

export const positiveIntegerSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(1));

/** The "strict" scope decodes only entities that end in a semicolon, so "Q&notes" is unchanged. */
export const textSchema = v.pipe(
  v.string(),
  v.transform((text) => decode(text, { scope: "strict" })),
  v.trim(),
  v.nonEmpty(),
);

const imageUrlSchema = v.pipe(
  v.string(),
  v.regex(/^https?:\/\//),
  v.check((url) => !PLACEHOLDER_IMAGE_PATTERN.test(url)),
);

export const imagesSchema = v.object({
  jpg: v.object({
    image_url: fallBackToNull(imageUrlSchema),
    large_image_url: fallBackToNull(imageUrlSchema),
  }),
});
