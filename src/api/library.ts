import { baseApi } from './baseApi';
import { defineContentList } from './contentEndpoints';
import type { Cursor } from './pagination';
import type { QueryParams, Schemas } from './types';

type SummaryPage = Schemas['ContentSummaryPage'];

const libraryApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listSavedItems: build.infiniteQuery<SummaryPage, QueryParams<'listSavedItems'>, Cursor>(
      defineContentList('/me/saved'),
    ),
    listMyPosts: build.infiniteQuery<SummaryPage, QueryParams<'listMyPosts'>, Cursor>(
      defineContentList('/me/posts'),
    ),
    listBlockedMembers: build.infiniteQuery<Schemas['AuthorPage'], void, Cursor>(
      defineContentList('/me/blocks'),
    ),
  }),
});

export const {
  useListSavedItemsInfiniteQuery,
  useListMyPostsInfiniteQuery,
  useListBlockedMembersInfiniteQuery,
} = libraryApi;
