-- Tables that serve every content type. target_id is the id of a row in that type's table.

CREATE TABLE idempotency_keys (
  user_id uuid NOT NULL REFERENCES users,
  request_hash bytea NOT NULL,
  resource_id uuid NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (user_id, request_hash)
);

CREATE TABLE saved_items (
  user_id uuid NOT NULL REFERENCES users,
  target_type text NOT NULL,
  target_id uuid NOT NULL,
  saved_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (target_id, user_id)
);
CREATE INDEX ON saved_items (user_id, saved_at, target_id);

-- One report per reporter and target, ever: after a restore, the same reporters cannot hide it.
CREATE TABLE reports (
  target_type text NOT NULL,
  target_id uuid NOT NULL,
  reporter_id uuid NOT NULL REFERENCES users,
  reason text NOT NULL,
  note text NOT NULL,
  resolved boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (target_id, reporter_id)
);
CREATE INDEX ON reports (created_at, target_id) WHERE NOT resolved;

CREATE TABLE moderation_actions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Null for an automatic action.
  moderator_id uuid REFERENCES users,
  action text NOT NULL,
  target_type text NOT NULL,
  target_id uuid,
  detail text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT clock_timestamp()
);
CREATE INDEX ON moderation_actions (created_at, id);

CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  event text NOT NULL,
  actor_id uuid REFERENCES users,
  target_type text NOT NULL,
  target_id uuid NOT NULL,
  -- A notification replaces the user's earlier one of the same group, such as a conversation.
  group_id uuid,
  is_read boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
  UNIQUE (user_id, group_id)
);
CREATE INDEX ON notifications (user_id, created_at, id);
CREATE INDEX ON notifications (user_id) WHERE NOT is_read;
CREATE INDEX ON notifications (target_id);

ALTER TABLE users ADD COLUMN muted_notification_kinds text[] NOT NULL DEFAULT '{}';

-- Each content table runs this AFTER DELETE, in place of ON DELETE CASCADE on target_id.
CREATE FUNCTION delete_content_references() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM media_attachments WHERE target_id = OLD.id;
  DELETE FROM saved_items WHERE target_id = OLD.id;
  DELETE FROM reports WHERE target_id = OLD.id;
  DELETE FROM notifications WHERE target_id = OLD.id;
  RETURN NULL;
END
$$;
