import type { ServerResponse } from "node:http";
// Jest's fake timers replace the globals and leave this module's timers running.
import { clearTimeout, setTimeout } from "node:timers";

import {
  type JsonResponse,
  RATE_LIMIT_RESPONSE,
  SERVER_ERROR_RESPONSE,
  UNKNOWN_ANIME_RESPONSE,
} from "@/test/fake-jikan/error-responses";
import type { FaultKind } from "@/test/fake-jikan/fault.model";

/** Longer than the client's 10 s timeout. */
const FAULT_DELAY_MS = 12_000;
const JSON_HEADERS = { "Content-Type": "application/json", "Cache-Control": "no-store" };
const CAPTIVE_PORTAL_HTML = "<!doctype html><title>Wi-Fi</title><h1>Sign in to continue</h1>";

export function sendJson(response: ServerResponse, { status, body }: JsonResponse): void {
  response.writeHead(status, JSON_HEADERS).end(JSON.stringify(body));
}

/** Sends `apiResponse` as altered by `fault`. `attemptNumber` counts requests for one path from 1. */
export function sendWithFault(
  response: ServerResponse,
  apiResponse: JsonResponse,
  fault: FaultKind,
  attemptNumber: number,
): void {
  switch (fault) {
    case "none":
    case "emptyLists":
      sendJson(response, apiResponse);
      break;
    case "rateLimitTwice":
      sendJson(response, attemptNumber <= 2 ? RATE_LIMIT_RESPONSE : apiResponse);
      break;
    case "rateLimitAlways":
      sendJson(response, RATE_LIMIT_RESPONSE);
      break;
    case "serverError":
      sendJson(response, SERVER_ERROR_RESPONSE);
      break;
    case "notFound":
      sendJson(response, UNKNOWN_ANIME_RESPONSE);
      break;
    case "errorInOkResponse":
      sendJson(response, { ...SERVER_ERROR_RESPONSE, status: 200 });
      break;
    case "delay": {
      const timer = setTimeout(() => sendJson(response, apiResponse), FAULT_DELAY_MS);
      response.on("close", () => clearTimeout(timer));
      break;
    }
    case "hangDuringBody":
      response.writeHead(200, JSON_HEADERS).write(truncateJson(apiResponse.body));
      break;
    case "closeConnection":
      response.destroy();
      break;
    case "html":
      response.writeHead(200, { "Content-Type": "text/html" }).end(CAPTIVE_PORTAL_HTML);
      break;
    case "truncatedJson":
      response.writeHead(200, JSON_HEADERS).end(truncateJson(apiResponse.body));
      break;
  }
}

function truncateJson(body: object): string {
  const json = JSON.stringify(body);
  return json.slice(0, Math.floor(json.length / 2));
}
