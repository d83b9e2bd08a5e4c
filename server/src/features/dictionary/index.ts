import type { Feature } from '../feature.js';
import { correctionContentType, deleteMemberCorrections } from './corrections/queries.js';
import { correctionRoutes } from './corrections/routes.js';
import { dictionaryRoutes } from './routes.js';

export const dictionaryFeature: Feature = {
  routes: [...dictionaryRoutes, ...correctionRoutes],
  contentTypes: [correctionContentType],
  deleteAccountData: deleteMemberCorrections,
};
