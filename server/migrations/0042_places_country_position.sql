-- Without a category, the index on (country, category, unit_vector) descends one subtree for each.
CREATE INDEX ON places USING gist (country, unit_vector);
