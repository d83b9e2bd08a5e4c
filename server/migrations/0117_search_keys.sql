-- A search index holds keys that a query can name exactly, since GIN skips through exact keys but
-- first copies every row of a prefix or a range into a bitmap. COST keeps the planner from
-- computing a row's keys anywhere but in the index. A function that an index calls, and that calls
-- another, keeps the search_path, since a restore and ANALYZE run without one.

-- A write that starts during an index build would deadlock with the DROP INDEX after it.
LOCK TABLE threads, places, jobs, labour_orders, shops, listings;

-- 'xem' gives xem, x*, xe* and xem*, each after `partition_name` and a space. A list that is read one
-- partition at a time, such as one kind of job, then skips the words of the other partitions.
CREATE FUNCTION to_word_keys(vector tsvector, partition_name text) RETURNS text[]
  LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE COST 10000 AS $$
BEGIN
  RETURN ARRAY(
    SELECT partition_name || ' ' || lexeme FROM unnest(tsvector_to_array(vector)) lexeme
    UNION ALL
    SELECT partition_name || ' ' || left(lexeme, generate_series(1, length(lexeme))) || '*'
    FROM unnest(tsvector_to_array(vector)) lexeme
  );
END
$$;

-- A facet is a combination of filter values, such as 'item/active/jp-tokyo'. A row has one for each
-- combination that finds it. This adds each of `facets` with each of `filter_values` that is not null.
CREATE FUNCTION combine_facets(facets text[], filter_values text[]) RETURNS text[]
  LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE AS $$
BEGIN
  RETURN facets || ARRAY(
    SELECT facet || '/' || filter_value FROM unnest(facets) facet, unnest(filter_values) filter_value
    WHERE filter_value IS NOT NULL
  );
END
$$;

-- For a query: each of `facets` with each bucket of the inclusive range.
CREATE FUNCTION list_bucket_facets(facets text[], first_bucket integer, last_bucket integer)
  RETURNS text[] LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE AS $$
DECLARE
  facet text;
  bucket_facets text[] := '{}';
BEGIN
  FOR bucket IN first_bucket .. last_bucket LOOP
    FOREACH facet IN ARRAY facets LOOP
      bucket_facets := bucket_facets || (facet || '/' || bucket::text);
    END LOOP;
  END LOOP;
  RETURN bucket_facets;
END
$$;

-- A row is in one period of each of these lengths.
CREATE FUNCTION list_period_hours() RETURNS integer[] LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN '{16,64,256,1024}'::integer[];

CREATE FUNCTION to_hour_number(instant timestamptz) RETURNS integer
  LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN floor(date_part('epoch', instant AT TIME ZONE 'UTC') / 3600)::integer;

-- The high half is the period's middle hour, which no other period has. Two facets may share the low
-- half, since a query checks its filters on the rows.
CREATE FUNCTION to_period_key(facet text, period_hours integer, period_number integer) RETURNS bigint
  LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN ((period_number * period_hours + period_hours / 2)::bigint << 32) + hashtext(facet COLLATE "C");

-- For a row: each of its facets in each of its periods.
CREATE FUNCTION to_period_keys(facets text[], instant timestamptz) RETURNS bigint[]
  LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE COST 10000 SET search_path FROM CURRENT AS $$
BEGIN
  RETURN ARRAY(
    SELECT to_period_key(facet, period_hours, to_hour_number(instant) / period_hours)
    FROM unnest(facets) facet, unnest(list_period_hours()) period_hours
  );
END
$$;

-- For a query: each of `facets` in the few periods that cover the `window_hours` before `end_time`.
CREATE FUNCTION list_window_keys(facets text[], end_time timestamptz, window_hours float8)
  RETURNS bigint[] LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE AS $$
DECLARE
  lengths integer[] := list_period_hours();
  period_hours integer := lengths[greatest(width_bucket(window_hours, lengths::float8[]), 1)];
  end_hour integer := to_hour_number(end_time);
  start_hour integer := end_hour - window_hours;
  facet text;
  keys bigint[] := '{}';
BEGIN
  FOR period_number IN start_hour / period_hours .. end_hour / period_hours LOOP
    FOREACH facet IN ARRAY facets LOOP
      keys := keys || to_period_key(facet, period_hours, period_number);
    END LOOP;
  END LOOP;
  RETURN keys;
END
$$;

-- Both currencies share the buckets, so that a range and its conversion name mostly the same ones.
-- The divisor for đồng only aligns them: no result depends on it.
CREATE FUNCTION to_yen_bucket(yen bigint) RETURNS integer LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN width_bucket(
    yen, '{1,256,512,1024,2048,4096,8192,16384,32768,65536,131072,262144,524288,1048576}'::bigint[]
  );

CREATE FUNCTION to_dong_bucket(dong bigint) RETURNS integer LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN to_yen_bucket(dong / 170);

CREATE FUNCTION to_wage_bucket(hourly_yen integer) RETURNS integer
  LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN width_bucket(hourly_yen, '{1100,1200,1300,1400,1500,1700,2000,2500,3000}'::integer[]);

CREATE FUNCTION to_listing_facets(
  kind text, status text, shop_id uuid, city_id text, price_jpy integer, price_vnd bigint
) RETURNS text[]
  LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE COST 10000 SET search_path FROM CURRENT AS $$
BEGIN
  RETURN combine_facets(
    combine_facets(ARRAY[kind || '/' || status], ARRAY[shop_id::text, city_id]),
    ARRAY[to_yen_bucket(price_jpy)::text, to_dong_bucket(price_vnd)::text]
  );
END
$$;

CREATE FUNCTION to_job_facets(
  kind text, prefecture text, employment_type text, hourly_wage_jpy integer
) RETURNS text[]
  LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE COST 10000 SET search_path FROM CURRENT AS $$
BEGIN
  RETURN combine_facets(
    combine_facets(combine_facets(ARRAY[kind], ARRAY[prefecture]), ARRAY[employment_type]),
    ARRAY[to_wage_bucket(hourly_wage_jpy)::text]
  );
END
$$;

-- GIN consults a column only for the rows that the columns to its left accept. A window's periods
-- accept fewer rows than the words do, and the words fewer than the facets.
CREATE INDEX listings_keys_idx ON listings USING gin (
  to_period_keys(to_listing_facets(kind, status, shop_id, city_id, price_jpy, price_vnd), created_at),
  to_word_keys(search_vector, kind || '/' || status) COLLATE "C",
  to_listing_facets(kind, status, shop_id, city_id, price_jpy, price_vnd) COLLATE "C"
) WITH (fastupdate = off);
CREATE INDEX jobs_keys_idx ON jobs USING gin (
  to_period_keys(to_job_facets(kind, prefecture, employment_type, hourly_wage_jpy), created_at),
  to_word_keys(search_vector, kind) COLLATE "C",
  to_job_facets(kind, prefecture, employment_type, hourly_wage_jpy) COLLATE "C"
) WITH (fastupdate = off);
CREATE INDEX threads_keys_idx ON threads USING gin (
  to_period_keys(ARRAY['all', topic], last_activity_at),
  to_word_keys(search_vector, '') COLLATE "C",
  (ARRAY['all', topic]) COLLATE "C"
) WITH (fastupdate = off);
CREATE INDEX places_keys_idx ON places
  USING gin (to_word_keys(search_vector, '') COLLATE "C") WITH (fastupdate = off);
CREATE INDEX labour_orders_keys_idx ON labour_orders
  USING gin (to_word_keys(search_vector, '') COLLATE "C") WITH (fastupdate = off);
CREATE INDEX shops_keys_idx ON shops
  USING gin (to_word_keys(search_vector, '') COLLATE "C") WITH (fastupdate = off);

-- A search reads the vectors of the newest rows, which is many times slower once they are toasted.
ALTER TABLE listings SET (toast_tuple_target = 8160);
ALTER TABLE jobs SET (toast_tuple_target = 8160);
ALTER TABLE threads SET (toast_tuple_target = 8160);

DROP INDEX listings_search_idx, threads_search_idx, places_search_vector_idx,
  labour_orders_search_vector_idx, shops_search_vector_idx,
  jobs_search_idx, jobs_japanese_search_idx, jobs_baito_search_idx,
  jobs_hourly_wage_jpy_open_through_kind_employment_type_idx;
-- With the triggers that call it.
DROP FUNCTION record_lexemes CASCADE;
DROP FUNCTION add_lexemes, expand_prefixes, to_week_number;
DROP TABLE search_lexemes;
