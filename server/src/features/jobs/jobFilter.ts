import { addParameter, joinConditions } from '../../database/parameters.js';
import { formatFacet, type ListFilter } from '../../http/filteredList/index.js';
import { buildSearchFilter } from '../../text/searchFilter.js';
import { jobKindSchema, MAX_HOURLY_WAGE_JPY, type JobQuery } from './schemas.js';

function buildWageFilter(values: unknown[], { minHourlyWageJpy }: JobQuery) {
  if (minHourlyWageJpy === undefined) return undefined;
  const minSql = addParameter(values, minHourlyWageJpy);
  return {
    sql: `j.hourly_wage_jpy >= ${minSql}`,
    buildFacetsSql: (facetsSql: string) =>
      `list_bucket_facets(${facetsSql}, to_wage_bucket(${minSql}), to_wage_bucket(${MAX_HOURLY_WAGE_JPY}))`,
  };
}

/** The query's words and minimum wage, on the alias `j`. */
export function buildJobFilter(values: unknown[], query: JobQuery): ListFilter | undefined {
  const { kind, prefecture, employmentType } = query;
  const kinds = kind ? [kind] : jobKindSchema.options;
  const search = buildSearchFilter(values, [query.q], { nameSql: 'kind', names: kinds });
  const wage = buildWageFilter(values, query);
  if (!search && !wage) return undefined;

  const facets = kinds.map((eachKind) => formatFacet(eachKind, prefecture, employmentType));
  const facetsSql = `${addParameter(values, facets)}::text[]`;
  return {
    sql: joinConditions(search?.sql, wage?.sql),
    indexSql: search?.indexSql ?? 'true',
    facetIndex: {
      rowFacetsSql: 'to_job_facets(kind, prefecture, employment_type, hourly_wage_jpy)',
      timeColumn: 'created_at',
      facetsSql: wage?.buildFacetsSql(facetsSql) ?? facetsSql,
      isSelective: Boolean(prefecture ?? employmentType ?? wage),
    },
  };
}
