-- Up Migration

CREATE TABLE chapters (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  description text NOT NULL,
  owner_id uuid NOT NULL REFERENCES users,
  invite_code text NOT NULL UNIQUE,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE chapter_members (
  chapter_id uuid NOT NULL REFERENCES chapters ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users,
  sort_key bigint NOT NULL DEFAULT nextval('sort_keys'),
  PRIMARY KEY (chapter_id, user_id)
);
CREATE INDEX ON chapter_members (chapter_id, sort_key);
CREATE INDEX ON chapter_members (user_id, sort_key);

CREATE TABLE join_requests (
  chapter_id uuid NOT NULL REFERENCES chapters ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users,
  state text NOT NULL DEFAULT 'pending' CHECK (state IN ('pending', 'approved', 'declined')),
  sort_key bigint NOT NULL DEFAULT nextval('sort_keys'),
  PRIMARY KEY (chapter_id, user_id)
);
CREATE INDEX ON join_requests (chapter_id, sort_key) WHERE state = 'pending';
CREATE INDEX ON join_requests (user_id, sort_key);

CREATE TABLE events (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  chapter_id uuid NOT NULL REFERENCES chapters ON DELETE CASCADE,
  title text NOT NULL,
  starts_at timestamptz(3) NOT NULL,
  rounds integer NOT NULL CHECK (rounds > 0),
  state text NOT NULL DEFAULT 'scheduled'
    CHECK (state IN ('scheduled', 'live', 'finished', 'cancelled')),
  -- The current round; 0 before the first.
  round integer NOT NULL DEFAULT 0,
  round_started_at timestamptz,
  -- Null until no call of the round is pending.
  round_ends_at timestamptz,
  reminder_at timestamptz,
  -- The next step of the schedule; null once finished or cancelled.
  due_at timestamptz
);
CREATE INDEX ON events (chapter_id, state, starts_at);
CREATE INDEX ON events (due_at) WHERE due_at IS NOT NULL;
CREATE INDEX ON events (reminder_at) WHERE reminder_at IS NOT NULL;

-- Each attendee's outcome in the last round that they were present for.
CREATE TABLE event_seats (
  event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users,
  round integer NOT NULL,
  seat text NOT NULL CHECK (seat IN ('paired', 'sitting_out', 'without_partner')),
  sit_out_count integer NOT NULL,
  PRIMARY KEY (event_id, user_id)
);
