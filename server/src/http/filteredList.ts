/**
 * A list filtered by words or by a price range. The fastest plan depends on how many rows match,
 * which the planner cannot tell, so one statement holds all of them and tries them in turn:
 *
 * 1. If the matches are frequent in a sample of the list's first rows, it scans the list in order.
 * 2. If the filter's index holds each row's week, it reads the matches of the latest weeks.
 * 3. If those do not fill the page, the matches are rare, and it reads and sorts all of them.
 */
import type { PageOrder } from './pagination.js';

const DEFAULT_SAMPLE_SIZE = 120;
/** For a list whose only alternative to the scan is to read every match in the table. */
export const LARGE_SAMPLE_SIZE = 250;
const MIN_SAMPLE_MATCH_COUNT = 3;
/** Matches can be frequent in the sample and absent after it. */
const MAX_SCANNED_ROW_COUNT = 1500;
/** The latest weeks cover this many times the sample's period, up to `MAX_RECENT_PERIOD`. */
const RECENT_PERIOD_FACTOR = 40;
const MAX_RECENT_PERIOD = '12 weeks';

/** A filter that may match anything from no row to all of them. */
export interface SelectiveFilter {
  sql: string;
  /** Matches the same rows of the list, in a form that an index serves. */
  indexSql: string;
  /** Set if the list is newest first by this column, and the index holds its `to_week_number`. */
  timeColumn?: string;
}

export interface FilteredList {
  table: string;
  alias: string;
  columnsSql: string;
  /** `id` and the columns of `queryPage`'s `orderBy`. */
  keysSql: string;
  /** The list's other conditions, which an index in the list's order serves. */
  scopeSql: string;
  /** At most two are set. */
  filters: (SelectiveFilter | undefined)[];
  sampleSize?: number;
}

/** The list's first `rowCount` rows, whether or not they match, with the columns `columnsSql`. */
function buildFirstRowsSql(
  list: FilteredList,
  order: PageOrder,
  columnsSql: string,
  rowCount: number,
) {
  const { table, alias, keysSql, scopeSql } = list;
  // With a limit that it cannot read, the planner takes the index that returns a first row soonest.
  return order.buildRowsSql(
    `SELECT ${keysSql}, ${columnsSql} FROM ${table} ${alias} WHERE ${scopeSql}`,
    `(SELECT ${rowCount})`,
  );
}

/** The page's ids, from the index of `filter`. */
function buildIndexedIdsSql(list: FilteredList, order: PageOrder, filter: SelectiveFilter): string {
  const { table, alias, keysSql, scopeSql, filters } = list;
  const otherFilter = filters.find((candidate) => candidate && candidate !== filter);
  // OFFSET 0 keeps the planner from replacing the filter's index with one in the list's order.
  const buildMatchesSql = (indexSql: string) =>
    order.buildRowsSql(`SELECT ${keysSql}
      FROM (SELECT * FROM ${table} ${alias} WHERE ${indexSql} OFFSET 0) ${alias}
      WHERE ${scopeSql} AND ${otherFilter?.sql ?? 'true'}`);

  const allIdsSql = `ARRAY(SELECT id FROM (${buildMatchesSql(filter.indexSql)}) matches)`;
  if (!filter.timeColumn) return allIdsSql;

  const periodSql = `least((max(time) - min(time)) * ${RECENT_PERIOD_FACTOR}, '${MAX_RECENT_PERIOD}')`;
  const isRecentSql = `ARRAY[to_week_number(${filter.timeColumn})] && ARRAY(
    SELECT generate_series(to_week_number(max(time) - ${periodSql}), to_week_number(max(time)))
    FROM sample
  )`;
  return `coalesce((
    SELECT array_agg(id) FROM (${buildMatchesSql(`${filter.indexSql} AND ${isRecentSql}`)}) matches
    HAVING count(*) = ${order.rowCountSql}
  ), ${allIdsSql})`;
}

/** The page's ids. PostgreSQL reads `sample` and `scan` only as far as a condition needs them. */
function buildPageIdsSql(list: FilteredList, order: PageOrder, filters: SelectiveFilter[]): string {
  const { sampleSize = DEFAULT_SAMPLE_SIZE } = list;
  const timeColumn = filters.find((filter) => filter.timeColumn)?.timeColumn ?? 'NULL';
  const eachMatchSql = filters.map(({ sql }, index) => `(${sql}) AS match_${index}`).join();
  const sampleSql = buildFirstRowsSql(
    list,
    order,
    `${eachMatchSql}, ${timeColumn} AS time`,
    sampleSize,
  );
  const allMatchSql = `(${filters.map(({ sql }) => sql).join(' AND ')}) AS is_match`;
  const scannedSql = buildFirstRowsSql(list, order, allMatchSql, MAX_SCANNED_ROW_COUNT);

  const isFrequentSql = filters
    .map(
      (_filter, index) =>
        `EXISTS (SELECT FROM sample WHERE match_${index} OFFSET ${MIN_SAMPLE_MATCH_COUNT - 1})`,
    )
    .join(' AND ');
  const isPageFullSql = `(SELECT count(*) FROM scan) = ${order.rowCountSql}`;
  const endsInSampleSql = `(SELECT count(*) FROM sample) < ${sampleSize}`;
  const endsInScanSql = `(SELECT count(*) FROM (${scannedSql}) scanned) < ${MAX_SCANNED_ROW_COUNT}`;
  const isSecondRarerSql = `(SELECT count(*) FILTER (WHERE match_1) < count(*) FILTER (WHERE match_0) FROM sample)`;
  const [firstIdsSql, secondIdsSql] = filters.map((filter) =>
    buildIndexedIdsSql(list, order, filter),
  );

  return `(
    WITH sample AS MATERIALIZED (${sampleSql}),
      scan AS MATERIALIZED (SELECT id FROM (${scannedSql}) scanned WHERE is_match LIMIT ${order.rowCountSql})
    SELECT CASE
      WHEN ${isFrequentSql} AND (${isPageFullSql} OR ${endsInScanSql}) OR ${endsInSampleSql}
        THEN ARRAY(SELECT id FROM scan)
      ${secondIdsSql ? `WHEN ${isSecondRarerSql} THEN ${secondIdsSql}` : ''}
      ELSE ${firstIdsSql}
    END
  )::uuid[]`;
}

/** The `sql` for `queryPage`. */
export function buildFilteredListSql(list: FilteredList, order: PageOrder): string {
  const { table, alias, columnsSql, scopeSql } = list;
  const filters = list.filters.filter((filter) => filter !== undefined);
  const conditionSql =
    filters.length > 0 ? `${alias}.id = ANY (${buildPageIdsSql(list, order, filters)})` : scopeSql;
  return `SELECT ${columnsSql} FROM ${table} ${alias} WHERE ${conditionSql}`;
}
