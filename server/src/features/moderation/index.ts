import type { Feature } from '../feature.js';
import { moderationRoutes } from './routes.js';

export const moderationFeature: Feature = { routes: moderationRoutes };
