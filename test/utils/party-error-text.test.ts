import { i18n } from "@/utils/i18n";
import { describePartyErrors } from "@/utils/party-error-text";

const BLANK_FORM_ERRORS = { name: "required", locationLabel: "required", titles: "required" };

function describeErrors(errors, visitedFields = []) {
  return describePartyErrors(i18n.t, errors, new Set(visitedFields));
}

test("an untouched blank form shows no error", () => {
  expect(describeErrors(BLANK_FORM_ERRORS)).toEqual({});
});

test("a visited blank field shows its error", () => {
  expect(describeErrors(BLANK_FORM_ERRORS, ["name"])).toEqual({ name: "Give the party a name" });
});

test("reaching the titles shows the errors of the skipped fields", () => {
  expect(describeErrors(BLANK_FORM_ERRORS, ["titles"])).toEqual({
    name: "Give the party a name",
    locationLabel: "Say where it is",
    titles: "Add at least one title",
  });
});

test("missing titles are shown once they are the only error", () => {
  expect(describeErrors({ titles: "required" })).toEqual({ titles: "Add at least one title" });
});

test("a past time and no titles show both errors", () => {
  expect(describeErrors({ ...BLANK_FORM_ERRORS, startsAt: "notInFuture" })).toEqual({
    startsAt: "Pick a time in the future",
    titles: "Add at least one title",
  });
});

test("text that is too long names its limit", () => {
  expect(describeErrors({ locationLabel: "tooLong" })).toEqual({
    locationLabel: "Use 80 characters or fewer",
  });
});

test("an oversized code says what to shorten", () => {
  expect(describeErrors({ oversizedField: "addressNote" })).toEqual({
    addressNote: "Too much text for a QR code. Shorten the address note.",
  });
});
