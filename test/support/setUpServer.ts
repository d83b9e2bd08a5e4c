import { getSetupVariable } from './jest/setupVariables';
import { startServer, type RunningServer, type TestServer } from './server/startServer';

const START_TIMEOUT_MS = 600_000;

/** Returns an object that is filled in before the first test of the file or `describe` block. */
function resolveBeforeAll(getAddresses: () => Promise<TestServer>): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => {
    Object.assign(server, await getAddresses());
  }, START_TIMEOUT_MS);
  return server;
}

/** Runs a real server with a database of its own for the enclosing file or `describe` block. */
export function setUpServer(options: { samples?: boolean } = {}): TestServer {
  let runningServer: RunningServer | undefined;
  afterAll(() => runningServer?.stop());
  return resolveBeforeAll(async () => (runningServer = await startServer(options)));
}

/** Uses the one server with the full dictionary, which all test files of the run share. */
export function setUpDictionaryServer(): TestServer {
  return resolveBeforeAll(async () => {
    const response = await fetch(getSetupVariable('TEST_DICTIONARY_LAUNCHER_URL'));
    if (!response.ok) throw new Error(await response.text());
    return (await response.json()) as TestServer;
  });
}
