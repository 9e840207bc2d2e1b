export const SCHEMA_VERSION_1 = `
CREATE TABLE parties (
  id TEXT PRIMARY KEY,
  role TEXT NOT NULL CHECK (role IN ('host', 'guest')),
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
  starts_at TEXT NOT NULL,
  duration_min INTEGER NOT NULL CHECK (duration_min BETWEEN 30 AND 720),
  location_label TEXT NOT NULL CHECK (length(location_label) BETWEEN 1 AND 80),
  address_note TEXT NOT NULL CHECK (length(address_note) <= 200),
  is_cancelled INTEGER NOT NULL CHECK (is_cancelled IN (0, 1)),
  revision INTEGER NOT NULL CHECK (revision >= 1),
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  schedule_revision INTEGER CHECK (schedule_revision <= revision),
  shared_revision INTEGER CHECK (shared_revision <= revision),
  my_name TEXT CHECK (length(my_name) BETWEEN 1 AND 40),
  my_rsvp TEXT CHECK (my_rsvp IN ('going', 'maybe', 'no')),
  my_seq INTEGER,
  CHECK ((role = 'host') = (schedule_revision IS NOT NULL AND shared_revision IS NOT NULL)),
  CHECK ((role = 'guest') = (my_name IS NOT NULL AND my_rsvp IS NOT NULL AND my_seq IS NOT NULL))
) STRICT;

CREATE TABLE party_titles (
  party_id TEXT NOT NULL REFERENCES parties (id) ON DELETE CASCADE,
  position INTEGER NOT NULL CHECK (position BETWEEN 0 AND 9),
  mal_id INTEGER,
  title TEXT NOT NULL CHECK (length(title) BETWEEN 1 AND 300),
  image_url TEXT,
  episode_count INTEGER,
  first_episode INTEGER CHECK (first_episode >= 1),
  last_episode INTEGER CHECK (last_episode >= first_episode),
  PRIMARY KEY (party_id, position),
  UNIQUE (party_id, mal_id),
  CHECK ((first_episode IS NULL) = (last_episode IS NULL))
) STRICT;

CREATE TABLE guests (
  id TEXT PRIMARY KEY,
  party_id TEXT NOT NULL REFERENCES parties (id) ON DELETE CASCADE,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 40),
  name_key TEXT NOT NULL,
  rsvp TEXT NOT NULL CHECK (rsvp IN ('invited', 'going', 'maybe', 'no')),
  added_at TEXT NOT NULL,
  device_id TEXT,
  reply_seq INTEGER,
  reply_revision INTEGER,
  UNIQUE (party_id, name_key),
  UNIQUE (party_id, device_id)
) STRICT;

CREATE TABLE watchlist_items (
  mal_id INTEGER PRIMARY KEY,
  status TEXT NOT NULL CHECK (status IN ('plan', 'watching', 'watched')),
  watched_episode_count INTEGER NOT NULL CHECK (watched_episode_count >= 0),
  is_unavailable INTEGER NOT NULL CHECK (is_unavailable IN (0, 1)),
  added_at TEXT NOT NULL,
  updated_at TEXT NOT NULL
) STRICT;

CREATE TABLE watchlist_snapshots (
  mal_id INTEGER PRIMARY KEY REFERENCES watchlist_items (mal_id) ON DELETE CASCADE,
  json TEXT NOT NULL CHECK (json_valid(json))
) STRICT;

CREATE TABLE preferences (
  key TEXT PRIMARY KEY,
  json TEXT NOT NULL CHECK (json_valid(json))
) STRICT;

CREATE TABLE cache_entries (
  key TEXT PRIMARY KEY,
  fetched_at TEXT NOT NULL,
  byte_count INTEGER NOT NULL,
  json TEXT NOT NULL
) STRICT;

CREATE INDEX cache_entries_by_age ON cache_entries (fetched_at, byte_count);
`;
