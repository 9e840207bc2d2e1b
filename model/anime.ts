import type { AnimeSnapshot } from "@/model/anime.model";

/** The upper bound of an episode number when the episode count is unknown. */
export const MAX_EPISODE_NUMBER = 9999;

export function getLastEpisodeNumber(episodeCount: number | null): number {
  return Math.min(episodeCount ?? MAX_EPISODE_NUMBER, MAX_EPISODE_NUMBER);
}

export function getDisplayTitle(anime: AnimeSnapshot): string {
  return anime.titleEnglish ?? anime.title;
}

/** The small poster is about 225 pixels wide, which is enough for a thumbnail. */
export function getPosterSource(
  anime: AnimeSnapshot,
  size: "small" | "large",
): { title: string; imageUrl: string | null } {
  const largeImageUrl = size === "large" ? anime.largeImageUrl : null;
  return { title: getDisplayTitle(anime), imageUrl: largeImageUrl ?? anime.imageUrl };
}

export function getTrailerUrl(youtubeId: string): string {
  return `https://www.youtube.com/watch?v=${encodeURIComponent(youtubeId)}`;
}

/** The data source repeats ids across pages. The first item with each id is kept. */
export function removeDuplicates<Item>(items: Item[], getId: (item: Item) => number): Item[] {
  const itemsById = new Map<number, Item>();
  for (const item of items) {
    if (!itemsById.has(getId(item))) itemsById.set(getId(item), item);
  }
  return [...itemsById.values()];
}
