/** An SQL array of the members whom the viewer, `$1`, blocked. A subquery is evaluated once. */
export const BLOCKED_IDS_SQL = '(SELECT list_blocked_ids($1))::uuid[]';

/**
 * The visibility rule, as an SQL condition on the table alias `alias`. Hidden content is visible
 * only to its author and to moderators; content by a member whom the viewer blocked is not visible.
 * The statement's `$1` must be the viewer's id, or null for a guest.
 */
export function buildVisibilitySql(alias: string, authorColumn = 'author_id'): string {
  const authorId = `${alias}.${authorColumn}`;
  return `CASE WHEN $1::uuid IS NULL THEN NOT ${alias}.hidden ELSE (
    NOT ${alias}.hidden
    OR ${authorId} = $1
    OR (SELECT is_active_moderator($1))
  ) AND ${authorId} <> ALL (${BLOCKED_IDS_SQL}) END`;
}

/** An SQL expression for the API's `status`: `hidden`, or else the SQL expression `otherwise`. */
export function buildStatusSql(alias: string, otherwise = `'visible'`): string {
  return `CASE WHEN ${alias}.hidden THEN 'hidden' ELSE ${otherwise} END`;
}
