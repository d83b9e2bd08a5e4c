import type { MemberContext } from '../../context.js';
import type { Queryable } from '../../database/pool.js';
import { runStatement } from '../../database/query.js';
import { mapPage, queryPage, type PageQuery } from '../../http/pagination.js';
import { buildTargetSummarySql, toContentSummary, type SummaryRow } from '../content/summaries.js';
import { buildAuthorSql, toAuthor, type AuthorRow } from '../users/author.js';
import type { ModerationAction } from './schemas.js';

interface NewAction extends Pick<ModerationAction, 'action' | 'targetType'> {
  /** Null for an automatic action. */
  moderatorId: string | null;
  targetId?: string;
  /** Names what has no summary to show, such as a deleted article's title or rate codes. */
  detail?: string;
}

interface ActionRow extends Omit<ModerationAction, 'moderator' | 'target'> {
  moderator: AuthorRow | null;
  target: SummaryRow | null;
}

/** Call it in the transaction of every write that a moderator makes. */
export async function logModerationAction(
  transaction: Queryable,
  { moderatorId, action, targetType, targetId, detail = '' }: NewAction,
): Promise<void> {
  await runStatement(
    transaction,
    `INSERT INTO moderation_actions (moderator_id, action, target_type, target_id, detail)
     VALUES ($1, $2, $3, $4, $5)`,
    [moderatorId, action, targetType, targetId, detail],
  );
}

export async function listModerationActions(context: MemberContext, query: PageQuery) {
  const page = await queryPage<ActionRow>(
    context.database,
    {
      sql: `SELECT a.id, a.action, a.target_type AS "targetType", a.detail,
              a.created_at AS "createdAt", ${buildAuthorSql('a.moderator_id')} AS moderator,
              to_json(summary) AS target
            FROM moderation_actions a LEFT JOIN ${buildTargetSummarySql(context, 'a')} ON true`,
      values: [context.viewer.id, context.clock.now()],
      orderBy: ['createdAt', 'id'],
      direction: 'DESC',
    },
    query,
  );
  return mapPage(page, (row): ModerationAction => ({
    ...row,
    moderator: row.moderator && toAuthor(context.config, row.moderator),
    target: row.target && toContentSummary(context, row.target),
  }));
}
