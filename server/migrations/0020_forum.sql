CREATE TABLE threads (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  author_id uuid NOT NULL REFERENCES users,
  topic text NOT NULL CHECK (topic IN ('work', 'life', 'study', 'other')),
  title text NOT NULL,
  body text NOT NULL,
  search_vector tsvector NOT NULL,
  reply_count integer NOT NULL DEFAULT 0 CHECK (reply_count >= 0),
  hidden boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL DEFAULT now(),
  edited_at timestamptz,
  last_activity_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON threads (last_activity_at, id);
CREATE INDEX ON threads (topic, last_activity_at, id);
CREATE INDEX ON threads (author_id, created_at, id);
CREATE INDEX ON threads USING gin (search_vector) WITH (fastupdate = off);

CREATE TRIGGER delete_references AFTER DELETE ON threads
  FOR EACH ROW EXECUTE FUNCTION delete_content_references();

CREATE TABLE replies (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  thread_id uuid NOT NULL REFERENCES threads ON DELETE CASCADE,
  author_id uuid NOT NULL REFERENCES users,
  body text NOT NULL,
  hidden boolean NOT NULL DEFAULT false,
  -- Read while the thread is locked, so that replies sort in the order of their commits.
  created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
  edited_at timestamptz
);
CREATE INDEX ON replies (thread_id, created_at, id);
CREATE INDEX ON replies (author_id, created_at, id);

CREATE TRIGGER delete_references AFTER DELETE ON replies
  FOR EACH ROW EXECUTE FUNCTION delete_content_references();

-- Keeps reply_count at the number of visible replies. OLD is null on insert, and NEW on delete.
CREATE FUNCTION update_thread_activity() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE threads SET
    reply_count = reply_count + (NEW.hidden IS FALSE)::integer - (OLD.hidden IS FALSE)::integer,
    last_activity_at = greatest(last_activity_at, NEW.created_at)
  WHERE id = coalesce(NEW.thread_id, OLD.thread_id);
  RETURN NULL;
END
$$;

CREATE TRIGGER update_thread_activity AFTER INSERT OR DELETE OR UPDATE OF hidden ON replies
  FOR EACH ROW EXECUTE FUNCTION update_thread_activity();
