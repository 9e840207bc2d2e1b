import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import type { TFunction } from "i18next";

import { countRsvps, type GuestError } from "@/model/guest-list";
import { getPartyState, isPartyInProgress } from "@/model/party-state";
import {
  PARTY_LIMITS,
  RSVPS,
  type EpisodeRange,
  type Guest,
  type Invitation,
  type PartyDetails,
  type PartyTitle,
} from "@/model/party.model";
import { validateText } from "@/model/text";
import { joinDetails } from "@/utils/display-text";
import type { Formatters } from "@/utils/formatters";

const MAX_SUMMARY_COUNT = 2;

export function describeTiming(t: TFunction, party: Invitation, now: Date): string {
  const state = getPartyState(party, now);
  if (state !== "upcoming") return t(`party.${state}`);
  if (isPartyInProgress(party, now)) return t("party.inProgress");

  const dayCount = differenceInCalendarDays(party.startsAt, now);
  if (dayCount === 0) return t("party.today");
  return dayCount === 1 ? t("party.tomorrow") : t("party.inDays", { count: dayCount });
}

export function describeSchedule(
  { formatDate, formatTime }: Formatters,
  party: PartyDetails,
): string {
  return joinDetails([
    formatDate(party.startsAt, "short"),
    formatTime(party.startsAt),
    party.locationLabel,
  ]);
}

/** A club's weekly parties share one name, so only the date tells them apart. */
export function describeNameAndDate({ formatDate }: Formatters, party: PartyDetails): string {
  return joinDetails([party.name, formatDate(party.startsAt, "short")]);
}

export function describeEpisodeRange(t: TFunction, range: EpisodeRange | null): string | undefined {
  if (range === null) return undefined;
  return range.first === range.last
    ? t("party.episode", { number: range.first })
    : t("party.episodes", range);
}

export function describeTitles(t: TFunction, titles: PartyTitle[]): string[] {
  return titles.map(({ title, episodeRange }) =>
    joinDetails([title, describeEpisodeRange(t, episodeRange)]),
  );
}

/** Names the first two replies that any guest gave, such as "4 going · 1 maybe". */
export function describeRsvpCounts(t: TFunction, guests: Guest[]): string {
  if (guests.length === 0) return t("parties.noGuests");
  const counts = countRsvps(guests);
  const givenRsvps = RSVPS.filter((rsvp) => counts[rsvp] > 0).slice(0, MAX_SUMMARY_COUNT);
  return joinDetails(givenRsvps.map((rsvp) => t(`rsvp.count.${rsvp}`, { count: counts[rsvp] })));
}

export function describeGuestError(
  t: TFunction,
  error: GuestError | undefined,
): string | undefined {
  if (error === undefined) return undefined;
  if (error.kind === "duplicate") return t("guests.error.duplicate", { name: error.existingName });
  if (error.kind === "tooLong") return t("common.tooLong", { max: PARTY_LIMITS.guestName.max });
  return t(`guests.error.${error.kind}`);
}

export function describeGuestNameError(t: TFunction, name: string): string | undefined {
  const kind = validateText(name, PARTY_LIMITS.guestName);
  return describeGuestError(t, kind && { kind });
}
