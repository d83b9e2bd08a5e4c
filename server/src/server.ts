import type { RequestHandler } from 'express';
import { Server as SocketServer } from 'socket.io';
import { createApp } from './app.js';
import { SECOND_MS } from './clock.js';
import type { Context, Dependencies } from './context.js';
import { features } from './features/index.js';
import type { Listener } from './http/listener.js';
import { startPeriodicTasks } from './periodicTasks.js';
import { attachSocketAdapter } from './socketAdapter.js';

const SHUTDOWN_TIMEOUT_MS = 10 * SECOND_MS;
const MAX_SOCKET_MESSAGE_BYTES = 64 * 1024;

export interface RunningServer {
  context: Context;
  /** Finishes the requests and tasks in progress, then closes the database pool. */
  stop(): Promise<void>;
}

/** Serves every feature on the listener. `middleware` runs before the routes. */
export function startServer(
  { httpServer, serveApp }: Listener,
  dependencies: Dependencies,
  middleware: RequestHandler[] = [],
): RunningServer {
  const socketServer = new SocketServer({
    serveClient: false,
    maxHttpBufferSize: MAX_SOCKET_MESSAGE_BYTES,
  });
  const context: Context = { ...dependencies, features, socketServer };

  serveApp(createApp(context, middleware));
  socketServer.attach(httpServer);
  const stopSocketAdapter = attachSocketAdapter(context);
  for (const feature of features) feature.registerSocketHandlers?.(context);
  const stopPeriodicTasks = startPeriodicTasks(context);

  async function stop() {
    const timeout = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
    // Closing the socket server also closes the HTTP server to which it is attached.
    await Promise.all([socketServer.close(), stopPeriodicTasks()]);
    clearTimeout(timeout);
    await Promise.all([stopSocketAdapter(), context.database.end()]);
  }
  return { context, stop };
}

export function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });
}
