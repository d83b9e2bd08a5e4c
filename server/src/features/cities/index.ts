import { z } from 'zod';
import { defineRoute } from '../../http/route.js';
import { searchQuerySchema } from '../../text/textSearch.js';
import type { Feature } from '../feature.js';
import { prefectures } from './cityList.js';
import { citySchema, countrySchema, regionSchema } from './schemas.js';
import { searchCities } from './searchCities.js';

const MAX_RESULT_COUNT = 50;

const listCities = defineRoute({
  method: 'get',
  path: '/cities',
  operationId: 'listCities',
  summary: `The best ${MAX_RESULT_COUNT} matches, or the largest cities without a query`,
  access: 'public',
  query: z.object({ q: searchQuerySchema, country: countrySchema.optional() }),
  response: z.object({ items: z.array(citySchema) }).meta({ id: 'CityList' }),
  handler: ({ query }) => ({
    items: searchCities(query.q ?? '', query.country).slice(0, MAX_RESULT_COUNT),
  }),
});

const listPrefectures = defineRoute({
  method: 'get',
  path: '/prefectures',
  operationId: 'listPrefectures',
  summary: "Japan's 47 prefectures, from north to south",
  access: 'public',
  response: z.object({ items: z.array(regionSchema) }).meta({ id: 'RegionList' }),
  handler: () => ({ items: prefectures }),
});

export const citiesFeature: Feature = { routes: [listCities, listPrefectures] };
