import { screen } from "@testing-library/react-native";
import { addDays } from "date-fns/addDays";

import { openAsHost, PARTY_URL } from "@/test/app/parties/party-screens";
import { changeAppState } from "@/test/support/app-state";
import {
  buildGuest,
  buildGuests,
  buildHostedParty,
  buildJoinedParty,
  buildList,
  buildUuid,
  NOW,
  PAST_START,
} from "@/test/support/builders";
import { queryCamera } from "@/test/support/camera";
import {
  getSelectedSegment,
  pressButton,
  selectSegment,
  selectTab,
} from "@/test/support/native-controls";
import { openScreen } from "@/test/support/open-screen";
import { getTexts } from "@/test/support/screen-queries";
import { scrollListToIndex } from "@/test/support/scroll-list";

function buildNamedParty(number, overrides) {
  return buildHostedParty({ id: buildUuid(number), name: `Party ${number}`, ...overrides });
}

describe("the segments", () => {
  const parties = [buildNamedParty(1), buildJoinedParty({ id: buildUuid(2), name: "Party 2" })];

  test("start on Hosting, with only the hosted parties", async () => {
    await openScreen("/parties", { parties });

    expect(getSelectedSegment()).toBe("Hosting");
    expect(getTexts(/^Party \d/)).toEqual(["Party 1"]);
  });

  test("list only the joined parties under Joined, with the guest's reply", async () => {
    await openScreen("/parties", { parties });

    await selectSegment("Joined");

    expect(getTexts(/^Party \d/)).toEqual(["Party 2"]);
    expect(screen.getByText("You’re going")).toBeOnTheScreen();
  });
});

describe("the list", () => {
  test("orders upcoming parties soonest first, then past parties latest first", async () => {
    const parties = [
      buildNamedParty(1, { startsAt: "2027-02-27T00:00:00.000Z" }),
      buildNamedParty(2, { startsAt: "2027-03-20T00:00:00.000Z" }),
      buildNamedParty(3, { startsAt: "2027-03-06T00:00:00.000Z" }),
      buildNamedParty(4, { startsAt: "2027-03-13T00:00:00.000Z" }),
    ];

    await openScreen("/parties", { parties });

    expect(getTexts(/^(Party \d|Past)$/)).toEqual([
      "Party 4",
      "Party 2",
      "Past",
      "Party 3",
      "Party 1",
    ]);
  });

  test("shows a party's local time, location and reply counts", async () => {
    const guests = [...buildGuests(2, { rsvp: "going" }), buildGuest({ rsvp: "maybe" })];

    await openAsHost("/parties", { guests });

    expect(screen.getByText("Fri 19:00 · Sam’s flat")).toBeOnTheScreen();
    expect(screen.getByText("2 going · 1 maybe")).toBeOnTheScreen();
  });

  test.each([
    ["In 2 days", {}],
    ["Tomorrow", { startsAt: "2027-03-12T00:00:00.000Z" }],
    ["Today", { startsAt: "2027-03-11T00:00:00.000Z" }],
    ["Happening now", { startsAt: "2027-03-10T16:30:00.000Z" }],
    ["Cancelled", { isCancelled: true }],
    ["Cancelled · Mar 5 · Sam’s flat", { isCancelled: true, startsAt: PAST_START }],
  ])("shows %j for a party with %j", async (expectedLabel, overrides) => {
    await openAsHost("/parties", overrides);

    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
  });

  test("moves a party that ended in the background to Past on foreground", async () => {
    const phone = await openAsHost("/parties");
    await changeAppState("background");
    phone.setNow("2027-03-12T22:01:00");

    await changeAppState("active");

    expect(getTexts(/^(Past|Friday Mecha Night)$/)).toEqual(["Past", "Friday Mecha Night"]);
  });

  test("labels a party that started while another tab was open", async () => {
    const phone = await openAsHost("/parties");
    await selectTab("Watchlist");
    phone.setNow("2027-03-12T19:30:00");

    await selectTab("Parties");

    expect(screen.getByText("Happening now")).toBeOnTheScreen();
  });

  test.each([
    ["an upcoming", {}],
    ["a past", { startsAt: PAST_START }],
  ])("opens the detail of %s party", async (_, overrides) => {
    await openAsHost("/parties", overrides);

    await pressButton(/Friday Mecha Night/);

    expect(screen).toHavePathname(PARTY_URL);
  });
});

describe("with 500 parties", () => {
  const parties = buildList(500, (number) =>
    buildNamedParty(number, { startsAt: addDays(NOW, number).toISOString() }),
  );

  test("mounts only the rows near the viewport", async () => {
    await openScreen("/parties", { parties });

    expect(screen.getByText("Party 1")).toBeOnTheScreen();
    expect(getTexts(/^Party \d/).length).toBeLessThan(30);
  });

  test("scrolls to the last party", async () => {
    await openScreen("/parties", { parties });

    await scrollListToIndex(495);

    expect(await screen.findByText("Party 500")).toBeOnTheScreen();
  });
});

describe("with no parties", () => {
  test.each(["Hosting", "Joined"])(
    "%s shows the empty state with both buttons",
    async (segment) => {
      await openScreen("/parties");

      await selectSegment(segment);

      expect(screen.getByText("No parties yet")).toBeOnTheScreen();
      expect(screen.getByText("New party")).toBeOnTheScreen();
      expect(screen.getByText("Scan a code")).toBeOnTheScreen();
    },
  );

  test.each([
    ["New party", "/party-editor"],
    ["Scan a code", "/scanner"],
  ])("%j opens %s", async (buttonName, expectedPathname) => {
    await openScreen("/parties");

    await pressButton(buttonName);

    expect(screen).toHavePathname(expectedPathname);
  });
});

describe("the header", () => {
  test("opens the editor from +", async () => {
    await openAsHost("/parties");

    await pressButton("New party");

    expect(screen.getByLabelText("Party name")).toHaveDisplayValue("");
  });

  test("opens the camera from Scan", async () => {
    await openAsHost("/parties");

    await pressButton("Scan");

    expect(queryCamera()).toBeOnTheScreen();
  });
});
