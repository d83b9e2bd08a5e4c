import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseEnv } from 'node:util';
import { watchPreviewBundle } from '../preview/previewBundles';
import { startPreviewServer } from '../preview/startPreviewServer';
import { PROJECT_ROOT } from '../projectRoot';

const HEALTH_POLL_INTERVAL_MS = 500;

const settings: NodeJS.Dict<string> = {
  PREVIEW_PORT: '8080',
  RCT_METRO_PORT: '8081',
  ...parseEnv(readFileSync(path.join(PROJECT_ROOT, 'server/.env.example'), 'utf8')),
  ...process.env,
};

const runningChildren = new Set<ChildProcess>();
let isStopping = false;

async function stopAll(exitCode: number): Promise<void> {
  if (isStopping) return;
  isStopping = true;
  await Promise.all(
    [...runningChildren].map(async (child) => {
      if (!child.pid) return;
      // The negative pid signals the process group, which includes what npm started.
      process.kill(-child.pid, 'SIGTERM');
      await once(child, 'close');
    }),
  );
  process.exit(exitCode);
}

/** Runs npm in a process group of its own. When it exits, everything else stops too. */
function startNpm(npmArguments: string[]): void {
  const child = spawn('npm', ['--silent', ...npmArguments], {
    cwd: PROJECT_ROOT,
    detached: true,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  child.stdout.pipe(process.stdout);
  child.stderr.pipe(process.stderr);
  runningChildren.add(child);
  child.on('close', (exitCode) => {
    runningChildren.delete(child);
    void stopAll(exitCode ?? 1);
  });
}

async function waitUntilHealthy(serverUrl: string): Promise<void> {
  for (;;) {
    const response = await fetch(`${serverUrl}/health`).catch(() => undefined);
    if (response?.ok) return;
    await sleep(HEALTH_POLL_INTERVAL_MS);
  }
}

async function startDevelopment(): Promise<void> {
  // The server starts first, so that a database problem is the only message.
  const serverUrl = `http://localhost:${settings.PORT}`;
  startNpm(['--prefix', 'server', 'run', 'dev']);
  await waitUntilHealthy(serverUrl);

  startNpm(['start', '--', '--no-interactive', `--port=${settings.RCT_METRO_PORT}`]);
  const preview = await startPreviewServer({
    bundle: await watchPreviewBundle(),
    serverUrl,
    port: Number(settings.PREVIEW_PORT),
  });

  console.log(`
Browser preview  ${preview.url} (the first load compiles for a minute or two)
Metro            http://localhost:${settings.RCT_METRO_PORT} (for npm run android and npm run ios)
Server           ${serverUrl}
Ctrl-C stops everything.
`);
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => void stopAll(0));

startDevelopment().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  return stopAll(1);
});
