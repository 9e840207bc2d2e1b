import { act, screen, waitFor } from "@testing-library/react-native";
import * as SplashScreen from "expo-splash-screen";

import { FRIEREN } from "@/test/app/watchlist/saved-items";
import { buildHostedParty } from "@/test/support/builders";
import { setUpJikanServer } from "@/test/support/jikan-server";
import { buildFullParties, buildVariedItems } from "@/test/support/large-data";
import { pressButton } from "@/test/support/native-controls";
import { openScreen } from "@/test/support/open-screen";
import { readTables } from "@/test/support/read-tables";
import { renderApp } from "@/test/support/render-app";
import { getAnnouncements } from "@/test/support/screen-queries";
import { createTestPhone } from "@/test/support/test-phone";

jest.mock("expo-splash-screen", () => ({ hide: jest.fn() }));

beforeEach(() => SplashScreen.hide.mockClear());

describe("splash screen", () => {
  test("stays until the database is open", async () => {
    const phone = await createTestPhone();
    let resolveConnection;
    phone.services.openDatabase.mockReturnValue(
      new Promise((resolve) => (resolveConnection = resolve)),
    );

    await renderApp(phone, "/search");
    expect(SplashScreen.hide).not.toHaveBeenCalled();

    await act(async () => resolveConnection(phone.connection));
    expect(SplashScreen.hide).toHaveBeenCalled();
  });
});

describe("with a database that cannot be opened", () => {
  beforeEach(async () => {
    const phone = await createTestPhone({ watchlist: [FRIEREN] });
    phone.services.openDatabase.mockRejectedValueOnce(new Error("unable to open database file"));
    await renderApp(phone, "/watchlist");
  });

  test("replaces the splash screen with an error, and announces it", () => {
    expect(SplashScreen.hide).toHaveBeenCalled();
    expect(screen.getByText("Couldn’t open your data")).toBeOnTheScreen();
    expect(getAnnouncements()).toContain("Couldn’t open your data");
  });

  test("opens the stored data on Retry", async () => {
    await pressButton("Retry");

    expect(await screen.findByText("Frieren")).toBeOnTheScreen();
  });
});

describe("with a database that is newer than the app", () => {
  test("asks for an update and erases nothing, also after Retry", async () => {
    const phone = await createTestPhone({ parties: [buildHostedParty()], watchlist: [FRIEREN] });
    await phone.connection.execAsync("PRAGMA user_version = 999");
    const initialTables = readTables(phone.connection);
    await renderApp(phone);

    await pressButton("Retry");

    expect(screen.getByText("Update Mirukai")).toBeOnTheScreen();
    expect(readTables(phone.connection)).toEqual(initialTables);
    expect(phone.connection.selectRows("PRAGMA user_version")).toEqual([{ user_version: 999 }]);
  });
});

describe("the statement count of a launch", () => {
  const jikanServer = setUpJikanServer();

  async function countLaunchStatements(storedData) {
    const { connection } = await openScreen("/", { jikanServer, ...storedData });
    await screen.findByText("Steins;Gate");
    await waitFor(() =>
      expect(connection.selectRows("SELECT key FROM cache_entries")).toHaveLength(3),
    );
    await screen.unmountAsync();
    return connection.statements.length;
  }

  test("is the same with 1,000 items and 200 full parties as with none", async () => {
    const emptyStatementCount = await countLaunchStatements({});

    const statementCount = await countLaunchStatements({
      parties: buildFullParties(200),
      watchlist: buildVariedItems(1000),
    });

    expect(statementCount).toBe(emptyStatementCount);
  });
});
