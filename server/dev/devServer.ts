import cors from 'cors';
import type { Dependencies } from '../src/context.js';
import type { Listener } from '../src/http/listener.js';
import { startServer, type RunningServer } from '../src/server.js';

/** The server with CORS, since the browser preview runs on another origin. */
export function startDevServer(listener: Listener, dependencies: Dependencies): RunningServer {
  const server = startServer(listener, dependencies, [cors()]);
  server.context.socketServer.engine.use(cors());
  return server;
}
