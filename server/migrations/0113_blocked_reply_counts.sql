-- Counts a thread's replies by the members whom the viewer blocked.
CREATE INDEX ON replies (thread_id, author_id) WHERE NOT hidden;
