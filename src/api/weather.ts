import { baseApi } from './baseApi';
import type { RequestBody, Schemas } from './types';

const weatherApi = baseApi.enhanceEndpoints({ addTagTypes: ['Forecasts'] }).injectEndpoints({
  endpoints: (build) => ({
    getForecast: build.query<Schemas['Forecast'], string>({
      query: (cityId) => ({ url: `/weather/cities/${cityId}` }),
      providesTags: ['Forecasts'],
    }),
    putForecastDay: build.mutation<
      void,
      { cityId: string; date: string; data: RequestBody<'putForecastDay'> }
    >({
      query: ({ cityId, date, data }) => ({
        method: 'PUT',
        url: `/weather/cities/${cityId}/days/${date}`,
        data,
      }),
      invalidatesTags: ['Forecasts'],
    }),
    previewForecastImport: build.query<
      Schemas['ForecastPreview'],
      RequestBody<'previewForecastImport'>
    >({
      query: (data) => ({ method: 'POST', url: '/weather/import/preview', data }),
    }),
    importForecasts: build.mutation<Schemas['ImportCounts'], RequestBody<'importForecasts'>>({
      query: (data) => ({ method: 'POST', url: '/weather/import', data }),
      invalidatesTags: ['Forecasts'],
    }),
  }),
});

export const {
  useGetForecastQuery,
  usePutForecastDayMutation,
  usePreviewForecastImportQuery,
  useImportForecastsMutation,
} = weatherApi;
