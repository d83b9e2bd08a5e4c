import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Dependencies } from '../src/context.js';
import { migrateDatabase } from '../src/database/migrate.js';
import { createDependencies } from '../src/dependencies.js';
import { listenOnPort } from '../src/http/listener.js';
import { createTemporaryDatabase, dropDatabase } from './databases.js';
import { startDevServer } from './devServer.js';
import { loadDevConfig } from './environment.js';
import { startMailInbox } from './mailInbox.js';

export interface IsolatedServerOptions {
  /** A migrated database to clone. Without it, an empty database is migrated. */
  templateUrl?: string;
  settings?: Record<string, string>;
  dependencies?: Partial<Dependencies>;
}

/** The whole server on a free port, with its own database, media directory and mail inbox. */
export async function createIsolatedServer(options: IsolatedServerOptions = {}) {
  const { templateUrl } = options;
  const databaseUrl = await createTemporaryDatabase(loadDevConfig().DATABASE_URL, templateUrl);
  if (!templateUrl) await migrateDatabase(databaseUrl);

  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'hasu-media-'));
  const inbox = await startMailInbox();
  const listener = await listenOnPort(0, '127.0.0.1');
  const url = `http://127.0.0.1:${listener.port}`;
  const config = loadDevConfig({
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: url,
    SMTP_URL: inbox.smtpUrl,
    MEDIA_DIRECTORY: mediaDirectory,
    LOG_LEVEL: 'error',
    ...options.settings,
  });
  const dependencies = { ...createDependencies(config), ...options.dependencies };
  const server = startDevServer(listener, dependencies);

  async function stop() {
    await server.stop();
    await inbox.stop();
    await dropDatabase(databaseUrl);
    await rm(mediaDirectory, { recursive: true, force: true });
  }
  return { url, inbox, context: server.context, stop };
}
