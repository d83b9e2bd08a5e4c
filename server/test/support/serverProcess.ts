import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import supertest from 'supertest';
import { onTestFinished } from 'vitest';

/** The `application_name` of the process's database connections. */
export const APPLICATION_NAME = 'hasu-server-process';

/**
 * Runs `src/main.ts` as a child process for the current test, with the settings in `config`.
 * `logLines` collects its stdout and stderr.
 */
export async function spawnServer(config, settings = {}) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'src/main.ts'], {
    env: { ...config, PORT: '0', LOG_LEVEL: 'debug', PGAPPNAME: APPLICATION_NAME, ...settings },
  });
  const closed = once(child, 'close');
  async function stop(signal: NodeJS.Signals) {
    child.kill(signal);
    const [exitCode] = await closed;
    return exitCode;
  }
  onTestFinished(() => stop('SIGKILL'));

  const logLines: string[] = [];
  const port = await new Promise((resolve, reject) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (line) => {
        logLines.push(line);
        if (line.includes('Server started')) resolve(JSON.parse(line).port);
      });
    }
    child.once('close', () => reject(new Error(`The server exited:\n${logLines.join('\n')}`)));
  });

  const url = `http://127.0.0.1:${port}`;
  const createClient = ({ token }) => supertest.agent(url).auth(token, { type: 'bearer' });
  return { url, guest: supertest.agent(url), createClient, logLines, stop };
}
