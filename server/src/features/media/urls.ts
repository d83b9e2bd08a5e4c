import { timingSafeEqual } from 'node:crypto';
import { HOUR_MS } from '../../clock.js';
import type { Config } from '../../config.js';
import type { Dependencies } from '../../context.js';
import { idSchema } from '../../http/validation.js';
import { computeKeyedHash } from '../../keyedHash.js';
import type { MediaVariant } from './schemas.js';

type SigningContext = Pick<Dependencies, 'config' | 'clock'>;

export function getFileName(mediaId: string, variant: MediaVariant): string {
  return variant === 'thumbnail' ? `${mediaId}.thumbnail.jpg` : `${mediaId}.jpg`;
}

export function buildMediaUrl(config: Config, mediaId: string, variant: MediaVariant = 'full') {
  return `${config.PUBLIC_URL}/media/${getFileName(mediaId, variant)}`;
}

export function buildThumbnailUrl(config: Config, mediaId: string | null | undefined) {
  return mediaId ? buildMediaUrl(config, mediaId, 'thumbnail') : null;
}

function computeSignature(config: Config, fileName: string, expires: number): Buffer {
  return computeKeyedHash(config, 'media', `${fileName}:${expires}`);
}

/**
 * The URL of a chat image; give it only to those who may see the image. It is valid for one to two
 * hours, and is the same throughout a clock hour so that the phone can cache the image.
 */
export function buildSignedMediaUrl(
  { config, clock }: SigningContext,
  mediaId: string,
  variant: MediaVariant = 'full',
): string {
  const fileName = getFileName(mediaId, variant);
  const expires = (Math.floor(clock.now().getTime() / HOUR_MS) + 2) * HOUR_MS;
  const signature = computeSignature(config, fileName, expires).toString('hex');
  return `${config.PUBLIC_URL}/media/private/${fileName}?expires=${expires}&signature=${signature}`;
}

export function isSignatureValid(
  { config, clock }: SigningContext,
  fileName: string,
  { expires, signature }: { expires: number; signature: string },
): boolean {
  return (
    clock.now().getTime() < expires &&
    timingSafeEqual(Buffer.from(signature, 'hex'), computeSignature(config, fileName, expires))
  );
}

/** Ignores the host, so that a URL kept in a draft survives a change of `PUBLIC_URL`. */
export function parseMediaId(url: string): string | undefined {
  return idSchema.safeParse(url.match(/\/media\/(?:private\/)?([0-9a-f-]{36})\./)?.[1]).data;
}
