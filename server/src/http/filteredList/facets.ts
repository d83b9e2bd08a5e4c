import { addParameter } from '../../database/parameters.js';

/** SQL expressions for the first and last bucket that can hold a match of a range of amounts. */
interface BucketRange {
  firstSql: string;
  lastSql: string;
}

/**
 * An SQL array of the facet that `combine_facets` gives for those of `filterValues` that are defined,
 * or of that facet with each of `buckets`. It appends the facet to `values`.
 */
export function buildFacetsSql(
  values: unknown[],
  filterValues: (string | undefined)[],
  buckets?: BucketRange,
): string {
  const facet = filterValues.filter((value) => value !== undefined).join('/');
  const facetsSql = `ARRAY[${addParameter(values, facet)}]`;
  if (!buckets) return facetsSql;
  return `list_bucket_facets(${facetsSql}, ${buckets.firstSql}, ${buckets.lastSql})`;
}
