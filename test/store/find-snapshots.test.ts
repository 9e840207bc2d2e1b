import { createPartialSnapshot } from "@/model/party-titles";
import { findSnapshots } from "@/store/find-snapshots";
import { getDetailResource, getListResource } from "@/store/resources";
import { launchApp, restartApp } from "@/test/store/store-support";
import { buildPartyTitle, buildSnapshot, buildWatchlistItem } from "@/test/support/builders";
import { setUpJikanServer } from "@/test/support/jikan-server";

const SAVED_SNAPSHOT = buildSnapshot();

const jikanServer = setUpJikanServer();
let app;

beforeEach(async () => {
  app = await launchApp({ jikanServer, watchlist: [buildWatchlistItem()] });
});

async function collectSnapshots(malIds) {
  const snapshots = [];
  await findSnapshots(app, malIds, new AbortController().signal, (snapshot) =>
    snapshots.push(snapshot),
  );
  return snapshots;
}

function getRequestPaths() {
  return jikanServer.requests.map(({ path }) => path);
}

test("prefers the watchlist to the cache", async () => {
  await app.cache.loadResource(getDetailResource(SAVED_SNAPSHOT.malId));

  expect(await collectSnapshots([SAVED_SNAPSHOT.malId])).toEqual([SAVED_SNAPSHOT]);
});

test.each([
  ["detail", getDetailResource(5114)],
  ["list", getListResource("top", 1)],
])("uses a stale %s from an earlier launch without a request", async (_, resource) => {
  await app.cache.loadResource(resource);
  app = await restartApp(app);
  app.setNow("2028-01-01T00:00:00Z");
  jikanServer.reset();

  const snapshots = await collectSnapshots([5114]);

  expect(snapshots).toMatchObject([{ malId: 5114 }]);
  expect(getRequestPaths()).toEqual([]);
});

test("reports known titles first and requests only the others", async () => {
  const snapshots = await collectSnapshots([30, SAVED_SNAPSHOT.malId]);

  expect(snapshots).toMatchObject([SAVED_SNAPSHOT, { malId: 30 }]);
  expect(getRequestPaths()).toEqual(["/anime/30/full"]);
});

test("requests at background priority", async () => {
  const loadResource = jest.spyOn(app.cache, "loadResource");

  await collectSnapshots([30]);

  expect(loadResource.mock.calls).toMatchObject([
    [{ key: "detail:30" }, { priority: "background" }],
  ]);
});

test("requests the poster of a title that was saved offline from a party", async () => {
  await app.watchlist.addItem(createPartialSnapshot(30, buildPartyTitle()));

  expect(await collectSnapshots([30])).toMatchObject([{ imageUrl: expect.any(String) }]);
});

test("continues after a failed request", async () => {
  jikanServer.setFault("serverError", { pathPattern: /anime\/30\// });

  expect(await collectSnapshots([30, 1])).toMatchObject([{ malId: 1 }]);
});

test("sends no request offline", async () => {
  app.cache.setOffline(true);

  await collectSnapshots([30]);

  expect(getRequestPaths()).toEqual([]);
});

test("sends no further request once it is aborted", async () => {
  const controller = new AbortController();

  await findSnapshots(app, [30, 1], controller.signal, () => controller.abort());

  expect(getRequestPaths()).toEqual(["/anime/30/full"]);
});
