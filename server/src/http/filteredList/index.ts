/**
 * A list filtered by words or by a range of amounts. The fastest plan depends on how many rows
 * match, which the planner cannot tell. So the statement samples the list's first rows, and then
 * scans the list in order or reads the filter's index.
 */
import type { PageOrder } from '../pagination.js';
import type { FilteredList, ListFilter } from './types.js';
import { buildWholeIndexPlanSql } from './wholeIndexPlan.js';
import { buildWindowPlanSql } from './windowPlan.js';

export { buildFacetsSql } from './facets.js';
export type { FilteredList, ListFilter };

/** The `sql` for `queryPage`. */
export function buildFilteredListSql(list: FilteredList, order: PageOrder): string {
  const { table, alias, columnsSql, scopeSql, filter } = list;
  const selectSql = `SELECT ${columnsSql} FROM ${table} ${alias}`;
  if (!filter) return `${selectSql} WHERE ${scopeSql}`;

  const planSql =
    'partitions' in filter
      ? buildWindowPlanSql(list, order, filter)
      : buildWholeIndexPlanSql(list, order, filter);
  const pageSql = filter.parametersSql
    ? `SELECT (${planSql}) FROM ${filter.parametersSql}`
    : planSql;
  return `${selectSql} WHERE ${alias}.ctid = ANY ((${pageSql})::tid[])`;
}
