import type { Queryable } from '../database/pool.js';
import { prepareStatement, queryRow } from '../database/query.js';

const SAMPLE_SIZE = 300;
const MIN_FREQUENT_MATCH_COUNT = 3;

interface SearchedList {
  /** A SELECT of `search_vector` in the list's order, which may use `$2` for `scope`. */
  sampleSql: string;
  scope: string | undefined;
}

/**
 * A scan in list order is fastest for a frequent term, but reads the whole table for a rare one, and
 * the planner misjudges prefixes, phrases and combinations of terms. So the list's first rows serve
 * as a sample.
 */
export async function isFrequentTerm(
  database: Queryable,
  searchQuery: string,
  { sampleSql, scope }: SearchedList,
): Promise<boolean> {
  const { isFrequent } = await queryRow<{ isFrequent: boolean }>(
    database,
    prepareStatement(
      `SELECT count(*) = ${MIN_FREQUENT_MATCH_COUNT} AS "isFrequent" FROM (
         SELECT FROM (${sampleSql} LIMIT ${SAMPLE_SIZE}) sample
         WHERE search_vector @@ $1 LIMIT ${MIN_FREQUENT_MATCH_COUNT}
       ) matches`,
    ),
    [searchQuery, scope],
  );
  return isFrequent;
}

/** A match that no index serves and that the planner expects half of all rows to pass. */
export function buildScannedMatchSql(vectorColumn: string, placeholder: string): string {
  return `CASE WHEN ${vectorColumn} @@ ${placeholder} THEN true END`;
}
