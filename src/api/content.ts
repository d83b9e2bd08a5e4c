import { baseApi } from './baseApi';
import type { RequestBody, Schemas } from './types';

export interface SaveTarget {
  targetType: Schemas['SavableType'];
  targetId: string;
}

/** The writes that every content type shares. Each can change what any list shows. */
const contentApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    setItemSaved: build.mutation<void, SaveTarget & { isSaved: boolean }>({
      query: ({ targetType, targetId, isSaved }) => ({
        method: isSaved ? 'PUT' : 'DELETE',
        url: `/me/saved/${targetType}/${targetId}`,
      }),
      invalidatesTags: ['Content'],
    }),
    setMemberBlocked: build.mutation<void, { userId: string; isBlocked: boolean }>({
      query: ({ userId, isBlocked }) => ({
        method: isBlocked ? 'PUT' : 'DELETE',
        url: `/me/blocks/${userId}`,
      }),
      invalidatesTags: ['Content'],
    }),
    setMemberBanned: build.mutation<void, { userId: string; isBanned: boolean }>({
      query: ({ userId, isBanned }) => ({
        method: isBanned ? 'PUT' : 'DELETE',
        url: `/moderation/bans/${userId}`,
      }),
      invalidatesTags: ['Content'],
    }),
    createReport: build.mutation<Schemas['Report'], RequestBody<'createReport'>>({
      query: (data) => ({ method: 'POST', url: '/reports', data }),
      invalidatesTags: ['Content'],
    }),
    createDecision: build.mutation<void, RequestBody<'createDecision'>>({
      query: (data) => ({ method: 'POST', url: '/moderation/decisions', data }),
      invalidatesTags: ['Content'],
    }),
  }),
});

export const {
  useSetItemSavedMutation,
  useSetMemberBlockedMutation,
  useSetMemberBannedMutation,
  useCreateReportMutation,
  useCreateDecisionMutation,
} = contentApi;
