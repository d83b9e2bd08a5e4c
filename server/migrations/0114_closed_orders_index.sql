-- The list of closed orders skips the open ones without reading the table.
DROP INDEX labour_orders_deadline_id_idx;
CREATE INDEX ON labour_orders (deadline, id, open_through, salary_jpy);
