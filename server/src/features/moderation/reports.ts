import type { MemberContext } from '../../context.js';
import type { Queryable } from '../../database/pool.js';
import { queryOptionalRow, queryRow } from '../../database/query.js';
import { ForbiddenError, NotFoundError } from '../../http/errors.js';
import { lockContent, type LockedContent } from '../content/lockContent.js';
import { logModerationAction } from './actionLog.js';
import type { Report, ReportInput } from './schemas.js';
import { setHidden } from './setHidden.js';

const AUTO_HIDE_REPORTER_COUNT = 3;

/** Whether the target has any report, resolved or not; with `reporterId`, one by that user. */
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
     WHERE r.target_id = $1 AND NOT r.resolved AND u.deleted_at IS NULL`,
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

  await transaction.query(
    `INSERT INTO reports (target_type, target_id, reporter_id, reason, note)
     VALUES ($1, $2, $3, $4, $5)`,
    [target.targetType, target.targetId, reporterId, reason, note],
  );
  if ((await countOpenReports(transaction, target.targetId)) < AUTO_HIDE_REPORTER_COUNT) return;
  if (await setHidden(transaction, content, 'auto_hidden')) {
    await logModerationAction(transaction, { moderatorId: null, action: 'auto_hide', ...target });
  }
}

/** Before a deletion, so that an author cannot leave the queue by deleting a reported post. */
export async function copyOpenReportsToAuthor(transaction: Queryable, content: LockedContent) {
  await transaction.query(
    `INSERT INTO reports (target_type, target_id, reporter_id, reason, note, created_at)
     SELECT 'member', $2, reporter_id, reason, '“' || left($3, 300) || '” ' || note, created_at
     FROM reports WHERE target_id = $1 AND NOT resolved
     ON CONFLICT DO NOTHING`,
    [content.targetId, content.authorId, `${content.title}: ${content.body}`],
  );
}

/** Returns false if the target had no open report. */
export async function resolveReports(database: Queryable, targetId: string): Promise<boolean> {
  const { rowCount } = await database.query(
    'UPDATE reports SET resolved = true WHERE target_id = $1 AND NOT resolved',
    [targetId],
  );
  return rowCount !== 0;
}
