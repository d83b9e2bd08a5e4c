import type { Context } from '../context.js';
import type { Queryable } from '../database/pool.js';
import type { Route } from '../http/route.js';
import type { ContentType } from './content/contentType.js';

/** Everything that a feature adds to the server. `features/index.ts` lists them all. */
export interface Feature {
  routes: Route[];
  contentTypes?: ContentType[];
  /** Erases or closes what the feature holds about a user, in the account deletion transaction. */
  deleteAccountData?(transaction: Queryable, userId: string): Promise<void>;
  /** Run hourly in every server process, so they must be safe to repeat and to overlap. */
  periodicTasks?: ((context: Context) => Promise<void>)[];
  /** Called once at start, to add listeners to `context.socketServer`. */
  registerSocketHandlers?(context: Context): void;
}
