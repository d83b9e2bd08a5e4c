import { z } from 'zod';
import { createPageSchema } from '../../http/pagination.js';
import { createLineSchema } from '../../text/textSchema.js';
import { INFLECTION_NAMES } from './language/inflectionNames.js';
import { PARTS_OF_SPEECH, USAGE_TAGS } from './tags.js';

const MAX_BATCH_SIZE = 100;

export const entryIdSchema = z.string().regex(/^[\w-]{1,32}$/);
export const entryParamsSchema = z.object({ id: entryIdSchema });

export const jlptLevelSchema = z.enum(['N5', 'N4', 'N3', 'N2', 'N1']).meta({ id: 'JlptLevel' });

export const topicSchema = z
  .enum([
    'immigration',
    'city-hall',
    'tax',
    'insurance',
    'labour',
    'factory',
    'construction',
    'farming',
    'food-industry',
    'care',
    'hospital',
    'housing',
    'bank',
    'phone',
    'transport',
    'rubbish',
    'disaster',
  ])
  .meta({ id: 'DictionaryTopic' });

const inflectionsSchema = z
  .array(z.enum(INFLECTION_NAMES).meta({ id: 'Inflection' }))
  .meta({ description: 'From the dictionary form outwards: 食べなかった is negative, past' });

export const entrySummarySchema = z
  .object({
    id: entryIdSchema,
    word: z.string(),
    reading: z.string().meta({ description: 'Equal to word for a word written in kana' }),
    jlpt: z.union([jlptLevelSchema, z.null()]),
    hanViet: z.string().nullable().meta({ description: 'Lower case; null without kanji' }),
    meaningsVi: z.array(z.string()).meta({ description: 'The main meanings' }),
    untranslated: z.boolean().meta({ description: 'True when meaningsVi is in English' }),
  })
  .meta({ id: 'DictionaryEntrySummary' });

const matchSchema = z
  .object({
    type: z.enum(['exact', 'inflected', 'related', 'meaning', 'hanViet', 'sentencePart']).meta({
      description: 'related: the word starts with the query, or contains the kanji',
    }),
    text: z.string().optional().meta({ description: 'For sentencePart: its part of the query' }),
    inflections: inflectionsSchema.optional(),
    dictionaryForm: z.string().optional().meta({ description: 'With inflections: 勉強する' }),
  })
  .meta({ id: 'DictionaryMatch' });

const searchItemSchema = z
  .object({ ...entrySummarySchema.shape, match: matchSchema })
  .meta({ id: 'DictionarySearchItem' });

export const searchQuerySchema = z.object({
  q: createLineSchema({ min: 1, max: 50 }),
  dir: z.enum(['ja-vi', 'vi-ja']).default('ja-vi'),
});

export const searchResultSchema = z
  .object({ items: z.array(searchItemSchema) })
  .meta({ id: 'DictionarySearchResult' });

export const kanjiSummarySchema = z
  .object({
    character: z.string(),
    hanViet: z.array(z.string()).meta({ description: 'Lower case, the most used first' }),
    meaning: z.string(),
    untranslated: z.boolean().meta({ description: 'True when meaning is in English' }),
    onReadings: z.array(z.string()),
    kunReadings: z.array(z.string()).meta({ description: 'A dot precedes okurigana: た.べる' }),
    strokeCount: z.int(),
  })
  .meta({ id: 'KanjiSummary' });

const exampleSchema = z
  .object({ before: z.string(), word: z.string(), after: z.string(), vietnamese: z.string() })
  .meta({ id: 'DictionaryExample', description: 'The sentence is before + word + after' });

const senseSchema = z
  .object({
    number: z.int().meta({ description: 'Identifies the sense in a correction; may have gaps' }),
    meanings: z.array(z.string()),
    untranslated: z.boolean(),
    partsOfSpeech: z.array(z.enum(PARTS_OF_SPEECH).meta({ id: 'PartOfSpeech' })),
    usageTags: z.array(z.enum(USAGE_TAGS).meta({ id: 'UsageTag' })),
    examples: z.array(exampleSchema),
  })
  .meta({ id: 'DictionarySense' });

export const entryDetailsSchema = z
  .object({
    ...entrySummarySchema.shape,
    isCommon: z.boolean(),
    furigana: z.array(z.object({ text: z.string(), reading: z.string().nullable() })),
    romaji: z.string(),
    topics: z.array(topicSchema),
    senses: z.array(senseSchema),
    otherSpellings: z.array(
      z.object({ word: z.string(), reading: z.string(), isRare: z.boolean() }),
    ),
    kanji: z.array(kanjiSummarySchema),
    conjugations: z.array(z.object({ inflections: inflectionsSchema, text: z.string() })),
  })
  .meta({ id: 'DictionaryEntry' });

export const entryBatchQuerySchema = z.object({
  ids: z
    .string()
    .transform((ids) => ids.split(','))
    .pipe(z.array(entryIdSchema).max(MAX_BATCH_SIZE))
    .meta({ description: `Up to ${MAX_BATCH_SIZE} ids, separated by commas` }),
});

export const entryBatchSchema = z
  .object({ items: z.array(entryDetailsSchema) })
  .meta({ id: 'DictionaryEntryBatch' });

export const entryPageSchema = createPageSchema('DictionaryEntryPage', entrySummarySchema);

export const collectionsSchema = z
  .object({
    levels: z.array(z.object({ level: jlptLevelSchema, count: z.int() })),
    topics: z.array(z.object({ topic: topicSchema, count: z.int() })),
  })
  .meta({ id: 'DictionaryCollections' });

export type JlptLevel = z.output<typeof jlptLevelSchema>;
export type Topic = z.output<typeof topicSchema>;
export type Example = z.output<typeof exampleSchema>;
export type EntrySummary = z.output<typeof entrySummarySchema>;
export type EntryDetails = z.output<typeof entryDetailsSchema>;
export type KanjiSummary = z.output<typeof kanjiSummarySchema>;
export type Match = z.output<typeof matchSchema>;
export type SearchItem = z.output<typeof searchItemSchema>;
export type Direction = z.output<typeof searchQuerySchema>['dir'];
export type Collections = z.output<typeof collectionsSchema>;
