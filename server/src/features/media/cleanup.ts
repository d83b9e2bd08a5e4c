import { addMilliseconds, DAY_MS } from '../../clock.js';
import type { Dependencies } from '../../context.js';
import { queryOptionalRow, queryRows } from '../../database/query.js';
import { runTransaction } from '../../database/transaction.js';
import { deleteFiles, type StoredMedia } from './storage.js';

const DRAFT_RETENTION_MS = 30 * DAY_MS;
const IS_UNATTACHED_SQL = 'NOT EXISTS (SELECT FROM media_attachments WHERE media_id = media.id)';

/** A row goes only with its files, so that a later run finds what a storage fault left behind. */
async function deleteUnattachedMedia(
  { database, config }: Dependencies,
  conditionSql: string,
  value: unknown,
): Promise<void> {
  const candidates = await queryRows<{ id: string }>(
    database,
    `SELECT id FROM media WHERE (${conditionSql}) AND ${IS_UNATTACHED_SQL}`,
    [value],
  );
  for (const { id } of candidates) {
    await runTransaction(database, async (transaction) => {
      const media = await queryOptionalRow<StoredMedia>(
        transaction,
        `DELETE FROM media WHERE id = $1 AND ${IS_UNATTACHED_SQL} RETURNING id, purpose`,
        [id],
      );
      if (media) await deleteFiles(config, media);
    });
  }
}

/** Deletes images that left their posts, and uploads that are too old or of a deleted account. */
export function deleteUnusedMedia(dependencies: Dependencies): Promise<void> {
  return deleteUnattachedMedia(
    dependencies,
    `was_attached OR created_at < $1
     OR owner_id IN (SELECT id FROM users WHERE deleted_at IS NOT NULL)`,
    addMilliseconds(dependencies.clock.now(), -DRAFT_RETENTION_MS),
  );
}

export function deleteUnusedMediaOfOwner(dependencies: Dependencies, ownerId: string) {
  return deleteUnattachedMedia(dependencies, 'owner_id = $1', ownerId);
}
