import { isReplyOutdated } from "@/model/guest-list";
import { createNextDetails } from "@/model/hosted-party";
import { getCode, getParty, launchApp, restartApp, scanAndJoin } from "@/test/store/store-support";
import {
  buildGuest,
  buildGuests,
  buildHostedParty,
  buildPartyDetails,
  buildTitles,
  buildUuid,
  NOW,
  PARTY_ID,
} from "@/test/support/builders";

const SATURDAY_DETAILS = buildPartyDetails({ startsAt: "2027-03-14T00:00:00.000Z" });
const NEXT_PARTY_ID = buildUuid(10);

let host;
let ben;

function isBenReplyOutdated() {
  return isReplyOutdated(getParty(host), getParty(host).guests[0]);
}

function planNextParty(app) {
  return app.parties.createParty(NEXT_PARTY_ID, createNextDetails(getParty(app), NOW), PARTY_ID);
}

describe("after Ben has joined as going and the host has scanned his reply", () => {
  beforeEach(async () => {
    host = await launchApp();
    ben = await launchApp();
    await host.parties.createParty(PARTY_ID, buildPartyDetails());
    await scanAndJoin(ben, getCode(host), { myName: "Ben", myRsvp: "going" });
    await host.parties.applyScan(getCode(ben));
  });

  test("Ben has the host's details", () => {
    expect(getParty(ben)).toMatchObject({ ...buildPartyDetails(), role: "guest" });
  });

  test("the host lists Ben as going", () => {
    expect(getParty(host)).toMatchObject({ revision: 1, guests: [{ name: "Ben", rsvp: "going" }] });
  });

  test("neither phone has sent a request", () => {
    expect(host.services.fetch).not.toHaveBeenCalled();
    expect(ben.services.fetch).not.toHaveBeenCalled();
  });

  test("Ben's name persists after a restart", async () => {
    const { preferences } = await restartApp(ben);

    expect(preferences.state.getState().guestName).toBe("Ben");
  });

  test("Ben's code is the same after a restart", async () => {
    expect(getCode(await restartApp(ben))).toBe(getCode(ben));
  });

  test("Ben's first code does not overwrite his later one", async () => {
    const goingCode = getCode(ben);
    await ben.parties.changeReply(PARTY_ID, { myRsvp: "no" });
    await host.parties.applyScan(getCode(ben));

    await host.parties.applyScan(goingCode);

    expect(getParty(host).guests).toMatchObject([{ rsvp: "no" }]);
  });

  test("Ben's reply is newer when he leaves and rejoins with his clock set back", async () => {
    await ben.parties.deleteParty(PARTY_ID);
    ben = await restartApp(ben);
    ben.setNow("2027-03-01T00:00:00Z");
    await scanAndJoin(ben, getCode(host), { myName: "Benny", myRsvp: "maybe" });

    await host.parties.applyScan(getCode(ben));

    expect(getParty(host).guests).toMatchObject([{ name: "Ben", rsvp: "maybe" }]);
  });

  test("a second phone's Ben can be added as Ben 2", async () => {
    const otherBen = await launchApp();
    await scanAndJoin(otherBen, getCode(host), { myName: "Ben", myRsvp: "no" });

    await host.parties.applyScan(getCode(otherBen), "addGuest");

    expect(getParty(await restartApp(host)).guests).toMatchObject([
      { name: "Ben", rsvp: "going" },
      { name: "Ben 2", rsvp: "no" },
    ]);
  });

  test("Ben's reply to the next party matches him under another name", async () => {
    await planNextParty(host);
    await scanAndJoin(ben, getCode(host, NEXT_PARTY_ID), { myName: "Benny", myRsvp: "maybe" });

    await host.parties.applyScan(getCode(ben, NEXT_PARTY_ID));

    expect(getParty(host, NEXT_PARTY_ID).guests).toMatchObject([{ name: "Ben", rsvp: "maybe" }]);
  });

  describe("and the host has moved the party to Saturday", () => {
    beforeEach(() => host.parties.editParty(PARTY_ID, SATURDAY_DETAILS));

    test("a rescan gives Ben the new time and keeps his reply", async () => {
      await ben.parties.applyScan(getCode(host));

      expect(getParty(ben)).toMatchObject({ ...SATURDAY_DETAILS, revision: 2, myRsvp: "going" });
    });

    test("Ben stays going, and his reply is outdated", () => {
      expect(getParty(host).guests).toMatchObject([{ rsvp: "going" }]);
      expect(isBenReplyOutdated()).toBe(true);
    });

    test("Ben's code after a rescan is not outdated", async () => {
      await ben.parties.applyScan(getCode(host));

      await host.parties.applyScan(getCode(ben));

      expect(isBenReplyOutdated()).toBe(false);
    });

    test("a reply that the host sets is not outdated", async () => {
      await host.parties.setGuestRsvp(PARTY_ID, getParty(host).guests[0].id, "going");

      expect(isBenReplyOutdated()).toBe(false);
    });
  });

  describe("and Ben has scanned the cancellation", () => {
    beforeEach(async () => {
      await host.parties.setCancelled(PARTY_ID, true);
      await ben.parties.applyScan(getCode(host));
    });

    test("Ben's copy is cancelled", () => {
      expect(getParty(ben).isCancelled).toBe(true);
    });

    test("a rescan after the host restores the party restores Ben's copy", async () => {
      await host.parties.setCancelled(PARTY_ID, false);

      await ben.parties.applyScan(getCode(host));

      expect(getParty(ben)).toMatchObject({ isCancelled: false, revision: 3, myRsvp: "going" });
    });
  });
});

describe("planning the next party with 11 guests going", () => {
  const guests = buildGuests(11).map((guest, index) => ({
    ...guest,
    rsvp: "going",
    deviceId: buildUuid(100 + index),
    replySeq: 100,
    replyRevision: 3,
  }));
  const party = buildHostedParty({ guests, revision: 3 });

  beforeEach(async () => {
    host = await launchApp({ parties: [party] });
    await planNextParty(host);
    host = await restartApp(host);
  });

  test("invites all 11 to 2027-03-19 at 19:00 and keeps only their deviceId", () => {
    expect(getParty(host, NEXT_PARTY_ID)).toMatchObject({
      revision: 1,
      startsAt: new Date("2027-03-19T19:00-04:00").toISOString(),
      guests: guests.map(({ name, deviceId }) =>
        buildGuest({ name, deviceId, id: expect.any(String) }),
      ),
    });
  });

  test("leaves the previous party unchanged", () => {
    expect(getParty(host)).toEqual(party);
  });
});

test("the host keeps ten full titles of 100 characters", async () => {
  const app = await launchApp();
  const titles = buildTitles(10, { title: "a".repeat(100) });

  await app.parties.createParty(PARTY_ID, buildPartyDetails({ titles }));

  expect(getParty(await restartApp(app)).titles).toEqual(titles);
});
