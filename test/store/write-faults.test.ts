import { getInMemoryData, restartApp } from "@/test/store/store-support";
import { JOINED_PARTY_ID, STORED_DATA, STORED_GUEST, STORED_ITEM } from "@/test/store/stored-data";
import {
  buildGuest,
  buildInvitation,
  buildPartyDetails,
  buildPartyLink,
  buildPartyTitle,
  buildRsvpLink,
  buildSnapshot,
  buildTitles,
  buildUuid,
  buildWatchlistItem,
  NOW,
  PARTY_ID,
} from "@/test/support/builders";
import { readTables } from "@/test/support/read-tables";
import { createTestPhone } from "@/test/support/test-phone";

const NEW_ID = buildUuid(20);
const NEW_DETAILS = buildPartyDetails({ locationLabel: "Club room", titles: buildTitles(2) });
const NEW_SNAPSHOT = buildSnapshot({ malId: 1 });
const POSTER_SOURCE = buildPartyTitle({ imageUrl: "https://images.invalid/30.jpg" });
const UPDATE_CODE = buildPartyLink({ id: JOINED_PARTY_ID, rev: 2 });
const REPLY_CODE = buildRsvpLink();
const CONFLICT_CODE = buildRsvpLink({ name: STORED_GUEST.name });

const WRITE_ACTIONS = {
  createParty: ({ parties }) => parties.createParty(NEW_ID, NEW_DETAILS),
  "createParty with guests": ({ parties }) => parties.createParty(NEW_ID, NEW_DETAILS, PARTY_ID),
  editParty: ({ parties }) => parties.editParty(PARTY_ID, NEW_DETAILS),
  setCancelled: ({ parties }) => parties.setCancelled(PARTY_ID, true),
  addTitle: ({ parties }) => parties.addTitle(PARTY_ID, buildPartyTitle({ malId: 1 })),
  markCodeShared: ({ parties }) => parties.markCodeShared(PARTY_ID),
  deleteParty: ({ parties }) => parties.deleteParty(PARTY_ID),
  addGuest: ({ parties }) => parties.addGuest(PARTY_ID, "Sam"),
  renameGuest: ({ parties }) => parties.renameGuest(PARTY_ID, STORED_GUEST.id, "Anna"),
  setGuestRsvp: ({ parties }) => parties.setGuestRsvp(PARTY_ID, STORED_GUEST.id, "no"),
  removeGuest: ({ parties }) => parties.removeGuest(PARTY_ID, STORED_GUEST.id),
  restoreGuest: ({ parties }) => parties.restoreGuest(PARTY_ID, buildGuest()),
  joinParty: ({ parties }) =>
    parties.joinParty(buildInvitation({ id: NEW_ID }), { myName: "Benny", myRsvp: "maybe" }),
  changeReply: ({ parties }) => parties.changeReply(JOINED_PARTY_ID, { myRsvp: "no" }),
  completePartyTitle: ({ parties }) => parties.completePartyTitle(JOINED_PARTY_ID, POSTER_SOURCE),
  "applyScan of an update": ({ parties }) => parties.applyScan(UPDATE_CODE),
  "applyScan of a reply": ({ parties }) => parties.applyScan(REPLY_CODE),
  "applyScan with samePerson": ({ parties }) => parties.applyScan(CONFLICT_CODE, "samePerson"),
  "applyScan with addGuest": ({ parties }) => parties.applyScan(CONFLICT_CODE, "addGuest"),
  addItem: ({ watchlist }) => watchlist.addItem(NEW_SNAPSHOT),
  removeItem: ({ watchlist }) => watchlist.removeItem(STORED_ITEM.malId),
  restoreItem: ({ watchlist }) =>
    watchlist.restoreItem(buildWatchlistItem({ snapshot: NEW_SNAPSHOT })),
  cycleStatus: ({ watchlist }) => watchlist.cycleStatus(STORED_ITEM.malId),
  incrementWatchedEpisodes: ({ watchlist }) =>
    watchlist.incrementWatchedEpisodes(STORED_ITEM.malId),
  setWatchedEpisodes: ({ watchlist }) => watchlist.setWatchedEpisodes(STORED_ITEM.malId, 12),
  refreshSnapshot: ({ watchlist }) =>
    watchlist.refreshSnapshot(buildSnapshot({ fetchedAt: NOW.toISOString() })),
  markUnavailable: ({ watchlist }) => watchlist.markUnavailable(STORED_ITEM.malId),
  updatePreferences: ({ preferences }) =>
    preferences.updatePreferences({ watchlistFilter: "plan", watchlistOrder: "score" }),
  recordSearch: ({ preferences }) => preferences.recordSearch("frieren"),
  selectDataSource: (app) => app.selectDataSource("https://mirror.invalid/v4"),
  clearCache: (app) => app.clearCache(),
  eraseAllData: (app) => app.eraseAllData(),
};

/** `createId` is constant, so the same action gives the same rows on every phone. */
async function launchSeededApp() {
  const phone = await createTestPhone(STORED_DATA);
  phone.services.createId = () => NEW_ID;
  await phone.connection.runAsync("INSERT INTO cache_entries VALUES ('cast:1', ?, 2, '[]')", [
    NOW.toISOString(),
  ]);
  return restartApp(phone);
}

function captureState(app) {
  return { inMemoryData: getInMemoryData(app), tables: readTables(app.connection) };
}

/** Runs the action on a new phone whose statement at `statementIndex` fails, and then again. */
async function runWithFailure(runAction, statementIndex) {
  const app = await launchSeededApp();
  app.connection.failOnce(() => app.connection.statements.length === statementIndex + 1);
  const errorMessage = await runAction(app).catch((error) => error.message);
  const stateAfterFailure = captureState(app);
  await runAction(app);
  return { errorMessage, stateAfterFailure, stateAfterRetry: captureState(app) };
}

describe.each(Object.entries(WRITE_ACTIONS))("%s", (_, runAction) => {
  let app;
  let initialState;

  beforeEach(async () => {
    app = await launchSeededApp();
    initialState = captureState(app);
    await runAction(app);
  });

  test("persists its change across a restart", async () => {
    expect(readTables(app.connection)).not.toEqual(initialState.tables);
    expect(getInMemoryData(await restartApp(app))).toEqual(getInMemoryData(app));
  });

  test("rejects, changes nothing and can be retried, whichever statement fails", async () => {
    const { statements } = app.connection;

    const outcomes = await Promise.all(
      statements.map((_, index) => runWithFailure(runAction, index)),
    );

    expect(outcomes).toEqual(
      statements.map(({ sql }) => ({
        errorMessage: expect.stringContaining(sql),
        stateAfterFailure: initialState,
        stateAfterRetry: captureState(app),
      })),
    );
  });
});
