import { createServer } from 'node:http';
import { listenOnLoopback } from '../../../dev/listenOnLoopback';
import { startServer, type RunningServer } from './startServer';

/**
 * Lets all Jest workers share one dictionary import. The first request starts a server with the
 * full dictionary, and every request is answered with that server's addresses.
 */
export async function startDictionaryLauncher() {
  let dictionaryServer: Promise<RunningServer> | undefined;

  const launcher = createServer((_request, response) => {
    dictionaryServer ??= startServer({ dictionary: true });
    dictionaryServer.then(
      (server) => response.end(JSON.stringify(server)),
      (error: unknown) => response.writeHead(500).end(String(error)),
    );
  });

  return {
    url: await listenOnLoopback(launcher),
    async stop() {
      launcher.close();
      launcher.closeAllConnections();
      // A start failure has already failed the tests that requested the server.
      const server = await dictionaryServer?.catch(() => undefined);
      await server?.stop();
    },
  };
}
