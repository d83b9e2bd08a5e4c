import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { PoolClient } from 'pg';
import type { Database } from '../../database/pool.js';
import { queryOptionalRow } from '../../database/query.js';
import { runTransaction } from '../../database/transaction.js';
import { applyAcceptedCorrections } from './corrections/applyCorrection.js';
import { buildDictionary } from './import/buildDictionary.js';
import { assignEntryIds } from './import/entryIds.js';
import {
  lockDictionary,
  replaceKanji,
  storeChangedEntries,
  storeKeys,
} from './import/storeDictionary.js';
import { DATA_SET_NAMES, listDataFiles } from './sources/dataFiles.js';
import { readGzipText } from './sources/readGzipText.js';
import { BUNDLED_SOURCE_PATHS, type SourcePaths } from './sources/sourcePaths.js';

/** Increase it when the code changes what is stored, so that the next import is not skipped. */
const FORMAT_VERSION = 5;

export interface ImportOptions {
  /** Replaces bundled files, such as `edict` with a newer release. */
  paths?: Partial<SourcePaths>;
  onProgress?: (message: string) => void;
}

export type ImportResult =
  { status: 'unchanged' } | { status: 'imported'; entryCount: number; staleRows: string[] };

function computeChecksum({ dataDirectory, ...sourceFiles }: SourcePaths): string {
  const hash = createHash('sha256').update(String(FORMAT_VERSION));
  for (const file of Object.values(sourceFiles)) hash.update(readFileSync(file));
  for (const file of DATA_SET_NAMES.flatMap((name) => listDataFiles(dataDirectory, name))) {
    hash.update(file).update(readFileSync(path.join(dataDirectory, file)));
  }
  return hash.digest('hex');
}

/** What an entry's stored rows depend on besides the entry: mixed spellings use kanji readings. */
function computeFormatChecksum({ kanjidic }: SourcePaths): string {
  return createHash('sha256')
    .update(String(FORMAT_VERSION))
    .update(readFileSync(kanjidic))
    .digest('base64url');
}

async function replaceDictionary(
  transaction: PoolClient,
  paths: SourcePaths,
  onProgress: (message: string) => void,
): Promise<ImportResult> {
  onProgress('Dictionary 1/5: reading the sources');
  const { entries, kanjiByCharacter, staleRows } = buildDictionary(paths);

  onProgress('Dictionary 2/5: assigning entry ids');
  const entriesById = await assignEntryIds(transaction, entries);
  staleRows.push(...(await applyAcceptedCorrections(transaction, entriesById)));

  onProgress(
    `Dictionary 3/5: storing ${entries.length} entries and ${kanjiByCharacter.size} kanji`,
  );
  const formatChecksum = computeFormatChecksum(paths);
  const changedEntries = await storeChangedEntries(transaction, entriesById, formatChecksum);
  await replaceKanji(transaction, kanjiByCharacter, JSON.parse(readGzipText(paths.strokes)));

  onProgress(`Dictionary 4/5: storing the search keys of ${changedEntries.size} changed entries`);
  await storeKeys(transaction, changedEntries, kanjiByCharacter);
  return { status: 'imported', entryCount: entries.length, staleRows };
}

/**
 * Replaces the dictionary in one transaction, unless it was imported from the same files. Searches
 * keep answering from the previous dictionary until it commits.
 */
export async function importDictionary(
  database: Database,
  { paths: customPaths, onProgress = () => {} }: ImportOptions = {},
): Promise<ImportResult> {
  const paths = { ...BUNDLED_SOURCE_PATHS, ...customPaths };
  const checksum = computeChecksum(paths);

  const result = await runTransaction(database, async (transaction): Promise<ImportResult> => {
    await lockDictionary(transaction);
    const changedRow = await queryOptionalRow(
      transaction,
      `INSERT INTO dictionary_import (checksum) VALUES ($1)
       ON CONFLICT (is_singleton) DO UPDATE SET checksum = $1 WHERE dictionary_import.checksum <> $1
       RETURNING checksum`,
      [checksum],
    );
    return changedRow ? replaceDictionary(transaction, paths, onProgress) : { status: 'unchanged' };
  });

  if (result.status === 'imported') {
    onProgress('Dictionary 5/5: updating statistics');
    // Index-only scans need the visibility map that VACUUM writes.
    await database.query('VACUUM ANALYZE dictionary_entries, dictionary_keys, kanji');
  }
  return result;
}
