CREATE TABLE saved_words (
  user_id uuid NOT NULL REFERENCES users,
  entry_id text COLLATE "C" NOT NULL,
  saved_at timestamptz NOT NULL,
  -- A removed word stays for a while, so that the removal can be undone.
  removed_at timestamptz,
  due_at timestamptz NOT NULL,
  review_count integer NOT NULL DEFAULT 0,
  -- The ts-fsrs card; null until the first review.
  card jsonb,
  PRIMARY KEY (user_id, entry_id)
);
CREATE INDEX ON saved_words (user_id, saved_at, entry_id) WHERE removed_at IS NULL;
CREATE INDEX ON saved_words (user_id, (review_count = 0), due_at, entry_id) WHERE removed_at IS NULL;
CREATE INDEX ON saved_words (removed_at) WHERE removed_at IS NOT NULL;
