import { baseApi } from './baseApi';
import {
  defineContentDeletion,
  defineContentItem,
  defineContentList,
  defineContentSave,
  defineStatusUpdate,
  type SaveRequest,
} from './contentEndpoints';
import type { Cursor } from './pagination';
import type { QueryParams, Schemas } from './types';

const marketApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listShops: build.infiniteQuery<Schemas['ShopPage'], QueryParams<'listShops'>, Cursor>(
      defineContentList('/shops'),
    ),
    findShopOfOwner: build.query<Schemas['ShopSummary'] | null, string>({
      query: (ownerId) => ({ url: '/shops', params: { ownerId } }),
      transformResponse: ({ items }: Schemas['ShopPage']) => items[0] ?? null,
      providesTags: ['Content'],
    }),
    getShop: build.query<Schemas['Shop'], string>(defineContentItem('/shops')),
    saveShop: build.mutation<Schemas['Shop'], SaveRequest<'createShop'>>(
      defineContentSave('/shops'),
    ),
    deleteShop: build.mutation<void, string>(defineContentDeletion('/shops')),
    listListings: build.infiniteQuery<Schemas['ListingPage'], QueryParams<'listListings'>, Cursor>(
      defineContentList('/listings'),
    ),
    getListing: build.query<Schemas['Listing'], string>(defineContentItem('/listings')),
    saveListing: build.mutation<Schemas['Listing'], SaveRequest<'createListing'>>(
      defineContentSave('/listings'),
    ),
    setListingStatus: build.mutation<unknown, { id: string; status: Schemas['SaleStatus'] }>(
      defineStatusUpdate('/listings'),
    ),
    deleteListing: build.mutation<void, string>(defineContentDeletion('/listings')),
  }),
});

export const {
  useListShopsInfiniteQuery,
  useFindShopOfOwnerQuery,
  useLazyFindShopOfOwnerQuery,
  useGetShopQuery,
  useSaveShopMutation,
  useDeleteShopMutation,
  useListListingsInfiniteQuery,
  useGetListingQuery,
  useSaveListingMutation,
  useSetListingStatusMutation,
  useDeleteListingMutation,
} = marketApi;
