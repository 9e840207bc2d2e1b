import { getListResource } from "@/store/resources";
import { getEntry, launchApp } from "@/test/store/store-support";
import { setUpJikanServer } from "@/test/support/jikan-server";
import { readTables } from "@/test/support/read-tables";

const TOP_LIST = getListResource("top", 1);

const jikanServer = setUpJikanServer();
let app;

beforeEach(async () => {
  app = await launchApp({ jikanServer });
});

describe.each([
  ["delay", "timeout", { timeoutMs: 100 }],
  ["hangDuringBody", "timeout", { timeoutMs: 100 }],
  ["closeConnection", "network", {}],
  ["html", "invalidResponse", {}],
  ["truncatedJson", "invalidResponse", {}],
  ["rateLimitAlways", "rateLimited", {}],
  ["serverError", "server", {}],
  ["errorInOkResponse", "server", {}],
  ["notFound", "notFound", {}],
])("the fault %s", (fault, failure, limits) => {
  beforeEach(() => {
    Object.assign(app.services.jikanLimits, limits);
    jikanServer.setFault(fault);
  });

  test(`fails a load as ${failure} and caches nothing`, async () => {
    await app.cache.loadResource(TOP_LIST);

    expect(getEntry(app, TOP_LIST)).toEqual({ failure });
    expect(readTables(app.connection).cache_entries).toEqual([]);
  });

  test(`fails the data source test as ${failure}`, async () => {
    expect(await app.testDataSource(jikanServer.baseUrl)).toBe(failure);
  });
});

test.each([
  ["none", undefined],
  ["emptyLists", "invalidResponse"],
])("the data source test with the fault %s returns %p", async (fault, expectedFailure) => {
  jikanServer.setFault(fault);

  expect(await app.testDataSource(jikanServer.baseUrl)).toBe(expectedFailure);
});

test("two responses with status 429 never publish a failure", async () => {
  const publishedFailures = new Set();
  app.cache.state.subscribe(() => publishedFailures.add(getEntry(app, TOP_LIST).failure));
  jikanServer.setFault("rateLimitTwice");

  await app.cache.loadResource(TOP_LIST);

  expect([...publishedFailures]).toEqual([undefined]);
});

test("a retry replaces the failure with data", async () => {
  jikanServer.setFault("serverError");
  await app.cache.loadResource(TOP_LIST);
  jikanServer.reset();

  await app.cache.loadResource(TOP_LIST, { isForced: true });

  expect(getEntry(app, TOP_LIST).failure).toBeUndefined();
  expect(getEntry(app, TOP_LIST).data.items).toHaveLength(25);
});
