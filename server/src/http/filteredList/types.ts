/** For a list that is newest first, with a GIN index on its period keys, word keys and facets. */
export interface FacetIndex {
  /** The index's expression for a row's facets. */
  rowFacetsSql: string;
  timeColumn: string;
  /** An array of facets, one of which each match has. */
  facetsSql: string;
  /** False if the facets exclude no row that the filter's `indexSql` returns. */
  isSelective: boolean;
}

/** A filter that may match anything from no row to all of them. */
export interface ListFilter {
  sql: string;
  /** A condition that an index serves and that every match in the list meets. */
  indexSql: string;
  facetIndex?: FacetIndex;
  /** A FROM item of one row, to whose columns the other members refer. */
  parametersSql?: string;
}

export interface FilteredList {
  table: string;
  alias: string;
  columnsSql: string;
  /** The columns of `queryPage`'s `orderBy`. */
  keysSql: string;
  /** The list's other conditions, which an index in the list's order serves. */
  scopeSql: string;
  filter: ListFilter | undefined;
  /** For a filter without `facetIndex`. */
  sampleSize?: number;
}
