import { addParameter } from '../database/parameters.js';
import { buildSearchQuery } from './textSearch.js';

/** A part of a search index. `nameSql` is the second argument of `to_word_keys` in the index. */
interface Partition {
  nameSql: string;
  name: string;
}

const SOLE_PARTITION: Partition = { nameSql: "''", name: '' };

/** The keys of `to_word_keys` that every match of `searchQuery` in the partition has. */
function listWordKeys(searchQuery: string, partitionName: string): string[] {
  const keys = [...searchQuery.matchAll(/'([^']+)'(:\*)?/g)].map(
    ([, token, prefixMark]) => `${partitionName} ${token}${prefixMark ? '*' : ''}`,
  );
  // A query without tokens matches nothing, and no row has an empty key.
  return keys.length > 0 ? keys : [''];
}

/**
 * The conditions that match `search_vector` against any of the user's `texts`; they append their
 * parameters to `values`. Returns undefined if all `texts` are blank.
 */
export function buildSearchConditions(values: unknown[], ...texts: (string | undefined)[]) {
  const searchQueries = texts.map(buildSearchQuery).filter((searchQuery) => searchQuery !== null);
  if (searchQueries.length === 0) return undefined;

  const buildAnySql = (buildConditionSql: (searchQuery: string) => string) =>
    `(${searchQueries.map(buildConditionSql).join(' OR ')})`;
  return {
    sql: buildAnySql((query) => `search_vector @@ ${addParameter(values, query)}::tsquery`),
    buildIndexSql: ({ nameSql, name } = SOLE_PARTITION) =>
      buildAnySql((query) => {
        const keysSql = addParameter(values, listWordKeys(query, name));
        return `to_word_keys(search_vector, ${nameSql}) COLLATE "C" @> ${keysSql}`;
      }),
  };
}

/** The filter of a list whose index holds only word keys, in one partition. */
export function buildSearchFilter(values: unknown[], ...texts: (string | undefined)[]) {
  const search = buildSearchConditions(values, ...texts);
  return search && { sql: search.sql, indexSql: search.buildIndexSql() };
}
