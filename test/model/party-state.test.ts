import { getPartyState, groupPartiesByTime, isPartyInProgress } from "@/model/party-state";
import { buildHostedParty, NOW } from "@/test/support/builders";

describe.each([
  ["18:59:59.999", "upcoming", false],
  ["19:00:00.000", "upcoming", true],
  ["22:00:00.000", "upcoming", true],
  ["22:00:00.001", "past", false],
])("a party from 19:00 to 22:00, at %s", (time, expectedState, isInProgress) => {
  const now = new Date(`2027-03-12T${time}-05:00`);

  test(`is ${expectedState}`, () => {
    expect(getPartyState(buildHostedParty(), now)).toBe(expectedState);
  });

  test(`has isPartyInProgress ${isInProgress}`, () => {
    expect(isPartyInProgress(buildHostedParty(), now)).toBe(isInProgress);
  });

  test("is only cancelled once it has been cancelled", () => {
    const party = buildHostedParty({ isCancelled: true });

    expect(getPartyState(party, now)).toBe("cancelled");
    expect(isPartyInProgress(party, now)).toBe(false);
  });
});

test("lists upcoming parties soonest first and past parties latest first", () => {
  const [january, february, april, may] = ["01", "02", "04", "05"].map((month) =>
    buildHostedParty({ startsAt: `2027-${month}-01T00:00:00.000Z` }),
  );

  const groups = groupPartiesByTime([may, january, april, february], NOW);

  expect(groups).toEqual({ upcoming: [april, may], past: [february, january] });
});
