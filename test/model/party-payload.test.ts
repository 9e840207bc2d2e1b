import { createPartyPayload, createRsvpPayload, readInvitation } from "@/model/party-payload";
import { validateParty } from "@/model/party-validation";
import { decodeQrText, encodeQrText } from "@/model/qr-codec";
import {
  buildGuest,
  buildHostedParty,
  buildInvitation,
  buildJoinedParty,
  buildList,
  buildPartyPayload,
  buildPartyTitle,
  buildRsvpPayload,
  buildTitles,
  DEVICE_ID,
  NOW,
} from "@/test/support/builders";

/** Includes the bytes that are reserved for `x` and a six-digit `rev`. */
function measureReservedSize(payload) {
  return encodeQrText({ ...payload, rev: 999_999, x: 1 }).length;
}

describe("createPartyPayload", () => {
  test("carries neither guests nor posters", () => {
    const titles = [buildPartyTitle({ imageUrl: "https://images.invalid/30.jpg" })];

    const payload = createPartyPayload(buildHostedParty({ titles, guests: [buildGuest()] }));

    expect(payload).toStrictEqual(buildPartyPayload());
  });

  test("marks a cancelled party with x", () => {
    expect(createPartyPayload(buildInvitation({ isCancelled: true })).x).toBe(1);
  });

  test("appends the episode range to a typed title", () => {
    const title = buildPartyTitle({
      malId: null,
      title: "Shorts",
      episodeRange: { first: 4, last: 6 },
    });

    expect(createPartyPayload(buildInvitation({ titles: [title] })).ti).toEqual([
      [null, "Shorts", 4, 6],
    ]);
  });
});

describe("code size", () => {
  const longTitles = buildTitles(10, { title: "a".repeat(100) });

  test("ten titles of 100 characters take fewer than 1,200 bytes", () => {
    const payload = createPartyPayload(buildInvitation({ titles: longTitles }));

    expect(encodeQrText(payload).length).toBeLessThan(1200);
  });

  test("titles are truncated to the longest length that fits", () => {
    const payload = createPartyPayload(buildInvitation({ titles: longTitles }));

    const longerEntries = payload.ti.map(([malId, title]) => [malId, `a${title}`]);

    expect(measureReservedSize({ ...payload, ti: longerEntries })).toBeGreaterThanOrEqual(1200);
  });

  test("a title below the common length is not truncated", () => {
    const titles = [buildPartyTitle({ title: "K-On!" }), ...longTitles.slice(1)];

    expect(createPartyPayload(buildInvitation({ titles })).ti[0]).toEqual([30, "K-On!"]);
  });

  test("titles are truncated at a code point", () => {
    const titles = buildTitles(10, { title: "🎉".repeat(100) });

    expect(createPartyPayload(buildInvitation({ titles })).ti[0][1]).toMatch(/^🎉{11,}…$/u);
  });

  test("typed titles that truncation makes equal still decode", () => {
    const titles = buildList(10, (number) =>
      buildPartyTitle({ malId: null, title: `${"a".repeat(100)} ${number}` }),
    );

    const text = encodeQrText(createPartyPayload(buildInvitation({ titles })));

    expect(decodeQrText(text).kind).toBe("party");
  });

  test("a party that fits untruncated is valid although a three-byte ellipsis would not fit", () => {
    const titles = buildTitles(10, { title: "a".repeat(13) });
    const ti = titles.map(({ malId, title }) => [malId, title]);
    const addressNote = buildList(200, (length) => "会".repeat(length))
      .filter((a) => measureReservedSize(buildPartyPayload({ ti, a })) < 1200)
      .at(-1);

    const validation = validateParty(buildInvitation({ titles, addressNote }), NOW);

    expect(validation).toMatchObject({ isValid: true, truncatesTitles: false });
  });
});

test("createRsvpPayload carries the reply, deviceId, seq and the revision that the guest holds", () => {
  const party = buildJoinedParty({ myRsvp: "maybe", mySeq: 7, revision: 3 });

  expect(createRsvpPayload(party, DEVICE_ID)).toEqual(
    buildRsvpPayload({ rsvp: "maybe", seq: 7, rev: 3 }),
  );
});

describe("readInvitation", () => {
  test("trims the text of a code", () => {
    expect(readInvitation(buildPartyPayload({ n: " Friday Mecha Night\n", a: " " }))).toEqual(
      buildInvitation(),
    );
  });

  test("converts a start with an offset to UTC", () => {
    const { startsAt } = readInvitation(buildPartyPayload({ s: "2027-03-13T09:00:00+09:00" }));

    expect(startsAt).toBe("2027-03-13T00:00:00.000Z");
  });
});
