import type { AnimeFixture, NamedResourceFixture } from "@/test/fake-jikan/fixture-catalog";

/** Expands `anime` into Jikan's anime resource, with image URLs on `origin`. */
export function buildAnimeRecord(anime: AnimeFixture, origin: string): object {
  const [year = null, month = null, day = null] = anime.airedFrom?.split("-").map(Number) ?? [];
  const imageUrl = anime.hasPoster
    ? buildPosterUrl(anime.malId, origin)
    : `${origin}/img/sp/icon/apple-touch-icon-256.png`;
  const imageUrls = {
    image_url: imageUrl,
    small_image_url: `${imageUrl}?size=small`,
    large_image_url: `${imageUrl}?size=large`,
  };

  return {
    mal_id: anime.malId,
    url: `https://myanimelist.net/anime/${anime.malId}`,
    images: { jpg: imageUrls, webp: imageUrls },
    trailer: buildTrailer(anime.trailerYoutubeId),
    approved: true,
    title: anime.title,
    title_english: anime.titleEnglish,
    type: anime.type,
    episodes: anime.episodeCount,
    status: anime.status,
    airing: anime.status === "Currently Airing",
    aired: {
      from: anime.airedFrom && `${anime.airedFrom}T00:00:00+00:00`,
      prop: { from: { day, month, year } },
    },
    rating: anime.rating,
    score: anime.score,
    scored_by: anime.scoredBy,
    rank: anime.rank,
    synopsis: anime.synopsis,
    season: anime.season,
    // Jikan sets `year` only together with `season`; a film has neither.
    year: anime.season === null ? null : year,
    studios: anime.studios.map((studio) => buildNamedResource(studio, "producer")),
    genres: anime.genres.map((genre) => buildNamedResource(genre, "genre")),
    explicit_genres: [],
  };
}

export function buildPosterUrl(malId: number, origin: string): string {
  return `${origin}/posters/${malId}.jpg`;
}

/** Jikan leaves `youtube_id` null even when `embed_url` is set. */
function buildTrailer(youtubeId: string | null): object {
  return {
    youtube_id: null,
    url: null,
    embed_url:
      youtubeId &&
      `https://www.youtube-nocookie.com/embed/${youtubeId}?enablejsapi=1&wmode=opaque&autoplay=1`,
  };
}

function buildNamedResource({ malId, name }: NamedResourceFixture, category: string): object {
  const url = `https://myanimelist.net/anime/${category}/${malId}`;
  return { mal_id: malId, type: "anime", name, url };
}
