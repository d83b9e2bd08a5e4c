import { buildSearchVector } from '../../text/textSearch.js';
import { findCity } from '../cities/cityList.js';

/** A shop or a listing is found by its text and by either name of its city. */
export function buildMarketSearchVector(cityId: string, ...texts: string[]): string {
  const city = findCity(cityId);
  return buildSearchVector(...texts, city?.nameVi, city?.nameJa);
}
