import type { PoolClient } from 'pg';
import { runTransaction } from '../../../database/transaction.js';
import { ApiError, requireFound, ValidationError } from '../../../http/errors.js';
import { defineRoute } from '../../../http/route.js';
import { idParamsSchema } from '../../../http/validation.js';
import { lockDictionary, updateEntryMeanings } from '../import/storeDictionary.js';
import { findEntry } from '../queries.js';
import { entryParamsSchema } from '../schemas.js';
import { applyCorrection } from './applyCorrection.js';
import {
  findCorrection,
  listCorrections,
  setCorrectionStatus,
  upsertCorrection,
} from './queries.js';
import {
  correctionDecisionSchema,
  correctionInputSchema,
  correctionListQuerySchema,
  correctionPageSchema,
  correctionSchema,
  parseMeanings,
  type Correction,
} from './schemas.js';

const suggestCorrection = defineRoute({
  method: 'post',
  path: '/dictionary/entries/:id/corrections',
  operationId: 'suggestDictionaryCorrection',
  summary: "Suggest better meanings for a sense; replaces the member's pending suggestion for it",
  access: 'member',
  params: entryParamsSchema,
  body: correctionInputSchema,
  response: correctionSchema,
  status: 201,
  async handler({ database, clock, viewer, params, body }) {
    const entry = requireFound(await findEntry(database, params.id), 'Entry');
    const sense = entry.senses[body.senseNumber - 1];
    if (!sense) throw new ValidationError({ senseNumber: 'invalid' });
    const correction = {
      authorId: viewer.id,
      entryId: params.id,
      senseNumber: body.senseNumber,
      glosses: sense.glosses,
      previousMeanings: sense.meanings ?? [],
      meanings: parseMeanings(body.meaning),
      note: body.note,
    };
    const id = await upsertCorrection(database, correction, clock.now());
    return requireFound(await findCorrection(database, id), 'Correction');
  },
});

const getCorrections = defineRoute({
  method: 'get',
  path: '/moderation/dictionary-corrections',
  operationId: 'listDictionaryCorrections',
  summary: 'List suggested corrections by status',
  access: 'moderator',
  query: correctionListQuerySchema,
  response: correctionPageSchema,
  handler: ({ database, query }) => listCorrections(database, query),
});

async function publishCorrection(transaction: PoolClient, correction: Correction): Promise<void> {
  const entryId = correction.entry.id;
  await lockDictionary(transaction);
  const entry = requireFound(await findEntry(transaction, entryId), 'Entry');
  if (!applyCorrection(entry, { ...correction, entryId })) {
    throw new ApiError(409, 'sense_removed', 'The corrected sense is no longer in the dictionary');
  }
  await updateEntryMeanings(transaction, entryId, entry);
}

const decideCorrection = defineRoute({
  method: 'post',
  path: '/moderation/dictionary-corrections/:id/decision',
  operationId: 'decideDictionaryCorrection',
  summary: 'Accept or reject a correction; repeating the same decision changes nothing',
  access: 'moderator',
  params: idParamsSchema,
  body: correctionDecisionSchema,
  response: correctionSchema,
  handler: ({ database, clock, params, body }) =>
    runTransaction(database, async (transaction) => {
      const status = body.decision === 'accept' ? 'accepted' : 'rejected';
      const wasPending = await setCorrectionStatus(transaction, params.id, status, clock.now());
      const correction = requireFound(await findCorrection(transaction, params.id), 'Correction');
      if (correction.status !== status) {
        throw new ApiError(
          409,
          'already_decided',
          `The correction is already ${correction.status}`,
        );
      }
      if (wasPending && status === 'accepted') await publishCorrection(transaction, correction);
      return requireFound(await findCorrection(transaction, params.id), 'Correction');
    }),
});

export const correctionRoutes = [suggestCorrection, getCorrections, decideCorrection];
