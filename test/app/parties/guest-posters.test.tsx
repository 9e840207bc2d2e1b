import { act, screen, waitFor } from "@testing-library/react-native";

import { getSearchResource } from "@/store/resources";
import { getWriteStatements, PARTY_URL, readStoredParties } from "@/test/app/parties/party-screens";
import {
  buildJoinedParty,
  buildPartyLink,
  buildPartyTitle,
  buildSnapshot,
  buildWatchlistItem,
} from "@/test/support/builders";
import { getRequestedUrls } from "@/test/support/jikan-requests";
import { setUpJikanServer } from "@/test/support/jikan-server";
import { openScreen } from "@/test/support/open-screen";
import { renderApp } from "@/test/support/render-app";
import { getImageUrls } from "@/test/support/screen-queries";
import { createTestPhone } from "@/test/support/test-phone";

const POSTER_URL = expect.stringContaining("/posters/30.jpg");

const jikanServer = setUpJikanServer();
const parties = [buildJoinedParty()];

function getPosterUrls() {
  return getImageUrls(screen.root);
}

/** Returns the function that reconnects `phone`. */
function disconnectPhone(phone) {
  const sendRequest = phone.services.fetch.getMockImplementation();
  phone.services.fetch.mockRejectedValue(new Error("Injected network failure"));
  phone.setOffline(true);
  return async function reconnectPhone() {
    phone.services.fetch.mockImplementation(sendRequest);
    await act(async () => phone.setOffline(false));
  };
}

describe("offline", () => {
  let reconnectPhone;

  beforeEach(async () => {
    const phone = await createTestPhone({ jikanServer, parties });
    reconnectPhone = disconnectPhone(phone);
    await renderApp(phone, PARTY_URL);
  });

  test("a title has a placeholder", () => {
    expect(screen.getAllByText("NG", { includeHiddenElements: true })).not.toHaveLength(0);
    expect(getPosterUrls()).toEqual([]);
  });

  test("the poster loads when the network returns", async () => {
    await reconnectPhone();

    await waitFor(() => expect(getPosterUrls()).toContainEqual(POSTER_URL));
  });
});

test("a fetched poster is stored with the party after one request", async () => {
  const phone = await openScreen(PARTY_URL, { jikanServer, parties });

  await waitFor(() => expect(getPosterUrls()).toContainEqual(POSTER_URL));

  expect(await readStoredParties(phone)).toMatchObject([
    { revision: 1, titles: [{ imageUrl: POSTER_URL }] },
  ]);
  expect(getRequestedUrls(phone)).toHaveLength(1);
});

test("a title that the code truncated is completed", async () => {
  const party = buildJoinedParty({ titles: [buildPartyTitle({ title: "Neon Genesis…" })] });

  await openScreen(PARTY_URL, { jikanServer, parties: [party] });

  expect(await screen.findByText("Neon Genesis Evangelion")).toBeOnTheScreen();
});

test("the watchlist supplies a poster with no request", async () => {
  const snapshot = buildSnapshot({ malId: 30 });

  const phone = await openScreen(PARTY_URL, {
    parties,
    watchlist: [buildWatchlistItem({ snapshot })],
  });

  await waitFor(() => expect(getPosterUrls()).toContain(snapshot.largeImageUrl));
  expect(getRequestedUrls(phone)).toEqual([]);
});

test("a cached search result supplies a poster with no request", async () => {
  const phone = await createTestPhone({ jikanServer, parties });
  const { cache } = await phone.openStores();
  await cache.loadResource(getSearchResource("evangelion", 1));
  phone.services.fetch.mockClear();

  await renderApp(phone, PARTY_URL);

  await waitFor(() => expect(getPosterUrls()).toContainEqual(POSTER_URL));
  expect(getRequestedUrls(phone)).toEqual([]);
});

test("Join Preview shows posters without storing the party", async () => {
  const phone = await openScreen(buildPartyLink(), { jikanServer });

  await waitFor(() => expect(getPosterUrls()).toContainEqual(POSTER_URL));
  expect(getWriteStatements(phone)).toEqual([]);
});
