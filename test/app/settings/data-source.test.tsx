import { act, fireEvent, fireEventAsync, screen } from "@testing-library/react-native";

import { writeCacheEntry } from "@/services/database/cache-repository";
import { readPreferences } from "@/services/database/preferences-repository";
import { NOW } from "@/test/support/builders";
import { deferResponses, getRequestedUrls } from "@/test/support/jikan-requests";
import { setUpJikanServer } from "@/test/support/jikan-server";
import { pressButton } from "@/test/support/native-controls";
import { openScreen } from "@/test/support/open-screen";
import { readTables } from "@/test/support/read-tables";
import { renderApp } from "@/test/support/render-app";
import { createTestPhone } from "@/test/support/test-phone";
import { failNextWrite, SAVE_FAILED_MESSAGE } from "@/test/support/write-failure";

const CUSTOM_BASE_URL = "https://anime.invalid/v4";

const jikanServer = setUpJikanServer();

/** Opens the form from Settings, on a phone that sends every HTTPS request to the fake server. */
async function openDataSource(preferences) {
  const phone = await createTestPhone({ jikanServer, preferences });
  const sendRequest = phone.services.fetch.getMockImplementation();
  phone.services.fetch.mockImplementation((url, init) =>
    sendRequest(url.replace(/^https:\/\/[^/]+/, new URL(jikanServer.baseUrl).origin), init),
  );
  await renderApp(phone, "/settings");
  await pressButton("Data source");
  return phone;
}

function getAddressField() {
  return screen.getByLabelText("Server address");
}

async function saveAddress(address) {
  await fireEventAsync.changeText(getAddressField(), address);
  // `pressButton` would wait for the server test to finish.
  await act(async () => void fireEvent.press(screen.getByLabelText("Save")));
}

function findConfirmation() {
  return screen.findByText("Anime data now comes from anime.invalid");
}

async function readStoredBaseUrl(phone) {
  return (await readPreferences(phone.connection)).jikanBaseUrl ?? null;
}

test("opens on the default address, with Save and Reset disabled", async () => {
  await openDataSource();

  expect(getAddressField()).toHaveDisplayValue(jikanServer.baseUrl);
  expect(screen.getByLabelText("Save")).toBeDisabled();
  expect(screen.getByLabelText("Reset to default")).toBeDisabled();
});

test("saves an address pasted with spaces, a trailing slash and no scheme", async () => {
  const phone = await openDataSource();

  await saveAddress("  anime.invalid/v4/ ");

  expect(await findConfirmation()).toBeOnTheScreen();
  expect(await readStoredBaseUrl(phone)).toBe(CUSTOM_BASE_URL);
});

test("returns to Settings, which shows the saved host", async () => {
  await openDataSource();

  await saveAddress(CUSTOM_BASE_URL);

  expect(await screen.findByText("anime.invalid")).toBeOnTheScreen();
  expect(screen).toHavePathname("/settings");
});

test("clears the response cache when the address changes", async () => {
  const phone = await openDataSource();
  await writeCacheEntry(phone.connection, "cast:1", { data: [], fetchedAt: NOW.toISOString() });

  await saveAddress(CUSTOM_BASE_URL);
  await findConfirmation();

  expect(readTables(phone.connection).cache_entries).toEqual([]);
});

test("sends later requests to the saved address", async () => {
  const phone = await openDataSource();
  await saveAddress(CUSTOM_BASE_URL);
  await screen.findByText("anime.invalid");
  phone.services.fetch.mockClear();

  await pressButton("Back");

  expect(getRequestedUrls(phone, /^https:\/\/anime\.invalid\/v4\//)).toHaveLength(3);
});

test.each([
  ["", "Enter a server address"],
  ["http://anime.invalid/v4", "The address must start with https://"],
  ["not an address", "This doesn’t look like a web address"],
])("refuses %j without a request", async (address, expectedError) => {
  const phone = await openScreen("/settings/data-source");

  await saveAddress(address);

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
  expect(getRequestedUrls(phone)).toEqual([]);
});

test.each([
  ["closeConnection", /^Couldn’t reach this server/],
  ["notFound", /usually ends in \/v4/],
  ["html", /doesn’t answer like Jikan v4/],
  ["serverError", /answered with an error/],
  ["rateLimitAlways", /too busy to answer/],
])("explains the server fault %s and does not save", async (fault, expectedError) => {
  const phone = await openDataSource();
  jikanServer.setFault(fault);

  await saveAddress(CUSTOM_BASE_URL);

  expect(await screen.findByText(expectedError)).toBeOnTheScreen();
  expect(await readStoredBaseUrl(phone)).toBeNull();
});

test("marks Save as busy while it tests the server", async () => {
  deferResponses(await openDataSource());

  await saveAddress(CUSTOM_BASE_URL);

  expect(screen.getByLabelText("Save")).toBeBusy();
});

test("does not save when the screen is left during the server test", async () => {
  const phone = await openDataSource();
  const deliverResponses = deferResponses(phone);
  await saveAddress(CUSTOM_BASE_URL);

  await pressButton("Back");
  await deliverResponses();

  expect(await readStoredBaseUrl(phone)).toBeNull();
  expect(screen).toHavePathname("/settings");
});

describe("after a failed write", () => {
  let phone;

  beforeEach(async () => {
    phone = await openDataSource();
    failNextWrite(phone, "cache_entries");
    await saveAddress(CUSTOM_BASE_URL);
  });

  test("shows the error and keeps the input unsaved", async () => {
    expect(await screen.findByText(SAVE_FAILED_MESSAGE)).toBeOnTheScreen();
    expect(getAddressField()).toHaveDisplayValue(CUSTOM_BASE_URL);
    expect(await readStoredBaseUrl(phone)).toBeNull();
  });

  test("a retry saves the address", async () => {
    await screen.findByText(SAVE_FAILED_MESSAGE);

    await pressButton("Save");

    expect(await findConfirmation()).toBeOnTheScreen();
  });
});

test("Reset selects the entry point's default", async () => {
  await openDataSource({ jikanBaseUrl: CUSTOM_BASE_URL });

  await pressButton("Reset to default");

  expect(screen.getByText(`Jikan (127.0.0.1:${jikanServer.port})`)).toBeOnTheScreen();
});

describe("after a failed Reset", () => {
  let phone;

  beforeEach(async () => {
    phone = await openDataSource({ jikanBaseUrl: CUSTOM_BASE_URL });
    failNextWrite(phone, "preferences");
    await pressButton("Reset to default");
  });

  test("shows the error and keeps the address", async () => {
    expect(screen.getByText(SAVE_FAILED_MESSAGE)).toBeOnTheScreen();
    expect(await readStoredBaseUrl(phone)).toBe(CUSTOM_BASE_URL);
  });

  test("a retry resets the address", async () => {
    await pressButton("Reset to default");

    expect(await readStoredBaseUrl(phone)).toBeNull();
  });
});
