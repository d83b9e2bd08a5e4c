-- A word is often frequent in one kind of job and absent from the other. Each expression index has
-- its own statistics, so the planner knows when a scan in list order would find nothing.
CREATE INDEX jobs_japanese_search_idx ON jobs
  USING gin ((CASE WHEN kind = 'japanese' THEN search_vector END)) WITH (fastupdate = off);
CREATE INDEX jobs_baito_search_idx ON jobs
  USING gin ((CASE WHEN kind = 'baito' THEN search_vector END)) WITH (fastupdate = off);

CREATE INDEX jobs_all_filters_idx
  ON jobs (prefecture, employment_type, kind, created_at, id, open_through, hourly_wage_jpy);
