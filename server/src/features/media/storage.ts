import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Config } from '../../config.js';
import type { Dependencies } from '../../context.js';
import type { Queryable } from '../../database/pool.js';
import { queryRow, runStatement } from '../../database/query.js';
import { ApiError } from '../../http/errors.js';
import { processImage } from './processImage.js';
import type { MediaPurpose } from './schemas.js';
import { getFileName } from './urls.js';

const VARIANTS = ['full', 'thumbnail'] as const;

export interface StoredMedia {
  id: string;
  purpose: MediaPurpose;
}

export function getMediaDirectory(config: Config, purpose: MediaPurpose): string {
  return path.join(config.MEDIA_DIRECTORY, purpose === 'chat' ? 'private' : 'public');
}

export async function deleteFiles(config: Config, { id, purpose }: StoredMedia): Promise<void> {
  const directory = getMediaDirectory(config, purpose);
  for (const variant of VARIANTS) {
    await rm(path.join(directory, getFileName(id, variant)), { force: true });
  }
}

export async function storeImage(
  { database, config, logger }: Pick<Dependencies, 'config' | 'logger'> & { database: Queryable },
  { ownerId, purpose, source }: { ownerId: string; purpose: MediaPurpose; source: Buffer },
) {
  const { files, width, height } = await processImage(source, purpose);
  // The row comes first, so that the clean-up task finds the files of an interrupted write.
  const { id } = await queryRow<{ id: string }>(
    database,
    'INSERT INTO media (owner_id, purpose) VALUES ($1, $2) RETURNING id',
    [ownerId, purpose],
  );
  try {
    const directory = getMediaDirectory(config, purpose);
    await mkdir(directory, { recursive: true });
    for (const variant of VARIANTS) {
      const filePath = path.join(directory, getFileName(id, variant));
      await writeFile(filePath, files[variant], { flush: true });
    }
  } catch (error) {
    logger.error({ err: error }, 'Cannot write to MEDIA_DIRECTORY');
    await Promise.allSettled([
      deleteFiles(config, { id, purpose }),
      runStatement(database, 'DELETE FROM media WHERE id = $1', [id]),
    ]);
    throw new ApiError(503, 'storage_unavailable', 'The image could not be stored');
  }
  return { id, width, height };
}
