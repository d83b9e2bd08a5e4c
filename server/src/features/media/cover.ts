import { z } from 'zod';
import type { Config } from '../../config.js';
import type { Queryable } from '../../database/pool.js';
import { attachMedia, buildMediaIdSql } from './attachments.js';
import { mediaUrlSchema } from './schemas.js';
import { buildMediaUrl, buildThumbnailUrl } from './urls.js';

/** The response fields of the one optional image of an article, a video or a shop. */
export const coverFields = { coverUrl: z.string().nullable(), thumbnailUrl: z.string().nullable() };

export const coverInputSchema = mediaUrlSchema.nullable().default(null);

export type CoverRow<Resource> = Omit<Resource, keyof typeof coverFields> & {
  coverId: string | null;
};

export function buildCoverSql(idColumn: string): string {
  return `${buildMediaIdSql(idColumn)} AS "coverId"`;
}

export function addCoverUrls<Row extends { coverId: string | null }>(
  config: Config,
  { coverId, ...row }: Row,
) {
  return {
    ...row,
    coverUrl: coverId && buildMediaUrl(config, coverId),
    thumbnailUrl: buildThumbnailUrl(config, coverId),
  };
}

export function attachCover(
  transaction: Queryable,
  { id, coverUrl }: { id: string; coverUrl?: string | null },
  ownerId: string,
) {
  return attachMedia(transaction, {
    targetId: id,
    ownerId,
    purpose: 'post',
    urls: coverUrl ? [coverUrl] : [],
    field: 'coverUrl',
  });
}
