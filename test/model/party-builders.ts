import { buildGuest, buildList, buildPartyTitle, NOW } from "@/test/support/builders";

export function buildGuests(count) {
  return buildList(count, (number) => buildGuest({ name: `Guest ${number}` }));
}

export function buildTitles(count, overrides = {}) {
  return buildList(count, (malId) => buildPartyTitle({ malId, ...overrides }));
}

export function buildScanContext(parties, overrides = {}) {
  return {
    parties: new Map(parties.map((party) => [party.id, party])),
    now: NOW,
    newGuestId: "new-guest",
    nextSeq: 200,
    ...overrides,
  };
}
