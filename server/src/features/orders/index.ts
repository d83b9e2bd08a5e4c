import type { Feature } from '../feature.js';
import { orderContentType } from './queries.js';
import { orderRoutes } from './routes.js';

export const ordersFeature: Feature = { routes: orderRoutes, contentTypes: [orderContentType] };
