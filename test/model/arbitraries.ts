import * as fc from "fast-check";

import { buildInvitation, buildPartyTitle } from "@/test/support/builders";

/** A fixed seed makes every failure reproducible. */
export const PROPERTY_OPTIONS = { seed: 20270310, numRuns: 300 };

/** These take from 1 to 6 bytes in JSON, or are removed before text is stored. */
const MIXED_CHARACTERS = [...'aZ 9é会🎉…}"\\\n\u0001\u3000\0', "\ud83c"];

export function createTextArbitrary(minLength, maxLength) {
  const units = ["grapheme-ascii", "binary", fc.constantFrom(...MIXED_CHARACTERS)];
  return fc.oneof(...units.map((unit) => fc.string({ unit, minLength, maxLength, size: "max" })));
}

const episodeNumberArbitrary = fc.integer({ min: 1, max: 9999 });

const episodeRangeArbitrary = fc
  .tuple(episodeNumberArbitrary, episodeNumberArbitrary)
  .map((numbers) => ({ first: Math.min(...numbers), last: Math.max(...numbers) }));

const titleArbitrary = fc
  .record({
    malId: fc.option(fc.integer({ min: 1, max: 99_999 })),
    title: createTextArbitrary(1, 300),
    episodeRange: fc.option(episodeRangeArbitrary),
  })
  .map(buildPartyTitle);

/** Every field is within its own limit. The invitation can still exceed the code size limit. */
export const invitationArbitrary = fc
  .record({
    id: fc.uuid({ version: 4 }),
    revision: fc.integer({ min: 1, max: 99_999 }),
    name: createTextArbitrary(1, 60),
    startsAt: fc
      .date({ min: new Date("2028-01-01"), max: new Date("2100-01-01"), noInvalidDate: true })
      .map((date) => date.toISOString()),
    durationMin: fc.integer({ min: 30, max: 720 }),
    locationLabel: createTextArbitrary(1, 80),
    addressNote: createTextArbitrary(0, 200),
    titles: fc.array(titleArbitrary, { minLength: 1, maxLength: 10 }),
  })
  .map(buildInvitation);

export const replyArbitrary = fc.constantFrom("going", "maybe", "no");
