import type { Queryable } from '../../../database/pool.js';
import type { EntrySummary, SearchItem } from '../schemas.js';
import { MAX_RESULT_COUNT, type Lookup } from './lookup.js';

export interface Hit {
  /** The position of the lookup that found the entry. */
  lookupIndex: number;
  score: number;
  summary: EntrySummary;
}

/** The best keys of each lookup in $1, as many as the SQL expression `limit` gives. */
const buildHitsSql = (limit: string) => `
  SELECT lookup.index, hit.entry_id, lookup.score + hit.score AS score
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
    LIMIT ${limit}
  ) hit`;

const HIT_COLUMNS = `index AS "lookupIndex", score,
  (SELECT summary FROM dictionary_entries WHERE id = entry_id) AS summary`;

/** Two hits a lookup, since the best one may be an unlikely word in a sentence. */
const ALL_HITS_STATEMENT = {
  name: 'find_dictionary_hits',
  text: `SELECT ${HIT_COLUMNS} FROM (${buildHitsSql('2')}) hits`,
};

const BEST_HITS_STATEMENT = {
  name: 'find_best_dictionary_hits',
  text: `SELECT ${HIT_COLUMNS}
    FROM (
      SELECT DISTINCT ON (entry_id) *
      FROM (${buildHitsSql(`coalesce(lookup.max_count, ${MAX_RESULT_COUNT})`)}) hits
      ORDER BY entry_id, score DESC, index
    ) best_hits
    ORDER BY score DESC, entry_id
    LIMIT ${MAX_RESULT_COUNT}`,
};

/** The statements are named, so that each connection plans them once. */
async function queryHits(
  database: Queryable,
  statement: { name: string; text: string },
  lookups: Lookup[],
): Promise<Hit[]> {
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
  return (await database.query<Hit>({ ...statement, values: [JSON.stringify(records)] })).rows;
}

/** The best hits of each lookup, in no order. */
export const findAllHits = (database: Queryable, lookups: Lookup[]) =>
  queryHits(database, ALL_HITS_STATEMENT, lookups);

/** The best entries over all lookups, each once, the best first. */
export const findBestHits = (database: Queryable, lookups: Lookup[]) =>
  queryHits(database, BEST_HITS_STATEMENT, lookups);

export function toSearchItem({ lookupIndex, summary }: Hit, lookups: Lookup[]): SearchItem {
  const lookup = lookups[lookupIndex];
  if (!lookup) throw new RangeError(`lookupIndex ${lookupIndex} is out of range`);
  const { match, dictionaryFormSuffix = '' } = lookup;
  const dictionaryForm = summary.word + dictionaryFormSuffix;
  return { ...summary, match: match.inflections ? { ...match, dictionaryForm } : match };
}
