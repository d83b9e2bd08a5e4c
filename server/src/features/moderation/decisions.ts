import type { MemberContext } from '../../context.js';
import type { Queryable } from '../../database/pool.js';
import { NotFoundError } from '../../http/errors.js';
import { lockContent } from '../content/lockContent.js';
import { logModerationAction } from './actionLog.js';
import { hasReport, resolveReports } from './reports.js';
import type { Decision } from './schemas.js';
import { setHidden } from './setHidden.js';

export async function applyDecision(
  transaction: Queryable,
  context: MemberContext,
  { decision, ...target }: Decision,
): Promise<void> {
  const content = await lockContent(transaction, context, target);
  // Only a report opens a private message to moderators, and the log would quote it.
  if (!content.isVisible && !(await hasReport(transaction, target.targetId))) {
    throw new NotFoundError(target.targetType);
  }

  const event = decision === 'hide' ? 'hidden' : 'restored';
  const hasChanged = await setHidden(transaction, content, event);
  const hadOpenReports = await resolveReports(transaction, target.targetId);
  if (!hasChanged && !hadOpenReports) return;

  const action = decision === 'restore' && !hasChanged ? 'dismiss' : decision;
  await logModerationAction(transaction, { moderatorId: context.viewer.id, action, ...target });
}
