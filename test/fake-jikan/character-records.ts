import { buildPosterUrl } from "@/test/fake-jikan/anime-record";
import type { AnimeFixture } from "@/test/fake-jikan/fixture-catalog";
import castJson from "@/test/fake-jikan/fixtures/cast.json";

type CharacterFixture = { name: string; role: string; voiceActor?: string };

/** Each cast is in descending order of popularity. */
const CAST_BY_MAL_ID: Record<string, CharacterFixture[]> = castJson;
/** Generated characters pad One Piece to the length of its real cast. */
const CAST_SIZE_BY_MAL_ID: Record<string, number> = { 21: 1475 };
/** The first character of these titles has the poster as a portrait; all others have none. */
const PORTRAIT_MAL_IDS = [21, 5114, 51553, 52991];
const DUB_LANGUAGES = ["English", "French", "German", "Italian", "Portuguese (BR)"];

/** Expands the cast of `anime` into Jikan's character resources, with image URLs on `origin`. */
export function buildCharacterRecords(anime: AnimeFixture, origin: string): object[] {
  const namedCast = CAST_BY_MAL_ID[anime.malId] ?? [];
  const castSize = CAST_SIZE_BY_MAL_ID[anime.malId] ?? namedCast.length;
  const placeholderUrl = `${origin}/images/questionmark_23.gif?s=f7dcbc4a4603d18356d3dfef8abd655c`;

  return Array.from({ length: castSize }, (_, index) => {
    const { name, role, voiceActor } = namedCast[index] ?? generateCharacter(index + 1);
    const characterId = anime.malId * 10_000 + index;
    const hasPortrait = index === 0 && PORTRAIT_MAL_IDS.includes(anime.malId);
    const imageUrl = hasPortrait ? buildPosterUrl(anime.malId, origin) : placeholderUrl;
    return {
      character: {
        mal_id: characterId,
        url: `https://myanimelist.net/character/${characterId}`,
        images: {
          jpg: { image_url: imageUrl },
          webp: { image_url: imageUrl, small_image_url: imageUrl },
        },
        name,
      },
      role,
      favorites: castSize - index,
      voice_actors: voiceActor ? buildVoiceActors(voiceActor, characterId, placeholderUrl) : [],
    };
  });
}

/** One character in eight has no voice actor, about the share in Jikan's data. */
function generateCharacter(characterNumber: number): CharacterFixture {
  return {
    name: `Pirate ${characterNumber}`,
    role: "Supporting",
    voiceActor: characterNumber % 8 === 0 ? undefined : `Actor ${characterNumber}`,
  };
}

/** The Japanese actor is last, so a client has to select by `language`. */
function buildVoiceActors(japaneseName: string, characterId: number, imageUrl: string): object[] {
  const credits = [
    ...DUB_LANGUAGES.map((language) => ({ language, name: `Dub Actor, ${language}` })),
    { language: "Japanese", name: japaneseName },
  ];
  return credits.map(({ language, name }, index) => {
    const personId = characterId * 10 + index;
    const url = `https://myanimelist.net/people/${personId}`;
    return {
      person: { mal_id: personId, url, images: { jpg: { image_url: imageUrl } }, name },
      language,
    };
  });
}
