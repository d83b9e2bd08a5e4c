import { HOUR_MS } from '../../clock.js';
import { runTransaction } from '../../database/transaction.js';
import { pageQuerySchema } from '../../http/pagination.js';
import { defineRoute } from '../../http/route.js';
import { authorPageSchema } from '../users/author.js';
import { userIdParamsSchema } from '../users/schemas.js';
import { listModerationActions } from './actionLog.js';
import { listBannedMembers, setBanned } from './bans.js';
import { applyDecision } from './decisions.js';
import { listReportedItems } from './queue.js';
import { getReport, submitReport } from './reports.js';
import {
  actionPageSchema,
  decisionSchema,
  queuePageSchema,
  reportInputSchema,
  reportSchema,
} from './schemas.js';

const createReport = defineRoute({
  method: 'post',
  path: '/reports',
  operationId: 'createReport',
  summary: 'Report content or a member; a repeated report changes nothing',
  access: 'member',
  rateLimit: { name: 'report', max: 60, windowMs: HOUR_MS },
  body: reportInputSchema,
  status: 201,
  response: reportSchema,
  handler: (context) =>
    runTransaction(context.database, async (transaction) => {
      await submitReport(transaction, context, context.body);
      return getReport(transaction, context.body.targetId, context.viewer.id);
    }),
});

const listReports = defineRoute({
  method: 'get',
  path: '/moderation/reports',
  operationId: 'listReportedItems',
  summary: 'List the items with open reports, longest waiting first',
  access: 'moderator',
  query: pageQuerySchema,
  response: queuePageSchema,
  handler: (context) => listReportedItems(context, context.query),
});

const createDecision = defineRoute({
  method: 'post',
  path: '/moderation/decisions',
  operationId: 'createDecision',
  summary: 'Hide or restore an item, and resolve its reports',
  access: 'moderator',
  body: decisionSchema,
  handler: (context) =>
    runTransaction(context.database, (transaction) =>
      applyDecision(transaction, context, context.body),
    ),
});

const listBans = defineRoute({
  method: 'get',
  path: '/moderation/bans',
  operationId: 'listBannedMembers',
  summary: 'List the banned members by name',
  access: 'moderator',
  query: pageQuerySchema,
  response: authorPageSchema,
  handler: (context) => listBannedMembers(context, context.query),
});

const banMember = defineRoute({
  method: 'put',
  path: '/moderation/bans/:userId',
  operationId: 'banMember',
  summary: 'Ban a member, and resolve the reports on their profile',
  access: 'moderator',
  params: userIdParamsSchema,
  handler: ({ database, viewer, params }) =>
    runTransaction(database, (transaction) =>
      setBanned(transaction, { moderatorId: viewer.id, userId: params.userId, banned: true }),
    ),
});

const unbanMember = defineRoute({
  method: 'delete',
  path: '/moderation/bans/:userId',
  operationId: 'unbanMember',
  summary: 'Lift a ban',
  access: 'moderator',
  params: userIdParamsSchema,
  handler: ({ database, viewer, params }) =>
    runTransaction(database, (transaction) =>
      setBanned(transaction, { moderatorId: viewer.id, userId: params.userId, banned: false }),
    ),
});

const listActions = defineRoute({
  method: 'get',
  path: '/moderation/actions',
  operationId: 'listModerationActions',
  summary: 'List the action log, newest first',
  access: 'moderator',
  query: pageQuerySchema,
  response: actionPageSchema,
  handler: (context) => listModerationActions(context, context.query),
});

export const moderationRoutes = [
  createReport,
  listReports,
  createDecision,
  listBans,
  banMember,
  unbanMember,
  listActions,
];
