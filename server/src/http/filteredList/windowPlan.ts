import { joinConditions } from '../../database/parameters.js';
import type { PageOrder } from '../pagination.js';
import {
  buildFirstRowsSql,
  buildIndexedPageSql,
  buildScannedPageSql,
  MIN_SAMPLE_MATCH_COUNT,
} from './subqueries.js';
import type { FilteredList, WindowFilter } from './types.js';

const SAMPLE_SIZE = 32;
/** A window is sized for this many pages of matches, at the previous attempt's rate. */
const WINDOW_PAGE_COUNT = 1.4;
/** Added to an attempt's match count, so that an attempt without a match has a rate. */
const PSEUDOCOUNT = 0.5;
/** Lets the windows grow when all sampled rows have one time. */
const MIN_SAMPLE_HOURS = 0.1;
/** Instead of a longer window, the plan reads all matches. */
const MAX_WINDOW_HOURS = 3000;

/** The first attempt: the sample's matches or, if those are frequent, a scan's. */
function buildFirstAttemptSql(list: FilteredList, order: PageOrder, filter: WindowFilter): string {
  const columnsSql = `ctid, (${filter.sql}) AS is_match, ${filter.timeColumn} AS time`;
  return `SELECT max(time) AS end_time,
      greatest(date_part('epoch', max(time) - min(time)) / 3600, ${MIN_SAMPLE_HOURS}) AS hours,
      count(*) < ${SAMPLE_SIZE} AS is_exhaustive,
      CASE WHEN count(*) FILTER (WHERE is_match) >= ${MIN_SAMPLE_MATCH_COUNT}
        THEN ${buildScannedPageSql(list, order, filter)}
        ELSE coalesce(array_agg(ctid) FILTER (WHERE is_match), '{}')
      END AS ctids
    FROM (${buildFirstRowsSql(list, order, columnsSql, SAMPLE_SIZE)}) sample`;
}

/**
 * A SELECT of the page of a list that is newest first. Each attempt after the first reads the matches
 * of a longer time window from the index. Every window ends at the list's first row, so the rows
 * outside it are older than those inside. If no window fills the page, all matches are read.
 */
export function buildWindowPlanSql(
  list: FilteredList,
  order: PageOrder,
  filter: WindowFilter,
): string {
  const { sql, timeColumn, rowFacetsSql, partitions, areFacetsSelective } = filter;
  function buildPageSql(buildFacetConditionSql: (facetsSql: string) => string | undefined) {
    const indexConditions = partitions.map(({ wordsSql, facetsSql }) =>
      joinConditions(wordsSql, buildFacetConditionSql(facetsSql)),
    );
    return buildIndexedPageSql(list, order, { sql, indexSql: `(${indexConditions.join(' OR ')})` });
  }

  const nextHoursSql = `hours * ${WINDOW_PAGE_COUNT} * ${order.rowCountSql} / (cardinality(ctids) + ${PSEUDOCOUNT})`;
  const windowPageSql = buildPageSql(
    (facetsSql) => `to_period_keys(${rowFacetsSql}, ${timeColumn})
      && list_window_keys(${facetsSql}, end_time, ${nextHoursSql})`,
  );
  const wholeIndexPageSql = buildPageSql((facetsSql) =>
    areFacetsSelective ? `${rowFacetsSql} COLLATE "C" && ${facetsSql}` : undefined,
  );
  const isFinalSql = `(is_exhaustive OR cardinality(ctids) = ${order.rowCountSql})`;

  return `WITH RECURSIVE attempts AS (
      ${buildFirstAttemptSql(list, order, filter)}
      UNION ALL
      SELECT end_time, ${nextHoursSql}, false, ${windowPageSql}
      FROM attempts WHERE NOT ${isFinalSql} AND ${nextHoursSql} < ${MAX_WINDOW_HOURS}
    )
    SELECT coalesce((SELECT ctids FROM attempts WHERE ${isFinalSql}), ${wholeIndexPageSql})`;
}
