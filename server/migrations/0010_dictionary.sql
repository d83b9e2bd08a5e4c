-- An entry that leaves the sources stays as retired, without search keys, so that an id stored
-- anywhere keeps opening. The import deletes changed rows, so other tables hold no foreign key to it.
CREATE TABLE dictionary_entries (
  id text COLLATE "C" PRIMARY KEY,
  is_retired boolean NOT NULL DEFAULT false,
  -- Orders the lists of levels and topics, the highest first.
  list_score smallint NOT NULL,
  jlpt text CHECK (jlpt IN ('N5', 'N4', 'N3', 'N2', 'N1')),
  topics text[] NOT NULL,
  -- A result row, derived from content.
  summary json NOT NULL,
  content json NOT NULL,
  -- Of everything that the row and its search keys derive from. NULL makes the import rewrite them.
  checksum text
);
CREATE INDEX ON dictionary_entries (jlpt, list_score, id) WHERE jlpt IS NOT NULL;
CREATE INDEX ON dictionary_entries (list_score, id) WHERE topics <> '{}';

CREATE TYPE dictionary_key_kind AS ENUM (
  'japanese', 'kanaPrefix', 'sound', 'mixedSpelling', 'kanji', 'meaning', 'meaningPart', 'hanViet',
  'english'
);

CREATE TABLE dictionary_keys (
  kind dictionary_key_kind NOT NULL,
  key text COLLATE "C" NOT NULL,
  -- The key with what normalisation dropped: kana script or Vietnamese accents.
  spelling text COLLATE "C" NOT NULL,
  word_classes integer NOT NULL,
  -- A bit mask of the entry's properties that affect ranking.
  traits smallint NOT NULL,
  score smallint NOT NULL,
  entry_id text COLLATE "C" NOT NULL
);
-- Covers every column, so that a search never reads the table.
CREATE INDEX ON dictionary_keys (kind, key) INCLUDE (spelling, word_classes, traits, score, entry_id);

CREATE TABLE kanji (
  literal text COLLATE "C" PRIMARY KEY,
  content json NOT NULL,
  strokes json NOT NULL
);

-- One row: the checksum of the files that the dictionary was imported from.
CREATE TABLE dictionary_import (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  checksum text NOT NULL
);
