CREATE TABLE dictionary_corrections (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  author_id uuid NOT NULL REFERENCES users,
  entry_id text COLLATE "C" NOT NULL,
  sense_number integer NOT NULL CHECK (sense_number > 0),
  -- The sense's English glosses, which find it again after EDICT renumbers senses.
  glosses text[] NOT NULL,
  previous_meanings text[] NOT NULL,
  meanings text[] NOT NULL CHECK (cardinality(meanings) > 0),
  note text NOT NULL,
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'accepted', 'rejected')),
  created_at timestamptz NOT NULL,
  decided_at timestamptz,
  CHECK ((status = 'pending') = (decided_at IS NULL))
);
CREATE UNIQUE INDEX ON dictionary_corrections (author_id, entry_id, sense_number)
  WHERE status = 'pending';
CREATE INDEX ON dictionary_corrections (status, created_at, id);
