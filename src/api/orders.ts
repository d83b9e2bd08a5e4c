import { baseApi } from './baseApi';
import {
  defineContentDeletion,
  defineContentItem,
  defineContentList,
  defineContentSave,
  defineStatusUpdate,
  type SaveRequest,
} from './contentEndpoints';
import { type StatusRequest } from './jobs';
import type { Cursor } from './pagination';
import type { QueryParams, Schemas } from './types';

type Order = Schemas['Order'];

const ordersApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listOrders: build.infiniteQuery<Schemas['OrderPage'], QueryParams<'listOrders'>, Cursor>(
      defineContentList('/orders'),
    ),
    listOrderFields: build.query<Schemas['OrderFieldList'], void>({
      query: () => ({ url: '/order-fields' }),
      providesTags: ['Content'],
    }),
    getOrder: build.query<Order, string>(defineContentItem('/orders')),
    saveOrder: build.mutation<Order, SaveRequest<'createOrder'>>(defineContentSave('/orders')),
    setOrderStatus: build.mutation<Order, StatusRequest>(defineStatusUpdate('/orders')),
    deleteOrder: build.mutation<void, string>(defineContentDeletion('/orders')),
  }),
});

export const {
  useListOrdersInfiniteQuery,
  useListOrderFieldsQuery,
  useGetOrderQuery,
  useSaveOrderMutation,
  useSetOrderStatusMutation,
  useDeleteOrderMutation,
} = ordersApi;
