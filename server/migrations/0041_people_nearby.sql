CREATE INDEX ON users (city_id) WHERE discoverable;
