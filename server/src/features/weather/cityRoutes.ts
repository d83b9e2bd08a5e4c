import { defineRoute } from '../../http/route.js';
import * as queries from './cityQueries.js';
import { cityIdsSchema, cityParamsSchema, weatherCitiesSchema } from './schemas.js';

const listWeatherCities = defineRoute({
  method: 'get',
  path: '/me/weather-cities',
  operationId: 'listWeatherCities',
  summary: "The viewer's saved cities",
  access: 'signedIn',
  response: weatherCitiesSchema,
  handler: async ({ database, viewer }) => ({
    items: await queries.listWeatherCities(database, viewer.id),
  }),
});

const addWeatherCities = defineRoute({
  method: 'post',
  path: '/me/weather-cities',
  operationId: 'addWeatherCities',
  summary: 'Append the cities that the viewer has not saved yet',
  access: 'member',
  body: cityIdsSchema,
  handler: ({ database, viewer, body }) =>
    queries.addWeatherCities(database, viewer.id, body.cityIds),
});

const setHomeCity = defineRoute({
  method: 'put',
  path: '/me/home-city',
  operationId: 'setHomeCity',
  summary: "Put a city first among the viewer's saved cities",
  access: 'member',
  body: cityParamsSchema,
  handler: ({ database, viewer, body }) => queries.setHomeCity(database, viewer.id, body.cityId),
});

const removeWeatherCity = defineRoute({
  method: 'delete',
  path: '/me/weather-cities/:cityId',
  operationId: 'removeWeatherCity',
  summary: 'Remove a saved city',
  access: 'member',
  params: cityParamsSchema,
  handler: ({ database, viewer, params }) =>
    queries.removeWeatherCity(database, viewer.id, params.cityId),
});

export const cityRoutes = [listWeatherCities, addWeatherCities, setHomeCity, removeWeatherCity];
