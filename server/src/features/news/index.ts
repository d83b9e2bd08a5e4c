import type { Feature } from '../feature.js';
import { articleContentType } from './queries.js';
import { newsRoutes } from './routes.js';

export const newsFeature: Feature = { routes: newsRoutes, contentTypes: [articleContentType] };
