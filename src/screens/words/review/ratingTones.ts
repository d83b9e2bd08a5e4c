import { TONES } from '../../../components/tones';

export const RATING_TONES = {
  again: TONES.danger,
  hard: TONES.warning,
  good: TONES.brand,
  easy: TONES.info,
};
