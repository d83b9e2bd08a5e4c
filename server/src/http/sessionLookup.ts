import { isDeepStrictEqual } from 'node:util';
import type { Request } from 'express';
import { LRUCache } from 'lru-cache';
import type { Context } from '../context.js';
import { findViewerByToken, hashToken, type Viewer } from './sessions.js';

type RunHandler<Result> = (viewer: Viewer | null) => Promise<Result>;

/** By token hash. An entry grants nothing; it only predicts the next lookup. */
const previousViewers = new LRUCache<string, Viewer>({ max: 10_000 });

export function getBearerToken(request: Request): string | undefined {
  return request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
}

export async function runAfterSessionLookup<Result>(
  { database, clock }: Context,
  token: string,
  runHandler: RunHandler<Result>,
): Promise<Result> {
  return runHandler(await findViewerByToken(database, token, clock.now()));
}

/**
 * Spares a read the lookup's round trip: `runHandler` starts at once, as the token's previous viewer.
 * Its outcome counts only if the lookup returns the same viewer. After a sign-out, a ban or a change
 * of role, it is discarded and `runHandler` runs again.
 */
export async function runDuringSessionLookup<Result>(
  { database, clock }: Context,
  token: string,
  runHandler: RunHandler<Result>,
): Promise<Result> {
  const key = hashToken(token).toString('base64');
  const previousViewer = previousViewers.get(key);
  const speculativeResult = previousViewer && runHandler(previousViewer);
  const [viewer] = await Promise.all([
    findViewerByToken(database, token, clock.now()),
    Promise.allSettled([speculativeResult]),
  ]);
  if (speculativeResult && isDeepStrictEqual(viewer, previousViewer)) return speculativeResult;

  if (viewer) previousViewers.set(key, viewer);
  else previousViewers.delete(key);
  return runHandler(viewer);
}
