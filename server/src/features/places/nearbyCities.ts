import { cityEntries } from '../cities/cityList.js';
import type { City } from '../cities/schemas.js';
import { calculateDistanceKm, type Position } from './position.js';

/** Largest first. */
export function listCitiesWithin(position: Position, radiusKm: number): City[] {
  return cityEntries
    .filter(({ city }) => calculateDistanceKm(position, city) <= radiusKm)
    .map(({ city }) => city);
}
