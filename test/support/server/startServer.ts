import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { PROJECT_ROOT } from '../../../dev/projectRoot';

/** The body of `POST /auth/verify`, which the app stores under the key `session`. */
export interface Session {
  token: string;
  user: { id: string; displayName: string; email: string };
}

export type SampleAccount = 'member' | 'secondMember' | 'moderator' | 'banned';

/** The values that server/dev/startIsolatedServer.ts prints. */
export interface TestServer {
  serverUrl: string;
  inboxUrl: string;
  databaseUrl: string;
  /** Filled in only with the `samples` option. */
  sessions: Record<SampleAccount, Session>;
}

export interface RunningServer extends TestServer {
  /** Stops the process, which drops its database. */
  stop(): Promise<void>;
}

interface ServerOptions {
  /** Imports the full dictionary, which is slow. */
  dictionary?: boolean;
  /** Seeds the sample content and accounts. */
  samples?: boolean;
}

/** Starts the real server as a child process, on free ports and with a database of its own. */
export async function startServer(options: ServerOptions = {}): Promise<RunningServer> {
  const flags = Object.entries(options).flatMap(([name, isSet]) => (isSet ? [`--${name}`] : []));
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', 'dev/startIsolatedServer.ts', ...flags],
    {
      cwd: path.join(PROJECT_ROOT, 'server'),
    },
  );
  const closed = once(child, 'close');
  let errorOutput = '';
  child.stderr.setEncoding('utf8').on('data', (chunk: string) => (errorOutput += chunk));

  const addressLine = await new Promise<string>((resolve, reject) => {
    createInterface({ input: child.stdout }).once('line', resolve);
    child.once('close', (exitCode) =>
      reject(new Error(`The server exited with code ${exitCode} during start:\n${errorOutput}`)),
    );
  });

  return {
    ...(JSON.parse(addressLine) as TestServer),
    async stop() {
      child.kill('SIGTERM');
      await closed;
    },
  };
}
