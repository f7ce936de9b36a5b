-- Up Migration

CREATE TABLE connection_requests (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  call_id uuid NOT NULL UNIQUE REFERENCES calls,
  from_user uuid NOT NULL REFERENCES users,
  to_user uuid NOT NULL REFERENCES users,
  state text NOT NULL DEFAULT 'pending' CHECK (state IN ('pending', 'accepted', 'declined')),
  sort_key bigint NOT NULL DEFAULT nextval('sort_keys'),
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON connection_requests (to_user, state, sort_key);
CREATE INDEX ON connection_requests (from_user, to_user);

CREATE TABLE connections (
  pair_id text COLLATE "C" PRIMARY KEY,
  -- The sequence number of the thread's last message.
  last_sequence integer NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL DEFAULT now()
);

-- One row per member of a connection. `sort_name` and `search_text` copy the profile of
-- `other_id`, so that a Directory page is one index range for any number of connections.
CREATE TABLE contacts (
  user_id uuid NOT NULL REFERENCES users,
  other_id uuid NOT NULL REFERENCES users,
  pair_id text COLLATE "C" NOT NULL REFERENCES connections,
  sort_name text COLLATE "C",
  search_text text COLLATE "C",
  thread_sort_key bigint,
  PRIMARY KEY (pair_id, user_id),
  UNIQUE (other_id, user_id)
) WITH (fillfactor = 50);
CREATE INDEX ON contacts (user_id, sort_name, other_id);
CREATE INDEX ON contacts (user_id, thread_sort_key) WHERE thread_sort_key IS NOT NULL;

-- On DELETE, NEW is null, which clears both columns and drops the row from the Directory.
CREATE FUNCTION copy_profile_to_contacts() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE contacts SET sort_name = NEW.sort_name, search_text = NEW.search_text
  WHERE other_id = OLD.user_id AND NEW.search_text IS DISTINCT FROM OLD.search_text;
  RETURN NULL;
END $$;
CREATE TRIGGER copy_profile_to_contacts AFTER UPDATE OR DELETE ON profiles
  FOR EACH ROW EXECUTE FUNCTION copy_profile_to_contacts();

CREATE TABLE messages (
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  thread_id text COLLATE "C" NOT NULL REFERENCES connections,
  sequence integer NOT NULL,
  sender_id uuid NOT NULL REFERENCES users,
  client_id text NOT NULL,
  body text NOT NULL,
  sent_at timestamptz NOT NULL DEFAULT clock_timestamp(),
  read_at timestamptz,
  recipient_id uuid NOT NULL REFERENCES users,
  PRIMARY KEY (thread_id, sequence),
  UNIQUE (client_id, sender_id, thread_id)
);
CREATE INDEX unread_messages ON messages (recipient_id, sender_id) WHERE read_at IS NULL;

CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  type text NOT NULL CHECK (
    type IN ('match', 'request', 'accepted', 'message', 'event_reminder', 'join_request')
  ),
  ref_id text NOT NULL,
  actor_id uuid REFERENCES users,
  chapter_id uuid REFERENCES chapters ON DELETE CASCADE,
  event_id uuid REFERENCES events ON DELETE CASCADE,
  read boolean NOT NULL DEFAULT false,
  sort_key bigint NOT NULL DEFAULT nextval('sort_keys'),
  created_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE NULLS NOT DISTINCT (user_id, type, ref_id, actor_id)
);
CREATE INDEX ON notifications (user_id, sort_key);
CREATE INDEX unread_notifications ON notifications (user_id, type) WHERE NOT read;
CREATE INDEX ON notifications (actor_id);
CREATE INDEX ON notifications (chapter_id) WHERE chapter_id IS NOT NULL;
CREATE INDEX ON notifications (event_id) WHERE event_id IS NOT NULL;
