import { baseApi } from './baseApi';
import {
  defineContentDeletion,
  defineContentItem,
  defineContentList,
  defineContentSave,
  type SaveRequest,
} from './contentEndpoints';
import type { Cursor } from './pagination';
import type { QueryParams, RequestBody, Schemas } from './types';

const placesApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listPlaces: build.infiniteQuery<Schemas['PlacePage'], QueryParams<'listPlaces'>, Cursor>(
      defineContentList('/places'),
    ),
    getPlace: build.query<Schemas['Place'], string>(defineContentItem('/places')),
    savePlace: build.mutation<Schemas['Place'], SaveRequest<'createPlace'>>(
      defineContentSave('/places'),
    ),
    deletePlace: build.mutation<void, string>(defineContentDeletion('/places')),
    listReviews: build.infiniteQuery<Schemas['ReviewPage'], string, Cursor>({
      ...defineContentList('/places'),
      query: ({ queryArg: placeId, pageParam: cursor }) => ({
        url: `/places/${placeId}/reviews`,
        params: { cursor },
      }),
    }),
    putReview: build.mutation<
      Schemas['Review'],
      { placeId: string; data: RequestBody<'putReview'> }
    >({
      query: ({ placeId, data }) => ({ method: 'PUT', url: `/places/${placeId}/review`, data }),
      invalidatesTags: ['Content'],
    }),
    deleteReview: build.mutation<void, string>(defineContentDeletion('/reviews')),
  }),
});

export const {
  useListPlacesInfiniteQuery,
  useGetPlaceQuery,
  useSavePlaceMutation,
  useDeletePlaceMutation,
  useListReviewsInfiniteQuery,
  usePutReviewMutation,
  useDeleteReviewMutation,
} = placesApi;
