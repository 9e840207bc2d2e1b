import { evaluateScan } from "@/model/scan";
import {
  buildHostedParty,
  buildJoinedParty,
  buildPartyLink,
  buildPartyPayload,
  buildScanContext,
} from "@/test/support/builders";

test.each([
  ["invalid", "WIFI:S:Home;T:WPA;P:correct-horse;;"],
  ["unsupportedVersion", buildPartyLink({ v: 2 })],
  ["multipleCodes", `${buildPartyLink({ rev: 1 })}\n${buildPartyLink({ rev: 2 })}`],
  ["inputTooLong", buildPartyLink().padEnd(10_001)],
])("rejects text with the reason %s", (reason, text) => {
  expect(evaluateScan(text, buildScanContext([]))).toEqual({ kind: "rejected", reason });
});

describe("a party code", () => {
  test.each([
    ["upcoming", {}],
    ["cancelled", { x: 1 }],
    ["ended", { s: "2020-01-01T00:00:00Z" }],
  ])("of an unknown %s party is an invitation to preview", (_, overrides) => {
    const result = evaluateScan(`See you! ${buildPartyLink(overrides)} 🎉`, buildScanContext([]));

    expect(result).toEqual({ kind: "invitation", payload: buildPartyPayload(overrides) });
  });

  test("of a hosted party is the host's own, even with a higher rev", () => {
    const party = buildHostedParty();

    expect(evaluateScan(buildPartyLink({ rev: 9 }), buildScanContext([party]))).toEqual({
      kind: "ownParty",
      party,
    });
  });

  test.each([1, 2])("with rev %i leaves a joined party at revision 2 as it is", (rev) => {
    const party = buildJoinedParty({ revision: 2 });

    expect(
      evaluateScan(buildPartyLink({ rev, l: "Club room" }), buildScanContext([party])),
    ).toEqual({ kind: "upToDate", party });
  });

  test("with a higher rev returns the old and the new version of a joined party", () => {
    const previousParty = buildJoinedParty();

    const result = evaluateScan(
      buildPartyLink({ rev: 2, l: "Club room" }),
      buildScanContext([previousParty]),
    );

    expect(result).toEqual({
      kind: "partyUpdate",
      previousParty,
      party: buildJoinedParty({ revision: 2, locationLabel: "Club room", mySeq: 200 }),
    });
  });
});
