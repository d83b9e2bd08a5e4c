interface Filter {
  /** It may match anything from no row to all of them. */
  sql: string;
  /** A FROM item of one row, to whose columns the filter's other members refer. */
  parametersSql?: string;
}

export interface WholeIndexFilter extends Filter {
  /** A condition that an index serves and that every match in the list meets. */
  indexSql: string;
}

/** For a list that is newest first, with a GIN index on its period keys, word keys and facets. */
export interface WindowFilter extends Filter {
  timeColumn: string;
  /** The index's expression for a row's facets. */
  rowFacetsSql: string;
  /** Each match meets one partition's `wordsSql` and has one of the facets in its `facetsSql`. */
  partitions: { wordsSql: string | undefined; facetsSql: string }[];
  /** False if the facets exclude no row that `wordsSql` returns. */
  areFacetsSelective: boolean;
}

export type ListFilter = WholeIndexFilter | WindowFilter;

export interface FilteredList {
  table: string;
  alias: string;
  columnsSql: string;
  /** The columns of `queryPage`'s `orderBy`. */
  keysSql: string;
  /** The list's other conditions, which an index in the list's order serves. */
  scopeSql: string;
  filter: ListFilter | undefined;
  /** For a `WholeIndexFilter`. */
  sampleSize?: number;
}
