import type { Queryable } from '../../database/pool.js';
import { queryOptionalRow } from '../../database/query.js';
import type { KanjiSummary } from '../dictionary/schemas.js';
import { findBestHits } from '../dictionary/search/queries.js';
import type { Kanji } from './schemas.js';

const MAX_WORD_COUNT = 20;

export async function findKanji(
  database: Queryable,
  character: string,
): Promise<Kanji | undefined> {
  const row = await queryOptionalRow<{ content: KanjiSummary; strokes: string[] }>(
    database,
    'SELECT content, strokes FROM kanji WHERE literal = $1',
    [character],
  );
  if (!row) return undefined;
  const hits = await findBestHits(database, [
    { kind: 'kanji', key: character, score: 0, limit: MAX_WORD_COUNT, match: { type: 'related' } },
  ]);
  return { ...row.content, strokes: row.strokes, words: hits.map((hit) => hit.summary) };
}
