/** Joins the known parts with a middle dot. */
export function joinDetails(parts: (string | number | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(" · ");
}

/** Returns the first letter or digit of up to `maxCount` words, or else the first symbol. */
export function getInitials(text: string, maxCount: number): string {
  const words = text.match(/[\p{L}\p{N}]\S*/gu) ?? [text];
  return words
    .slice(0, maxCount)
    .map(([initial]) => initial)
    .join("")
    .toUpperCase();
}

/** The same `text` always selects the same option. */
export function selectByHash<Option>(
  options: readonly [Option, ...Option[]],
  text: string,
): Option {
  const hash = [...text].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return options[hash % options.length] ?? options[0];
}
