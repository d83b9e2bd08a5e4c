import type { MemberContext } from '../../context.js';
import type { Queryable } from '../../database/pool.js';
import { runStatement } from '../../database/query.js';
import { mapPage, queryPage, type PageQuery } from '../../http/pagination.js';
import type { SavableType, Target } from '../content/schemas.js';
import { buildTargetSummarySql, toContentSummary, type SummaryRow } from '../content/summaries.js';

/** An SQL expression for `isSaved`. The statement's `$1` must be the viewer's id, or null. */
export function buildIsSavedSql(idColumn: string): string {
  return `($1::uuid IS NOT NULL AND EXISTS (
    SELECT FROM saved_items WHERE saved_items.target_id = ${idColumn} AND saved_items.user_id = $1
  ))`;
}

export async function listSavedItems(
  context: MemberContext,
  query: PageQuery & { targetType?: SavableType },
) {
  const page = await queryPage<SummaryRow & { savedAt: string; savedId: string }>(
    context.database,
    {
      sql: `SELECT summary.*, s.saved_at AS "savedAt", s.target_id AS "savedId"
            FROM saved_items s JOIN ${buildTargetSummarySql(context, 's')} ON summary."isVisible"
            WHERE s.user_id = $1 AND ($3::text IS NULL OR s.target_type = $3)`,
      values: [context.viewer.id, context.clock.now(), query.targetType],
      orderBy: ['savedAt', 'savedId'],
      direction: 'DESC',
    },
    query,
  );
  return mapPage(page, (row) => ({ savedAt: row.savedAt, ...toContentSummary(context, row) }));
}

export async function insertSavedItem(database: Queryable, userId: string, target: Target) {
  await runStatement(
    database,
    `INSERT INTO saved_items (user_id, target_type, target_id) VALUES ($1, $2, $3)
     ON CONFLICT DO NOTHING`,
    [userId, target.targetType, target.targetId],
  );
}

export async function deleteSavedItem(database: Queryable, userId: string, target: Target) {
  await runStatement(
    database,
    'DELETE FROM saved_items WHERE user_id = $1 AND target_type = $2 AND target_id = $3',
    [userId, target.targetType, target.targetId],
  );
}

export async function deleteSavedItemsOfUser(database: Queryable, userId: string): Promise<void> {
  await runStatement(database, 'DELETE FROM saved_items WHERE user_id = $1', [userId]);
}
