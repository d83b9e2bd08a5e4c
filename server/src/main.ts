import { runCommand } from './cli/runCommand.js';
import { loadConfig } from './config.js';
import { createDependencies } from './dependencies.js';
import { listenOnPort } from './http/listener.js';
import { startServer, waitForShutdownSignal } from './server.js';

await runCommand(async () => {
  const dependencies = createDependencies(loadConfig(process.env));
  const listener = await listenOnPort(dependencies.config.PORT);
  const server = startServer(listener, dependencies);
  dependencies.logger.info({ port: listener.port }, 'Server started');

  const signal = await waitForShutdownSignal();
  dependencies.logger.info({ signal }, 'Server stopping');
  await server.stop();
});
