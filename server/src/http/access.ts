import { ApiError, ForbiddenError } from './errors.js';
import type { Viewer } from './sessions.js';

/**
 * - `public`: anyone; the token is not read.
 * - `optionalViewer`: anyone; `viewer` is null without a valid token.
 * - `signedIn`: any account, including a banned one.
 * - `member`: an account that is not banned. This is the level for writes.
 * - `moderator`: a moderator who is not banned.
 */
export type Access = 'public' | 'optionalViewer' | 'signedIn' | 'member' | 'moderator';

export type ViewerFor<Level extends Access> = Level extends 'public'
  ? null
  : Level extends 'optionalViewer'
    ? Viewer | null
    : Viewer;

/** The write guard: throws unless `viewer` meets `access`. */
export function assertAccess(
  viewer: Viewer | null,
  access: 'signedIn' | 'member' | 'moderator',
): asserts viewer is Viewer {
  if (!viewer) throw new ApiError(401, 'unauthenticated', 'Sign in to continue');
  if (access === 'signedIn') return;
  if (viewer.banned) throw new ApiError(403, 'account_restricted', 'Your account is restricted');
  if (access === 'moderator' && viewer.role !== 'moderator') {
    throw new ForbiddenError('The moderator role is required');
  }
}
