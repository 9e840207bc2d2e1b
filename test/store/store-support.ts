import { createPartyPayload, createRsvpPayload, readInvitation } from "@/model/party-payload";
import { encodeQrText } from "@/model/qr-codec";
import { getCacheEntry } from "@/store/cache-store";
import { PARTY_ID } from "@/test/support/builders";
import { createTestPhone } from "@/test/support/test-phone";

/** Opens new stores on `phone`, loads them, and returns the phone and its stores as one object. */
export async function restartApp(phone) {
  const stores = await phone.openStores();
  await stores.parties.loadParties();
  await stores.watchlist.loadItems();
  phone.connection.statements.length = 0;
  return { ...phone, ...stores };
}

export async function launchApp(phoneOptions) {
  return restartApp(await createTestPhone(phoneOptions));
}

export function getParty(app, partyId = PARTY_ID) {
  return app.parties.state.getState().parties.get(partyId);
}

export function getItem(app, malId) {
  return app.watchlist.state.getState().itemsById.get(malId);
}

export function getEntry(app, resource) {
  return getCacheEntry(app.cache.state.getState(), resource);
}

/** Copies the user's data from the stores. */
export function getInMemoryData(app) {
  return {
    parties: new Map(app.parties.state.getState().parties),
    watchlist: new Map(app.watchlist.state.getState().itemsById),
    preferences: app.preferences.state.getState(),
  };
}

/** The code that `app` shows: a host's party code, or a guest's RSVP code. */
export function getCode(app, partyId = PARTY_ID) {
  const party = getParty(app, partyId);
  const { deviceId } = app.preferences.state.getState();
  return encodeQrText(
    party.role === "host" ? createPartyPayload(party) : createRsvpPayload(party, deviceId),
  );
}

/** Scans `code`, and joins with `reply` when the party is new to `app`. */
export async function scanAndJoin(app, code, reply) {
  const result = await app.parties.applyScan(code);
  if (result.kind === "invitation")
    await app.parties.joinParty(readInvitation(result.payload), reply);
}

/** Resolves once the next response is received, to a function that delivers it to the app. */
export function deferNextResponse({ services }) {
  const sendRequest = services.fetch.getMockImplementation();
  return new Promise((resolve) => {
    services.fetch.mockImplementationOnce(async (url) => {
      const response = await sendRequest(url);
      await new Promise((deliverResponse) => resolve(deliverResponse));
      return response;
    });
  });
}
