-- Up Migration

CREATE TABLE reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  reporter_id uuid NOT NULL REFERENCES users,
  reported_id uuid NOT NULL REFERENCES users,
  call_id uuid REFERENCES calls,
  reason text NOT NULL CHECK (reason IN ('harassment', 'spam', 'inappropriate', 'fake', 'other')),
  text text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
  resolved_at timestamptz
);
CREATE INDEX ON reports (reported_id);

CREATE TABLE support_tickets (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  subject text NOT NULL,
  body text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  resolved_at timestamptz
);

-- `owner_id` blocked or reported `original_target_id`. `target_id` differs from it on the rows
-- that a later account with the same address inherited.
CREATE TABLE separations (
  owner_id uuid NOT NULL REFERENCES users,
  target_id uuid NOT NULL REFERENCES users,
  original_target_id uuid NOT NULL REFERENCES users,
  kind text NOT NULL CHECK (kind IN ('block', 'report')),
  sort_key bigint NOT NULL DEFAULT nextval('sort_keys'),
  PRIMARY KEY (owner_id, target_id, original_target_id, kind)
);
CREATE INDEX ON separations (target_id, owner_id);
CREATE INDEX ON separations (owner_id, sort_key) WHERE kind = 'block';

-- The three views below list each pair in both directions.
CREATE VIEW separated_pairs (user_id, other_id) AS
SELECT owner_id, target_id FROM separations
UNION ALL
SELECT target_id, owner_id FROM separations;

CREATE VIEW met_pairs (user_id, other_id, started_at) AS
SELECT * FROM (
  SELECT user_a, user_b, started_at FROM calls
  UNION ALL
  SELECT user_b, user_a, started_at FROM calls
) AS call_pairs
WHERE started_at IS NOT NULL;

-- Pairs that no queue, alert or event round may bring together.
CREATE VIEW prohibited_pairs AS
SELECT user_id, other_id FROM separated_pairs
UNION ALL
SELECT user_id, other_id FROM met_pairs WHERE started_at > now() - interval '24 hours';
