import { normalizeGuestName } from "@/model/guest-list";
import type { Guest, Party, PartyTitle, Reply, Rsvp } from "@/model/party.model";

type HostColumns = { role: "host"; schedule_revision: number; shared_revision: number };
type GuestColumns = { role: "guest"; my_name: string; my_rsvp: Reply; my_seq: number };

export type PartyRow = (HostColumns | GuestColumns) & {
  id: string;
  name: string;
  starts_at: string;
  duration_min: number;
  location_label: string;
  address_note: string;
  is_cancelled: number;
  revision: number;
  created_at: string;
  updated_at: string;
};

type TitleRow = {
  party_id: string;
  position: number;
  mal_id: number | null;
  title: string;
  image_url: string | null;
  episode_count: number | null;
  first_episode: number | null;
  last_episode: number | null;
};

type GuestRow = {
  id: string;
  party_id: string;
  name: string;
  name_key: string;
  rsvp: Rsvp;
  added_at: string;
  device_id: string | null;
  reply_seq: number | null;
  reply_revision: number | null;
};

export function buildPartyRow(party: Party): PartyRow {
  const roleColumns: HostColumns | GuestColumns =
    party.role === "host"
      ? {
          role: "host",
          schedule_revision: party.scheduleRevision,
          shared_revision: party.sharedRevision,
        }
      : { role: "guest", my_name: party.myName, my_rsvp: party.myRsvp, my_seq: party.mySeq };
  return {
    id: party.id,
    name: party.name,
    starts_at: party.startsAt,
    duration_min: party.durationMin,
    location_label: party.locationLabel,
    address_note: party.addressNote,
    is_cancelled: Number(party.isCancelled),
    revision: party.revision,
    created_at: party.createdAt,
    updated_at: party.updatedAt,
    ...roleColumns,
  };
}

export function parsePartyRow(row: PartyRow, titles: PartyTitle[], guests: Guest[]): Party {
  const commonFields = {
    id: row.id,
    name: row.name,
    startsAt: row.starts_at,
    durationMin: row.duration_min,
    locationLabel: row.location_label,
    addressNote: row.address_note,
    isCancelled: row.is_cancelled === 1,
    revision: row.revision,
    createdAt: row.created_at,
    updatedAt: row.updated_at,
    titles,
  };
  if (row.role === "guest") {
    return {
      ...commonFields,
      role: "guest",
      myName: row.my_name,
      myRsvp: row.my_rsvp,
      mySeq: row.my_seq,
    };
  }
  return {
    ...commonFields,
    role: "host",
    guests,
    scheduleRevision: row.schedule_revision,
    sharedRevision: row.shared_revision,
  };
}

export function buildTitleRow(partyId: string, position: number, title: PartyTitle): TitleRow {
  return {
    party_id: partyId,
    position,
    mal_id: title.malId,
    title: title.title,
    image_url: title.imageUrl,
    episode_count: title.episodeCount,
    first_episode: title.episodeRange?.first ?? null,
    last_episode: title.episodeRange?.last ?? null,
  };
}

export function buildGuestRow(partyId: string, guest: Guest): GuestRow {
  return {
    id: guest.id,
    party_id: partyId,
    name: guest.name,
    name_key: normalizeGuestName(guest.name),
    rsvp: guest.rsvp,
    added_at: guest.addedAt,
    device_id: guest.deviceId,
    reply_seq: guest.replySeq,
    reply_revision: guest.replyRevision,
  };
}
