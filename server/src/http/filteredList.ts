/**
 * A list filtered by words or by a price range. For frequent matches, the fastest plan scans the
 * list in order; for rare ones, it reads the filter's own index and sorts. The planner cannot tell
 * which applies, so the statement holds both plans, and starts the scan to find out.
 */
import type { PageOrder } from './pagination.js';

/** A filter that may match anything from no row to all of them. */
export interface SelectiveFilter {
  sql: string;
  /** Matches the same rows of the list, in a form that an index serves. */
  indexSql: string;
}

interface FilteredList {
  table: string;
  alias: string;
  columnsSql: string;
  /** `id` and the columns of `queryPage`'s `orderBy`. */
  keysSql: string;
  /** The list's other conditions, which an index in the list's order serves. */
  scopeSql: string;
  /** At most two are set. */
  filters: (SelectiveFilter | undefined)[];
  /** The scan ends after this many rows if a filter matches none. Lower it where a row costs more. */
  sampleSize?: number;
}

const DEFAULT_SAMPLE_SIZE = 100;
/** The scan continues while each filter has `matchCount` matches in its first `sampleCount` samples. */
const CHECKPOINTS = [
  { sampleCount: 1, matchCount: 1 },
  { sampleCount: 3, matchCount: 5 },
];
/** Matches can be frequent at the start of the list and absent after it. */
const MAX_SAMPLE_COUNT = 21;

function buildHasMatchesSql(conditionSql: string, matchCount: number | string, rowCount: number) {
  return `EXISTS (
    SELECT FROM (SELECT * FROM scanned LIMIT ${rowCount}) sample
    WHERE ${conditionSql} OFFSET ${matchCount} - 1
  )`;
}

function buildHasEndedSql(rowCount: number): string {
  return `NOT EXISTS (SELECT FROM scanned OFFSET ${rowCount - 1})`;
}

/** The page's ids, from the index of `filter`. */
function buildIndexedIdsSql(list: FilteredList, filter: SelectiveFilter, order: PageOrder): string {
  const { table, alias, keysSql, scopeSql, filters } = list;
  const otherFilter = filters.find((candidate) => candidate && candidate !== filter);
  // OFFSET 0 keeps the planner from replacing the filter's index with one in the list's order.
  const matchesSql = `SELECT ${keysSql}
    FROM (SELECT * FROM ${table} ${alias} WHERE ${filter.indexSql} OFFSET 0) ${alias}
    WHERE ${scopeSql} AND ${otherFilter?.sql ?? 'true'}`;
  return `ARRAY(SELECT id FROM (${order.buildRowsSql(matchesSql)}) matches)`;
}

/** The page's ids. PostgreSQL reads `scanned` only as far as the conditions that it evaluates need. */
function buildPageIdsSql(list: FilteredList, filters: SelectiveFilter[], order: PageOrder): string {
  const { table, alias, keysSql, scopeSql, sampleSize = DEFAULT_SAMPLE_SIZE } = list;
  const maxRowCount = MAX_SAMPLE_COUNT * sampleSize;
  const matchColumnsSql = filters.map(({ sql }, index) => `(${sql}) AS match_${index}`).join();
  // With a limit that it cannot read, the planner takes the index that returns a first row soonest.
  const scannedSql = order.buildRowsSql(
    `SELECT ${keysSql}, ${matchColumnsSql} FROM ${table} ${alias} WHERE ${scopeSql}`,
    `(SELECT ${maxRowCount})`,
  );

  const matchColumns = filters.map((_filter, index) => `match_${index}`);
  const isMatchSql = matchColumns.join(' AND ');
  const isFrequentSql = CHECKPOINTS.flatMap(({ sampleCount, matchCount }) =>
    matchColumns.map((column) => buildHasMatchesSql(column, matchCount, sampleCount * sampleSize)),
  ).join(' AND ');
  const isPageFullSql = buildHasMatchesSql(isMatchSql, order.rowCountSql, maxRowCount);
  const isSecondRarerSql = `(
    SELECT count(*) FILTER (WHERE match_1) < count(*) FILTER (WHERE match_0)
    FROM (SELECT * FROM scanned LIMIT ${3 * sampleSize}) sample
  )`;
  const [firstIdsSql, secondIdsSql] = filters.map((filter) =>
    buildIndexedIdsSql(list, filter, order),
  );

  return `(
    WITH scanned AS MATERIALIZED (${scannedSql})
    SELECT CASE
      WHEN ${isFrequentSql} AND (${isPageFullSql} OR ${buildHasEndedSql(maxRowCount)})
        OR ${buildHasEndedSql(sampleSize)}
      THEN ARRAY(SELECT id FROM scanned WHERE ${isMatchSql} LIMIT ${order.rowCountSql})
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
    filters.length > 0 ? `${alias}.id = ANY (${buildPageIdsSql(list, filters, order)})` : scopeSql;
  return `SELECT ${columnsSql} FROM ${table} ${alias} WHERE ${conditionSql}`;
}
