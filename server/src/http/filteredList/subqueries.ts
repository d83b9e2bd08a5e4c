/** The parts of both plans. A page is an array of ctids, which need no index to be read again. */
import type { PageOrder } from '../pagination.js';
import type { FilteredList, ListFilter, WholeIndexFilter } from './types.js';

/** With this many matches in the sample, a scan in the list's order is expected to fill the page. */
export const MIN_SAMPLE_MATCH_COUNT = 3;
/** Matches can be frequent in the sample and absent after it. */
export const MAX_SCANNED_ROW_COUNT = 1500;

/** The list's first `rowCount` rows, whether or not they match, with `columnsSql`. */
export function buildFirstRowsSql(
  { table, alias, keysSql, scopeSql }: FilteredList,
  order: PageOrder,
  columnsSql: string,
  rowCount: number,
): string {
  // With a limit that it cannot read, the planner takes the index that returns a first row soonest.
  return order.buildRowsSql(
    `SELECT ${keysSql}, ${columnsSql} FROM ${table} ${alias} WHERE ${scopeSql}`,
    `(SELECT ${rowCount})`,
  );
}

/** The page, or its start, from a scan in the list's order. */
export function buildScannedPageSql(list: FilteredList, order: PageOrder, { sql }: ListFilter) {
  const rowsSql = buildFirstRowsSql(
    list,
    order,
    `ctid, (${sql}) AS is_match`,
    MAX_SCANNED_ROW_COUNT,
  );
  return `ARRAY(SELECT ctid FROM (${rowsSql}) scanned WHERE is_match LIMIT ${order.rowCountSql})`;
}

/** The page among the rows that the filter's index returns. */
export function buildIndexedPageSql(
  { table, alias, keysSql, scopeSql }: FilteredList,
  order: PageOrder,
  { sql, indexSql }: WholeIndexFilter,
): string {
  // OFFSET 0 and IS TRUE keep the planner from using an index for the order or the other conditions.
  const matchesSql = order.buildRowsSql(`SELECT ${keysSql}, ctid FROM ${table} ${alias}
    WHERE ${indexSql} AND (${scopeSql} AND ${sql}) IS TRUE OFFSET 0`);
  return `ARRAY(SELECT ctid FROM (${matchesSql}) matches)`;
}
