import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { afterAll } from 'vitest';
import { searchDictionary } from '../../src/features/dictionary/search/searchDictionary.js';

export const EDICT_LINES = [
  '勉強 [べんきょう] /(n,vs) (1) study/(n,vs) (2) diligence/(P)/',
  '食べる [たべる] /(v1,vt) to eat/(P)/',
  '猫 [ねこ] /(n) cat/(P)/',
  '勉強机 [べんきょうづくえ] /(n) study desk/',
  'バス /(n) bus/(P)/',
  'バス /(n) bath/',
  'バス /(n) bass (fish)/',
];

export const MEANINGS_HEADER = 'word\treading\tsense\tenglish\tvietnamese';

const MEANINGS = [
  MEANINGS_HEADER,
  '食べる\tたべる\t1\tto eat\tăn',
  '猫\tねこ\t1\tcat\tmèo',
  '勉強\tべんきょう\t1\tstudy\thọc tập',
  '勉強\tべんきょう\t2\tdiligence\tsự chăm chỉ',
];

const KANJIDIC = `<kanjidic2><character><literal>猫</literal>
  <misc><stroke_count>11</stroke_count></misc></character></kanjidic2>`;

/** Node decodes EUC-JP but cannot encode it, so this inverts the decoder. */
const eucJpBytesByCharacter = new Map();
const eucJpDecoder = new TextDecoder('euc-jp');
for (let lead = 0xa1; lead <= 0xfe; lead += 1) {
  for (let trail = 0xa1; trail <= 0xfe; trail += 1) {
    eucJpBytesByCharacter.set(eucJpDecoder.decode(Uint8Array.of(lead, trail)), [lead, trail]);
  }
}

function encodeEucJp(text: string) {
  return Buffer.from(
    [...text].flatMap(
      (character) => eucJpBytesByCharacter.get(character) ?? character.charCodeAt(0),
    ),
  );
}

const rootDirectory = mkdtempSync(path.join(tmpdir(), 'hasu-dictionary-'));
afterAll(() => rmSync(rootDirectory, { recursive: true }));

/** Writes a dictionary of a few entries and returns its paths. `files` maps a name to its lines. */
export function writeSources({
  edictLines = EDICT_LINES,
  files = {} as Record<string, string[]>,
} = {}) {
  const dataDirectory = mkdtempSync(path.join(rootDirectory, 'data-'));
  function writeFile(name: string, content: string | Buffer) {
    const file = path.join(dataDirectory, name);
    mkdirSync(path.dirname(file), { recursive: true });
    writeFileSync(file, content);
    return file;
  }
  for (const [name, lines] of Object.entries({ 'meanings/all.tsv': MEANINGS, ...files })) {
    writeFile(name, `${lines.join('\n')}\n`);
  }
  return {
    dataDirectory,
    edict: writeFile('edict.gz', gzipSync(encodeEucJp(['header', ...edictLines, ''].join('\n')))),
    kanjidic: writeFile('kanjidic.gz', gzipSync(KANJIDIC)),
    frequencies: writeFile('frequencies.gz', gzipSync('token\tzipf\n')),
    strokes: writeFile('strokes.gz', gzipSync('{}')),
  };
}

/** Searches past the route's cache. */
export const searchUncached = (database, query: string) =>
  searchDictionary(database, query, 'ja-vi');

export async function findEntryId(database, query: string): Promise<string> {
  return (await searchUncached(database, query))[0].id;
}
