import { joinConditions } from '../../database/parameters.js';
import { buildFacetsSql, type ListFilter } from '../../http/filteredList/index.js';
import { buildSearchConditions } from '../../text/searchFilter.js';
import { buildPriceFilter, isNarrowRange } from './prices.js';
import { listingKindSchema, saleStatusSchema, type ListingQuery } from './schemas.js';

const PARTITION_NAME_SQL = "kind || '/' || status";

function listPartitionNames({ kind, status }: ListingQuery): string[] {
  const kinds = kind ? [kind] : listingKindSchema.options;
  const statuses = status ? [status] : saleStatusSchema.options;
  return kinds.flatMap((eachKind) => statuses.map((eachStatus) => `${eachKind}/${eachStatus}`));
}

/** The query's words and price range, on the alias `l`. `filtersSql` holds its other conditions. */
export function buildListingFilter(
  values: unknown[],
  query: ListingQuery,
  filtersSql: string,
): ListFilter | undefined {
  const search = buildSearchConditions(values, query.q);
  const price = buildPriceFilter(values, query);
  if (!search && !price) return undefined;

  const sql = joinConditions(search?.sql, price?.sql);
  const parametersSql = price?.parametersSql;
  const names = listPartitionNames(query);
  const buildWordsSql = (name: string) =>
    search?.buildIndexSql({ nameSql: PARTITION_NAME_SQL, name });
  if (price && isNarrowRange(query)) {
    const otherIndexSql = search ? `(${names.map(buildWordsSql).join(' OR ')})` : filtersSql;
    return { sql, parametersSql, indexSql: joinConditions(price.sql, otherIndexSql) };
  }

  const locationId = query.shopId ?? query.cityId;
  const partitions = names.map((name) => ({
    wordsSql: buildWordsSql(name),
    facetsSql: buildFacetsSql(values, [name, locationId], price?.buckets),
  }));
  return {
    sql,
    parametersSql,
    timeColumn: 'created_at',
    rowFacetsSql: 'to_listing_facets(kind, status, shop_id, city_id, price_jpy, price_vnd)',
    partitions,
    areFacetsSelective: Boolean(locationId ?? price),
  };
}
