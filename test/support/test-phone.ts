import { randomUUID } from "node:crypto";
import { runInThisContext } from "node:vm";

import { openStores } from "@/store/stores";
import { NOW } from "@/test/support/builders";
import { seedDatabase } from "@/test/support/seed-database";
import { createTestConnection } from "@/test/support/test-connection";

// jest-expo replaces the global `fetch` with a stub.
const nodeFetch = runInThisContext("fetch");

async function rejectRequest(url) {
  throw new Error(`No jikanServer was passed to createTestPhone, so ${url} is unreachable`);
}

/**
 * One phone: a database that persists across launches, a clock fixed at `NOW`, and `Services` whose
 * device calls are Jest mocks. Without `jikanServer`, every request fails with a network error.
 */
export async function createTestPhone({ jikanServer, ...storedData } = {}) {
  const connection = await createTestConnection();
  await seedDatabase(connection, storedData);
  const networkListeners = new Set();
  let now = NOW;
  let isOffline = false;

  const services = {
    openDatabase: jest.fn(async () => connection),
    fetch: jest.fn(jikanServer ? (url, init) => nodeFetch(url, init) : rejectRequest),
    defaultJikanBaseUrl: jikanServer?.baseUrl ?? "https://jikan.invalid/v4",
    jikanLimits: { retryDelayMs: 0, secondIntervalMs: 0, minuteIntervalMs: 0 },
    createId: () => randomUUID(),
    getNow: () => now,
    watchNetwork(listener) {
      networkListeners.add(listener);
      listener(isOffline);
      return () => networkListeners.delete(listener);
    },
    speechRecognizer: {
      requestAccess: jest.fn(async () => "unavailable"),
      startSession: jest.fn(),
    },
    showDialog: jest.fn(async () => null),
    shareMessage: jest.fn(async () => undefined),
    openUrl: jest.fn(async () => undefined),
    openSystemSettings: jest.fn(async () => undefined),
    maximizeBrightness: jest.fn(() => jest.fn()),
    playHaptic: jest.fn(),
    clearImageCache: jest.fn(async () => undefined),
  };

  return {
    services,
    connection,
    /** Opens new stores on the phone's database, as a launch does. */
    openStores: () => openStores(services),
    setNow(date) {
      now = new Date(date);
    },
    setOffline(value) {
      isOffline = value;
      networkListeners.forEach((listener) => listener(value));
    },
    /** Answers the next dialog with the action that has `label`. */
    answerNextDialog(label) {
      services.showDialog.mockImplementationOnce(
        async ({ actions }) => actions.find((action) => action.label === label).id,
      );
    },
  };
}
