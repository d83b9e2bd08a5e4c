import type { PoolClient } from 'pg';
import type { Queryable } from '../../../database/pool.js';
import { buildEntrySummary, type Entry } from '../entry.js';
import { createReadingGetter } from '../language/furigana.js';
import type { KanjiSummary } from '../schemas.js';
import {
  buildHanVietKeys,
  buildJapaneseKeys,
  buildMeaningKeys,
  type SearchKey,
} from '../search/searchKeys.js';
import { copyRows, type CopyRow } from './copyRows.js';

type EntriesById = Map<string, Entry>;

/** Serialises imports and accepted corrections until the transaction ends. Readers do not wait. */
export async function lockDictionary(transaction: Queryable): Promise<void> {
  await transaction.query('LOCK TABLE dictionary_import IN EXCLUSIVE MODE');
}

function* generateEntryRows(entriesById: EntriesById): Generator<CopyRow> {
  for (const [id, entry] of entriesById) {
    const summary = JSON.stringify(buildEntrySummary(id, entry));
    const topics = `{${entry.topics.join()}}`;
    yield [id, entry.popularity, entry.jlpt, topics, summary, JSON.stringify(entry)];
  }
}

/** Entries that `entriesById` lacks stay as retired. */
export async function replaceEntries(transaction: PoolClient, entriesById: EntriesById) {
  await transaction.query('DELETE FROM dictionary_entries WHERE id = ANY($1)', [
    [...entriesById.keys()],
  ]);
  await transaction.query(
    `UPDATE dictionary_entries SET is_retired = true, jlpt = NULL, topics = '{}'`,
  );
  await copyRows(
    transaction,
    'dictionary_entries (id, popularity, jlpt, topics, summary, content)',
    generateEntryRows(entriesById),
  );
}

function copyKeys(
  transaction: PoolClient,
  entriesById: EntriesById,
  buildKeys: (entry: Entry) => SearchKey[],
): Promise<void> {
  function* generateRows(): Generator<CopyRow> {
    for (const [id, entry] of entriesById) {
      for (const { kind, key, spelling, wordClassMask, score } of buildKeys(entry)) {
        yield [kind, key, spelling, wordClassMask, score, id];
      }
    }
  }
  const target = 'dictionary_keys (kind, key, spelling, word_classes, score, entry_id)';
  return copyRows(transaction, target, generateRows());
}

export async function replaceKeys(
  transaction: PoolClient,
  entriesById: EntriesById,
  kanjiByCharacter: Map<string, KanjiSummary>,
): Promise<void> {
  const getReadings = createReadingGetter(kanjiByCharacter);
  await transaction.query('DELETE FROM dictionary_keys');
  await copyKeys(transaction, entriesById, (entry) => [
    ...buildJapaneseKeys(entry, getReadings),
    ...buildHanVietKeys(entry),
    ...buildMeaningKeys(entry),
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
    'UPDATE dictionary_entries SET summary = $2, content = $3 WHERE id = $1',
    [id, buildEntrySummary(id, entry), entry],
  );
  await transaction.query(
    `DELETE FROM dictionary_keys WHERE kind IN ('meaning', 'meaningPart') AND entry_id = $1`,
    [id],
  );
  await copyKeys(transaction, new Map([[id, entry]]), buildMeaningKeys);
}
