-- Up Migration

DO $$
BEGIN
  ASSERT getdatabaseencoding() = 'UTF8', 'its encoding must be UTF8, not ' || getdatabaseencoding();
END $$;

-- Supplies the `sort_key` columns that lists are ordered and paginated by.
CREATE SEQUENCE sort_keys;

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text UNIQUE,
  birth_date date,
  status text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'suspended', 'deleted')),
  -- The last status that the server applied to this member's sockets and activity.
  enforced_status text NOT NULL DEFAULT 'active',
  credits integer NOT NULL CHECK (credits >= 0),
  prefer_fit boolean NOT NULL DEFAULT false,
  photo_path text,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX users_with_changed_status ON users (id) WHERE status <> enforced_status;

CREATE TABLE profiles (
  user_id uuid PRIMARY KEY REFERENCES users,
  display_name text NOT NULL,
  role text NOT NULL DEFAULT '',
  company text NOT NULL DEFAULT '',
  intro text NOT NULL DEFAULT '',
  focus text CHECK (
    focus IN ('hiring', 'job_seeking', 'mentoring', 'learning', 'fundraising', 'partnerships')
  ),
  interests text[] NOT NULL DEFAULT '{}',
  languages text[] NOT NULL DEFAULT '{}',
  links text[] NOT NULL DEFAULT '{}',
  -- Case- and accent-folded copies for Directory order and search.
  sort_name text NOT NULL,
  search_text text NOT NULL
);

CREATE TABLE photos (
  user_id uuid PRIMARY KEY REFERENCES users,
  id uuid NOT NULL UNIQUE,
  jpeg bytea NOT NULL
);

-- Responses read other members' names from here, so deleting a profile anonymizes all of them.
CREATE VIEW member_cards AS
SELECT
  users.id AS user_id,
  users.status,
  users.credits,
  profiles.user_id IS NOT NULL AS has_profile,
  json_build_object(
    'userId', users.id,
    'displayName', coalesce(profiles.display_name, 'Deleted member'),
    'role', coalesce(profiles.role, ''),
    'company', coalesce(profiles.company, ''),
    'focus', profiles.focus,
    'interests', coalesce(profiles.interests, '{}'),
    'languages', coalesce(profiles.languages, '{}'),
    'photoPath', users.photo_path,
    'isDeleted', users.status = 'deleted'
  ) AS card
FROM users
LEFT JOIN profiles ON profiles.user_id = users.id;

-- A card with only the name, for a viewer who may not see the profile.
CREATE FUNCTION redact_card(card json) RETURNS json IMMUTABLE
RETURN (card::jsonb || '{
  "role": "", "company": "", "focus": null, "interests": [], "languages": [], "photoPath": null
}')::json;

CREATE TABLE sign_in_codes (
  email_hash text PRIMARY KEY,
  code_hash text NOT NULL,
  remaining_attempts integer NOT NULL,
  expires_at timestamptz NOT NULL
);

-- A row with `sign_up_email` is a verified address that has no account yet.
CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  token_hash text NOT NULL UNIQUE,
  user_id uuid REFERENCES users,
  sign_up_email text,
  expires_at timestamptz NOT NULL,
  CHECK (num_nonnulls(user_id, sign_up_email) = 1)
);
CREATE INDEX ON sessions (user_id);
CREATE INDEX ON sessions (sign_up_email) WHERE sign_up_email IS NOT NULL;

CREATE TABLE devices (
  session_id uuid PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users,
  platform text NOT NULL,
  push_token text UNIQUE,
  notification_prefs jsonb NOT NULL
);
CREATE INDEX ON devices (user_id);

-- `successor_id` is the latest account created with the same address.
CREATE TABLE deleted_accounts (
  user_id uuid PRIMARY KEY REFERENCES users,
  email_hash text NOT NULL,
  is_suspended boolean NOT NULL,
  successor_id uuid REFERENCES users,
  deleted_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON deleted_accounts (email_hash);
