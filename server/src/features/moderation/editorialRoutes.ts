import type { z } from 'zod';
import type { MemberContext } from '../../context.js';
import type { Queryable } from '../../database/pool.js';
import { runStatement } from '../../database/query.js';
import { runTransaction } from '../../database/transaction.js';
import { defineRoute, type Route } from '../../http/route.js';
import { idParamsSchema } from '../../http/validation.js';
import type { ContentType } from '../content/contentType.js';
import { createOnce, idempotencyHeadersSchema } from '../content/idempotency.js';
import { lockContent } from '../content/lockContent.js';
import { logModerationAction } from './actionLog.js';

export type EditorialValues<Input> = Input & { id: string; moderatorId: string };

/** Content that has no author: any moderator may add, edit and delete it. */
interface EditorialResource<Input, Resource> {
  /** The suffix of the operation ids: `Article` gives `createArticle`. */
  name: string;
  path: string;
  contentType: ContentType;
  inputSchema: z.ZodType<Input>;
  resourceSchema: z.ZodType<Resource>;
  insertRow(transaction: Queryable, values: EditorialValues<Input>): Promise<void>;
  updateRow(transaction: Queryable, values: EditorialValues<Input>): Promise<void>;
  getResource(context: MemberContext, id: string): Promise<Resource>;
}

/** Returns the POST, PUT and DELETE routes of `resource`, each of which logs its write. */
export function defineEditorialRoutes<Input, Resource>(
  resource: EditorialResource<Input, Resource>,
): Route[] {
  const { name, path, inputSchema, resourceSchema } = resource;
  const { type: targetType, table } = resource.contentType;

  const createRoute = defineRoute({
    method: 'post',
    path,
    operationId: `create${name}`,
    summary: `Add one ${name.toLowerCase()}`,
    access: 'moderator',
    headers: idempotencyHeadersSchema,
    body: inputSchema,
    status: 201,
    response: resourceSchema,
    async handler(context) {
      const moderatorId = context.viewer.id;
      const createdId = await createOnce(context, async (transaction, id) => {
        await resource.insertRow(transaction, { ...context.body, id, moderatorId });
        await logModerationAction(transaction, {
          moderatorId,
          action: 'create',
          targetType,
          targetId: id,
        });
      });
      return resource.getResource(context, createdId);
    },
  });

  const updateRoute = defineRoute({
    method: 'put',
    path: `${path}/:id`,
    operationId: `update${name}`,
    summary: `Edit the ${name.toLowerCase()}`,
    access: 'moderator',
    params: idParamsSchema,
    body: inputSchema,
    response: resourceSchema,
    async handler(context) {
      const { database, viewer, params, body } = context;
      const target = { targetType, targetId: params.id };
      await runTransaction(database, async (transaction) => {
        await lockContent(transaction, context, target);
        await resource.updateRow(transaction, { ...body, id: params.id, moderatorId: viewer.id });
        await logModerationAction(transaction, {
          moderatorId: viewer.id,
          action: 'update',
          ...target,
        });
      });
      return resource.getResource(context, params.id);
    },
  });

  const deleteRoute = defineRoute({
    method: 'delete',
    path: `${path}/:id`,
    operationId: `delete${name}`,
    summary: `Delete the ${name.toLowerCase()}`,
    access: 'moderator',
    params: idParamsSchema,
    handler: (context) =>
      runTransaction(context.database, async (transaction) => {
        const target = { targetType, targetId: context.params.id };
        const { title } = await lockContent(transaction, context, target);
        await runStatement(transaction, `DELETE FROM ${table} WHERE id = $1`, [target.targetId]);
        await logModerationAction(transaction, {
          moderatorId: context.viewer.id,
          action: 'delete',
          detail: title,
          ...target,
        });
      }),
  });

  return [createRoute, updateRoute, deleteRoute];
}
