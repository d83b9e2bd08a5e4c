import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import { MINUTE_MS } from '../../clock.js';
import { requireFound } from '../../http/errors.js';
import { pageQuerySchema } from '../../http/pagination.js';
import { createJsonResponse, defineRoute } from '../../http/route.js';
import {
  countCollections,
  listEntryDetails,
  listLevelEntries,
  listTopicEntries,
} from './queries.js';
import {
  collectionsSchema,
  entryBatchQuerySchema,
  entryBatchSchema,
  entryDetailsSchema,
  entryPageSchema,
  entryParamsSchema,
  jlptLevelSchema,
  searchQuerySchema,
  searchResultSchema,
  topicSchema,
} from './schemas.js';
import { searchDictionary } from './search/searchDictionary.js';

/** Serialised responses. Nothing invalidates them, so a change shows in searches within the ttl. */
const searchCache = new LRUCache<string, string>({
  max: 20_000,
  maxSize: 20_000_000,
  sizeCalculation: (json) => json.length,
  ttl: MINUTE_MS,
});

const search = defineRoute({
  method: 'get',
  path: '/dictionary',
  operationId: 'searchDictionary',
  summary: 'Search in Japanese, romaji, Vietnamese or Hán-Việt; returns the best 50 matches',
  access: 'public',
  query: searchQuerySchema,
  response: searchResultSchema,
  async handler({ database, query: { q, dir } }) {
    const cacheKey = dir + q;
    let json = searchCache.get(cacheKey);
    if (json === undefined) {
      json = JSON.stringify({ items: await searchDictionary(database, q, dir) });
      searchCache.set(cacheKey, json);
    }
    return createJsonResponse(json);
  },
});

const getEntryBatch = defineRoute({
  method: 'get',
  path: '/dictionary/entries',
  operationId: 'getDictionaryEntries',
  summary: 'Get the page data of several entries, in the order of ids; unknown ids are left out',
  access: 'public',
  query: entryBatchQuerySchema,
  response: entryBatchSchema,
  handler: async ({ database, query }) => ({ items: await listEntryDetails(database, query.ids) }),
});

const getEntry = defineRoute({
  method: 'get',
  path: '/dictionary/entries/:id',
  operationId: 'getDictionaryEntry',
  summary: "Get an entry's page data",
  access: 'public',
  params: entryParamsSchema,
  response: entryDetailsSchema,
  async handler({ database, params }) {
    const [entry] = await listEntryDetails(database, [params.id]);
    return requireFound(entry, 'entry');
  },
});

const getCollections = defineRoute({
  method: 'get',
  path: '/dictionary/collections',
  operationId: 'getDictionaryCollections',
  summary: 'Count the words of each JLPT level and topic',
  access: 'public',
  response: collectionsSchema,
  handler: ({ database }) => countCollections(database),
});

const listLevelWords = defineRoute({
  method: 'get',
  path: '/dictionary/levels/:level',
  operationId: 'listDictionaryLevelEntries',
  summary: 'List the words of a JLPT level, the most used first',
  access: 'public',
  params: z.object({ level: jlptLevelSchema }),
  query: pageQuerySchema,
  response: entryPageSchema,
  handler: ({ database, params, query }) => listLevelEntries(database, params.level, query),
});

const listTopicWords = defineRoute({
  method: 'get',
  path: '/dictionary/topics/:topic',
  operationId: 'listDictionaryTopicEntries',
  summary: 'List the words of a topic, the most used first',
  access: 'public',
  params: z.object({ topic: topicSchema }),
  query: pageQuerySchema,
  response: entryPageSchema,
  handler: ({ database, params, query }) => listTopicEntries(database, params.topic, query),
});

export const dictionaryRoutes = [
  search,
  getEntryBatch,
  getEntry,
  getCollections,
  listLevelWords,
  listTopicWords,
];
