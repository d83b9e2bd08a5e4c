import { baseApi } from './baseApi';
import type { Schemas } from './types';

const taggedApi = baseApi.enhanceEndpoints({ addTagTypes: ['Rates', 'Forecasts'] });

const freshnessApi = taggedApi.injectEndpoints({
  endpoints: (build) => ({
    getFreshness: build.query<Schemas['Freshness'], void>({
      query: () => ({ url: '/moderation/freshness' }),
      providesTags: ['Content', 'Rates', 'Forecasts'],
    }),
  }),
});

export const { useGetFreshnessQuery } = freshnessApi;
