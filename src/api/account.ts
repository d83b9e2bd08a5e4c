import { updateSessionUser } from '../store/session';
import { baseApi } from './baseApi';
import type { RequestBody, Schemas } from './types';

export const accountApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    requestCode: build.mutation<Schemas['CodeDelivery'], RequestBody<'requestCode'>>({
      query: (data) => ({ method: 'POST', url: '/auth/code', data }),
    }),
    verifyCode: build.mutation<Schemas['Session'], RequestBody<'verifyCode'>>({
      query: (data) => ({ method: 'POST', url: '/auth/verify', data }),
    }),
    signOut: build.mutation<void, void>({
      query: () => ({ method: 'POST', url: '/auth/signout' }),
    }),
    getMe: build.query<Schemas['User'], void>({
      query: () => ({ url: '/me' }),
      onQueryStarted: (_argument, lifecycle) => storeUser(lifecycle),
    }),
    updateMe: build.mutation<Schemas['User'], RequestBody<'updateMe'>>({
      query: (data) => ({ method: 'PUT', url: '/me', data }),
      onQueryStarted: (_argument, lifecycle) => storeUser(lifecycle),
      invalidatesTags: ['Content'],
    }),
    deleteMe: build.mutation<void, void>({
      query: () => ({ method: 'DELETE', url: '/me' }),
    }),
    getProfile: build.query<Schemas['Profile'], string>({
      query: (id) => ({ url: `/users/${id}` }),
      providesTags: ['Content'],
    }),
  }),
});

interface UserRequestLifecycle {
  dispatch: (action: ReturnType<typeof updateSessionUser>) => unknown;
  queryFulfilled: Promise<{ data: Schemas['User'] }>;
}

async function storeUser({ dispatch, queryFulfilled }: UserRequestLifecycle) {
  // The caller of the request shows its error.
  const result = await queryFulfilled.catch(() => null);
  if (result) dispatch(updateSessionUser(result.data));
}

export const {
  useRequestCodeMutation,
  useVerifyCodeMutation,
  useSignOutMutation,
  useGetMeQuery,
  useUpdateMeMutation,
  useDeleteMeMutation,
  useGetProfileQuery,
} = accountApi;
