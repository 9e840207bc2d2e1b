import { addDays, subMinutes } from "date-fns";
import { createHash } from "node:crypto";

import { listTopAnime } from "@/test/fake-jikan/fixture-catalog";
import {
  buildGuest,
  buildHostedParty,
  buildList,
  buildPartyTitle,
  buildSnapshot,
  buildUuid,
  buildWatchlistItem,
  NOW,
} from "@/test/support/builders";

const CATALOG = listTopAnime();

/** Returns a pseudorandom integer below `limit`, which is the same for the same `seed`. */
function hashToInteger(seed, limit) {
  return createHash("sha256").update(seed).digest().readUInt32BE() % limit;
}

function selectOption(seed, options) {
  return options[hashToInteger(seed, options.length)];
}

/** The titles, scores, statuses and dates are uncorrelated, so no sort order starts out sorted. */
export function buildVariedItems(count) {
  return buildList(count, (malId) => {
    const anime = selectOption(`anime ${malId}`, CATALOG);
    const suffix = `${selectOption(`suffix ${malId}`, ["Part", "Café", "Shōnen", "第"])} ${hashToInteger(`part ${malId}`, 1000)}`;
    return buildWatchlistItem({
      status: selectOption(`status ${malId}`, ["plan", "watching", "watched"]),
      watchedEpisodeCount: hashToInteger(`progress ${malId}`, anime.episodeCount ?? 100),
      addedAt: subMinutes(NOW, hashToInteger(`age ${malId}`, 1_000_000)).toISOString(),
      snapshot: buildSnapshot({
        malId,
        title: `${anime.title} ${suffix}`,
        titleEnglish: anime.titleEnglish && `${anime.titleEnglish} ${suffix}`,
        score: malId % 10 === 0 ? null : (500 + hashToInteger(`score ${malId}`, 430)) / 100,
        episodes: anime.episodeCount,
        synopsis: anime.synopsis.repeat(3),
      }),
    });
  });
}

/** Every second party after the fifth is past. */
function buildNumberedParty(partyNumber, titleCount, guestCount) {
  const isPast = partyNumber > 5 && partyNumber % 2 === 0;
  return buildHostedParty({
    id: buildUuid(partyNumber),
    name: `Anime night ${partyNumber}`,
    startsAt: addDays(NOW, isPast ? -partyNumber : partyNumber).toISOString(),
    titles: buildList(titleCount, (titleNumber) => {
      const { malId, title } = CATALOG[(partyNumber + titleNumber) % CATALOG.length];
      return buildPartyTitle({ malId, title, imageUrl: `https://images.invalid/${malId}.jpg` });
    }),
    guests: buildList(guestCount, (guestNumber) => {
      const id = buildUuid(partyNumber * 1000 + guestNumber);
      const rsvp = selectOption(id, ["invited", "going", "maybe", "no"]);
      return buildGuest({ id, name: `Guest ${guestNumber}`, rsvp });
    }),
  });
}

/** Hosted parties with 10 titles and 50 guests each. */
export function buildFullParties(count) {
  return buildList(count, (partyNumber) => buildNumberedParty(partyNumber, 10, 50));
}

/** Hosted parties with 1 to 10 titles and 0 to 50 guests, uniformly distributed. */
export function buildVariedParties(count) {
  return buildList(count, (partyNumber) =>
    buildNumberedParty(
      partyNumber,
      1 + hashToInteger(`titles ${partyNumber}`, 10),
      hashToInteger(`guests ${partyNumber}`, 51),
    ),
  );
}
