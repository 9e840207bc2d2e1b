import { addDays } from "date-fns/addDays";
import { setHours } from "date-fns/setHours";
import { startOfToday } from "date-fns/startOfToday";
import { reloadAppAsync } from "expo";

import { SAMPLE_PARTIES, SAMPLE_WATCHLIST, type SampleParty } from "@/dev/sample-data";
import { createGuest } from "@/model/guest-list";
import { createPartyTitle } from "@/model/party-titles";
import type { PartyDetails } from "@/model/party.model";
import { createJikanClient, type JikanClient } from "@/services/jikan/jikan-client";
import type { Services } from "@/services/services.model";
import { openStores, type Stores } from "@/store/stores";

const SAMPLE_DURATION_MINUTES = 180;

/** Adds the samples through the app's own actions, then restarts the app so that it reads them. */
export async function loadSampleData(services: Services): Promise<void> {
  const stores = await openStores(services);
  const client = createJikanClient({
    baseUrl: services.defaultJikanBaseUrl,
    fetch: services.fetch,
    limits: { secondIntervalMs: 0, minuteIntervalMs: 0 },
  });

  for (const { malId, watchedEpisodeCount } of SAMPLE_WATCHLIST) {
    await stores.watchlist.addItem(await client.fetchAnimeDetail(malId));
    await stores.watchlist.setWatchedEpisodes(malId, watchedEpisodeCount);
  }
  for (const [index, sample] of SAMPLE_PARTIES.entries()) {
    // A fixed id keeps a second load from adding the party again.
    const partyId = `00000000-0000-4000-8000-${String(index + 1).padStart(12, "0")}`;
    await storeParty(stores, services, partyId, sample, await buildDetails(client, sample));
  }
  await reloadAppAsync();
}

async function buildDetails(client: JikanClient, sample: SampleParty): Promise<PartyDetails> {
  const titles = sample.titles.map(async ({ malId, episodeRange = null }) => ({
    ...createPartyTitle(await client.fetchAnimeDetail(malId)),
    episodeRange,
  }));
  return {
    name: sample.name,
    startsAt: setHours(addDays(startOfToday(), sample.dayOffset), sample.startHour).toISOString(),
    durationMin: SAMPLE_DURATION_MINUTES,
    locationLabel: sample.locationLabel,
    addressNote: sample.addressNote ?? "",
    titles: await Promise.all(titles),
  };
}

async function storeParty(
  { parties }: Stores,
  services: Services,
  partyId: string,
  sample: SampleParty,
  details: PartyDetails,
): Promise<void> {
  if (sample.role === "guest") {
    const invitation = { ...details, id: partyId, revision: 1, isCancelled: false };
    return parties.joinParty(invitation, { myName: "Sam", myRsvp: "going" });
  }

  await parties.createParty(partyId, details);
  for (const [name, rsvp] of Object.entries(sample.guests ?? {})) {
    const guest = createGuest(services.createId(), name, services.getNow());
    await parties.restoreGuest(partyId, { ...guest, rsvp, replyRevision: 1 });
  }
  await parties.setCancelled(partyId, sample.isCancelled ?? false);
}
