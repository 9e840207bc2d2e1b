import type { RequestFailure } from "@/model/anime.model";
import { createJikanClient, type JikanClient } from "@/services/jikan/jikan-client";
import { JikanError } from "@/services/jikan/jikan-error";
import type { Services } from "@/services/services.model";
import type { PreferencesStore } from "@/store/preferences-store";

export type DataSource = {
  /** The client for the selected address. */
  getClient: () => JikanClient;
  /** Resolves to why `baseUrl` is not a working Jikan v4 server, if it is not. */
  testServer: (baseUrl: string) => Promise<RequestFailure | undefined>;
};

export function getRequestFailure(error: unknown): RequestFailure {
  return error instanceof JikanError ? error.failure : "invalidResponse";
}

export function createDataSource(services: Services, preferences: PreferencesStore): DataSource {
  // A client holds the rate limits of its server, so each address keeps one.
  const clientsByBaseUrl = new Map<string, JikanClient>();

  function getClientForUrl(baseUrl: string): JikanClient {
    const client =
      clientsByBaseUrl.get(baseUrl) ??
      createJikanClient({ baseUrl, fetch: services.fetch, limits: services.jikanLimits });
    clientsByBaseUrl.set(baseUrl, client);
    return client;
  }

  return {
    getClient: () =>
      getClientForUrl(preferences.state.getState().jikanBaseUrl ?? services.defaultJikanBaseUrl),

    async testServer(baseUrl) {
      try {
        const { items } = await getClientForUrl(baseUrl).fetchAnimeList("top", 1);
        return items.length > 0 ? undefined : "invalidResponse";
      } catch (error) {
        return getRequestFailure(error);
      }
    },
  };
}
