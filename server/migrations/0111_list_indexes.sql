-- A page reads its rows' images from the index alone.
ALTER TABLE media_attachments DROP CONSTRAINT media_attachments_pkey,
  ADD PRIMARY KEY (target_id, position) INCLUDE (media_id);

-- Spellings that differ only in case are one field.
ALTER TABLE labour_orders ADD field_key text COLLATE "C" NOT NULL
  GENERATED ALWAYS AS (lower(field)) STORED;
CREATE INDEX ON labour_orders (field_key, deadline, id, salary_jpy);
CREATE INDEX ON labour_orders (prefecture, deadline, id, salary_jpy);
DROP INDEX labour_orders_open_through_idx;
CREATE INDEX ON labour_orders (open_through) INCLUDE (field_key, field);

-- For a dictionary import, an accepted correction and an account's deletion.
CREATE INDEX ON dictionary_keys (entry_id);
CREATE INDEX ON dictionary_corrections (author_id);
