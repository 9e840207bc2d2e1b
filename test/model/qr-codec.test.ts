import { Buffer } from "node:buffer";

import { decodeQrText, encodeQrText } from "@/model/qr-codec";
import { buildList, buildPartyPayload, buildRsvpPayload } from "@/test/support/builders";

function encodeBase64Url(text) {
  return Buffer.from(text).toString("base64url");
}

function wrapLines(text, separator) {
  return text.match(/.{1,60}/g).join(separator);
}

const PAYLOAD = buildPartyPayload({ n: "金曜アニメ会 🎉 ???>>>" });
const BARE_CODE = encodeBase64Url(JSON.stringify(PAYLOAD));
const LINK = `mirukai://code/${BARE_CODE}`;
const OTHER_BARE_CODE = encodeBase64Url(JSON.stringify(buildRsvpPayload()));

test("encodes the link prefix and the unpadded base64url of the UTF-8 JSON", () => {
  expect(encodeQrText(PAYLOAD)).toBe(LINK);
});

describe("finding the code", () => {
  test.each([
    ["a link", LINK],
    ["bare base64url", BARE_CODE],
    ["a link between spaces", ` \t${LINK}\u3000\n`],
    ["a link with a capitalized scheme", `Mirukai://code/${BARE_CODE}`],
    ["a link in a message", `See you! ${LINK} 🎉`],
    ["a link in Japanese text without spaces", `コードは「${LINK}」です`],
    ["a link before punctuation", `Here (${LINK}).`],
    ["a link in angle brackets", `<${LINK}>`],
    ["a link with a query", `${LINK}?utm_source=chat`],
    ["a link in italics", `_${LINK}_`],
    ["a link that is quoted again", `${LINK}\n\n> ${LINK}`],
    ["a link and its bare code", `${LINK} or ${BARE_CODE}`],
    ["bare base64url in a message", `The code is ${BARE_CODE}, see you`],
    ["bare base64url in italics", `_${BARE_CODE}_`],
    ["a wrapped link", wrapLines(LINK, "\n")],
    ["a wrapped link in a quoted mail", `> ${wrapLines(LINK, "\r\n> ")}`],
    ["a wrapped and indented link", wrapLines(LINK, "\n\t")],
    ["a wrapped link between lines of text", `Open this\n${wrapLines(LINK, "\n")}\nThanks`],
    [
      "wrapped bare base64url between lines of text",
      `Use this\n${wrapLines(BARE_CODE, "\n")}\nSam`,
    ],
    ["a link with zero-width spaces", wrapLines(LINK, "\u200b")],
  ])("reads %s", (_, text) => {
    expect(decodeQrText(text)).toEqual({ kind: "party", payload: PAYLOAD });
  });

  test.each(["Ben", "Benn", "Benny"])("reads padded base64url with the name %s", (name) => {
    const payload = buildRsvpPayload({ name });
    const code = encodeBase64Url(JSON.stringify(payload));

    const result = decodeQrText(code.padEnd(Math.ceil(code.length / 4) * 4, "="));

    expect(result).toEqual({ kind: "rsvp", payload });
  });

  test("reads indented JSON", () => {
    const code = encodeBase64Url(JSON.stringify(PAYLOAD, null, 2));

    expect(decodeQrText(code).payload).toEqual(PAYLOAD);
  });

  test.each([
    ["two links", `${LINK} mirukai://code/${OTHER_BARE_CODE}`],
    ["two bare codes", `${BARE_CODE}\n${OTHER_BARE_CODE}`],
    [
      "two wrapped bare codes",
      `${wrapLines(BARE_CODE, "\n")}\n${wrapLines(OTHER_BARE_CODE, "\n")}`,
    ],
  ])("refuses %s", (_, text) => {
    expect(decodeQrText(text)).toEqual({ kind: "multipleCodes" });
  });

  test.each([
    [10_000, "party"],
    [10_001, "invalid"],
  ])("decodes a message of %i code points as %s", (length, expectedKind) => {
    expect(decodeQrText(LINK + "🎉".repeat(length - LINK.length)).kind).toBe(expectedKind);
  });

  test.each([
    ["empty text", ""],
    ["the prefix alone", "mirukai://code/"],
    ["a web address", "https://example.org/restaurant-menu"],
    ["a truncated link", LINK.slice(0, -10)],
    ["JSON that is not an object", encodeBase64Url("[1, 2, 3, 4]")],
    ["base64url that is not JSON", encodeBase64Url("{not json}")],
  ])("decodes %s as invalid", (_, text) => {
    expect(decodeQrText(text)).toEqual({ kind: "invalid" });
  });
});

describe("format version", () => {
  test("reports a higher v regardless of the other keys", () => {
    expect(decodeQrText(encodeQrText({ v: 2, t: "poll" }))).toEqual({ kind: "unsupportedVersion" });
  });

  test("ignores unknown keys", () => {
    const text = encodeQrText({ ...PAYLOAD, theme: { color: "red" } });

    expect(decodeQrText(text)).toEqual({ kind: "party", payload: PAYLOAD });
  });
});

describe("party fields", () => {
  test.each([
    ["x", { x: 1 }],
    ["an episode range", { ti: [[30, "Evangelion", 1, 3]] }],
    [
      "two typed titles",
      {
        ti: [
          [null, "Home video"],
          [null, "Club short"],
        ],
      },
    ],
    [
      "a typed title with an anime's text",
      {
        ti: [
          [30, "Evangelion"],
          [null, "Evangelion"],
        ],
      },
    ],
    ["60 emoji in n", { n: "🎉".repeat(60) }],
    ["a title of 300 characters", { ti: [[30, "a".repeat(300)]] }],
    ["the minimum d", { d: 30 }],
    ["the maximum d", { d: 720 }],
  ])("accepts %s", (_, overrides) => {
    const payload = buildPartyPayload(overrides);

    expect(decodeQrText(encodeQrText(payload))).toEqual({ kind: "party", payload });
  });

  test.each([
    ["v 0", { v: 0 }],
    ["an unknown t", { t: "poll" }],
    ["an id that is not a UUID", { id: "party-1" }],
    ["rev 0", { rev: 0 }],
    ["a fractional rev", { rev: 1.5 }],
    ["an unsafe integer in rev", { rev: 2 ** 53 }],
    ["a blank n", { n: " \u3000" }],
    ["61 characters in n", { n: "a".repeat(61) }],
    ["an s without a zone", { s: "2027-03-13T00:00:00" }],
    ["February 30 in s", { s: "2027-02-30T00:00:00Z" }],
    ["d 29", { d: 29 }],
    ["d 721", { d: 721 }],
    ["a string in d", { d: "180" }],
    ["a missing l", { l: undefined }],
    ["81 characters in l", { l: "a".repeat(81) }],
    ["201 characters in a", { a: "a".repeat(201) }],
    ["no titles", { ti: [] }],
    ["11 titles", { ti: buildList(11, (malId) => [malId, "Title"]) }],
    [
      "a repeated malId",
      {
        ti: [
          [30, "One"],
          [30, "Two"],
        ],
      },
    ],
    [
      "a repeated typed title",
      {
        ti: [
          [null, "Home video"],
          [null, "home  VIDEO"],
        ],
      },
    ],
    ["malId 0", { ti: [[0, "Title"]] }],
    ["a title of 301 characters", { ti: [[30, "a".repeat(301)]] }],
    ["half an episode range", { ti: [[30, "Title", 1]] }],
    ["a reversed episode range", { ti: [[30, "Title", 3, 1]] }],
    ["episode 0", { ti: [[30, "Title", 0, 1]] }],
  ])("rejects %s", (_, overrides) => {
    expect(decodeQrText(encodeQrText(buildPartyPayload(overrides)))).toEqual({ kind: "invalid" });
  });
});

describe("RSVP fields", () => {
  test("accepts a code without deviceId, seq and rev", () => {
    const payload = buildRsvpPayload({ deviceId: undefined, seq: undefined, rev: undefined });

    expect(decodeQrText(encodeQrText(payload))).toEqual({ kind: "rsvp", payload });
  });

  test.each([
    ["a partyId that is not a UUID", { partyId: "1" }],
    ["a blank name", { name: " " }],
    ["a name of 41 characters", { name: "a".repeat(41) }],
    ["the reply invited", { rsvp: "invited" }],
    ["a deviceId that is not a UUID", { deviceId: "phone" }],
    ["a negative seq", { seq: -1 }],
    ["seq and rev without deviceId", { deviceId: undefined }],
    ["deviceId and rev without seq", { seq: undefined }],
    ["deviceId and seq without rev", { rev: undefined }],
  ])("rejects %s", (_, overrides) => {
    expect(decodeQrText(encodeQrText(buildRsvpPayload(overrides)))).toEqual({ kind: "invalid" });
  });
});
