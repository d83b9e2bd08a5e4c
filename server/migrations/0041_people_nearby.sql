CREATE INDEX ON users (city_id) WHERE discoverable;

-- Null without a position. Storing it saves the trigonometry for every member on each search.
ALTER TABLE users ADD approx_unit_vector cube
  GENERATED ALWAYS AS (to_unit_vector(approx_lat, approx_lng)) STORED;
