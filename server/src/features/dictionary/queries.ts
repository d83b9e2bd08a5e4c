import type { Queryable } from '../../database/pool.js';
import { queryOptionalRow, queryRows } from '../../database/query.js';
import { mapPage, queryPage, type PageQuery } from '../../http/pagination.js';
import { getHeadword, type Entry } from './entry.js';
import { buildEntryDetails } from './entryDetails.js';
import { listKanji } from './language/japaneseText.js';
import {
  jlptLevelSchema,
  topicSchema,
  type Collections,
  type EntryDetails,
  type EntrySummary,
  type JlptLevel,
  type KanjiSummary,
  type Topic,
} from './schemas.js';

export async function findEntry(database: Queryable, id: string): Promise<Entry | undefined> {
  const sql = 'SELECT content FROM dictionary_entries WHERE id = $1';
  return (await queryOptionalRow<{ content: Entry }>(database, sql, [id]))?.content;
}

/** Returns the entries in the order of `ids`, leaving out unknown ids. */
export async function listEntryDetails(
  database: Queryable,
  ids: string[],
): Promise<EntryDetails[]> {
  const entryRows = await queryRows<{ id: string; content: Entry }>(
    database,
    'SELECT id, content FROM dictionary_entries WHERE id = ANY($1) ORDER BY array_position($1, id)',
    [ids],
  );
  const kanjiRows = await queryRows<{ content: KanjiSummary }>(
    database,
    'SELECT content FROM kanji WHERE literal = ANY($1)',
    [entryRows.flatMap(({ content }) => listKanji(getHeadword(content).word))],
  );
  const kanjiByCharacter = new Map(kanjiRows.map(({ content }) => [content.character, content]));
  return entryRows.map(({ id, content }) => buildEntryDetails(id, content, kanjiByCharacter));
}

async function listEntries(database: Queryable, condition: string, value: string, page: PageQuery) {
  const rows = await queryPage<{ id: string; listScore: number; summary: EntrySummary }>(
    database,
    {
      sql: `SELECT id, list_score AS "listScore", summary FROM dictionary_entries WHERE ${condition}`,
      values: [value],
      orderBy: ['listScore', 'id'],
      direction: 'DESC',
    },
    page,
  );
  return mapPage(rows, (row) => row.summary);
}

export const listLevelEntries = (database: Queryable, level: JlptLevel, page: PageQuery) =>
  listEntries(database, 'jlpt = $1', level, page);

export const listTopicEntries = (database: Queryable, topic: Topic, page: PageQuery) =>
  listEntries(database, `topics <> '{}' AND $1 = ANY(topics)`, topic, page);

export async function countCollections(database: Queryable): Promise<Collections> {
  const rows = await queryRows<{ name: string; count: number }>(
    database,
    `SELECT jlpt AS name, count(*)::integer FROM dictionary_entries WHERE jlpt IS NOT NULL GROUP BY 1
     UNION ALL
     SELECT topic, count(*)::integer FROM dictionary_entries, unnest(topics) topic
     WHERE topics <> '{}' GROUP BY 1`,
  );
  const getCount = (name: string) => rows.find((row) => row.name === name)?.count ?? 0;
  return {
    levels: jlptLevelSchema.options.map((level) => ({ level, count: getCount(level) })),
    topics: topicSchema.options.map((topic) => ({ topic, count: getCount(topic) })),
  };
}
