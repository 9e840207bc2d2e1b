import { startFakeJikanServer } from "@/test/fake-jikan/fake-jikan-server";

// These identify one record in the fake server's fixtures.
export const FRIEREN_MAL_ID = 52991;
export const FRIEREN_URL = `/anime/${FRIEREN_MAL_ID}`;
export const FRIEREN_TITLE = "Frieren: Beyond Journey's End";
export const FRIEREN_SYNOPSIS_PATTERN = /^Frieren helped to save the world/;

/** Starts a server for each test. The returned object always refers to the current one. */
export function setUpJikanServer() {
  const jikanServer = {};
  beforeEach(async () => {
    Object.assign(jikanServer, await startFakeJikanServer());
  });
  afterEach(() => jikanServer.close());
  return jikanServer;
}
