import { addMilliseconds, HOUR_MS } from '../../src/clock.js';
import { upsertCorrection } from '../../src/features/dictionary/corrections/queries.js';
import { findEntry } from '../../src/features/dictionary/queries.js';
import { searchDictionary } from '../../src/features/dictionary/search/searchDictionary.js';
import { saveWord } from '../../src/features/words/queries.js';
import type { SampleContext } from './sampleContext.js';

const SAVED_WORDS = ['残業', '在留カード', '給料', '引っ越す', '病院', '申し込む', '家賃', '丁寧'];

const CORRECTIONS = [
  { word: '勉強机', meanings: ['bàn học', 'bàn học sinh'], note: 'Bàn học của trẻ em ở nhà.' },
  { word: '社宅', meanings: ['nhà công ty cấp', 'ký túc xá công ty'], note: '' },
];

/** Adds nothing to a database without the dictionary. */
export async function seedDictionary({ database, clock, accountIds }: SampleContext) {
  const findEntryId = async (word: string) =>
    (await searchDictionary(database, word, 'ja-vi'))[0]?.id;

  for (const [index, word] of SAVED_WORDS.entries()) {
    const entryId = await findEntryId(word);
    const savedAt = addMilliseconds(clock.now(), -(index + 1) * 9 * HOUR_MS);
    if (entryId) await saveWord(database, { userId: accountIds.member, entryId }, savedAt);
  }

  for (const { word, meanings, note } of CORRECTIONS) {
    const entryId = await findEntryId(word);
    const sense = entryId && (await findEntry(database, entryId))?.senses[0];
    if (!entryId || !sense) continue;
    const correction = {
      authorId: accountIds.secondMember,
      entryId,
      senseNumber: 1,
      glosses: sense.glosses,
      previousMeanings: sense.meanings ?? [],
      meanings,
      note,
    };
    await upsertCorrection(database, correction, clock.now());
  }
}
