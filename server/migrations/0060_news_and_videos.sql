CREATE TABLE articles (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  category text NOT NULL CHECK (category IN ('community', 'life', 'culture', 'food')),
  title text NOT NULL,
  body text NOT NULL,
  published_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON articles (published_at, id);
CREATE INDEX ON articles (category, published_at, id);

CREATE TRIGGER delete_references AFTER DELETE ON articles
  FOR EACH ROW EXECUTE FUNCTION delete_content_references();

CREATE TABLE videos (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  level text NOT NULL CHECK (level IN ('N5', 'N4', 'N3', 'N2', 'N1', 'other')),
  title text NOT NULL,
  -- YouTube's id.
  video_id text NOT NULL CHECK (video_id ~ '^[A-Za-z0-9_-]{11}$'),
  description text NOT NULL,
  published_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON videos (published_at, id);
CREATE INDEX ON videos (level, published_at, id);

CREATE TRIGGER delete_references AFTER DELETE ON videos
  FOR EACH ROW EXECUTE FUNCTION delete_content_references();
