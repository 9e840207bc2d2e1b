import { usePagedResource, type PagedState } from "@/hooks/anime/use-paged-resource";
import { useResource, type ResourceState } from "@/hooks/anime/use-resource";
import type { AnimeListKind, AnimeSnapshot, CastMember, Episode } from "@/model/anime.model";
import { getCastResource, getEpisodesResource, getListResource } from "@/store/resources";

export function useAnimeList(listKind: AnimeListKind): PagedState<AnimeSnapshot> {
  return usePagedResource(
    (page) => getListResource(listKind, page),
    (anime) => anime.malId,
  );
}

export function useCast(malId: number): ResourceState<CastMember[]> {
  return useResource(getCastResource(malId));
}

export function useEpisodes(malId: number): PagedState<Episode> {
  return usePagedResource(
    (page) => getEpisodesResource(malId, page),
    (episode) => episode.number,
  );
}
