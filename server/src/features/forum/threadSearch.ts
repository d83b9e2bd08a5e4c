import type { Queryable } from '../../database/pool.js';
import { queryRow } from '../../database/query.js';

const SAMPLE_SIZE = 300;
const MIN_FREQUENT_MATCH_COUNT = 3;

/**
 * An SQL condition that matches the threads `t` against `searchQuery`, which is the statement's `$3`.
 *
 * A scan in list order is fastest for a frequent term, but reads the whole table for a rare one, and
 * the planner overestimates both rare prefixes and combinations of terms. So the latest threads
 * serve as a sample, and a term that is rare in it is looked up in the GIN index first.
 */
export async function buildSearchFilterSql(
  database: Queryable,
  searchQuery: string | null,
  topic: string | undefined,
): Promise<string> {
  if (searchQuery === null) return '$3::tsquery IS NULL';
  const { isFrequent } = await queryRow<{ isFrequent: boolean }>(
    database,
    `SELECT count(*) = ${MIN_FREQUENT_MATCH_COUNT} AS "isFrequent" FROM (
       SELECT FROM (
         SELECT search_vector FROM threads WHERE $2::text IS NULL OR topic = $2
         ORDER BY last_activity_at DESC LIMIT ${SAMPLE_SIZE}
       ) sample
       WHERE search_vector @@ $1 LIMIT ${MIN_FREQUENT_MATCH_COUNT}
     ) matches`,
    [searchQuery, topic],
  );
  if (isFrequent) return 't.search_vector @@ $3';
  return `t.id = ANY (ARRAY(
    SELECT id FROM threads WHERE search_vector @@ $3 AND ($2::text IS NULL OR topic = $2)
  ))`;
}
