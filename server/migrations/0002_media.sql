CREATE TABLE media (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL REFERENCES users,
  purpose text NOT NULL CHECK (purpose IN ('avatar', 'post', 'chat')),
  -- Until its first attachment, an upload may belong to a draft, so it is kept longer.
  was_attached boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON media (owner_id);

-- target_id is the id of a user (the avatar), thread, listing, message or other content.
CREATE TABLE media_attachments (
  target_id uuid NOT NULL,
  position integer NOT NULL,
  media_id uuid NOT NULL REFERENCES media,
  PRIMARY KEY (target_id, position)
);
CREATE INDEX ON media_attachments (media_id);
