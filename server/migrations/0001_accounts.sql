-- A deleted account keeps its row, emptied, so that its posts keep an author.
CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text UNIQUE,
  display_name text COLLATE "vi-x-icu" NOT NULL,
  needs_display_name boolean NOT NULL DEFAULT false,
  bio text NOT NULL DEFAULT '',
  city_id text,
  country text CHECK (country IN ('VN', 'JP')),
  role text NOT NULL DEFAULT 'member' CHECK (role IN ('member', 'moderator')),
  banned boolean NOT NULL DEFAULT false,
  -- Set when a banned account is deleted, so that the ban stays on its email.
  banned_email_hash bytea,
  discoverable boolean NOT NULL DEFAULT false,
  approx_lat numeric(4, 2) CHECK (approx_lat BETWEEN -90 AND 90),
  approx_lng numeric(5, 2) CHECK (approx_lng BETWEEN -180 AND 180),
  created_at timestamptz NOT NULL DEFAULT now(),
  deleted_at timestamptz,
  CHECK ((email IS NULL) = (deleted_at IS NOT NULL)),
  CHECK (banned OR banned_email_hash IS NULL),
  CHECK ((approx_lat IS NULL) = (approx_lng IS NULL)),
  CHECK (discoverable OR approx_lat IS NULL)
);
CREATE INDEX ON users (display_name, id) WHERE banned;
CREATE INDEX ON users (banned_email_hash) WHERE banned_email_hash IS NOT NULL;

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  token_hash bytea NOT NULL UNIQUE,
  user_id uuid NOT NULL REFERENCES users,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE sign_in_codes (
  email_hash bytea PRIMARY KEY,
  code_hash bytea NOT NULL,
  remaining_attempts integer NOT NULL CHECK (remaining_attempts >= 0),
  sent_at timestamptz NOT NULL
);

-- The layout is rate-limiter-flexible's. Unlogged: a crash only resets the counters.
CREATE UNLOGGED TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
