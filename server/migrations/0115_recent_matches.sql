-- A search index also holds each row's week, so that a page can be read from the newest matches
-- without visiting the others. GIN indexes the week as an array of one element.
CREATE FUNCTION to_week_number(instant timestamptz) RETURNS integer
  LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
  RETURN ((instant AT TIME ZONE 'UTC')::date - date '2000-01-03') / 7;

DROP INDEX threads_search_vector_idx;
CREATE INDEX threads_search_idx ON threads
  USING gin (search_vector, (ARRAY[to_week_number(last_activity_at)])) WITH (fastupdate = off);

DROP INDEX listings_search_vector_idx;
CREATE INDEX listings_search_idx ON listings
  USING gin (search_vector, (ARRAY[to_week_number(created_at)])) WITH (fastupdate = off);

DROP INDEX jobs_search_vector_idx, jobs_japanese_search_idx, jobs_baito_search_idx;
CREATE INDEX jobs_search_idx ON jobs
  USING gin (search_vector, (ARRAY[to_week_number(created_at)])) WITH (fastupdate = off);
CREATE INDEX jobs_japanese_search_idx ON jobs USING gin (
  (CASE WHEN kind = 'japanese' THEN search_vector END), (ARRAY[to_week_number(created_at)])
) WITH (fastupdate = off);
CREATE INDEX jobs_baito_search_idx ON jobs USING gin (
  (CASE WHEN kind = 'baito' THEN search_vector END), (ARRAY[to_week_number(created_at)])
) WITH (fastupdate = off);
