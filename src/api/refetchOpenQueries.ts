import type { AppDispatch } from '../store/createStore';
import { baseApi } from './baseApi';

/** Refetches every mounted query, and resolves when all have settled. */
export async function refetchOpenQueries(dispatch: AppDispatch): Promise<void> {
  dispatch(baseApi.internalActions.onFocus());
  await Promise.all(dispatch(baseApi.util.getRunningQueriesThunk()));
}
