import { addParameter, joinConditions } from '../../database/parameters.js';
import { formatFacet, type ListFilter } from '../../http/filteredList/index.js';
import { buildSearchFilter } from '../../text/searchFilter.js';
import { buildPriceFilter, isNarrowRange } from './prices.js';
import { listingKindSchema, saleStatusSchema, type ListingQuery } from './schemas.js';

function listPartitionNames({ kind, status }: ListingQuery): string[] {
  const kinds = kind ? [kind] : listingKindSchema.options;
  const statuses = status ? [status] : saleStatusSchema.options;
  return kinds.flatMap((eachKind) =>
    statuses.map((eachStatus) => formatFacet(eachKind, eachStatus)),
  );
}

/** The query's words and price range, on the alias `l`. `filtersSql` holds its other conditions. */
export function buildListingFilter(
  values: unknown[],
  query: ListingQuery,
  filtersSql: string,
): ListFilter | undefined {
  const names = listPartitionNames(query);
  const search = buildSearchFilter(values, [query.q], { nameSql: "kind || '/' || status", names });
  const price = buildPriceFilter(values, query);
  if (!search && !price) return undefined;

  const filter = {
    sql: joinConditions(search?.sql, price?.sql),
    parametersSql: price?.parametersSql,
  };
  if (!search && isNarrowRange(query)) {
    return { ...filter, indexSql: joinConditions(filter.sql, filtersSql) };
  }

  const locationId = query.shopId ?? query.cityId;
  const facets = names.map((name) => formatFacet(name, locationId));
  const facetsSql = `${addParameter(values, facets)}::text[]`;
  return {
    ...filter,
    indexSql: search?.indexSql ?? 'true',
    facetIndex: {
      rowFacetsSql: 'to_listing_facets(kind, status, shop_id, city_id, price_jpy, price_vnd)',
      timeColumn: 'created_at',
      facetsSql: price?.buildFacetsSql(facetsSql) ?? facetsSql,
      isSelective: Boolean(locationId ?? price),
    },
  };
}
