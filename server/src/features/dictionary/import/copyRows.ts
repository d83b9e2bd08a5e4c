import { pipeline } from 'node:stream/promises';
import type { PoolClient } from 'pg';
import { from as copyFrom } from 'pg-copy-streams';

export type CopyRow = (string | number | null)[];

const CHUNK_LENGTH = 64 * 1024;

function formatCell(value: CopyRow[number]): string {
  if (value === null) return '\\N';
  if (typeof value === 'number') return String(value);
  return /[\\\t\n\r]/.test(value) ? value.replace(/[\\\t\n\r]/g, '\\$&') : value;
}

function* formatChunks(rows: Iterable<CopyRow>): Generator<string> {
  let chunk = '';
  for (const row of rows) {
    chunk += `${row.map(formatCell).join('\t')}\n`;
    if (chunk.length < CHUNK_LENGTH) continue;
    yield chunk;
    chunk = '';
  }
  yield chunk;
}

/** Streams `rows` into `target`, a table name followed by its column list. */
export async function copyRows(
  transaction: PoolClient,
  target: string,
  rows: Iterable<CopyRow>,
): Promise<void> {
  await pipeline(formatChunks(rows), transaction.query(copyFrom(`COPY ${target} FROM STDIN`)));
}
