import type { MemberContext } from '../../context.js';
import type { Queryable } from '../../database/pool.js';
import { queryOptionalRow, runStatement } from '../../database/query.js';
import { ForbiddenError, NotFoundError, requireFound } from '../../http/errors.js';
import type { Target } from './schemas.js';
import { buildSummariesSql, getContentType, type SummaryRow } from './summaries.js';

export interface LockedContent extends SummaryRow {
  table: string;
}

/** Locks the target's row until `transaction` ends, whoever may see it. Throws 404 without one. */
export async function lockContent(
  transaction: Queryable,
  context: MemberContext,
  { targetType, targetId }: Target,
): Promise<LockedContent> {
  const contentType = getContentType(context, targetType);
  const { table, container } = contentType;
  // Deleting a container locks it and then its rows, so the opposite order would deadlock.
  if (container) {
    await runStatement(
      transaction,
      `SELECT FROM ${container.table}
       WHERE id = (SELECT ${container.column} FROM ${table} WHERE id = $1) FOR NO KEY UPDATE`,
      [targetId],
    );
  }
  await runStatement(transaction, `SELECT FROM ${table} WHERE id = $1 FOR NO KEY UPDATE`, [
    targetId,
  ]);

  const row = await queryOptionalRow<SummaryRow>(
    transaction,
    buildSummariesSql([contentType], () => 'content.id = $3'),
    [context.viewer.id, context.clock.now(), targetId],
  );
  return { ...requireFound(row, targetType), table };
}

/** Before a write that refers to content, such as a reply. Throws 404 unless the viewer sees it. */
export async function lockVisibleContent(
  transaction: Queryable,
  context: MemberContext,
  target: Target,
): Promise<LockedContent> {
  const content = await lockContent(transaction, context, target);
  if (!content.isVisible) throw new NotFoundError(target.targetType);
  return content;
}

/** Before an edit or a deletion. Throws 403 or 404 unless the viewer is the author. */
export async function lockOwnContent(
  transaction: Queryable,
  context: MemberContext,
  target: Target,
): Promise<LockedContent> {
  const content = await lockContent(transaction, context, target);
  if (content.authorId === context.viewer.id) return content;
  throw content.isVisible
    ? new ForbiddenError(`Only its author can change this ${target.targetType}`)
    : new NotFoundError(target.targetType);
}
