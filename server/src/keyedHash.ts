import { createHmac } from 'node:crypto';
import type { Config } from './config.js';

/** An HMAC under `SECRET_KEY`. `purpose` keeps a hash from being valid for another use. */
export function computeKeyedHash(config: Config, purpose: string, value: string): Buffer {
  return createHmac('sha256', config.SECRET_KEY).update(`${purpose}:${value}`).digest();
}
