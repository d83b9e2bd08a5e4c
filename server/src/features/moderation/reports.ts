import type { MemberContext } from '../../context.js';
import type { Queryable } from '../../database/pool.js';
import { queryOptionalRow, queryRow, runStatement } from '../../database/query.js';
import { ForbiddenError, NotFoundError } from '../../http/errors.js';
import { lockContent, type LockedContent } from '../content/lockContent.js';
import { buildTargetSummarySql, listContentTypes } from '../content/summaries.js';
import { logModerationAction } from './actionLog.js';
import type { Report, ReportInput } from './schemas.js';
import { setHidden } from './setHidden.js';

const AUTO_HIDE_REPORTER_COUNT = 3;

/** Whether the target has a report, resolved or not; with `reporterId`, one by that user. */
export async function hasReport(database: Queryable, targetId: string, reporterId?: string) {
  const report = await queryOptionalRow(
    database,
    'SELECT FROM reports WHERE target_id = $1 AND ($2::uuid IS NULL OR reporter_id = $2) LIMIT 1',
    [targetId, reporterId],
  );
  return report !== undefined;
}

export function getReport(database: Queryable, targetId: string, reporterId: string) {
  return queryRow<Report>(
    database,
    `SELECT target_type AS "targetType", target_id AS "targetId", reporter_id AS "reporterId",
       reason, note, resolved
     FROM reports WHERE target_id = $1 AND reporter_id = $2`,
    [targetId, reporterId],
  );
}

/** Deleted accounts do not count, or one person could sign up three times with one email. */
async function countOpenReports(database: Queryable, targetId: string): Promise<number> {
  const { count } = await queryRow<{ count: number }>(
    database,
    `SELECT count(*)::integer FROM reports r JOIN users u ON u.id = r.reporter_id
     WHERE r.target_id = $1 AND NOT r.resolved AND NOT r.reopened AND u.deleted_at IS NULL`,
    [targetId],
  );
  return count;
}

/** The lock on the content makes simultaneous reports count one after the other. */
export async function submitReport(
  transaction: Queryable,
  context: MemberContext,
  { reason, note = '', ...target }: ReportInput,
): Promise<void> {
  const reporterId = context.viewer.id;
  const content = await lockContent(transaction, context, target);
  if (await hasReport(transaction, target.targetId, reporterId)) return;
  if (!content.isVisible) throw new NotFoundError(target.targetType);
  if (content.authorId === reporterId) throw new ForbiddenError('Authors cannot report themselves');

  await runStatement(
    transaction,
    `INSERT INTO reports (target_type, target_id, reporter_id, reason, note)
     VALUES ($1, $2, $3, $4, $5)`,
    [target.targetType, target.targetId, reporterId, reason, note],
  );
  if ((await countOpenReports(transaction, target.targetId)) < AUTO_HIDE_REPORTER_COUNT) return;
  if (await setHidden(transaction, content, 'auto_hidden')) {
    await logModerationAction(transaction, { moderatorId: null, action: 'auto_hide', ...target });
  }
}

/**
 * Before a deletion, so that an author cannot leave the queue by deleting a reported post, or the
 * thread or shop that contains it. Each open report on those moves to the post's author.
 */
export async function copyOpenReportsToAuthors(
  transaction: Queryable,
  context: MemberContext,
  content: LockedContent,
) {
  const containedIdsSql = listContentTypes(context).flatMap(({ table, container }) =>
    container?.table === content.table
      ? `SELECT id FROM ${table} WHERE ${container.column} = $3`
      : [],
  );
  await runStatement(
    transaction,
    `INSERT INTO reports (target_type, target_id, reporter_id, reason, note, created_at)
     SELECT DISTINCT ON (summary."authorId", r.reporter_id)
       'member', summary."authorId", r.reporter_id, r.reason,
       '“' || left(summary.title || ': ' || summary.body, 300) || '” ' || r.note, r.created_at
     FROM reports r JOIN ${buildTargetSummarySql(context, 'r')} ON true
     WHERE NOT r.resolved
       AND r.target_id IN (${['SELECT $3::uuid', ...containedIdsSql].join(' UNION ALL ')})
     ORDER BY summary."authorId", r.reporter_id, r.created_at
     ON CONFLICT (target_id, reporter_id) DO UPDATE
     SET resolved = false, reopened = true, reason = excluded.reason, note = excluded.note,
       created_at = excluded.created_at
     WHERE reports.resolved`,
    [context.viewer.id, context.clock.now(), content.targetId],
  );
}

/** Returns false if the target had no open report. */
export async function resolveReports(database: Queryable, targetId: string): Promise<boolean> {
  const { rowCount } = await runStatement(
    database,
    'UPDATE reports SET resolved = true WHERE target_id = $1 AND NOT resolved',
    [targetId],
  );
  return rowCount !== 0;
}
