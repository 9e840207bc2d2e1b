// The dev entry point bundles this file, so it imports nothing from Node.

export const FAULT_KINDS = [
  "none",
  "rateLimitTwice",
  "rateLimitAlways",
  "serverError",
  "notFound",
  "errorInOkResponse",
  "delay",
  "hangDuringBody",
  "closeConnection",
  "html",
  "truncatedJson",
  "emptyLists",
] as const;

export type FaultKind = (typeof FAULT_KINDS)[number];
