import type { AnimeSnapshot, Page } from "@/model/anime.model";

/** The upper bound of an episode number when the episode count is unknown. */
export const MAX_EPISODE_NUMBER = 9999;

export function getLastEpisodeNumber(episodeCount: number | null): number {
  return Math.min(episodeCount ?? MAX_EPISODE_NUMBER, MAX_EPISODE_NUMBER);
}

export function getDisplayTitle(anime: AnimeSnapshot): string {
  return anime.titleEnglish ?? anime.title;
}

export function getLargePosterUrl(anime: AnimeSnapshot): string | null {
  return anime.largeImageUrl ?? anime.imageUrl;
}

export function getTrailerUrl(youtubeId: string): string {
  return `https://www.youtube.com/watch?v=${encodeURIComponent(youtubeId)}`;
}

/** Joins consecutive pages. An id that repeats across pages keeps its first item. */
export function mergePages<Item>(pages: Page<Item>[], getId: (item: Item) => number): Page<Item> {
  const itemsById = new Map<number, Item>();
  for (const item of pages.flatMap((page) => page.items)) {
    if (!itemsById.has(getId(item))) itemsById.set(getId(item), item);
  }
  return { items: [...itemsById.values()], hasNextPage: pages.at(-1)?.hasNextPage ?? false };
}
