import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import {
  confirmPartyAction,
  EDITOR_URL,
  openAsGuest,
  openAsHost,
  PARTY_URL,
} from "@/test/app/parties/party-screens";
import { buildHostedParty, buildPartyLink, buildUuid } from "@/test/support/builders";
import { pressButton } from "@/test/support/native-controls";
import { openScreen } from "@/test/support/open-screen";
import { renderApp } from "@/test/support/render-app";
import { getTexts } from "@/test/support/screen-queries";
import { createTestPhone } from "@/test/support/test-phone";

describe("a party that is not stored", () => {
  test.each([
    "/party/not-an-id",
    `/party/${buildUuid(9)}`,
    `/party/${buildUuid(9)}/code`,
    `/party-editor?partyId=${buildUuid(9)}`,
    `/party-editor?previousPartyId=${buildUuid(9)}`,
  ])("is not found at %s", async (url) => {
    await openAsHost(url);

    expect(screen.getByText("Party not found")).toBeOnTheScreen();
  });

  test("is not found after its deletion", async () => {
    const phone = await openAsHost(PARTY_URL);
    await confirmPartyAction(phone, "Delete");

    await act(async () => router.navigate(PARTY_URL));

    expect(screen.getByText("Party not found")).toBeOnTheScreen();
  });

  test("returns to the tabs on Go back", async () => {
    await openScreen(PARTY_URL);

    await pressButton("Go back");

    expect(screen).toHavePathname("/");
  });
});

test("a joined party is not found in the editor", async () => {
  await openAsGuest(EDITOR_URL);

  expect(screen.getByText("Party not found")).toBeOnTheScreen();
});

describe.each([
  ["the list", "/parties", "No parties yet"],
  ["the detail", PARTY_URL, "Party not found"],
  ["a link", buildPartyLink(), "Join"],
])("a failed read in %s", (_, url, textWithoutParties) => {
  async function openWithFailedRead() {
    const phone = await createTestPhone({ parties: [buildHostedParty()] });
    phone.connection.failOnce((sql) => sql.includes("FROM parties"));
    await renderApp(phone, url);
  }

  test("shows an error, not the state for no parties", async () => {
    await openWithFailedRead();

    expect(screen.getByText(/couldn’t read this phone’s storage/)).toBeOnTheScreen();
    expect(screen.queryByText(textWithoutParties)).not.toBeOnTheScreen();
  });

  test("shows the party after Retry", async () => {
    await openWithFailedRead();

    await pressButton("Retry");

    expect(getTexts("Friday Mecha Night")).not.toHaveLength(0);
  });
});
