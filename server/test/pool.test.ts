import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { replaceDatabaseName } from '../dev/databases.js';
import { loadDevConfig } from '../dev/environment.js';
import { createPool } from '../src/database/pool.js';
import { createLogger } from '../src/logger.js';

const url = new URL(replaceDatabaseName(loadDevConfig().DATABASE_URL, 'postgres'));
url.searchParams.set('options', '-c timezone=Asia/Tokyo -c datestyle=German');
const database = createPool(url.href, createLogger('silent'));
afterAll(() => database.end());

async function readTimestamp(text: string): Promise<string> {
  const { rows } = await database.query('SELECT $1::timestamptz AS instant', [text]);
  return rows[0].instant;
}

test("a timestamp is read as ISO 8601 in UTC, whatever the connection's defaults", async () => {
  const dates = fc.date({
    min: new Date('0001-01-01'),
    max: new Date('9999-12-31'),
    noInvalidDate: true,
  });
  await fc.assert(
    fc.asyncProperty(dates, async (date) => {
      expect(await readTimestamp(date.toISOString())).toBe(date.toISOString());
    }),
    { seed: 1 },
  );
});

test.each([
  ['2026-01-31 09:05:00+07', '2026-01-31T02:05:00.000Z'],
  ['2026-01-31 09:05:00.5Z', '2026-01-31T09:05:00.500Z'],
  ['2026-01-31 23:59:59.999999Z', '2026-01-31T23:59:59.999Z'],
])('the timestamp %s is read with three decimals', async (text, expected) => {
  expect(await readTimestamp(text)).toBe(expected);
});
