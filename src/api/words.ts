import type { ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { SessionState } from '../store/session';
import { baseApi } from './baseApi';
import type { EntrySummary } from './dictionary';
import type { SavedWord } from './dictionaryStorage';
import { downloadOfflineEntries } from './offlineEntries';
import type { Cursor } from './pagination';
import { getStoredWords, setStoredWords } from './storedWords';
import type { RequestBody, Schemas } from './types';

export type ReviewCard = Schemas['ReviewCard'];
export type ReviewRating = Schemas['ReviewRating'];

const SYNC_PAGE_SIZE = 1000;
const REVIEW_SESSION_SIZE = 20;

interface WordRequestLifecycle {
  dispatch: ThunkDispatch<unknown, unknown, UnknownAction>;
  getState: () => unknown;
  queryFulfilled: Promise<{ data: SavedWord | null }>;
}

function createSavedWord(entry: EntrySummary): SavedWord {
  const { id, word, reading, jlpt, hanViet, meaningsVi, untranslated } = entry;
  const now = new Date().toISOString();
  return {
    ...{ id, word, reading, jlpt, hanViet, meaningsVi, untranslated },
    meaningVi: meaningsVi.join('; '),
    savedAt: now,
    dueAt: now,
    reviewCount: 0,
  };
}

/**
 * Stores `expectedWord` at once, then the server's word, or the previous word after a failure.
 * A null word is a removal.
 */
async function storeWordChange(
  id: string,
  expectedWord: SavedWord | null,
  { dispatch, getState, queryFulfilled }: WordRequestLifecycle,
): Promise<void> {
  const getToken = () => (getState() as { session: SessionState }).session?.token;
  const token = getToken();
  function storeWord(word: SavedWord | null) {
    if (getToken() !== token) return;
    const otherWords = dispatch(getStoredWords()).filter((other) => other.id !== id);
    dispatch(setStoredWords(word ? [word, ...otherWords] : otherWords));
  }

  const previousWord = dispatch(getStoredWords()).find((word) => word.id === id) ?? null;
  storeWord(expectedWord);
  // The caller of the request shows its error.
  const result = await queryFulfilled.catch(() => undefined);
  if (!result) return storeWord(previousWord);

  // A list that was requested before this change would overwrite it.
  await dispatch(wordsApi.util.getRunningQueryThunk('syncSavedWords', undefined));
  storeWord(result.data);
  void dispatch(downloadOfflineEntries());
}

export const wordsApi = baseApi.enhanceEndpoints({ addTagTypes: ['DueCount'] }).injectEndpoints({
  endpoints: (build) => ({
    /** Replaces the phone's copy with the server's whole list. */
    syncSavedWords: build.query<null, void>({
      async queryFn(_argument, { dispatch }, _options, sendRequest) {
        const words: SavedWord[] = [];
        let cursor: Cursor = null;
        do {
          const params = { cursor, limit: SYNC_PAGE_SIZE };
          const { data, error } = await sendRequest({ url: '/me/words', params });
          if (error) return { error };
          const page = data as Schemas['SavedWordPage'];
          words.push(...page.items);
          cursor = page.nextCursor;
        } while (cursor !== null);
        dispatch(setStoredWords(words));
        void dispatch(downloadOfflineEntries());
        return { data: null };
      },
    }),
    saveWord: build.mutation<SavedWord, EntrySummary>({
      query: ({ id }) => ({ method: 'POST', url: '/me/words', data: { entryId: id } }),
      onQueryStarted: (entry, lifecycle): Promise<void> =>
        storeWordChange(entry.id, createSavedWord(entry), lifecycle),
      invalidatesTags: ['DueCount'],
    }),
    removeWord: build.mutation<null, string>({
      query: (id) => ({ method: 'DELETE', url: `/me/words/${id}` }),
      transformResponse: () => null,
      onQueryStarted: (id, lifecycle): Promise<void> => storeWordChange(id, null, lifecycle),
      invalidatesTags: ['DueCount'],
    }),
    restoreWord: build.mutation<SavedWord, SavedWord>({
      query: ({ id }) => ({ method: 'POST', url: `/me/words/${id}/restore` }),
      onQueryStarted: (word, lifecycle): Promise<void> => storeWordChange(word.id, word, lifecycle),
      invalidatesTags: ['DueCount'],
    }),
    getDueCount: build.query<Omit<Schemas['ReviewQueue'], 'items'>, void>({
      query: () => ({ url: '/me/words/due', params: { limit: 1 } }),
      providesTags: ['DueCount'],
    }),
    getReviewQueue: build.query<Schemas['ReviewQueue'], void>({
      query: () => ({ url: '/me/words/due', params: { limit: REVIEW_SESSION_SIZE } }),
      keepUnusedDataFor: 0,
    }),
    reviewWord: build.mutation<ReviewCard, { id: string } & RequestBody<'reviewSavedWord'>>({
      query: ({ id, ...data }) => ({ method: 'POST', url: `/me/words/${id}/reviews`, data }),
      invalidatesTags: ['DueCount'],
    }),
  }),
});

export const {
  useSyncSavedWordsQuery,
  useGetDueCountQuery,
  useGetReviewQueueQuery,
  useReviewWordMutation,
} = wordsApi;
