CREATE TABLE blocks (
  blocker_id uuid NOT NULL REFERENCES users,
  blocked_id uuid NOT NULL REFERENCES users,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (blocker_id, blocked_id),
  CHECK (blocker_id <> blocked_id)
);
CREATE INDEX ON blocks (blocked_id);

-- Moderation hides a reported member's avatar and bio.
ALTER TABLE users ADD COLUMN hidden boolean NOT NULL DEFAULT false;
