import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/validation.js';
import { deleteOwnContent } from '../content/deleteOwnContent.js';
import { createOnce, idempotencyHeadersSchema } from '../content/idempotency.js';
import { updateOwnContent } from '../content/updateOwnContent.js';
import { lockActiveAccount } from '../users/lockActiveAccount.js';
import * as queries from './queries.js';
import { jobInputSchema, jobPageSchema, jobQuerySchema, jobSchema } from './schemas.js';
import { vacancyStatusInputSchema } from './vacancy.js';

const listJobs = defineRoute({
  method: 'get',
  path: '/jobs',
  operationId: 'listJobs',
  summary: 'List, filter or search jobs, newest first',
  access: 'optionalViewer',
  query: jobQuerySchema,
  response: jobPageSchema,
  handler: (context) => queries.listJobs(context, context.query),
});

const getJob = defineRoute({
  method: 'get',
  path: '/jobs/:id',
  operationId: 'getJob',
  summary: 'Get a job',
  access: 'optionalViewer',
  params: idParamsSchema,
  response: jobSchema,
  handler: (context) => queries.getJob(context, context.params.id),
});

const createJob = defineRoute({
  method: 'post',
  path: '/jobs',
  operationId: 'createJob',
  summary: 'Post a job',
  access: 'member',
  headers: idempotencyHeadersSchema,
  body: jobInputSchema,
  status: 201,
  response: jobSchema,
  async handler(context) {
    const postedBy = context.viewer.id;
    const jobId = await createOnce(context, async (transaction, id) => {
      await lockActiveAccount(transaction, postedBy);
      await queries.insertJob(transaction, { ...context.body, id, postedBy });
    });
    return queries.getJob(context, jobId);
  },
});

const updateJob = defineRoute({
  method: 'put',
  path: '/jobs/:id',
  operationId: 'updateJob',
  summary: "Edit the viewer's own job",
  access: 'member',
  params: idParamsSchema,
  body: jobInputSchema,
  response: jobSchema,
  async handler(context) {
    const { id } = context.params;
    await updateOwnContent(context, 'job', (transaction) =>
      queries.updateJob(transaction, id, context.body),
    );
    return queries.getJob(context, id);
  },
});

const setJobStatus = defineRoute({
  method: 'put',
  path: '/jobs/:id/status',
  operationId: 'setJobStatus',
  summary: "Close or reopen the viewer's own job",
  access: 'member',
  params: idParamsSchema,
  body: vacancyStatusInputSchema,
  response: jobSchema,
  async handler(context) {
    const { id } = context.params;
    await updateOwnContent(context, 'job', (transaction) =>
      queries.updateJobStatus(transaction, id, context.body.status),
    );
    return queries.getJob(context, id);
  },
});

const deleteJob = defineRoute({
  method: 'delete',
  path: '/jobs/:id',
  operationId: 'deleteJob',
  summary: "Delete the viewer's own job",
  access: 'member',
  params: idParamsSchema,
  handler: (context) =>
    deleteOwnContent(context, { targetType: 'job', targetId: context.params.id }),
});

export const jobRoutes = [listJobs, getJob, createJob, updateJob, setJobStatus, deleteJob];
