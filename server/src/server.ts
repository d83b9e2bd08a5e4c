import { once } from 'node:events';
import { createServer, type Server as HttpServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { RequestHandler } from 'express';
import { Server as SocketServer } from 'socket.io';
import { createApp } from './app.js';
import { SECOND_MS } from './clock.js';
import type { Context, Dependencies } from './context.js';
import { features } from './features/index.js';
import { startPeriodicTasks } from './periodicTasks.js';
import { attachSocketAdapter } from './socketAdapter.js';

const SHUTDOWN_TIMEOUT_MS = 10 * SECOND_MS;
const MAX_SOCKET_MESSAGE_BYTES = 64 * 1024;

export interface RunningServer {
  context: Context;
  /** Finishes the requests and tasks in progress, then closes the database pool. */
  stop(): Promise<void>;
}

/** Port 0 selects a free port; the result holds the actual one. */
export async function listenOnPort(port: number, host?: string) {
  const httpServer = createServer().listen(port, host);
  await once(httpServer, 'listening');
  return { httpServer, port: (httpServer.address() as AddressInfo).port };
}

/** Serves every feature on `httpServer`. `middleware` runs before the routes. */
export function startServer(
  httpServer: HttpServer,
  dependencies: Dependencies,
  middleware: RequestHandler[] = [],
): RunningServer {
  const socketServer = new SocketServer({
    serveClient: false,
    maxHttpBufferSize: MAX_SOCKET_MESSAGE_BYTES,
  });
  const context: Context = { ...dependencies, features, socketServer };

  httpServer.on('request', createApp(context, middleware));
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
