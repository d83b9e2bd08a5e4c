CREATE TABLE labour_orders (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  field text COLLATE "vi-x-icu" NOT NULL,
  prefecture text NOT NULL,
  openings integer NOT NULL CHECK (openings > 0),
  salary_jpy integer NOT NULL CHECK (salary_jpy > 0),
  requirements text NOT NULL,
  -- The labour export company.
  place_id uuid REFERENCES places ON DELETE SET NULL,
  contract_months integer CHECK (contract_months > 0),
  total_fee_vnd integer CHECK (total_fee_vnd >= 0),
  deadline date NOT NULL,
  closed boolean NOT NULL DEFAULT false,
  open_through date NOT NULL
    GENERATED ALWAYS AS (CASE WHEN closed THEN '-infinity' ELSE deadline END) STORED,
  search_vector tsvector NOT NULL,
  created_by uuid REFERENCES users,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON labour_orders (created_by);
CREATE INDEX ON labour_orders (deadline, id);
CREATE INDEX ON labour_orders (open_through);
CREATE INDEX ON labour_orders (place_id, deadline, id);
CREATE INDEX ON labour_orders USING gin (search_vector);

CREATE TRIGGER delete_references AFTER DELETE ON labour_orders
  FOR EACH ROW EXECUTE FUNCTION delete_content_references();
