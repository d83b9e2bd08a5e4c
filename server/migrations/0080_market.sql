CREATE TABLE shops (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- A member has one shop at most.
  author_id uuid NOT NULL UNIQUE REFERENCES users,
  name text NOT NULL,
  description text NOT NULL,
  city_id text NOT NULL,
  -- True once the owner's account is deleted.
  closed boolean NOT NULL DEFAULT false,
  search_vector tsvector NOT NULL,
  hidden boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (id, author_id, hidden)
);

CREATE INDEX ON shops (created_at, id);
CREATE INDEX ON shops (city_id, created_at, id);
CREATE INDEX ON shops USING gin (search_vector) WITH (fastupdate = off);

CREATE TRIGGER delete_references AFTER DELETE ON shops
  FOR EACH ROW EXECUTE FUNCTION delete_content_references();

CREATE TABLE listings (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  author_id uuid NOT NULL REFERENCES users,
  shop_id uuid,
  -- The foreign key keeps this equal to the shop's `hidden`, so that lists need no join.
  shop_hidden boolean NOT NULL DEFAULT false,
  kind text NOT NULL
    GENERATED ALWAYS AS (CASE WHEN shop_id IS NULL THEN 'classified' ELSE 'item' END) STORED,
  title text NOT NULL,
  description text NOT NULL,
  city_id text NOT NULL,
  price_jpy integer CHECK (price_jpy >= 0),
  price_vnd bigint CHECK (price_vnd >= 0),
  -- 'closed' once the seller's account is deleted.
  status text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'sold', 'closed')),
  search_vector tsvector NOT NULL,
  hidden boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL DEFAULT now(),
  edited_at timestamptz,
  CHECK (num_nonnulls(price_jpy, price_vnd) > 0),
  FOREIGN KEY (shop_id, author_id, shop_hidden) REFERENCES shops (id, author_id, hidden)
    ON UPDATE CASCADE ON DELETE CASCADE
);

CREATE INDEX ON listings (created_at, id);
CREATE INDEX ON listings (kind, status, created_at, id);
CREATE INDEX ON listings (city_id, created_at, id, kind, status);
CREATE INDEX ON listings (shop_id, created_at, id) INCLUDE (status, hidden)
  WHERE shop_id IS NOT NULL;
-- The columns after the price let a rare combination of filters skip rows without reading the table.
CREATE INDEX ON listings (price_jpy, price_vnd, kind, status, city_id);
CREATE INDEX ON listings (price_vnd, price_jpy, kind, status, city_id);
CREATE INDEX ON listings (author_id);
CREATE INDEX ON listings USING gin (search_vector) WITH (fastupdate = off);

CREATE TRIGGER delete_references AFTER DELETE ON listings
  FOR EACH ROW EXECUTE FUNCTION delete_content_references();
