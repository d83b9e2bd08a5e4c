import { baseApi } from './baseApi';
import type { RequestBody, Schemas } from './types';

const HISTORY_DAY_COUNT = 30;

const ratesApi = baseApi.enhanceEndpoints({ addTagTypes: ['Rates'] }).injectEndpoints({
  endpoints: (build) => ({
    listRates: build.query<Schemas['RateList'], void>({
      query: () => ({ url: '/rates' }),
      providesTags: ['Rates'],
    }),
    getRateHistory: build.query<Schemas['RateHistory'], Schemas['RateCode']>({
      query: (code) => ({ url: `/rates/${code}/history`, params: { days: HISTORY_DAY_COUNT } }),
      providesTags: ['Rates'],
    }),
    createQuote: build.mutation<void, RequestBody<'createQuote'>>({
      query: (data) => ({ method: 'POST', url: '/rates', data }),
      invalidatesTags: ['Rates'],
    }),
    previewRateImport: build.query<Schemas['RatePreview'], RequestBody<'previewRateImport'>>({
      query: (data) => ({ method: 'POST', url: '/rates/import/preview', data }),
    }),
    importRates: build.mutation<Schemas['ImportCounts'], RequestBody<'importRates'>>({
      query: (data) => ({ method: 'POST', url: '/rates/import', data }),
      invalidatesTags: ['Rates'],
    }),
  }),
});

export const {
  useListRatesQuery,
  useGetRateHistoryQuery,
  useCreateQuoteMutation,
  usePreviewRateImportQuery,
  useImportRatesMutation,
} = ratesApi;
