import type { Queryable } from '../../../database/pool.js';
import { queryOptionalRow, queryRow, runStatement } from '../../../database/query.js';
import { queryPage } from '../../../http/pagination.js';
import type { ContentType } from '../../content/contentType.js';
import { buildAuthorSql, type AuthorRow } from '../../users/author.js';
import type { SenseCorrection } from './applyCorrection.js';
import type { Correction, CorrectionListQuery } from './schemas.js';

const FROM_SQL = `
  FROM dictionary_corrections correction
  JOIN dictionary_entries entry ON entry.id = correction.entry_id`;

const CORRECTIONS_SQL = `
  SELECT correction.id, entry.summary AS entry, sense_number AS "senseNumber", glosses,
    previous_meanings AS "previousMeanings", meanings, note, status, created_at AS "createdAt",
    ${buildAuthorSql('correction.author_id')} AS author
  ${FROM_SQL}`;

export const correctionContentType: ContentType = {
  type: 'correction',
  table: 'dictionary_corrections',
  parentType: 'word',
  summarySql: `
    SELECT correction.id, author_id AS "authorId", entry.summary->>'word' AS title,
      array_to_string(meanings, '; ') AS body, 'visible' AS status, created_at AS "createdAt",
      entry_id AS "parentId", author_id = $1 AS "isVisible"
    ${FROM_SQL}`,
};

export type CorrectionRow = Omit<Correction, 'author'> & { author: AuthorRow };

interface NewCorrection extends SenseCorrection {
  authorId: string;
  previousMeanings: string[];
  note: string;
}

export function findCorrection(database: Queryable, id: string) {
  return queryOptionalRow<CorrectionRow>(database, `${CORRECTIONS_SQL} WHERE correction.id = $1`, [
    id,
  ]);
}

/** Pending corrections come oldest first, decided ones newest first. */
export function listCorrections(database: Queryable, query: CorrectionListQuery) {
  return queryPage<CorrectionRow>(
    database,
    {
      sql: `${CORRECTIONS_SQL} WHERE correction.status = $1`,
      values: [query.status],
      orderBy: ['createdAt', 'id'],
      direction: query.status === 'pending' ? 'ASC' : 'DESC',
    },
    query,
  );
}

/**
 * Replaces the author's pending correction of the same sense. A changed text gets a new id, so a
 * moderator cannot accept a text that they have not read. Returns the id.
 */
export async function upsertCorrection(database: Queryable, correction: NewCorrection, now: Date) {
  const { authorId, entryId, senseNumber, glosses, previousMeanings, meanings, note } = correction;
  const { id } = await queryRow<{ id: string }>(
    database,
    `INSERT INTO dictionary_corrections AS existing
       (author_id, entry_id, sense_number, glosses, previous_meanings, meanings, note, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
     ON CONFLICT (author_id, entry_id, sense_number) WHERE status = 'pending' DO UPDATE
     SET id = CASE WHEN existing.meanings = $6 THEN existing.id ELSE excluded.id END,
       glosses = $4, previous_meanings = $5, meanings = $6, note = $7
     RETURNING id`,
    [authorId, entryId, senseNumber, glosses, previousMeanings, meanings, note, now],
  );
  return id;
}

/** Returns false when the correction is not pending. */
export async function setCorrectionStatus(
  database: Queryable,
  id: string,
  status: Correction['status'],
  now: Date,
): Promise<boolean> {
  const { rowCount } = await runStatement(
    database,
    `UPDATE dictionary_corrections SET status = $2, decided_at = $3
     WHERE id = $1 AND status = 'pending'`,
    [id, status, now],
  );
  return rowCount === 1;
}

/** Accepted meanings are part of the dictionary, so they stay, without their note. */
export async function deleteMemberCorrections(database: Queryable, userId: string): Promise<void> {
  await runStatement(
    database,
    `DELETE FROM dictionary_corrections WHERE author_id = $1 AND status <> 'accepted'`,
    [userId],
  );
  await runStatement(database, `UPDATE dictionary_corrections SET note = '' WHERE author_id = $1`, [
    userId,
  ]);
}
