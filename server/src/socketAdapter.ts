import { createAdapter } from '@socket.io/postgres-adapter';
import type { PoolClient } from 'pg';
import type { Context } from './context.js';
import { createPool } from './database/pool.js';

/**
 * Carries socket events between server processes through PostgreSQL's LISTEN and NOTIFY. Returns
 * the function to call after `socketServer` has closed.
 */
export function attachSocketAdapter({ config, logger, socketServer }: Context) {
  const pool = createPool(config.DATABASE_URL, logger);
  let hasLostListener = false;

  function handleListening() {
    // The adapter keeps a connection that it obtains after it was closed.
    if (pool.ending) void socketServer.sockets.adapter.close();
    // Events sent without a listener are lost. A client refetches when it reconnects.
    else if (hasLostListener) socketServer.sockets.sockets.forEach(({ conn }) => conn.close());
  }

  function watchListener(client: PoolClient) {
    client.once('drain', () => setImmediate(handleListening));
    client.once('end', () => {
      hasLostListener = true;
      // The adapter replaces a dropped connection without releasing it, which exhausts the pool.
      client.release(true);
    });
  }

  pool.on('connect', (client) => {
    client.addListener('newListener', (event) => {
      if (event === 'notification') watchListener(client);
    });
  });
  socketServer.adapter(
    createAdapter(pool, {
      errorHandler: (error) => logger.warn({ err: error }, 'Socket adapter query failed'),
    }),
  );
  return () => pool.end();
}
