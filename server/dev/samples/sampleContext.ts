import sharp from 'sharp';
import type { Context } from '../../src/context.js';
import type { Queryable } from '../../src/database/pool.js';
import { attachMedia } from '../../src/features/media/attachments.js';
import type { MediaPurpose } from '../../src/features/media/schemas.js';
import { storeImage } from '../../src/features/media/storage.js';
import { buildMediaUrl } from '../../src/features/media/urls.js';
import { addDays } from '../../src/features/weather/localDate.js';
import type { AccountIds } from './accounts.js';

export interface SampleContext extends Omit<Context, 'database'> {
  /** The seeder's transaction. */
  database: Queryable;
  accountIds: AccountIds;
}

/** The UTC date that is `dayCount` days after `now`, as YYYY-MM-DD. */
export function getRelativeDate(now: Date, dayCount: number): string {
  return addDays(now.toISOString().slice(0, 10), dayCount);
}

/** Stores a drawing as `ownerId`'s upload, and returns the URL to pass to `attachMedia`. */
export async function storeSvgImage(
  context: SampleContext,
  ownerId: string,
  svg: string,
  purpose: MediaPurpose = 'post',
): Promise<string> {
  const source = await sharp(Buffer.from(svg)).png({ compressionLevel: 1 }).toBuffer();
  const { id } = await storeImage(context, { ownerId, purpose, source });
  return buildMediaUrl(context.config, id);
}

/** Stores drawings and makes them the images of the row with the id `targetId`. */
export async function attachSvgImages(
  context: SampleContext,
  images: { targetId: string; ownerId: string; svgs: string[]; purpose?: MediaPurpose },
): Promise<void> {
  const { targetId, ownerId, svgs, purpose = 'post' } = images;
  const urls = [];
  for (const svg of svgs) urls.push(await storeSvgImage(context, ownerId, svg, purpose));
  await attachMedia(context.database, { targetId, ownerId, purpose, urls, field: 'svgs' });
}
