import { getStartupFailure } from "@/store/stores";
import { getParty } from "@/test/store/store-support";
import { STORED_DATA } from "@/test/store/stored-data";
import { PARTY_ID } from "@/test/support/builders";
import { createTestPhone } from "@/test/support/test-phone";

let phone;

beforeEach(async () => {
  phone = await createTestPhone(STORED_DATA);
});

test("a newer database fails the launch as databaseTooNew", async () => {
  await phone.connection.execAsync("PRAGMA user_version = 999");

  expect(await phone.openStores().catch(getStartupFailure)).toBe("databaseTooNew");
});

test("a database that does not open fails the launch as databaseUnavailable", async () => {
  phone.services.openDatabase.mockRejectedValueOnce(new Error("unable to open database file"));

  expect(await phone.openStores().catch(getStartupFailure)).toBe("databaseUnavailable");
});

test("an action before the first load is applied to the stored data", async () => {
  const stores = await phone.openStores();

  await stores.parties.addGuest(PARTY_ID, "Sam");

  expect(getParty(stores).guests).toMatchObject([{ name: "Ana" }, { name: "Sam" }]);
});

describe.each([
  ["parties", "parties", "loadParties"],
  ["party_titles", "parties", "loadParties"],
  ["guests", "parties", "loadParties"],
  ["watchlist_items", "watchlist", "loadItems"],
])("a failed read of %s", (table, storeName, loadActionName) => {
  let store;

  beforeEach(async () => {
    store = (await phone.openStores())[storeName];
    phone.connection.failOnce((sql) => sql.includes(`FROM ${table}`));
    await store[loadActionName]();
  });

  test("is an error state", () => {
    expect(store.state.getState().loadStatus).toBe("failed");
  });

  test("can be retried", async () => {
    await store[loadActionName]();

    expect(store.state.getState().loadStatus).toBe("loaded");
  });
});
