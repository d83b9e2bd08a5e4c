import { readFile } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { ApiError } from '../http/errors.js';

/** Throws an `ApiError` with the code `not_utf8`. */
export function decodeCsv(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new ApiError(400, 'not_utf8', 'The file is not UTF-8 text. Save it as "CSV UTF-8".');
  }
}

/** Reads a command's input: the file at `path`, or standard input when `path` is `-`. */
export async function readCsvInput(path: string): Promise<string> {
  return decodeCsv(await (path === '-' ? buffer(process.stdin) : readFile(path)));
}
