import { millisecondsInDay, millisecondsInHour } from "date-fns/constants";

import {
  getCastResource,
  getDetailResource,
  getEpisodesResource,
  getListResource,
  getSearchResource,
} from "@/store/resources";
import { deferNextResponse, getEntry, launchApp, restartApp } from "@/test/store/store-support";
import { NOW } from "@/test/support/builders";
import { FRIEREN_MAL_ID, setUpJikanServer } from "@/test/support/jikan-server";

const DETAIL = getDetailResource(FRIEREN_MAL_ID);
const TOP_LIST = getListResource("top", 1);

const jikanServer = setUpJikanServer();
let app;

beforeEach(async () => {
  app = await launchApp({ jikanServer });
});

/** Stores `resource` in the database only, with age `ageMs`. Resolves to its entry. */
async function storeEntry(resource, ageMs = 0) {
  await app.cache.loadResource(resource);
  const entry = getEntry(app, resource);
  app = await restartApp(app);
  app.setNow(NOW.getTime() + ageMs);
  jikanServer.reset();
  return entry;
}

describe.each([
  ["a list", millisecondsInHour, TOP_LIST],
  ["a search", millisecondsInHour, getSearchResource("frieren", 1)],
  ["a detail", millisecondsInDay, DETAIL],
  ["a cast", millisecondsInDay, getCastResource(FRIEREN_MAL_ID)],
  ["an episode page", millisecondsInDay, getEpisodesResource(FRIEREN_MAL_ID, 1)],
])("%s with a lifetime of %i ms", (_, lifetimeMs, resource) => {
  test("is read from the database within its lifetime", async () => {
    const storedEntry = await storeEntry(resource, lifetimeMs - 1);

    await app.cache.loadResource(resource);

    expect(getEntry(app, resource)).toEqual(storedEntry);
    expect(jikanServer.requests).toEqual([]);
  });

  test("is requested again at the end of its lifetime", async () => {
    await storeEntry(resource, lifetimeMs);

    await app.cache.loadResource(resource);

    expect(jikanServer.requests).toHaveLength(1);
  });
});

describe("a stale entry", () => {
  let staleEntry;

  beforeEach(async () => {
    staleEntry = await storeEntry(TOP_LIST, millisecondsInDay);
  });

  test("is shown while it refreshes", async () => {
    const deferredResponse = deferNextResponse(app);
    const load = app.cache.loadResource(TOP_LIST);
    const deliverResponse = await deferredResponse;

    const entryDuringRefresh = getEntry(app, TOP_LIST);
    deliverResponse();
    await load;

    expect(entryDuringRefresh).toEqual(staleEntry);
    expect(getEntry(app, TOP_LIST).fetchedAt).toBe(app.services.getNow().toISOString());
  });

  test("is kept after a failed refresh", async () => {
    jikanServer.setFault("serverError");

    await app.cache.loadResource(TOP_LIST);

    expect(getEntry(app, TOP_LIST)).toEqual({ ...staleEntry, failure: "server" });
  });

  test("is shown offline without a request", async () => {
    app.cache.setOffline(true);

    await app.cache.loadResource(TOP_LIST);

    expect(getEntry(app, TOP_LIST)).toEqual({ ...staleEntry, failure: "network" });
    expect(jikanServer.requests).toEqual([]);
  });
});

describe("requests", () => {
  test("an entry with a future fetchedAt is requested again", async () => {
    await storeEntry(DETAIL, -millisecondsInHour);

    await app.cache.loadResource(DETAIL);

    expect(jikanServer.requests).toHaveLength(1);
  });

  test("a forced load requests a fresh entry again", async () => {
    await storeEntry(TOP_LIST);

    await app.cache.loadResource(TOP_LIST, { isForced: true });

    expect(jikanServer.requests).toHaveLength(1);
  });

  test("the next load clears the failure of a forced load on a fresh entry", async () => {
    await storeEntry(TOP_LIST);
    jikanServer.setFault("closeConnection");
    await app.cache.loadResource(TOP_LIST, { isForced: true });
    jikanServer.reset();

    await app.cache.loadResource(TOP_LIST);

    expect(getEntry(app, TOP_LIST).failure).toBeUndefined();
  });

  test("concurrent loads send one request per key", async () => {
    const resources = [TOP_LIST, getListResource("top", 2), getListResource("top", 1)];

    await Promise.all(resources.map((resource) => app.cache.loadResource(resource)));

    expect(jikanServer.requests).toHaveLength(2);
  });

  test("a load continues while another caller waits for it", async () => {
    const controller = new AbortController();
    const loads = [
      app.cache.loadResource(DETAIL, { signal: controller.signal }),
      app.cache.loadResource(DETAIL),
    ];

    controller.abort();
    await Promise.all(loads);

    expect(getEntry(app, DETAIL).data.malId).toBe(FRIEREN_MAL_ID);
  });

  test("a load that is aborted before its request starts sends none", async () => {
    const controller = new AbortController();
    const load = app.cache.loadResource(DETAIL, { signal: controller.signal });

    controller.abort();
    await load;

    expect(jikanServer.requests).toEqual([]);
  });

  test("a load with an already aborted signal sends no request", async () => {
    await app.cache.loadResource(DETAIL, { signal: AbortSignal.abort() });

    expect(jikanServer.requests).toEqual([]);
  });
});

describe("database faults", () => {
  test.each([
    `json = '{"items": ['`,
    "json = 'null'",
    `json = '{"items": [{}], "hasNextPage": false}'`,
    "fetched_at = 'unknown'",
  ])("an entry with %s is a miss", async (assignment) => {
    await storeEntry(TOP_LIST);
    await app.connection.execAsync(`UPDATE cache_entries SET ${assignment}`);
    jikanServer.setFault("serverError");

    await app.cache.loadResource(TOP_LIST);

    expect(getEntry(app, TOP_LIST)).toEqual({ failure: "server" });
  });

  test.each(["SELECT", "BEGIN", "INSERT", "DELETE", "COMMIT"])(
    "a response is shown although the cache's %s fails",
    async (keyword) => {
      app.connection.failOnce((sql) => sql.startsWith(keyword));

      await app.cache.loadResource(DETAIL);

      expect(getEntry(app, DETAIL)).toEqual({
        data: expect.objectContaining({ malId: FRIEREN_MAL_ID }),
        fetchedAt: NOW.toISOString(),
      });
    },
  );
});

test("an older stored list does not replace the snapshot from a newer detail", async () => {
  await storeEntry(TOP_LIST);
  await app.connection.execAsync(
    `UPDATE cache_entries SET json = replace(json, '"fetchedAt":"20', '"fetchedAt":"19')`,
  );
  await app.cache.loadResource(DETAIL);

  await app.cache.loadResource(TOP_LIST);

  expect(await app.cache.findSnapshot(FRIEREN_MAL_ID)).toBe(getEntry(app, DETAIL).data);
});
