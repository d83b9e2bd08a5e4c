import { hash } from 'node:crypto';
import type { PoolClient } from 'pg';
import type { Queryable } from '../../../database/pool.js';
import { queryRows } from '../../../database/query.js';
import { buildEntrySummary, type Entry } from '../entry.js';
import { createReadingGetter } from '../language/furigana.js';
import type { KanjiSummary } from '../schemas.js';
import { buildEnglishKeys, buildHanVietKeys, buildMeaningKeys } from '../search/meaningKeys.js';
import { buildJapaneseKeys, type SearchKey } from '../search/searchKeys.js';
import { getTraits } from '../search/traits.js';
import { copyRows, type CopyRow } from './copyRows.js';
import { computeListScore } from './popularity.js';

type EntriesById = Map<string, Entry>;

const CHECKSUM_LENGTH = 16;

/** Serialises imports and accepted corrections until the transaction ends. Readers do not wait. */
export async function lockDictionary(transaction: Queryable): Promise<void> {
  await transaction.query('LOCK TABLE dictionary_import IN EXCLUSIVE MODE');
}

function computeEntryChecksum(content: string, formatChecksum: string): string {
  return hash('sha256', formatChecksum + content, 'base64url').slice(0, CHECKSUM_LENGTH);
}

function* generateEntryRows(entriesById: EntriesById, formatChecksum: string): Generator<CopyRow> {
  // The entries that searches return most share few pages, which then stay in PostgreSQL's cache.
  const sortedEntries = [...entriesById].sort(
    (left, right) => right[1].popularity - left[1].popularity,
  );
  for (const [id, entry] of sortedEntries) {
    const summary = JSON.stringify(buildEntrySummary(id, entry));
    const content = JSON.stringify(entry);
    const checksum = computeEntryChecksum(content, formatChecksum);
    const topics = `{${entry.topics.join()}}`;
    yield [id, computeListScore(entry), entry.jlpt, topics, summary, content, checksum];
  }
}

/**
 * Stores the entries that are new or changed, and returns them. Stored entries that `entriesById`
 * lacks stay as retired. Changed and retired entries lose their search keys.
 */
export async function storeChangedEntries(
  transaction: PoolClient,
  entriesById: EntriesById,
  formatChecksum: string,
): Promise<EntriesById> {
  const storedRows = await queryRows<{ id: string; checksum: string | null }>(
    transaction,
    'SELECT id, checksum FROM dictionary_entries',
  );
  const changedEntries = new Map(entriesById);
  const outdatedIds: string[] = [];
  for (const { id, checksum } of storedRows) {
    const entry = entriesById.get(id);
    const isUnchanged =
      entry && checksum === computeEntryChecksum(JSON.stringify(entry), formatChecksum);
    if (isUnchanged) changedEntries.delete(id);
    else outdatedIds.push(id);
  }

  await transaction.query(
    'DELETE FROM dictionary_keys WHERE entry_id IN (SELECT unnest($1::text[]))',
    [outdatedIds],
  );
  await transaction.query(
    'DELETE FROM dictionary_entries WHERE id IN (SELECT unnest($1::text[]))',
    [outdatedIds.filter((id) => entriesById.has(id))],
  );
  await transaction.query(
    `UPDATE dictionary_entries SET is_retired = true, jlpt = NULL, topics = '{}', checksum = NULL
     WHERE id IN (SELECT unnest($1::text[]))`,
    [outdatedIds.filter((id) => !entriesById.has(id))],
  );
  await copyRows(
    transaction,
    'dictionary_entries (id, list_score, jlpt, topics, summary, content, checksum)',
    generateEntryRows(changedEntries, formatChecksum),
  );
  return changedEntries;
}

function copyKeys(
  transaction: PoolClient,
  entriesById: EntriesById,
  buildKeys: (entry: Entry) => SearchKey[],
): Promise<void> {
  function* generateRows(): Generator<CopyRow> {
    for (const [id, entry] of entriesById) {
      const traits = getTraits(entry);
      for (const { kind, key, spelling, wordClassMask, score } of buildKeys(entry)) {
        yield [kind, key, spelling, wordClassMask, traits, score, id];
      }
    }
  }
  const target = 'dictionary_keys (kind, key, spelling, word_classes, traits, score, entry_id)';
  return copyRows(transaction, target, generateRows());
}

export async function storeKeys(
  transaction: PoolClient,
  entriesById: EntriesById,
  kanjiByCharacter: Map<string, KanjiSummary>,
): Promise<void> {
  const getReadings = createReadingGetter(kanjiByCharacter);
  await copyKeys(transaction, entriesById, (entry) => [
    ...buildJapaneseKeys(entry, getReadings),
    ...buildHanVietKeys(entry),
    ...buildMeaningKeys(entry),
    ...buildEnglishKeys(entry),
  ]);
}

export async function replaceKanji(
  transaction: PoolClient,
  kanjiByCharacter: Map<string, KanjiSummary>,
  strokesByCharacter: Record<string, string[]>,
): Promise<void> {
  await transaction.query('DELETE FROM kanji');
  const rows = [...kanjiByCharacter].map(([character, kanji]) => [
    character,
    JSON.stringify(kanji),
    JSON.stringify(strokesByCharacter[character] ?? []),
  ]);
  await copyRows(transaction, 'kanji (literal, content, strokes)', rows);
}

/** Stores one entry's changed meanings and makes them searchable. */
export async function updateEntryMeanings(transaction: PoolClient, id: string, entry: Entry) {
  await transaction.query(
    'UPDATE dictionary_entries SET summary = $2, content = $3, checksum = NULL WHERE id = $1',
    [id, buildEntrySummary(id, entry), entry],
  );
  await transaction.query(
    `DELETE FROM dictionary_keys WHERE kind IN ('meaning', 'meaningPart') AND entry_id = $1`,
    [id],
  );
  await transaction.query('UPDATE dictionary_keys SET traits = $2 WHERE entry_id = $1', [
    id,
    getTraits(entry),
  ]);
  await copyKeys(transaction, new Map([[id, entry]]), buildMeaningKeys);
}
