import { baseApi } from './baseApi';
import { defineContentList } from './contentEndpoints';
import type { Cursor } from './pagination';
import type { Schemas } from './types';

const moderationApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listReportedItems: build.infiniteQuery<Schemas['ReportedItemPage'], void, Cursor>(
      defineContentList('/moderation/reports'),
    ),
    listBannedMembers: build.infiniteQuery<Schemas['AuthorPage'], void, Cursor>(
      defineContentList('/moderation/bans'),
    ),
    listModerationActions: build.infiniteQuery<Schemas['ModerationActionPage'], void, Cursor>(
      defineContentList('/moderation/actions'),
    ),
  }),
});

export const {
  useListReportedItemsInfiniteQuery,
  useListBannedMembersInfiniteQuery,
  useListModerationActionsInfiniteQuery,
} = moderationApi;
