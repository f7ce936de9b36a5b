-- Up Migration

-- `chapter_id` and `event_id` have no foreign keys here because history outlives a chapter.
CREATE TABLE calls (
  id uuid PRIMARY KEY,
  user_a uuid NOT NULL REFERENCES users,
  user_b uuid NOT NULL REFERENCES users,
  chapter_id uuid,
  event_id uuid,
  round integer,
  is_good_fit boolean NOT NULL DEFAULT false,
  state text NOT NULL DEFAULT 'pending' CHECK (state IN ('pending', 'live', 'ended', 'failed')),
  -- Members whose room page has joined, and whose page has reported a media connection.
  joined_user_ids uuid[] NOT NULL DEFAULT '{}',
  connected_user_ids uuid[] NOT NULL DEFAULT '{}',
  epoch integer NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL DEFAULT now(),
  started_at timestamptz,
  ends_at timestamptz,
  ended_at timestamptz,
  -- Pending: the connect timeout. Live: `ends_at`. Ended: the room's close. Null: room closed.
  due_at timestamptz,
  CHECK (user_a <> user_b)
);
CREATE INDEX ON calls (user_a, started_at) INCLUDE (user_b) WHERE started_at IS NOT NULL;
CREATE INDEX ON calls (user_b, started_at) INCLUDE (user_a) WHERE started_at IS NOT NULL;
CREATE INDEX ON calls (due_at) WHERE due_at IS NOT NULL;
CREATE INDEX ON calls (event_id, round) WHERE event_id IS NOT NULL;

CREATE TABLE credit_ledger (
  user_id uuid NOT NULL REFERENCES users,
  call_id uuid NOT NULL REFERENCES calls,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (user_id, call_id)
);

CREATE TABLE feedback (
  call_id uuid NOT NULL REFERENCES calls,
  from_user uuid NOT NULL REFERENCES users,
  rating integer NOT NULL CHECK (rating BETWEEN 1 AND 5),
  tags text[] NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (call_id, from_user)
);

-- An indexable pool key: the chapter's id, or the nil UUID for the general pool.
CREATE FUNCTION get_pool_id(chapter_id uuid) RETURNS uuid IMMUTABLE
RETURN coalesce(chapter_id, '00000000-0000-0000-0000-000000000000');

CREATE TABLE queue_entries (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  chapter_id uuid,
  state text NOT NULL CHECK (state IN ('waiting', 'matched', 'cancelled', 'expired')),
  -- The profile's values at `enqueued_at`.
  focus text,
  languages text[] NOT NULL DEFAULT '{}',
  enqueued_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL,
  prefer_fit_until timestamptz,
  -- When a pass must next examine the entry.
  due_at timestamptz,
  -- A pass found the member unavailable; passes skip the entry until `due_at`.
  is_paused boolean NOT NULL DEFAULT false,
  call_id uuid,
  closed_at timestamptz
);
CREATE INDEX waiting_entries_by_deadline ON queue_entries (due_at) WHERE state = 'waiting';
CREATE INDEX waiting_entries_by_pool ON queue_entries (get_pool_id(chapter_id), enqueued_at, id)
  WHERE state = 'waiting';
CREATE INDEX closed_entries_by_pool ON queue_entries (get_pool_id(chapter_id), enqueued_at)
  INCLUDE (user_id, chapter_id) WHERE state <> 'waiting';

-- The primary key limits a member to one search or call across all devices. When `is_busy` turns
-- false, `entry_id` or `call_id` stays as the outcome to show until the member dismisses it.
CREATE TABLE activities (
  user_id uuid PRIMARY KEY REFERENCES users,
  is_busy boolean NOT NULL,
  entry_id uuid,
  call_id uuid,
  event_id uuid,
  -- The client that owns the activity.
  session_id uuid NOT NULL,
  instance_id text,
  socket_id text COLLATE "C" NOT NULL,
  CHECK (num_nonnulls(entry_id, call_id) <= 1)
) WITH (fillfactor = 50);
CREATE INDEX ON activities (event_id) WHERE event_id IS NOT NULL;

CREATE VIEW connected_activities AS
SELECT activities.*
FROM activities
JOIN connected_sockets ON connected_sockets.id = activities.socket_id;

CREATE TABLE alerts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  entry_id uuid NOT NULL,
  user_id uuid NOT NULL REFERENCES users,
  created_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (entry_id, user_id)
);

CREATE TABLE watches (
  user_id uuid PRIMARY KEY REFERENCES users,
  chapter_id uuid,
  -- The alert on display, until its entry stops being available.
  alert_id uuid REFERENCES alerts,
  created_at timestamptz NOT NULL DEFAULT now(),
  expires_at timestamptz NOT NULL,
  FOREIGN KEY (chapter_id, user_id) REFERENCES chapter_members ON DELETE CASCADE
);
CREATE INDEX ON watches (get_pool_id(chapter_id), created_at);
CREATE INDEX ON watches (expires_at);
