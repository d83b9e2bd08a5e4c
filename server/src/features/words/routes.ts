import { MINUTE_MS } from '../../clock.js';
import type { Queryable } from '../../database/pool.js';
import { requireFound } from '../../http/errors.js';
import { mapPage } from '../../http/pagination.js';
import { defineRoute } from '../../http/route.js';
import { entryParamsSchema } from '../dictionary/schemas.js';
import {
  countDueWords,
  findSavedWord,
  listDueWords,
  listSavedWords,
  saveWord,
  setRemovedAt,
  storeReview,
  toSavedWord,
  type SavedWordRow,
  type WordKey,
} from './queries.js';
import { previewIntervals, scheduleCard } from './scheduler.js';
import {
  reviewCardSchema,
  reviewInputSchema,
  reviewQueueQuerySchema,
  reviewQueueSchema,
  savedWordListQuerySchema,
  savedWordPageSchema,
  savedWordSchema,
  saveWordInputSchema,
  type ReviewCard,
} from './schemas.js';

/** Saving and grading take one tap each, so they get more than the shared write limit. */
const rateLimit = { name: 'words', max: 600, windowMs: MINUTE_MS };

const getSavedWord = async (database: Queryable, key: WordKey) =>
  requireFound(await findSavedWord(database, key), 'word');

function toReviewCard(row: SavedWordRow, now: Date): ReviewCard {
  return { ...toSavedWord(row), intervalSeconds: previewIntervals(row.card, now) };
}

const listWords = defineRoute({
  method: 'get',
  path: '/me/words',
  operationId: 'listSavedWords',
  summary: 'List My words, the last saved first',
  access: 'signedIn',
  query: savedWordListQuerySchema,
  response: savedWordPageSchema,
  async handler({ database, viewer, query }) {
    return mapPage(await listSavedWords(database, viewer.id, query), toSavedWord);
  },
});

const addWord = defineRoute({
  method: 'post',
  path: '/me/words',
  operationId: 'saveWord',
  summary: 'Save a word; saving it again changes nothing',
  access: 'member',
  body: saveWordInputSchema,
  response: savedWordSchema,
  status: 201,
  rateLimit,
  async handler({ database, clock, viewer, body }) {
    const key = { userId: viewer.id, entryId: body.entryId };
    await saveWord(database, key, clock.now());
    return toSavedWord(await getSavedWord(database, key));
  },
});

const removeWord = defineRoute({
  method: 'delete',
  path: '/me/words/:id',
  operationId: 'removeSavedWord',
  summary: 'Remove a word; it can be restored for 7 days',
  access: 'member',
  params: entryParamsSchema,
  rateLimit,
  handler: ({ database, clock, viewer, params }) =>
    setRemovedAt(database, { userId: viewer.id, entryId: params.id }, clock.now()),
});

const restoreWord = defineRoute({
  method: 'post',
  path: '/me/words/:id/restore',
  operationId: 'restoreSavedWord',
  summary: 'Undo a removal, keeping the saved date and review progress',
  access: 'member',
  params: entryParamsSchema,
  response: savedWordSchema,
  rateLimit,
  async handler({ database, viewer, params }) {
    const key = { userId: viewer.id, entryId: params.id };
    await setRemovedAt(database, key, null);
    return toSavedWord(await getSavedWord(database, key));
  },
});

const getReviewQueue = defineRoute({
  method: 'get',
  path: '/me/words/due',
  operationId: 'getReviewQueue',
  summary: 'Count the words due for review and get the next cards',
  access: 'signedIn',
  query: reviewQueueQuerySchema,
  response: reviewQueueSchema,
  async handler({ database, clock, viewer, query }) {
    const now = clock.now();
    const counts = await countDueWords(database, viewer.id, now);
    const rows = await listDueWords(database, viewer.id, now, query.limit);
    return { ...counts, items: rows.map((row) => toReviewCard(row, now)) };
  },
});

const reviewWord = defineRoute({
  method: 'post',
  path: '/me/words/:id/reviews',
  operationId: 'reviewSavedWord',
  summary: 'Rate a card and get its new schedule; a retry counts once',
  access: 'member',
  params: entryParamsSchema,
  body: reviewInputSchema,
  response: reviewCardSchema,
  rateLimit,
  async handler({ database, clock, viewer, params, body }) {
    const now = clock.now();
    const key = { userId: viewer.id, entryId: params.id };
    const { card, reviewCount } = await getSavedWord(database, key);
    if (reviewCount === body.reviewCount) {
      await storeReview(database, key, reviewCount, scheduleCard(card, body.rating, now));
    }
    return toReviewCard(await getSavedWord(database, key), clock.now());
  },
});

export const wordRoutes = [listWords, addWord, removeWord, restoreWord, getReviewQueue, reviewWord];
