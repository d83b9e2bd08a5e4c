import type { Feature } from '../feature.js';
import { videoContentType } from './queries.js';
import { videoRoutes } from './routes.js';

export const videosFeature: Feature = { routes: videoRoutes, contentTypes: [videoContentType] };
