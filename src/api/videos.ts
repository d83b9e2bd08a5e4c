import { baseApi } from './baseApi';
import {
  defineContentDeletion,
  defineContentItem,
  defineContentList,
  defineContentSave,
  type SaveRequest,
} from './contentEndpoints';
import type { Cursor } from './pagination';
import type { QueryParams, Schemas } from './types';

const videosApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listVideos: build.infiniteQuery<Schemas['VideoPage'], QueryParams<'listVideos'>, Cursor>(
      defineContentList('/videos'),
    ),
    getVideo: build.query<Schemas['Video'], string>(defineContentItem('/videos')),
    saveVideo: build.mutation<Schemas['Video'], SaveRequest<'createVideo'>>(
      defineContentSave('/videos'),
    ),
    deleteVideo: build.mutation<void, string>(defineContentDeletion('/videos')),
  }),
});

export const {
  useListVideosInfiniteQuery,
  useGetVideoQuery,
  useSaveVideoMutation,
  useDeleteVideoMutation,
} = videosApi;
