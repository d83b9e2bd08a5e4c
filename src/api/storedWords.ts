import { createSelector, type ThunkAction, type UnknownAction } from '@reduxjs/toolkit';
import { baseApi, type StoreDependencies } from './baseApi';
import { readSavedWords, writeSavedWords, type SavedWord } from './dictionaryStorage';

/** The phone's copy of My words. Screens read it, and the endpoints of words.ts change it. */
const storedWordsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getStoredWords: build.query<SavedWord[] | null, void>({
      queryFn: (_argument, { extra }) => ({
        data: readSavedWords((extra as StoreDependencies).services.storage),
      }),
      keepUnusedDataFor: Infinity,
      structuralSharing: false,
    }),
  }),
});

const selectQuery = storedWordsApi.endpoints.getStoredWords.select();

type ApiState = Parameters<typeof selectQuery>[0];
type Thunk<Result> = ThunkAction<Result, unknown, unknown, UnknownAction>;

export const selectSavedWordIds = createSelector(
  (state: ApiState) => selectQuery(state).data,
  (words) => new Set(words?.map(({ id }) => id)),
);

export const getStoredWords = (): Thunk<SavedWord[]> => (_dispatch, getState, extra) =>
  selectQuery(getState() as ApiState).data ??
  readSavedWords((extra as StoreDependencies).services.storage) ??
  [];

export const setStoredWords =
  (words: SavedWord[]): Thunk<void> =>
  (dispatch, _getState, extra) => {
    writeSavedWords((extra as StoreDependencies).services.storage, words);
    dispatch(
      storedWordsApi.util.upsertQueryEntries([
        { endpointName: 'getStoredWords', arg: undefined, value: words },
      ]),
    );
  };

/** Returns null while the phone has no copy, and undefined until the copy has been read. */
export function useStoredWords() {
  return storedWordsApi.useGetStoredWordsQuery(undefined, {
    refetchOnMountOrArgChange: false,
    refetchOnFocus: false,
    refetchOnReconnect: false,
  }).currentData;
}
