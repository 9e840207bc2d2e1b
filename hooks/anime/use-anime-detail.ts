import { useEffect } from "react";

import { useLocalSnapshot } from "@/hooks/anime/use-local-snapshot";
import { useResource } from "@/hooks/anime/use-resource";
import { useStores } from "@/hooks/use-stores";
import type { AnimeSnapshot, RequestFailure } from "@/model/anime.model";
import { getDetailResource } from "@/store/resources";

export type AnimeDetail = {
  anime: AnimeSnapshot | undefined;
  isLoading: boolean;
  failure: RequestFailure | undefined;
  reloadDetail: () => void;
};

/** Also keeps the watchlist's snapshot of the anime up to date. */
export function useAnimeDetail(malId: number): AnimeDetail {
  const { watchlist } = useStores();
  const { data, failure, reloadData } = useResource(getDetailResource(malId));
  const localSnapshot = useLocalSnapshot(malId);

  useEffect(() => {
    const write =
      failure === "notFound"
        ? watchlist.markUnavailable(malId)
        : data && watchlist.refreshSnapshot(data);
    // After a failed write the earlier snapshot stays, and the next visit tries again.
    write?.catch(() => undefined);
  }, [data, failure, malId, watchlist]);

  return {
    anime: data ?? localSnapshot,
    isLoading: !data && !failure,
    failure,
    reloadDetail: reloadData,
  };
}
