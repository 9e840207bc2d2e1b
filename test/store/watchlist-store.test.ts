import { filterItems, sortItems } from "@/model/watchlist-order";
import { getItem, getParty, launchApp, restartApp } from "@/test/store/store-support";
import {
  buildHostedParty,
  buildList,
  buildPartyTitle,
  buildSnapshot,
  buildWatchlistItem,
  NOW,
} from "@/test/support/builders";

const ITEMS = buildList(3, (malId) =>
  buildWatchlistItem({
    snapshot: buildSnapshot({ malId }),
    status: "watching",
    watchedEpisodeCount: 27,
    addedAt: `2027-01-0${malId}T00:00:00.000Z`,
  }),
);
const ITEM = ITEMS[1];
const FRESH_SNAPSHOT = { ...ITEM.snapshot, score: 9.5, fetchedAt: NOW.toISOString() };
const PARTY = buildHostedParty({ titles: [buildPartyTitle({ malId: ITEM.malId })] });

let app;

beforeEach(async () => {
  app = await launchApp({ watchlist: ITEMS, parties: [PARTY] });
});

function getListedMalIds(filter) {
  const items = filterItems(app.watchlist.state.getState().listedItems, filter, "");
  return sortItems(items, "addedAt").map(({ malId }) => malId);
}

async function readStoredItem() {
  return getItem(await restartApp(app), ITEM.malId);
}

test("a new title is listed first", async () => {
  await app.watchlist.addItem(buildSnapshot({ malId: 4 }));

  expect(getListedMalIds("all")).toEqual([4, 3, 2, 1]);
});

test("saving a saved title keeps its progress", async () => {
  await app.watchlist.addItem(ITEM.snapshot);

  expect(await readStoredItem()).toEqual(ITEM);
});

test("the last episode stores Watched and the time of the change", async () => {
  const updatedAt = "2027-03-11T00:00:00.000Z";
  app.setNow(updatedAt);

  await app.watchlist.incrementWatchedEpisodes(ITEM.malId);

  expect(await readStoredItem()).toEqual({
    ...ITEM,
    status: "watched",
    watchedEpisodeCount: 28,
    updatedAt,
  });
});

test("removing a title does not touch a party", async () => {
  await app.watchlist.removeItem(ITEM.malId);

  expect(getParty(await restartApp(app))).toEqual(PARTY);
});

describe("after a status change under a filter, the row", () => {
  beforeEach(() => app.watchlist.cycleStatus(ITEM.malId));

  test("stays for a second tap", async () => {
    await app.watchlist.cycleStatus(ITEM.malId);

    expect(getListedMalIds("watching")).toEqual([3, 2, 1]);
  });

  test("stays when another row is removed", async () => {
    await app.watchlist.removeItem(3);

    expect(getListedMalIds("watching")).toEqual([2, 1]);
  });

  test("moves on relistItems", () => {
    app.watchlist.relistItems();

    expect(getListedMalIds("watched")).toEqual([2]);
  });
});

describe("Undo", () => {
  let removedItem;

  beforeEach(async () => {
    removedItem = await app.watchlist.removeItem(ITEM.malId);
  });

  test("restores the whole item", async () => {
    await app.watchlist.restoreItem(removedItem);

    expect(await readStoredItem()).toEqual(ITEM);
  });

  test("restores several removed items at their old indexes", async () => {
    const secondRemovedItem = await app.watchlist.removeItem(1);

    await app.watchlist.restoreItem(removedItem);
    await app.watchlist.restoreItem(secondRemovedItem);

    expect(getListedMalIds("all")).toEqual([3, 2, 1]);
  });

  test("replaces the title when it was saved again", async () => {
    await app.watchlist.addItem(FRESH_SNAPSHOT);

    await app.watchlist.restoreItem(removedItem);

    expect(await readStoredItem()).toEqual(ITEM);
  });
});

describe("snapshots", () => {
  test("a newer snapshot replaces only the stored snapshot", async () => {
    await app.watchlist.refreshSnapshot(FRESH_SNAPSHOT);

    expect(await readStoredItem()).toEqual({ ...ITEM, snapshot: FRESH_SNAPSHOT });
  });

  test("an unavailable item keeps its snapshot", async () => {
    await app.watchlist.markUnavailable(ITEM.malId);

    expect(await readStoredItem()).toEqual({ ...ITEM, isUnavailable: true });
  });

  test.each([
    ["a later success", false, FRESH_SNAPSHOT],
    ["an earlier cached snapshot", true, ITEM.snapshot],
  ])("after a 404, %s leaves isUnavailable %p", async (_, isUnavailable, snapshot) => {
    await app.watchlist.markUnavailable(ITEM.malId);

    await app.watchlist.refreshSnapshot(snapshot);

    expect(await readStoredItem()).toMatchObject({ isUnavailable });
  });
});

test.each([
  ["refreshSnapshot", FRESH_SNAPSHOT],
  ["markUnavailable", ITEM.malId],
  ["cycleStatus", ITEM.malId],
  ["incrementWatchedEpisodes", ITEM.malId],
])("%s does not restore an item that is being removed", async (actionName, argument) => {
  await Promise.all([app.watchlist.removeItem(ITEM.malId), app.watchlist[actionName](argument)]);

  expect(await readStoredItem()).toBeUndefined();
});
