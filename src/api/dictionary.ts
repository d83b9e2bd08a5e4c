import { baseApi } from './baseApi';
import { cursorPagination, type Cursor } from './pagination';
import type { QueryParams, RequestBody, Schemas } from './types';

export type EntrySummary = Schemas['DictionaryEntrySummary'];
export type Entry = Schemas['DictionaryEntry'];
export type SearchItem = Schemas['DictionarySearchItem'];
export type Correction = Schemas['DictionaryCorrection'];
export type Direction = NonNullable<QueryParams<'searchDictionary'>['dir']>;
export type Collection = { level: Schemas['JlptLevel'] } | { topic: Schemas['DictionaryTopic'] };

export interface SearchRequest {
  query: string;
  direction: Direction;
}

/** A search together with its results. */
export interface Lookup extends SearchRequest {
  items: SearchItem[];
}

export const MAX_QUERY_LENGTH = 50;
export const JLPT_LEVELS = ['N5', 'N4', 'N3', 'N2', 'N1'] as const;
const COLLECTION_PAGE_SIZE = 50;

const getCollectionPath = (collection: Collection) =>
  'level' in collection ? `levels/${collection.level}` : `topics/${collection.topic}`;

const dictionaryApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    searchDictionary: build.query<Lookup, SearchRequest>({
      query: ({ query, direction }) => ({
        url: '/dictionary',
        params: { q: query, dir: direction },
      }),
      transformResponse: ({ items }: Schemas['DictionarySearchResult'], _meta, request) => ({
        ...request,
        items,
      }),
    }),
    getDictionaryEntry: build.query<Entry, string>({
      query: (id) => ({ url: `/dictionary/entries/${id}` }),
    }),
    getKanji: build.query<Schemas['Kanji'], string>({
      query: (character) => ({ url: `/kanji/${encodeURIComponent(character)}` }),
    }),
    getDictionaryCollections: build.query<Schemas['DictionaryCollections'], void>({
      query: () => ({ url: '/dictionary/collections' }),
    }),
    listCollectionEntries: build.infiniteQuery<Schemas['DictionaryEntryPage'], Collection, Cursor>({
      infiniteQueryOptions: cursorPagination,
      query: ({ queryArg, pageParam }) => ({
        url: `/dictionary/${getCollectionPath(queryArg)}`,
        params: { cursor: pageParam, limit: COLLECTION_PAGE_SIZE },
      }),
    }),
    suggestCorrection: build.mutation<
      Correction,
      { entryId: string } & RequestBody<'suggestDictionaryCorrection'>
    >({
      query: ({ entryId, ...data }) => ({
        method: 'POST',
        url: `/dictionary/entries/${entryId}/corrections`,
        data,
      }),
    }),
    listCorrections: build.infiniteQuery<
      Schemas['DictionaryCorrectionPage'],
      Correction['status'],
      Cursor
    >({
      infiniteQueryOptions: cursorPagination,
      query: ({ queryArg, pageParam }) => ({
        url: '/moderation/dictionary-corrections',
        params: { status: queryArg, cursor: pageParam },
      }),
      providesTags: ['Content'],
    }),
    decideCorrection: build.mutation<
      Correction,
      { id: string } & RequestBody<'decideDictionaryCorrection'>
    >({
      query: ({ id, ...data }) => ({
        method: 'POST',
        url: `/moderation/dictionary-corrections/${id}/decision`,
        data,
      }),
      invalidatesTags: ['Content'],
    }),
  }),
});

export const {
  useSearchDictionaryQuery,
  useGetDictionaryEntryQuery,
  useGetKanjiQuery,
  useGetDictionaryCollectionsQuery,
  useListCollectionEntriesInfiniteQuery,
  useSuggestCorrectionMutation,
  useListCorrectionsInfiniteQuery,
  useDecideCorrectionMutation,
} = dictionaryApi;
