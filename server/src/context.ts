import type { Logger } from 'pino';
import type { Server as SocketServer } from 'socket.io';
import type { Clock } from './clock.js';
import type { Config } from './config.js';
import type { Database } from './database/pool.js';
import type { Feature } from './features/feature.js';
import type { Viewer } from './http/sessions.js';
import type { Mailer } from './mailer.js';

/** What an entry point builds and passes to `startServer`. */
export interface Dependencies {
  config: Config;
  database: Database;
  clock: Clock;
  mailer: Mailer;
  logger: Logger;
}

/** What route handlers, socket handlers and periodic tasks receive. */
export interface Context extends Dependencies {
  features: readonly Feature[];
  socketServer: SocketServer;
}

/** The context of a request that a guest may send. */
export interface ViewerContext extends Context {
  viewer: Viewer | null;
}

/** The context of a request from a signed-in account. */
export interface MemberContext extends Context {
  viewer: Viewer;
}
