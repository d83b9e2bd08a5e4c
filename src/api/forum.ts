import { baseApi } from './baseApi';
import {
  defineContentDeletion,
  defineContentItem,
  defineContentList,
  defineContentSave,
  type SaveRequest,
} from './contentEndpoints';
import { cursorPagination, type Cursor } from './pagination';
import type { QueryParams, RequestBody, Schemas } from './types';

const REPLY_PAGE_SIZE = 50;

const forumApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listThreads: build.infiniteQuery<Schemas['ThreadPage'], QueryParams<'listThreads'>, Cursor>(
      defineContentList('/threads'),
    ),
    getThread: build.query<Schemas['Thread'], string>(defineContentItem('/threads')),
    saveThread: build.mutation<Schemas['Thread'], SaveRequest<'createThread'>>(
      defineContentSave('/threads'),
    ),
    deleteThread: build.mutation<void, string>(defineContentDeletion('/threads')),
    listReplies: build.infiniteQuery<Schemas['ReplyPage'], string, Cursor>({
      infiniteQueryOptions: cursorPagination,
      query: ({ queryArg: threadId, pageParam: cursor }) => ({
        url: `/threads/${threadId}/replies`,
        params: { cursor, limit: REPLY_PAGE_SIZE },
      }),
      providesTags: ['Content'],
    }),
    createReply: build.mutation<
      Schemas['Reply'],
      { threadId: string; data: RequestBody<'createReply'>; idempotencyKey: string }
    >({
      query: ({ threadId, ...request }) => ({
        method: 'POST',
        url: `/threads/${threadId}/replies`,
        ...request,
      }),
      invalidatesTags: ['Content'],
    }),
    updateReply: build.mutation<Schemas['Reply'], SaveRequest<'updateReply'>>(
      defineContentSave('/replies'),
    ),
    deleteReply: build.mutation<void, string>(defineContentDeletion('/replies')),
  }),
});

export const {
  useListThreadsInfiniteQuery,
  useGetThreadQuery,
  useSaveThreadMutation,
  useDeleteThreadMutation,
  useListRepliesInfiniteQuery,
  useCreateReplyMutation,
  useUpdateReplyMutation,
  useDeleteReplyMutation,
} = forumApi;
