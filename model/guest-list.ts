import { PARTY_LIMITS, type Guest, type HostedParty, type Rsvp } from "@/model/party.model";
import {
  collapseWhitespace,
  normalizeText,
  sliceCodePoints,
  validateText,
  type TextError,
} from "@/model/text";

export type GuestError = { kind: TextError | "full" } | { kind: "duplicate"; existingName: string };

export function normalizeGuestName(name: string): string {
  return normalizeText(name);
}

export function createGuest(id: string, name: string, now: Date): Guest {
  return {
    id,
    name: collapseWhitespace(name),
    rsvp: "invited",
    addedAt: now.toISOString(),
    deviceId: null,
    replySeq: null,
    replyRevision: null,
  };
}

/** Invites `guest` to another party. `deviceId` is kept, so their next code still matches. */
export function reinviteGuest(guest: Guest, id: string, now: Date): Guest {
  return { ...createGuest(id, guest.name, now), deviceId: guest.deviceId };
}

export function findGuestByName(guests: Guest[], name: string): Guest | undefined {
  const nameKey = normalizeGuestName(name);
  return guests.find((guest) => normalizeGuestName(guest.name) === nameKey);
}

export function findGuestByDevice(guests: Guest[], deviceId?: string | null): Guest | undefined {
  return deviceId ? guests.find((guest) => guest.deviceId === deviceId) : undefined;
}

export function isGuestListFull(guests: Guest[]): boolean {
  return guests.length >= PARTY_LIMITS.guestCount.max;
}

/** Returns why `guest`, new or changed, cannot be on the list. */
export function validateGuest(guests: Guest[], guest: Guest): GuestError | undefined {
  const nameError = validateText(guest.name, PARTY_LIMITS.guestName);
  if (nameError) return { kind: nameError };

  const otherGuests = guests.filter(({ id }) => id !== guest.id);
  const duplicate =
    findGuestByName(otherGuests, guest.name) ?? findGuestByDevice(otherGuests, guest.deviceId);
  if (duplicate) return { kind: "duplicate", existingName: duplicate.name };

  return isGuestListFull(otherGuests) ? { kind: "full" } : undefined;
}

export function upsertGuest(party: HostedParty, guest: Guest): HostedParty {
  const isListed = party.guests.some(({ id }) => id === guest.id);
  const guests = isListed
    ? party.guests.map((listedGuest) => (listedGuest.id === guest.id ? guest : listedGuest))
    : [...party.guests, guest];
  return { ...party, guests };
}

/** Appends the first free numeric suffix, and shortens `name` to stay within the length limit. */
export function createUniqueGuestName(guests: Guest[], name: string): string {
  const baseName = collapseWhitespace(name);
  for (let suffixNumber = 2; ; suffixNumber += 1) {
    const suffix = ` ${suffixNumber}`;
    const prefix = sliceCodePoints(baseName, PARTY_LIMITS.guestName.max - suffix.length);
    const candidateName = collapseWhitespace(prefix + suffix);
    if (!findGuestByName(guests, candidateName)) return candidateName;
  }
}

/** A reply is outdated when the start or the location changed after it was given. */
export function isReplyOutdated(party: HostedParty, guest: Guest): boolean {
  if (guest.rsvp === "invited" || guest.replyRevision === null) return false;
  return guest.replyRevision < party.scheduleRevision;
}

export function countRsvps(guests: Guest[]): Record<Rsvp, number> {
  const counts = { going: 0, maybe: 0, no: 0, invited: 0 };
  for (const guest of guests) counts[guest.rsvp] += 1;
  return counts;
}

export function sortGuestsByName(guests: Guest[]): Guest[] {
  const collator = new Intl.Collator(undefined, { numeric: true });
  return [...guests].sort((left, right) => collator.compare(left.name, right.name));
}
