import type { Feature } from '../feature.js';
import { rateRoutes } from './routes.js';

export const ratesFeature: Feature = { routes: rateRoutes };
