import { DEFAULT_PREFERENCES } from "@/model/preferences.model";
import { getListResource } from "@/store/resources";
import {
  deferNextResponse,
  getInMemoryData,
  launchApp,
  restartApp,
} from "@/test/store/store-support";
import { STORED_DATA } from "@/test/store/stored-data";
import { DEVICE_ID } from "@/test/support/builders";
import { setUpJikanServer } from "@/test/support/jikan-server";
import { readAllRows, readTables } from "@/test/support/read-tables";

const TOP_LIST = getListResource("top", 1);

const jikanServer = setUpJikanServer();
let app;

beforeEach(async () => {
  app = await launchApp({ jikanServer, ...STORED_DATA });
});

/** The keys of everything that is cached, in memory and in the database. */
function getCachedKeys() {
  const { entries, snapshotsById } = app.cache.state.getState();
  const storedKeys = readTables(app.connection).cache_entries.map(({ key }) => key);
  return [...Object.keys(entries), ...Object.keys(snapshotsById), ...storedKeys];
}

describe.each([
  ["clearCache", () => app.clearCache()],
  ["eraseAllData", () => app.eraseAllData()],
  ["selectDataSource", () => app.selectDataSource(null)],
])("%s", (_, runAction) => {
  test("empties the response cache", async () => {
    await app.cache.loadResource(TOP_LIST);

    await runAction();

    expect(getCachedKeys()).toEqual([]);
  });

  test("discards a response that is in flight", async () => {
    const deferredResponse = deferNextResponse(app);
    const load = app.cache.loadResource(TOP_LIST);
    const deliverResponse = await deferredResponse;

    await runAction();
    deliverResponse();
    await load;

    expect(getCachedKeys()).toEqual([]);
  });

  test("discards a response that is in memory and not yet in the database", async () => {
    const action = new Promise((resolve) => {
      const unsubscribe = app.cache.state.subscribe(() => {
        unsubscribe();
        resolve(runAction());
      });
    });

    await Promise.all([app.cache.loadResource(TOP_LIST), action]);

    expect(getCachedKeys()).toEqual([]);
  });
});

test.each(["clearCache", "eraseAllData"])("%s clears the image cache", async (actionName) => {
  await app[actionName]();

  expect(app.services.clearImageCache).toHaveBeenCalledTimes(1);
});

test("clearing the cache keeps parties, the watchlist and preferences", async () => {
  const initialData = getInMemoryData(app);

  await app.clearCache();

  expect(getInMemoryData(await restartApp(app))).toEqual(initialData);
});

describe("erasing all data", () => {
  beforeEach(() => app.eraseAllData());

  test("leaves no row in any table", () => {
    expect(readAllRows(app.connection)).toEqual([]);
  });

  test("leaves the stores as on the first launch, with a new deviceId", () => {
    expect(getInMemoryData(app)).toEqual({
      parties: new Map(),
      watchlist: new Map(),
      preferences: { ...DEFAULT_PREFERENCES, deviceId: expect.not.stringMatching(DEVICE_ID) },
    });
  });

  test("resets the UI state", () => {
    expect(app.ui.state.getState().eraseCount).toBe(1);
  });
});

describe("after another data source is selected", () => {
  const otherServer = setUpJikanServer();

  beforeEach(() => app.selectDataSource(otherServer.baseUrl));

  test("requests go to it", async () => {
    await app.cache.loadResource(TOP_LIST);

    expect(otherServer.requests).toHaveLength(1);
  });

  test("requests go to it after a restart", async () => {
    const { cache } = await restartApp(app);

    await cache.loadResource(TOP_LIST);

    expect(otherServer.requests).toHaveLength(1);
  });

  test("null selects the default again", async () => {
    await app.selectDataSource(null);

    await app.cache.loadResource(TOP_LIST);

    expect(jikanServer.requests).toHaveLength(1);
  });
});
