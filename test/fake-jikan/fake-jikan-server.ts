import { once } from "node:events";
import { readFile } from "node:fs/promises";
import { createServer, type IncomingMessage, type ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";
import { join } from "node:path";
import { json as readJson } from "node:stream/consumers";
import { URL } from "node:url";
import * as v from "valibot";

import { routeApiRequest } from "@/test/fake-jikan/api-routes";
import { buildValidationResponse, UNKNOWN_ROUTE_RESPONSE } from "@/test/fake-jikan/error-responses";
import { FAULT_KINDS, type FaultKind } from "@/test/fake-jikan/fault.model";
import { findAnime } from "@/test/fake-jikan/fixture-catalog";
import { sendJson, sendWithFault } from "@/test/fake-jikan/send-response";

/** `path` is relative to `baseUrl` and includes the query. `timestamp` is in epoch milliseconds. */
type LoggedRequest = { path: string; timestamp: number };

/** `pathPattern` limits a fault to the requests whose logged `path` it matches. */
type FaultOptions = { pathPattern?: RegExp };

export type FakeJikanServer = {
  baseUrl: string;
  port: number;
  /** API requests in order of arrival. Poster and control requests are not logged. */
  requests: LoggedRequest[];
  /** Replaces the active fault. "rateLimitTwice" counts the attempts for each path separately. */
  setFault: (fault: FaultKind, options?: FaultOptions) => void;
  /** Clears the fault and `requests`. */
  reset: () => void;
  close: () => Promise<void>;
};

const API_PREFIX = "/v4";
const POSTER_PATH_PATTERN = /^\/posters\/(\d+)\.jpg$/;

const faultCommandSchema = v.object({
  fault: v.picklist(FAULT_KINDS),
  pathPattern: v.optional(
    v.pipe(
      v.string(),
      v.transform((source) => new RegExp(source)),
    ),
  ),
});

/** Starts an HTTP server that answers like Jikan v4. `port` 0 selects a free port. */
export async function startFakeJikanServer({
  port = 0,
  host = "127.0.0.1",
}: { port?: number; host?: string } = {}): Promise<FakeJikanServer> {
  const requests: LoggedRequest[] = [];
  const attemptCountByPath = new Map<string, number>();
  let activeFault: FaultKind = "none";
  let activePathPattern: RegExp | undefined;

  function setFault(fault: FaultKind, { pathPattern }: FaultOptions = {}): void {
    activeFault = fault;
    activePathPattern = pathPattern;
    attemptCountByPath.clear();
  }

  function handleApiRequest(url: URL, response: ServerResponse): void {
    const path = url.pathname.slice(API_PREFIX.length) + url.search;
    const attemptNumber = (attemptCountByPath.get(path) ?? 0) + 1;
    attemptCountByPath.set(path, attemptNumber);
    requests.push({ path, timestamp: Date.now() });

    const fault = !activePathPattern || path.match(activePathPattern) ? activeFault : "none";
    const apiResponse = routeApiRequest(url, { hasEmptyLists: fault === "emptyLists" });
    sendWithFault(response, apiResponse, fault, attemptNumber);
  }

  async function handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    // Image URLs take their origin from the Host header, so they work at any of the host's addresses.
    const url = new URL(request.url ?? "/", `http://${request.headers.host}`);

    if (request.method === "OPTIONS") {
      response.writeHead(204).end();
    } else if (request.method === "POST" && url.pathname === "/control/fault") {
      const { fault, pathPattern } = v.parse(faultCommandSchema, await readJson(request));
      setFault(fault, { pathPattern });
      response.writeHead(204).end();
    } else if (url.pathname.startsWith(`${API_PREFIX}/`)) {
      handleApiRequest(url, response);
    } else {
      await sendPoster(url, response);
    }
  }

  const server = createServer((request, response) => {
    response.setHeader("Access-Control-Allow-Origin", "*");
    response.setHeader("Access-Control-Allow-Headers", "*");
    handleRequest(request, response).catch((error: unknown) => {
      sendJson(response, buildValidationResponse("request", String(error)));
    });
  });
  await once(server.listen(port, host), "listening");
  const boundPort = (server.address() as AddressInfo).port;

  return {
    baseUrl: `http://${host === "0.0.0.0" ? "127.0.0.1" : host}:${boundPort}${API_PREFIX}`,
    port: boundPort,
    requests,
    setFault,
    reset(): void {
      setFault("none");
      requests.length = 0;
    },
    async close(): Promise<void> {
      server.close();
      server.closeAllConnections();
      await once(server, "close");
    },
  };
}

async function sendPoster(url: URL, response: ServerResponse): Promise<void> {
  const anime = findAnime(Number(POSTER_PATH_PATTERN.exec(url.pathname)?.[1]));
  if (!anime?.hasPoster) {
    sendJson(response, UNKNOWN_ROUTE_RESPONSE);
    return;
  }
  const poster = await readFile(join(__dirname, "posters", `${anime.malId}.jpg`));
  response.writeHead(200, { "Content-Type": "image/jpeg", "Cache-Control": "max-age=86400" });
  response.end(poster);
}
