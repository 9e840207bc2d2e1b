import { getLastEpisodeNumber } from "@/model/anime";
import type { AnimeSnapshot } from "@/model/anime.model";
import { parseWholeNumber } from "@/model/text";
import type { WatchlistItem, WatchProgress, WatchStatus } from "@/model/watchlist.model";

const NEXT_STATUS: Record<WatchStatus, WatchStatus> = {
  plan: "watching",
  watching: "watched",
  watched: "plan",
};

export function createWatchlistItem(snapshot: AnimeSnapshot, now: Date): WatchlistItem {
  return {
    malId: snapshot.malId,
    snapshot,
    status: "plan",
    watchedEpisodeCount: 0,
    isUnavailable: false,
    addedAt: now.toISOString(),
    updatedAt: now.toISOString(),
  };
}

/** Keeps the episode count, so cycling through every status loses nothing. */
export function cycleStatus(item: WatchlistItem): WatchProgress {
  return { status: NEXT_STATUS[item.status], watchedEpisodeCount: item.watchedEpisodeCount };
}

/** The last episode sets "watched". An unknown total never does. */
export function setWatchedEpisodes(item: WatchlistItem, count: number): WatchProgress {
  const watchedEpisodeCount = Math.min(count, getLastEpisodeNumber(item.snapshot.episodes));
  if (watchedEpisodeCount === item.snapshot.episodes) {
    return { status: "watched", watchedEpisodeCount };
  }
  const isUnstarted = watchedEpisodeCount === 0 && item.status === "plan";
  return { status: isUnstarted ? "plan" : "watching", watchedEpisodeCount };
}

export function incrementWatchedEpisodes(item: WatchlistItem): WatchProgress {
  return setWatchedEpisodes(item, item.watchedEpisodeCount + 1);
}

/** Returns `null` unless `text` is a whole number from 0 to the last episode. */
export function parseWatchedEpisodes(text: string, episodeCount: number | null): number | null {
  const count = parseWholeNumber(text);
  return count !== null && count <= getLastEpisodeNumber(episodeCount) ? count : null;
}
