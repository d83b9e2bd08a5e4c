import { execFile } from 'node:child_process';
import { expect, test } from 'vitest';
import { getLocalDate } from '../src/features/weather/localDate.js';
import { startTestServer } from './support/testServer.js';

const { guest, context } = await startTestServer();

function runImport(command, csv, ...flags): Promise<{ exitCode: unknown; stderr: string }> {
  const env = { ...process.env, DATABASE_URL: context.config.DATABASE_URL };
  const commandArguments = ['--import', 'tsx', `src/cli/${command}.ts`, ...flags];
  return new Promise((resolve) => {
    const child = execFile(process.execPath, commandArguments, { env }, (error, _stdout, stderr) =>
      resolve({ exitCode: error?.code ?? 0, stderr }),
    );
    child.stdin?.end(csv);
  });
}

const RATES_CSV = 'code;buyVnd;sellVnd;at\nUSD;25.520;25.900;2026-01-20T02:00Z';
const listRates = async () => (await guest.get('/rates')).body.items;

test('rates:import fails with the row and value of an ambiguous number', async () => {
  expect(await runImport('importRates', RATES_CSV)).toEqual({
    exitCode: 1,
    stderr: expect.stringContaining('row 2, column buyVnd, value "25.520"'),
  });
});

test('rates:import stores standard input only with --apply', async () => {
  await runImport('importRates', RATES_CSV, '--decimal-separator=comma');
  expect(await listRates()).toEqual([]);
  await runImport('importRates', RATES_CSV, '--decimal-separator=comma', '--apply');
  expect(await listRates()).toMatchObject([{ code: 'USD', buyVnd: 25_520 }]);
});

test('weather:import stores standard input', async () => {
  const date = getLocalDate(new Date(), 'Asia/Tokyo');
  await runImport(
    'importWeather',
    `city,date,condition,minC,maxC\nNagoya,${date},sunny,1,9`,
    '--apply',
  );
  expect((await guest.get('/weather/cities/jp-nagoya')).body.days).toMatchObject([{ date }]);
});
