import { baseApi } from './baseApi';
import type { QueryParams, Schemas } from './types';

const citiesApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listCities: build.query<Schemas['CityList'], QueryParams<'listCities'>>({
      query: (params) => ({ url: '/cities', params }),
    }),
    listPrefectures: build.query<Schemas['RegionList'], void>({
      query: () => ({ url: '/prefectures' }),
    }),
  }),
});

export const { useListCitiesQuery, useListPrefecturesQuery } = citiesApi;
