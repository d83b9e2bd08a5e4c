-- GIN intersects whole lexemes quickly, but first copies every row of a prefix into a bitmap, which
-- takes several times as long. This table lets a query replace a prefix with the lexemes it has.
-- It holds the lexemes that start with a Latin letter. Duplicates and unused lexemes change no
-- result, so it has no unique index for concurrent writers to wait on.
CREATE TABLE search_lexemes (
  table_name text COLLATE "C" NOT NULL,
  lexeme text COLLATE "C" NOT NULL
);
CREATE INDEX ON search_lexemes (table_name, lexeme);

CREATE FUNCTION add_lexemes(searched_table text, lexemes text[]) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO search_lexemes
  SELECT searched_table, candidate FROM unnest(lexemes) candidate
  WHERE ascii(candidate) BETWEEN ascii('a') AND ascii('z') AND NOT EXISTS (
    SELECT FROM search_lexemes WHERE table_name = searched_table AND lexeme = candidate OFFSET 0
  );
END
$$;

CREATE FUNCTION record_lexemes() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP = 'INSERT' THEN
    PERFORM add_lexemes(TG_TABLE_NAME, ARRAY(
      SELECT DISTINCT unnest(tsvector_to_array(search_vector)) FROM inserted_rows
    ));
  ELSE
    PERFORM add_lexemes(TG_TABLE_NAME, tsvector_to_array(NEW.search_vector));
  END IF;
  RETURN NULL;
END
$$;

-- Rewrites 'tien':* as ('tien' | 'tieng'). A prefix of more than 16 lexemes stays a prefix.
CREATE FUNCTION expand_prefixes(searched_table text, query tsquery) RETURNS tsquery
  LANGUAGE plpgsql STABLE AS $$
DECLARE
  query_text text := query::text;
  prefix text;
  lexemes text[];
BEGIN
  FOR prefix IN SELECT (regexp_matches(query_text, $re$'([a-z][^']*)':\*$re$, 'g'))[1] LOOP
    lexemes := quote_literal(prefix) || ARRAY(
      SELECT quote_literal(lexeme) FROM search_lexemes
      WHERE table_name = searched_table AND lexeme > prefix AND lexeme < prefix || chr(1114111)
      ORDER BY lexeme LIMIT 16
    );
    IF cardinality(lexemes) <= 16 THEN
      query_text := replace(
        query_text, quote_literal(prefix) || ':*', '(' || array_to_string(lexemes, ' | ') || ')'
      );
    END IF;
  END LOOP;
  RETURN query_text::tsquery;
END
$$;

DO $$
DECLARE
  searched_table text;
BEGIN
  FOREACH searched_table IN ARRAY '{threads,places,jobs,labour_orders,shops,listings}'::text[] LOOP
    EXECUTE format($sql$
      CREATE TRIGGER record_inserted_lexemes AFTER INSERT ON %1$I
        REFERENCING NEW TABLE AS inserted_rows
        FOR EACH STATEMENT EXECUTE FUNCTION record_lexemes();
      CREATE TRIGGER record_updated_lexemes AFTER UPDATE OF search_vector ON %1$I
        FOR EACH ROW EXECUTE FUNCTION record_lexemes();
      SELECT add_lexemes(%1$L, ARRAY(
        SELECT DISTINCT unnest(tsvector_to_array(search_vector)) FROM %1$I
      ));
    $sql$, searched_table);
  END LOOP;
END
$$;
