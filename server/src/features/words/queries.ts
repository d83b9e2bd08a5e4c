import type { Card, CardInput } from 'ts-fsrs';
import { addMilliseconds, DAY_MS } from '../../clock.js';
import type { Context } from '../../context.js';
import type { Queryable } from '../../database/pool.js';
import { queryOptionalRow, queryRow, queryRows, runStatement } from '../../database/query.js';
import { queryPage, type PageQuery } from '../../http/pagination.js';
import type { EntrySummary } from '../dictionary/schemas.js';
import type { SavedWord } from './schemas.js';

const REMOVED_WORD_RETENTION_MS = 7 * DAY_MS;

export interface WordKey {
  userId: string;
  entryId: string;
}

export interface SavedWordRow extends Pick<SavedWord, 'id' | 'savedAt' | 'dueAt' | 'reviewCount'> {
  summary: EntrySummary;
  card: CardInput | null;
}

const SAVED_WORDS_SQL = `
  SELECT entry_id AS id, summary, saved_at AS "savedAt", due_at AS "dueAt",
    review_count AS "reviewCount", card
  FROM saved_words JOIN dictionary_entries ON dictionary_entries.id = entry_id
  WHERE user_id = $1 AND removed_at IS NULL`;

export function toSavedWord({ summary, savedAt, dueAt, reviewCount }: SavedWordRow): SavedWord {
  return { ...summary, meaningVi: summary.meaningsVi.join('; '), savedAt, dueAt, reviewCount };
}

export function findSavedWord(database: Queryable, { userId, entryId }: WordKey) {
  const sql = `${SAVED_WORDS_SQL} AND entry_id = $2`;
  return queryOptionalRow<SavedWordRow>(database, sql, [userId, entryId]);
}

export function listSavedWords(database: Queryable, userId: string, page: PageQuery) {
  return queryPage<SavedWordRow>(
    database,
    {
      sql: SAVED_WORDS_SQL,
      values: [userId],
      orderBy: ['savedAt', 'id'],
      direction: 'DESC',
    },
    page,
  );
}

/** Does nothing for an unknown entry or a saved word. A removed word keeps its review progress. */
export async function saveWord(database: Queryable, { userId, entryId }: WordKey, now: Date) {
  await runStatement(
    database,
    `INSERT INTO saved_words (user_id, entry_id, saved_at, due_at)
     SELECT $1, id, $3, $3 FROM dictionary_entries WHERE id = $2
     ON CONFLICT (user_id, entry_id) DO UPDATE SET saved_at = $3, removed_at = NULL
     WHERE saved_words.removed_at IS NOT NULL`,
    [userId, entryId, now],
  );
}

/** A null `removedAt` restores the word. */
export async function setRemovedAt(database: Queryable, key: WordKey, removedAt: Date | null) {
  await runStatement(
    database,
    'UPDATE saved_words SET removed_at = $3 WHERE user_id = $1 AND entry_id = $2',
    [key.userId, key.entryId, removedAt],
  );
}

/** Words in review come before new ones, so that saving many words does not delay them. */
export function listDueWords(database: Queryable, userId: string, now: Date, limit: number) {
  return queryRows<SavedWordRow>(
    database,
    `${SAVED_WORDS_SQL} AND due_at <= $2 ORDER BY review_count = 0, due_at, entry_id LIMIT $3`,
    [userId, now, limit],
  );
}

export function countDueWords(database: Queryable, userId: string, now: Date) {
  return queryRow<{ dueCount: number; nextDueAt: string | null }>(
    database,
    `SELECT count(*) FILTER (WHERE due_at <= $2)::integer AS "dueCount",
       min(due_at) FILTER (WHERE due_at > $2) AS "nextDueAt"
     FROM saved_words WHERE user_id = $1 AND removed_at IS NULL`,
    [userId, now],
  );
}

/** Stores `card` only if the word still has `reviewCount` reviews, so a retry counts once. */
export async function storeReview(
  database: Queryable,
  key: WordKey,
  reviewCount: number,
  card: Card,
) {
  await runStatement(
    database,
    `UPDATE saved_words SET card = $4, due_at = $5, review_count = review_count + 1
     WHERE user_id = $1 AND entry_id = $2 AND review_count = $3`,
    [key.userId, key.entryId, reviewCount, card, card.due],
  );
}

export async function deleteMemberWords(database: Queryable, userId: string): Promise<void> {
  await runStatement(database, 'DELETE FROM saved_words WHERE user_id = $1', [userId]);
}

export async function deleteExpiredRemovedWords({ database, clock }: Context): Promise<void> {
  await runStatement(database, 'DELETE FROM saved_words WHERE removed_at < $1', [
    addMilliseconds(clock.now(), -REMOVED_WORD_RETENTION_MS),
  ]);
}
