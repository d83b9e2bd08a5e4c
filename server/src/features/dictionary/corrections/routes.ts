import type { PoolClient } from 'pg';
import type { Config } from '../../../config.js';
import type { Queryable } from '../../../database/pool.js';
import { runTransaction } from '../../../database/transaction.js';
import { ApiError, NotFoundError, requireFound, ValidationError } from '../../../http/errors.js';
import { mapPage } from '../../../http/pagination.js';
import { defineRoute } from '../../../http/route.js';
import { idParamsSchema } from '../../../http/validation.js';
import { logModerationAction } from '../../moderation/actionLog.js';
import { notifyUser } from '../../notifications/notifyUser.js';
import { toAuthor } from '../../users/author.js';
import { lockDictionary, updateEntryMeanings } from '../import/storeDictionary.js';
import { findEntry } from '../queries.js';
import { entryParamsSchema } from '../schemas.js';
import { applyCorrection } from './applyCorrection.js';
import {
  findCorrection,
  listCorrections,
  setCorrectionStatus,
  upsertCorrection,
  type CorrectionRow,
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

function toCorrection(config: Config, row: CorrectionRow): Correction {
  return { ...row, author: toAuthor(config, row.author) };
}

async function loadCorrection(database: Queryable, config: Config, id: string) {
  return toCorrection(config, requireFound(await findCorrection(database, id), 'Correction'));
}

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
  async handler({ database, config, clock, viewer, params, body }) {
    const entry = requireFound(await findEntry(database, params.id), 'entry');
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
    return loadCorrection(database, config, id);
  },
});

const getCorrection = defineRoute({
  method: 'get',
  path: '/dictionary/corrections/:id',
  operationId: 'getDictionaryCorrection',
  summary: "Get a correction, as its author or a moderator; it names a notification's entry",
  access: 'signedIn',
  params: idParamsSchema,
  response: correctionSchema,
  async handler({ database, config, viewer, params }) {
    const correction = await loadCorrection(database, config, params.id);
    const isModerator = viewer.role === 'moderator' && !viewer.banned;
    if (correction.author.id !== viewer.id && !isModerator) throw new NotFoundError('Correction');
    return correction;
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
  async handler({ database, config, query }) {
    return mapPage(await listCorrections(database, query), (row) => toCorrection(config, row));
  },
});

async function publishCorrection(transaction: PoolClient, correction: Correction): Promise<void> {
  const entryId = correction.entry.id;
  await lockDictionary(transaction);
  const entry = requireFound(await findEntry(transaction, entryId), 'entry');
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
  handler: ({ database, config, clock, viewer, params, body: { decision } }) =>
    runTransaction(database, async (transaction) => {
      const status = decision === 'accept' ? 'accepted' : 'rejected';
      const wasPending = await setCorrectionStatus(transaction, params.id, status, clock.now());
      const correction = await loadCorrection(transaction, config, params.id);
      if (correction.status !== status) {
        throw new ApiError(
          409,
          'already_decided',
          `The correction is already ${correction.status}`,
        );
      }
      if (!wasPending) return correction;

      if (decision === 'accept') await publishCorrection(transaction, correction);
      const target = { targetType: 'correction', targetId: correction.id } as const;
      await logModerationAction(transaction, {
        ...target,
        moderatorId: viewer.id,
        action: decision,
        detail: correction.entry.word,
      });
      await notifyUser(transaction, {
        ...target,
        userId: correction.author.id,
        event: `correction_${status}`,
      });
      return loadCorrection(transaction, config, params.id);
    }),
});

export const correctionRoutes = [
  suggestCorrection,
  getCorrection,
  getCorrections,
  decideCorrection,
];
