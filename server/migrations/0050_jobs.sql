CREATE TABLE jobs (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  author_id uuid NOT NULL REFERENCES users,
  kind text NOT NULL CHECK (kind IN ('japanese', 'baito')),
  title text NOT NULL,
  employer text NOT NULL,
  prefecture text NOT NULL,
  workplace text NOT NULL,
  description text NOT NULL,
  employment_type text NOT NULL
    CHECK (employment_type IN ('full_time', 'contract', 'dispatch', 'part_time', 'internship')),
  japanese_level text CHECK (japanese_level IN ('N5', 'N4', 'N3', 'N2', 'N1')),
  hourly_wage_jpy integer CHECK (hourly_wage_jpy > 0),
  monthly_salary_jpy integer CHECK (monthly_salary_jpy > 0),
  -- Null once the author's account is deleted.
  contact text,
  expires_at date NOT NULL,
  closed boolean NOT NULL DEFAULT false,
  -- Makes "open" and "closed" one indexable comparison with the current date.
  open_through date NOT NULL
    GENERATED ALWAYS AS (CASE WHEN closed THEN '-infinity' ELSE expires_at END) STORED,
  search_vector tsvector NOT NULL,
  hidden boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL DEFAULT now(),
  edited_at timestamptz,
  CHECK (num_nonnulls(hourly_wage_jpy, monthly_salary_jpy) > 0),
  CHECK (contact IS NOT NULL OR closed)
);

-- The columns after (created_at, id) let a scan in list order skip rows without reading the table.
CREATE INDEX ON jobs (created_at, id, open_through, hourly_wage_jpy, employment_type);
CREATE INDEX ON jobs (kind, created_at, id, open_through, hourly_wage_jpy);
CREATE INDEX ON jobs (kind, employment_type, created_at, id, open_through, hourly_wage_jpy);
CREATE INDEX ON jobs (prefecture, created_at, id, open_through, hourly_wage_jpy, kind, employment_type);
CREATE INDEX ON jobs (hourly_wage_jpy, open_through, kind, employment_type);
CREATE INDEX ON jobs (author_id);
CREATE INDEX ON jobs USING gin (search_vector) WITH (fastupdate = off);

CREATE TRIGGER delete_references AFTER DELETE ON jobs
  FOR EACH ROW EXECUTE FUNCTION delete_content_references();
