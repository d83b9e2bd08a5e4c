import { requireFound } from '../../http/errors.js';
import { defineRoute } from '../../http/route.js';
import type { Feature } from '../feature.js';
import { findKanji } from './queries.js';
import { kanjiParamsSchema, kanjiSchema } from './schemas.js';

const getKanji = defineRoute({
  method: 'get',
  path: '/kanji/:character',
  operationId: 'getKanji',
  summary: 'Get a kanji with its readings, strokes and common words',
  access: 'public',
  params: kanjiParamsSchema,
  response: kanjiSchema,
  async handler({ database, params }) {
    return requireFound(await findKanji(database, params.character.normalize('NFKC')), 'kanji');
  },
});

export const kanjiFeature: Feature = { routes: [getKanji] };
