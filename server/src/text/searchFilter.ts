import { addParameter } from '../database/parameters.js';
import type { ListFilter } from '../http/filteredList/index.js';
import { buildSearchQuery } from './textSearch.js';

/** The partitions of a search index that a list reads. */
export interface SearchPartitions {
  /** The second argument of `to_word_keys` in the index. */
  nameSql: string;
  names: string[];
}

const SINGLE_PARTITION: SearchPartitions = { nameSql: "''", names: [''] };

/** The keys of `to_word_keys` that every match of `searchQuery` in the partition has. */
function listWordKeys(searchQuery: string, partitionName: string): string[] {
  const keys = [...searchQuery.matchAll(/'([^']+)'(:\*)?/g)].map(
    ([, token, prefixMark]) => `${partitionName} ${token}${prefixMark ? '*' : ''}`,
  );
  // A query without tokens matches nothing, and no row has an empty key.
  return keys.length > 0 ? keys : [''];
}

/**
 * Matches `search_vector` against any of the user's `texts`, and appends its parameters to `values`.
 * Returns undefined if all `texts` are blank.
 */
export function buildSearchFilter(
  values: unknown[],
  texts: (string | undefined)[],
  { nameSql, names } = SINGLE_PARTITION,
): ListFilter | undefined {
  const searchQueries = texts.map(buildSearchQuery).filter((searchQuery) => searchQuery !== null);
  if (searchQueries.length === 0) return undefined;

  const conditions = searchQueries.map(
    (searchQuery) => `search_vector @@ ${addParameter(values, searchQuery)}::tsquery`,
  );
  const indexConditions = searchQueries
    .flatMap((searchQuery) => names.map((name) => listWordKeys(searchQuery, name)))
    .map(
      (keys) =>
        `to_word_keys(search_vector, ${nameSql}) COLLATE "C" @> ${addParameter(values, keys)}`,
    );
  return { sql: `(${conditions.join(' OR ')})`, indexSql: `(${indexConditions.join(' OR ')})` };
}
