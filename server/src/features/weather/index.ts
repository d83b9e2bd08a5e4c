import type { Feature } from '../feature.js';
import { deleteWeatherCities } from './cityQueries.js';
import { cityRoutes } from './cityRoutes.js';
import { deletePastForecasts } from './forecastQueries.js';
import { forecastRoutes } from './forecastRoutes.js';

export const weatherFeature: Feature = {
  routes: [...forecastRoutes, ...cityRoutes],
  deleteAccountData: deleteWeatherCities,
  periodicTasks: [deletePastForecasts],
};
