import { runCommand } from './cli/runCommand.js';
import { loadConfig } from './config.js';
import { createDependencies } from './dependencies.js';
import { listenOnPort, startServer, waitForShutdownSignal } from './server.js';

await runCommand(async () => {
  const dependencies = createDependencies(loadConfig(process.env));
  const { httpServer, port } = await listenOnPort(dependencies.config.PORT);
  const server = startServer(httpServer, dependencies);
  dependencies.logger.info({ port }, 'Server started');

  const signal = await waitForShutdownSignal();
  dependencies.logger.info({ signal }, 'Server stopping');
  await server.stop();
});
