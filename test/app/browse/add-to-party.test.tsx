import { screen, within } from "@testing-library/react-native";
import { subDays } from "date-fns";

import {
  buildHostedParty,
  buildJoinedParty,
  buildList,
  buildPartyTitle,
  buildUuid,
  NOW,
  PARTY_ID,
} from "@/test/support/builders";
import { setUpJikanServer } from "@/test/support/jikan-server";
import { finishSheetClosing, pressButton } from "@/test/support/native-controls";
import { openScreen } from "@/test/support/open-screen";
import { readTables } from "@/test/support/read-tables";
import { getTexts } from "@/test/support/screen-queries";
import { failNextWrite, SAVE_FAILED_MESSAGE } from "@/test/support/write-failure";

const PARTY_NAME = "Friday Mecha Night";

const jikanServer = setUpJikanServer();

async function openSheet(parties) {
  const phone = await openScreen("/anime/1", { jikanServer, parties });
  await pressButton("Add to party…");
  return phone;
}

function readPartyTitles(phone) {
  return readTables(phone.connection).party_titles.map(({ title }) => title);
}

test("lists only the upcoming hosted parties", async () => {
  await openSheet([
    buildHostedParty({ name: "Upcoming night" }),
    buildHostedParty({
      id: buildUuid(11),
      name: "Past night",
      startsAt: subDays(NOW, 1).toISOString(),
    }),
    buildHostedParty({ id: buildUuid(12), name: "Cancelled night", isCancelled: true }),
    buildJoinedParty({ id: buildUuid(13), name: "Joined night" }),
  ]);

  expect(getTexts(/ night$/)).toEqual(["Upcoming night"]);
});

test("says when there is no upcoming hosted party", async () => {
  await openSheet([]);

  expect(screen.getByText("You aren’t hosting any upcoming parties.")).toBeOnTheScreen();
});

test.each([
  ["Already in this party", [buildPartyTitle({ malId: 1 })]],
  [
    "Full: it already has 10 titles",
    buildList(10, (number) => buildPartyTitle({ malId: 100 + number })),
  ],
])("disables a party with the reason “%s”", async (expectedReason, titles) => {
  await openSheet([buildHostedParty({ titles })]);

  const row = screen.getByRole("button", { name: PARTY_NAME });
  expect(row).toBeDisabled();
  expect(within(row).getByText(expectedReason)).toBeOnTheScreen();
});

test("adds the title to the end of the chosen party", async () => {
  const phone = await openSheet([buildHostedParty()]);

  await pressButton(PARTY_NAME);
  await finishSheetClosing();

  expect(screen.getByText(`Added to ${PARTY_NAME}`)).toBeOnTheScreen();
  expect(readPartyTitles(phone)).toEqual(["Neon Genesis Evangelion", "Cowboy Bebop"]);
});

test("opens the party from the confirmation", async () => {
  await openSheet([buildHostedParty()]);
  await pressButton(PARTY_NAME);
  await finishSheetClosing();

  await pressButton("Open");

  expect(screen).toHavePathname(`/party/${PARTY_ID}`);
});

test("opens the editor with the title on New party", async () => {
  await openSheet([]);

  await pressButton("New party");
  await finishSheetClosing();

  expect(screen).toHavePathname("/party-editor");
  expect(await screen.findByLabelText("Remove Cowboy Bebop")).toBeOnTheScreen();
});

describe("after a failed write", () => {
  let phone;

  beforeEach(async () => {
    phone = await openSheet([buildHostedParty()]);
    failNextWrite(phone, "party_titles");
    await pressButton(PARTY_NAME);
  });

  test("shows the error and leaves the party unchanged", () => {
    expect(screen.getByText(SAVE_FAILED_MESSAGE)).toBeOnTheScreen();
    expect(readPartyTitles(phone)).toEqual(["Neon Genesis Evangelion"]);
  });

  test("a retry adds the title", async () => {
    await pressButton(PARTY_NAME);

    expect(readPartyTitles(phone)).toContain("Cowboy Bebop");
  });
});

test("shows a failed read as an error until Retry", async () => {
  const phone = await openScreen("/anime/1", { jikanServer, parties: [buildHostedParty()] });
  phone.connection.failOnce((sql) => sql.includes("FROM parties"));

  await pressButton("Add to party…");
  expect(screen.getByText(/couldn’t read this phone’s storage/)).toBeOnTheScreen();

  await pressButton("Retry");
  expect(screen.getByText(PARTY_NAME)).toBeOnTheScreen();
});
