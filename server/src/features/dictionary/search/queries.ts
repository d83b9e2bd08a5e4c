import type { Queryable } from '../../../database/pool.js';
import { queryRows } from '../../../database/query.js';
import type { EntrySummary } from '../schemas.js';
import { MAX_RESULT_COUNT, type Lookup } from './lookup.js';
import type { KeyKind, SearchKey } from './searchKeys.js';
import { TRAIT } from './traits.js';

export interface Hit {
  /** The lookup that found the entry. */
  lookup: Lookup;
  summary: EntrySummary;
}

export interface KeyRow extends Omit<SearchKey, 'kind'> {
  traits: number;
  entryId: string;
}

/** Exceeds the spread of scores among related words, so that the translated ones come first. */
const UNTRANSLATED_RELATED_PENALTY = 100;

const BEST_HITS_SQL = `
  SELECT index, (SELECT summary FROM dictionary_entries WHERE id = entry_id) AS summary
  FROM (
    SELECT DISTINCT ON (entry_id) lookup.index, entry_id, lookup.score + hit.score AS score
    FROM json_to_recordset($1) AS lookup (
      index integer, kind dictionary_key_kind, key text, last_key text,
      spelling text, bonus integer, untranslated_penalty integer,
      mask integer, score integer, max_count integer
    )
    CROSS JOIN LATERAL (
      SELECT entry_id, score
        + CASE WHEN starts_with(spelling, lookup.spelling) THEN lookup.bonus ELSE 0 END
        - CASE WHEN traits & ${TRAIT.untranslated} <> 0 THEN lookup.untranslated_penalty ELSE 0 END AS score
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

/** Of the entries that a sentence cannot tell apart, only the best is read. */
const KEY_ROWS_SQL = `
  SELECT DISTINCT ON (key, spelling, word_classes, traits)
    key, spelling, word_classes AS "wordClassMask", traits, score, entry_id AS "entryId"
  FROM dictionary_keys WHERE kind = $1 AND key = ANY($2)
  ORDER BY key, spelling, word_classes, traits, score DESC, entry_id`;

const SUMMARIES_SQL = 'SELECT summary FROM dictionary_entries WHERE id = ANY($1)';

/** The best entries over all lookups, each once, the best first. */
export async function findBestHits(database: Queryable, lookups: Lookup[]): Promise<Hit[]> {
  const records = lookups.map((lookup, index) => ({
    index,
    kind: lookup.kind,
    key: lookup.key,
    last_key: lookup.lastKey,
    spelling: lookup.spelling,
    bonus: lookup.spellingBonus,
    untranslated_penalty: lookup.match.type === 'related' ? UNTRANSLATED_RELATED_PENALTY : 0,
    mask: lookup.wordClassMask,
    score: lookup.score,
    max_count: lookup.limit,
  }));
  const rows = await queryRows<{ index: number; summary: EntrySummary }>(database, BEST_HITS_SQL, [
    JSON.stringify(records),
  ]);
  return rows.flatMap(({ index, summary }) => {
    const lookup = lookups[index];
    return lookup ? { lookup, summary } : [];
  });
}

/** Reads many whole keys in one index scan, at half the cost of a lookup for each. */
export async function findKeyRows(database: Queryable, kind: KeyKind, keys: string[]) {
  const rows = await queryRows<KeyRow>(database, KEY_ROWS_SQL, [kind, keys]);
  const rowsByKey = new Map<string, KeyRow[]>();
  for (const row of rows) rowsByKey.set(row.key, [...(rowsByKey.get(row.key) ?? []), row]);
  return rowsByKey;
}

export async function findSummaries(database: Queryable, ids: string[]) {
  const rows = await queryRows<{ summary: EntrySummary }>(database, SUMMARIES_SQL, [ids]);
  return new Map(rows.map(({ summary }) => [summary.id, summary]));
}
