import type { MemberContext } from '../../context.js';
import { mapPage, queryPage, type PageQuery } from '../../http/pagination.js';
import {
  buildImageUrls,
  buildTargetSummarySql,
  toContentSummary,
  type SummaryRow,
} from '../content/summaries.js';
import { buildAuthorSql, toAuthor, type AuthorRow } from '../users/author.js';
import type { QueueItem, ReportInput } from './schemas.js';

interface QueueRow extends SummaryRow {
  author: AuthorRow;
  isAuthorBanned: boolean;
  reports: { reason: ReportInput['reason']; note: string; reporter: AuthorRow }[];
  firstReportedAt: string;
  reportedId: string;
}

/** One row per target, from its earliest open report, so that a page reads an index in order. */
const OPEN_REPORTS_SQL = `
  SELECT earliest.target_type, earliest.target_id, earliest.created_at AS first_reported_at, (
    SELECT json_agg(
      json_build_object(
        'reason', r.reason, 'note', r.note, 'reporter', ${buildAuthorSql('r.reporter_id')}
      )
      ORDER BY r.created_at
    )
    FROM reports r WHERE r.target_id = earliest.target_id AND NOT r.resolved
  ) AS reports
  FROM reports earliest
  WHERE NOT earliest.resolved AND earliest.reporter_id IN (
    SELECT r.reporter_id FROM reports r WHERE r.target_id = earliest.target_id AND NOT r.resolved
    ORDER BY r.created_at, r.reporter_id LIMIT 1
  )`;

function toQueueItem(context: MemberContext, row: QueueRow): QueueItem {
  return {
    target: toContentSummary(context, row),
    body: row.body,
    imageUrls: buildImageUrls(context, row, 'full'),
    author: toAuthor(context.config, row.author),
    isAuthorBanned: row.isAuthorBanned,
    reports: row.reports.map((report) => ({
      ...report,
      reporter: toAuthor(context.config, report.reporter),
    })),
    firstReportedAt: row.firstReportedAt,
  };
}

/** Ignores `isVisible`: a report shows a moderator even a private message. */
export async function listReportedItems(context: MemberContext, query: PageQuery) {
  const page = await queryPage<QueueRow>(
    context.database,
    {
      sql: `SELECT summary.*, item.reports, item.first_reported_at AS "firstReportedAt",
              item.target_id AS "reportedId",
              ${buildAuthorSql('u.id')} AS author, u.banned AS "isAuthorBanned"
            FROM (${OPEN_REPORTS_SQL}) item
            JOIN ${buildTargetSummarySql(context, 'item')} ON true
            JOIN users u ON u.id = summary."authorId"`,
      values: [context.viewer.id, context.clock.now()],
      orderBy: ['firstReportedAt', 'reportedId'],
      direction: 'ASC',
    },
    query,
  );
  return mapPage(page, (row) => toQueueItem(context, row));
}
