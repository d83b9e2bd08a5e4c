import { addParameter, joinConditions } from '../../database/parameters.js';
import { buildFacetsSql, type ListFilter } from '../../http/filteredList/index.js';
import { buildSearchConditions } from '../../text/searchFilter.js';
import { jobKindSchema, MAX_HOURLY_WAGE_JPY, type JobQuery } from './schemas.js';

function buildWageFilter(values: unknown[], { minHourlyWageJpy }: JobQuery) {
  if (minHourlyWageJpy === undefined) return undefined;
  const minSql = addParameter(values, minHourlyWageJpy);
  return {
    sql: `j.hourly_wage_jpy >= ${minSql}`,
    buckets: {
      firstSql: `to_wage_bucket(${minSql})`,
      lastSql: `to_wage_bucket(${MAX_HOURLY_WAGE_JPY})`,
    },
  };
}

/** The query's words and minimum wage, on the alias `j`. */
export function buildJobFilter(values: unknown[], query: JobQuery): ListFilter | undefined {
  const search = buildSearchConditions(values, query.q);
  const wage = buildWageFilter(values, query);
  if (!search && !wage) return undefined;

  const { prefecture, employmentType } = query;
  const partitions = (query.kind ? [query.kind] : jobKindSchema.options).map((kind) => ({
    wordsSql: search?.buildIndexSql({ nameSql: 'kind', name: kind }),
    facetsSql: buildFacetsSql(values, [kind, prefecture, employmentType], wage?.buckets),
  }));
  return {
    sql: joinConditions(search?.sql, wage?.sql),
    timeColumn: 'created_at',
    rowFacetsSql: 'to_job_facets(kind, prefecture, employment_type, hourly_wage_jpy)',
    partitions,
    areFacetsSelective: Boolean(prefecture ?? employmentType ?? wage),
  };
}
