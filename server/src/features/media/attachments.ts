import type { Queryable } from '../../database/pool.js';
import { runStatement } from '../../database/query.js';
import { ValidationError } from '../../http/errors.js';
import type { MediaPurpose } from './schemas.js';
import { parseMediaId } from './urls.js';

interface Attachments {
  /** The id of the post, message or user that shows the images. */
  targetId: string;
  ownerId: string;
  purpose: MediaPurpose;
  urls: string[];
  /** The request field to name in the error. */
  field: string;
}

export async function detachMedia(database: Queryable, targetId: string): Promise<void> {
  await runStatement(database, 'DELETE FROM media_attachments WHERE target_id = $1', [targetId]);
}

/**
 * Replaces the target's images with `urls`, in order. Each must be `ownerId`'s own upload with this
 * `purpose`, or be attached to the target already; otherwise this throws a 400. Call it in the
 * transaction that inserted or updated the target's row, which serialises concurrent edits.
 */
export async function attachMedia(
  transaction: Queryable,
  { targetId, ownerId, purpose, urls, field }: Attachments,
): Promise<void> {
  if (urls.length === 0) return detachMedia(transaction, targetId);

  const mediaIds = urls.map(parseMediaId);
  const { rowCount } = await runStatement(
    transaction,
    `UPDATE media SET was_attached = true
     WHERE id = ANY($1) AND purpose = $2
       AND (owner_id = $3 OR id IN (SELECT media_id FROM media_attachments WHERE target_id = $4))`,
    [mediaIds, purpose, ownerId, targetId],
  );
  if (rowCount !== new Set(mediaIds).size) throw new ValidationError({ [field]: 'invalid' });

  await detachMedia(transaction, targetId);
  await runStatement(
    transaction,
    `INSERT INTO media_attachments (target_id, media_id, position)
     SELECT $1, * FROM unnest($2::uuid[]) WITH ORDINALITY`,
    [targetId, mediaIds],
  );
}

function buildAttachmentsSql(targetIdColumn: string): string {
  return `SELECT media_id FROM media_attachments
    WHERE media_attachments.target_id = ${targetIdColumn} ORDER BY position`;
}

/** An SQL expression for the ids of a target's images, in order. pg parses JSON faster than arrays. */
export function buildMediaIdsSql(targetIdColumn: string): string {
  return `to_json(ARRAY(${buildAttachmentsSql(targetIdColumn)}))`;
}

/** An SQL expression for the id of a target's first image, or null. */
export function buildMediaIdSql(targetIdColumn: string): string {
  return `(${buildAttachmentsSql(targetIdColumn)} LIMIT 1)`;
}
