import type { Server as HttpServer } from 'node:http';
import cors from 'cors';
import type { Dependencies } from '../src/context.js';
import { startServer, type RunningServer } from '../src/server.js';

/** The server with CORS, since the browser preview runs on another origin. */
export function startDevServer(httpServer: HttpServer, dependencies: Dependencies): RunningServer {
  const server = startServer(httpServer, dependencies, [cors()]);
  server.context.socketServer.engine.use(cors());
  return server;
}
