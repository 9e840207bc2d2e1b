import {
  applyPartyUpdate,
  changeMyReply,
  createJoinedParty,
  getNextSeq,
} from "@/model/joined-party";
import { findChangedFields } from "@/model/party-changes";
import { buildInvitation, buildJoinedParty, buildPartyTitle, NOW } from "@/test/support/builders";

const UNIX_SECONDS = NOW.getTime() / 1000;

test.each([
  ["the first reply", 0, UNIX_SECONDS],
  ["a second reply in the same second", UNIX_SECONDS, UNIX_SECONDS + 1],
  ["a clock that was set back", UNIX_SECONDS + 3600, UNIX_SECONDS + 3601],
])("seq increases for %s", (_, previousSeq, expectedSeq) => {
  expect(getNextSeq(previousSeq, NOW)).toBe(expectedSeq);
});

test("joining trims the guest's name", () => {
  const party = createJoinedParty(
    buildInvitation(),
    { myName: " Ben ", myRsvp: "going" },
    100,
    NOW,
  );

  expect(party).toEqual(buildJoinedParty());
});

describe("changeMyReply", () => {
  test.each([{ myName: "Benny" }, { myRsvp: "no" }])("sets a new seq for %j", (change) => {
    expect(changeMyReply(buildJoinedParty(), change, 200)).toEqual(
      buildJoinedParty({ ...change, mySeq: 200 }),
    );
  });

  test("keeps seq when nothing changes", () => {
    expect(changeMyReply(buildJoinedParty(), { myName: " Ben ", myRsvp: "going" }, 200).mySeq).toBe(
      100,
    );
  });
});

describe("applyPartyUpdate", () => {
  const truncatedTitle = buildPartyTitle({ title: "Neon Genesi…" });

  test("keeps myName and myRsvp, and sets a new seq", () => {
    const update = { revision: 2, locationLabel: "Club room", isCancelled: true };

    const party = applyPartyUpdate(
      buildJoinedParty({ myRsvp: "maybe" }),
      buildInvitation(update),
      200,
      NOW,
    );

    expect(party).toEqual(buildJoinedParty({ ...update, myRsvp: "maybe", mySeq: 200 }));
  });

  test("records the time of the update", () => {
    const updatedAt = "2027-03-11T08:00:00.000Z";

    const party = applyPartyUpdate(buildJoinedParty(), buildInvitation(), 200, new Date(updatedAt));

    expect(party).toMatchObject({ createdAt: NOW.toISOString(), updatedAt });
  });

  test("keeps the known poster and full title", () => {
    const titles = [buildPartyTitle({ imageUrl: "https://images.invalid/30.jpg" })];

    const party = applyPartyUpdate(
      buildJoinedParty({ titles }),
      buildInvitation({ titles: [truncatedTitle] }),
      200,
      NOW,
    );

    expect(party.titles).toEqual(titles);
  });

  test("reports no change for a title that is no longer truncated", () => {
    const storedParty = buildJoinedParty({ titles: [truncatedTitle] });

    const party = applyPartyUpdate(storedParty, buildInvitation(), 200, NOW);

    expect(findChangedFields(storedParty, party)).toEqual([]);
  });
});
