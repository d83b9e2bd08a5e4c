import { z } from 'zod';
import { getPreferredLanguage, languageSchema } from '../../http/language.js';
import { defineRoute } from '../../http/route.js';
import type { Feature } from '../feature.js';
import { DOCUMENT_NAMES } from './documents.js';
import { createLegalPage } from './legalPage.js';

const getLegalPage = defineRoute({
  method: 'get',
  path: '/legal/:document',
  operationId: 'getLegalPage',
  summary: 'The terms, community rules, privacy policy or account deletion page',
  access: 'public',
  params: z.object({ document: z.enum(DOCUMENT_NAMES) }),
  query: z.object({ language: languageSchema.optional() }),
  response: z.string(),
  responseType: 'text/html',
  handler({ config, request, params, query }) {
    const language = query.language ?? getPreferredLanguage(request);
    return createLegalPage(params.document, language, config.CONTACT_EMAIL);
  },
});

export const legalFeature: Feature = { routes: [getLegalPage] };
