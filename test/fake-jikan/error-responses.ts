export type JsonResponse = { status: number; body: object };

export const UNKNOWN_ROUTE_RESPONSE = buildErrorResponse(404, "HttpException", "Not Found");

export const UNKNOWN_ANIME_RESPONSE = buildErrorResponse(
  404,
  "BadResponseException",
  "Resource does not exist",
  "404 on https://myanimelist.net/anime/",
);

export const SERVER_ERROR_RESPONSE = buildErrorResponse(
  500,
  "UpstreamException",
  "Request to MyAnimeList.net failed.",
);

/** Jikan sends this body's `status` as a string. */
export const RATE_LIMIT_RESPONSE: JsonResponse = {
  status: 429,
  body: {
    status: "429",
    type: "RateLimitException",
    message: "You are being rate-limited.",
    error: null,
  },
};

export function buildValidationResponse(parameterName: string, message: string): JsonResponse {
  const messages = { [parameterName]: [message] };
  return { status: 400, body: { status: 400, type: "ValidationException", messages, error: null } };
}

function buildErrorResponse(
  status: number,
  type: string,
  message: string,
  error: string | null = null,
): JsonResponse {
  return { status, body: { status, type, message, error } };
}
