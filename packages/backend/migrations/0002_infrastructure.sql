-- Up Migration

-- Aborts the transaction with the error that makes the server retry it.
CREATE FUNCTION raise_conflict(description text) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  RAISE serialization_failure USING MESSAGE = description;
END $$;

CREATE TABLE server_processes (
  id uuid PRIMARY KEY,
  lease_expires_at timestamptz NOT NULL
);

-- One row per open app socket. The rows of a killed process go when its lease expires.
CREATE TABLE connected_sockets (
  id text COLLATE "C" PRIMARY KEY,
  user_id uuid NOT NULL,
  session_id uuid NOT NULL,
  process_id uuid NOT NULL REFERENCES server_processes ON DELETE CASCADE
);
CREATE INDEX ON connected_sockets (user_id);

-- The schema that @socket.io/postgres-adapter requires.
CREATE UNLOGGED TABLE socket_io_attachments (
  id bigserial PRIMARY KEY,
  created_at timestamptz DEFAULT now(),
  payload bytea
);

-- The schema that rate-limiter-flexible requires; `expire` is in epoch milliseconds.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
