import { addParameter } from '../database/parameters.js';
import type { SelectiveFilter } from '../http/filteredList.js';

interface SearchedTable extends Pick<SelectiveFilter, 'timeColumn'> {
  /** It needs the `record_lexemes` triggers. */
  table: string;
  /** The expression of the table's GIN index, if that is not the column itself. */
  indexedVectorSql?: string;
}

/** Matches `search_vector` against a result of `buildSearchQuery`, which it appends to `values`. */
export function buildSearchFilter(
  values: unknown[],
  searchQuery: string | null,
  { table, indexedVectorSql = 'search_vector', timeColumn }: SearchedTable,
): SelectiveFilter | undefined {
  if (searchQuery === null) return undefined;
  const querySql = `${addParameter(values, searchQuery)}::tsquery`;
  return {
    sql: `search_vector @@ ${querySql}`,
    indexSql: `${indexedVectorSql} @@ (SELECT expand_prefixes('${table}', ${querySql}))`,
    timeColumn,
  };
}
