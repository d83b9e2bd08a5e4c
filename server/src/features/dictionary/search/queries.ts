import type { Queryable } from '../../../database/pool.js';
import type { EntrySummary } from '../schemas.js';
import { MAX_RESULT_COUNT, type Lookup } from './lookup.js';
import type { KeyKind, SearchKey } from './searchKeys.js';

export interface Hit {
  /** The lookup that found the entry. */
  lookup: Lookup;
  summary: EntrySummary;
}

export interface KeyRow extends Omit<SearchKey, 'kind'> {
  summary: EntrySummary;
}

const SUMMARY_SQL = '(SELECT summary FROM dictionary_entries WHERE id = entry_id) AS summary';

const BEST_HITS_SQL = `
  SELECT index, ${SUMMARY_SQL}
  FROM (
    SELECT DISTINCT ON (entry_id) lookup.index, entry_id, lookup.score + hit.score AS score
    FROM json_to_recordset($1) AS lookup (
      index integer, kind dictionary_key_kind, key text, last_key text,
      spelling text, bonus integer, mask integer, score integer, max_count integer
    )
    CROSS JOIN LATERAL (
      SELECT entry_id,
        score + CASE WHEN starts_with(spelling, lookup.spelling) THEN lookup.bonus ELSE 0 END AS score
      FROM dictionary_keys
      WHERE kind = lookup.kind AND key BETWEEN lookup.key AND coalesce(lookup.last_key, lookup.key)
        AND (lookup.mask IS NULL OR word_classes & lookup.mask <> 0)
      ORDER BY score DESC, entry_id
      LIMIT coalesce(lookup.max_count, ${MAX_RESULT_COUNT})
    ) hit
    ORDER BY entry_id, score DESC, index
  ) best_hits
  ORDER BY score DESC, entry_id
  LIMIT ${MAX_RESULT_COUNT}`;

/** Two rows of each kind of word, since the best one may be unlikely in a sentence. */
const KEY_ROWS_SQL = `
  SELECT key, spelling, word_classes AS "wordClassMask", score, ${SUMMARY_SQL}
  FROM (
    SELECT *, row_number() OVER (
      PARTITION BY key, spelling, word_classes ORDER BY score DESC, entry_id
    ) AS position
    FROM dictionary_keys WHERE kind = $1 AND key = ANY($2)
  ) ranked_keys
  WHERE position <= 2`;

/** The best entries over all lookups, each once, the best first. */
export async function findBestHits(database: Queryable, lookups: Lookup[]): Promise<Hit[]> {
  const records = lookups.map((lookup, index) => ({
    index,
    kind: lookup.kind,
    key: lookup.key,
    last_key: lookup.lastKey,
    spelling: lookup.spelling,
    bonus: lookup.spellingBonus,
    mask: lookup.wordClassMask,
    score: lookup.score,
    max_count: lookup.limit,
  }));
  // A named statement is planned once per connection.
  const statement = { name: 'find_best_dictionary_hits', text: BEST_HITS_SQL };
  const { rows } = await database.query<{ index: number; summary: EntrySummary }>(statement, [
    JSON.stringify(records),
  ]);
  return rows.flatMap(({ index, summary }) => {
    const lookup = lookups[index];
    return lookup ? { lookup, summary } : [];
  });
}

/** Reads many whole keys in one index scan, at half the cost of a lookup for each. */
export async function findKeyRows(database: Queryable, kind: KeyKind, keys: string[]) {
  const statement = { name: 'find_dictionary_key_rows', text: KEY_ROWS_SQL };
  const { rows } = await database.query<KeyRow>(statement, [kind, [...new Set(keys)]]);
  const rowsByKey = new Map<string, KeyRow[]>();
  for (const row of rows) rowsByKey.set(row.key, [...(rowsByKey.get(row.key) ?? []), row]);
  return rowsByKey;
}
