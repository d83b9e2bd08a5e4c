import { FreshnessScreen } from './FreshnessScreen';

export const freshnessScreens = {
  Freshness: FreshnessScreen,
};
