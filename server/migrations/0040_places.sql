-- Both extensions are trusted: the database's owner can create them without being a superuser.
CREATE EXTENSION IF NOT EXISTS cube;
CREATE EXTENSION IF NOT EXISTS btree_gist;

-- A position on the unit sphere. The straight-line distance between two of them (the chord) grows
-- with their great-circle distance, so a GiST scan by <-> returns rows nearest first.
CREATE FUNCTION to_unit_vector(lat double precision, lng double precision) RETURNS cube
  LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
  RETURN cube(ARRAY[cosd(lat) * cosd(lng), cosd(lat) * sind(lng), sind(lat)]);

-- The haversine formula, in which hav(angle) = (chord / 2)^2, with the Earth's mean radius.
CREATE FUNCTION convert_chord_to_km(chord double precision) RETURNS double precision
  LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN 2 * 6371.0088 * asin(CASE WHEN chord > 2 THEN 1 ELSE chord / 2 END);

CREATE TABLE places (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text COLLATE "vi-x-icu" NOT NULL,
  reading text,
  category text NOT NULL CHECK (category IN (
    'language_centre', 'labour_export', 'study_abroad', 'station', 'supermarket', 'school',
    'organisation'
  )),
  country text NOT NULL CHECK (country IN ('VN', 'JP')),
  address text NOT NULL,
  phone text,
  website text,
  licence_number text,
  lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lng double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
  unit_vector cube NOT NULL GENERATED ALWAYS AS (to_unit_vector(lat, lng)) STORED,
  search_vector tsvector NOT NULL,
  star_total integer NOT NULL DEFAULT 0 CHECK (star_total >= 0),
  rating_count integer NOT NULL DEFAULT 0 CHECK (rating_count >= 0),
  -- 0 without reviews.
  rating_avg double precision NOT NULL
    GENERATED ALWAYS AS (round(star_total::numeric / greatest(rating_count, 1), 1)) STORED,
  -- Identifies the CSV row that an imported place came from. Edits leave it unchanged.
  import_key text UNIQUE,
  -- Null for an imported place.
  created_by uuid REFERENCES users,
  created_at timestamptz NOT NULL DEFAULT now(),
  edited_at timestamptz
);
CREATE INDEX ON places (name, id);
CREATE INDEX ON places (country, name, id);
CREATE INDEX ON places (country, category, name, id);
CREATE INDEX ON places USING gist (country, category, unit_vector);
CREATE INDEX ON places USING gin (search_vector) WITH (fastupdate = off);

CREATE TRIGGER delete_references AFTER DELETE ON places
  FOR EACH ROW EXECUTE FUNCTION delete_content_references();

CREATE TABLE reviews (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  place_id uuid NOT NULL REFERENCES places ON DELETE CASCADE,
  author_id uuid NOT NULL REFERENCES users,
  stars integer NOT NULL CHECK (stars BETWEEN 1 AND 5),
  text text NOT NULL,
  hidden boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL DEFAULT now(),
  edited_at timestamptz,
  UNIQUE (author_id, place_id)
);
CREATE INDEX ON reviews (place_id, created_at, id);

CREATE TRIGGER delete_references AFTER DELETE ON reviews
  FOR EACH ROW EXECUTE FUNCTION delete_content_references();

-- Keeps the totals of visible reviews. It adds differences under the place's row lock, so
-- concurrent writes cannot lose one. OLD is null on insert, and NEW on delete.
CREATE FUNCTION update_place_rating() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  new_stars integer := CASE WHEN NEW.hidden IS FALSE THEN NEW.stars ELSE 0 END;
  old_stars integer := CASE WHEN OLD.hidden IS FALSE THEN OLD.stars ELSE 0 END;
BEGIN
  UPDATE places SET
    star_total = star_total + new_stars - old_stars,
    rating_count = rating_count + (new_stars > 0)::integer - (old_stars > 0)::integer
  WHERE id = coalesce(NEW.place_id, OLD.place_id);
  RETURN NULL;
END
$$;

CREATE TRIGGER update_place_rating AFTER INSERT OR DELETE OR UPDATE OF stars, hidden ON reviews
  FOR EACH ROW EXECUTE FUNCTION update_place_rating();
