import { baseApi } from './baseApi';
import { defineContentList } from './contentEndpoints';
import type { Cursor } from './pagination';
import type { QueryParams, RequestBody, Schemas } from './types';

const peopleApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listPeople: build.infiniteQuery<Schemas['PersonPage'], QueryParams<'listPeople'>, Cursor>(
      defineContentList('/people'),
    ),
    updatePosition: build.mutation<void, RequestBody<'updatePosition'>>({
      query: (data) => ({ method: 'PUT', url: '/me/position', data }),
    }),
  }),
});

export const { useListPeopleInfiniteQuery, useUpdatePositionMutation } = peopleApi;
