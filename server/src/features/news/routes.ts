import { z } from 'zod';
import { getPreferredLanguage } from '../../http/language.js';
import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/validation.js';
import { defineEditorialRoutes } from '../moderation/editorialRoutes.js';
import { parseBlocks } from './parseBlocks.js';
import * as queries from './queries.js';
import {
  articleInputSchema,
  articlePageSchema,
  articleQuerySchema,
  articleSchema,
  previewSchema,
} from './schemas.js';
import { createSharePage } from './sharePage.js';

const listArticles = defineRoute({
  method: 'get',
  path: '/news',
  operationId: 'listArticles',
  summary: 'List articles, newest first',
  access: 'public',
  query: articleQuerySchema,
  response: articlePageSchema,
  handler: (context) => queries.listArticles(context, context.query),
});

const getArticle = defineRoute({
  method: 'get',
  path: '/news/:id',
  operationId: 'getArticle',
  summary: 'Get an article',
  access: 'optionalViewer',
  params: idParamsSchema,
  response: articleSchema,
  handler: (context) => queries.getArticle(context, context.params.id),
});

const getSharePage = defineRoute({
  method: 'get',
  path: '/share/news/:id',
  operationId: 'getArticleSharePage',
  summary: "An article's public page",
  access: 'public',
  params: idParamsSchema,
  response: z.string(),
  responseType: 'text/html',
  async handler(context) {
    const article = await queries.getArticle(context, context.params.id);
    return createSharePage(article, getPreferredLanguage(context.request));
  },
});

const previewArticle = defineRoute({
  method: 'post',
  path: '/moderation/news-preview',
  operationId: 'previewArticle',
  summary: "Split a draft's body into the blocks that readers will see; stores nothing",
  access: 'moderator',
  body: articleInputSchema.pick({ body: true }),
  response: previewSchema,
  handler: ({ body }) => ({ blocks: parseBlocks(body.body) }),
});

export const newsRoutes = [
  listArticles,
  getArticle,
  getSharePage,
  previewArticle,
  ...defineEditorialRoutes({
    name: 'Article',
    path: '/news',
    contentType: queries.articleContentType,
    inputSchema: articleInputSchema,
    resourceSchema: articleSchema,
    insertRow: queries.insertArticle,
    updateRow: queries.updateArticle,
    getResource: queries.getArticle,
  }),
];
