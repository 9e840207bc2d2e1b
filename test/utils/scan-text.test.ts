import { buildGuest } from "@/test/support/builders";
import { i18n } from "@/utils/i18n";
import { describeConflict, describePreviousRsvp, describeRejection } from "@/utils/scan-text";

const { t } = i18n;
const CONFLICT = {
  guest: buildGuest({ name: "Sam", rsvp: "going" }),
  reply: "no",
  uniqueName: null,
};

test.each([
  ["invalid", "This isn’t a party code"],
  ["unsupportedVersion", "This code needs a newer version of Mirukai"],
  ["multipleCodes", "This holds more than one code"],
  ["inputTooLong", "This text is too long"],
  ["unknownParty", "This reply is for a party you aren’t hosting"],
  ["cancelled", "This party is cancelled"],
  ["past", "This party has ended"],
  ["guestListFull", "The guest list is full"],
])("the rejection %s reads %s", (reason, expectedTitle) => {
  expect(describeRejection(t, reason).title).toBe(expectedTitle);
});

test.each([
  [null, "Added to the list"],
  ["maybe", "Was maybe"],
  ["no", "Was not going"],
])("the previous reply %p reads %s", (previousRsvp, expectedText) => {
  expect(describePreviousRsvp(t, { previousRsvp })).toBe(expectedText);
});

test("a name conflict states the stored reply and the scanned one", () => {
  expect(describeConflict(t, CONFLICT).message).toMatch(/Sam.*“Going”.*“Not going”/);
});

test.each([
  ["Sam 2", ["Same person", "Add as Sam 2"]],
  [null, ["Same person"]],
])("a name conflict with uniqueName %p offers %j", (uniqueName, expectedLabels) => {
  const { actions } = describeConflict(t, { ...CONFLICT, uniqueName });

  expect(actions.map(({ label }) => label)).toEqual(expectedLabels);
});
