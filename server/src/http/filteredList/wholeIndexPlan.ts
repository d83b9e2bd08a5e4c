import type { PageOrder } from '../pagination.js';
import {
  buildFirstRowsSql,
  buildIndexedPageSql,
  buildScannedPageSql,
  MAX_SCANNED_ROW_COUNT,
  MIN_SAMPLE_MATCH_COUNT,
} from './subqueries.js';
import type { FilteredList, WholeIndexFilter } from './types.js';

const DEFAULT_SAMPLE_SIZE = 120;

/**
 * A SELECT of the page: from a scan if the matches are frequent, or else from all matches in the
 * index. PostgreSQL reads `sample` and `scan` only as far as a condition needs them.
 */
export function buildWholeIndexPlanSql(
  list: FilteredList,
  order: PageOrder,
  filter: WholeIndexFilter,
) {
  const { sampleSize = DEFAULT_SAMPLE_SIZE } = list;
  const sampleSql = buildFirstRowsSql(list, order, `(${filter.sql}) AS is_match`, sampleSize);
  const scannedRowsSql = buildFirstRowsSql(list, order, 'true', MAX_SCANNED_ROW_COUNT);

  const isFrequentSql = `EXISTS (SELECT FROM sample WHERE is_match OFFSET ${MIN_SAMPLE_MATCH_COUNT - 1})`;
  const isPageFullSql = `(SELECT cardinality(ctids) FROM scan) = ${order.rowCountSql}`;
  const endsInSampleSql = `(SELECT count(*) FROM sample) < ${sampleSize}`;
  const endsInScanSql = `(SELECT count(*) FROM (${scannedRowsSql}) scanned) < ${MAX_SCANNED_ROW_COUNT}`;

  return `WITH sample AS MATERIALIZED (${sampleSql}),
      scan AS MATERIALIZED (SELECT ${buildScannedPageSql(list, order, filter)} AS ctids)
    SELECT CASE
      WHEN ${isFrequentSql} AND (${isPageFullSql} OR ${endsInScanSql}) OR ${endsInSampleSql}
        THEN (SELECT ctids FROM scan)
      ELSE ${buildIndexedPageSql(list, order, filter)}
    END`;
}
