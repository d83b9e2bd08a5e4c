import { z } from 'zod';

export interface Position {
  lat: number;
  lng: number;
}

const EARTH_RADIUS_KM = 6371.0088;

export const positionFields = {
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
};

function createDegreesParameter(schema: z.ZodNumber) {
  return z.preprocess((text) => (text === '' ? undefined : Number(text)), schema).optional();
}

/** The viewer's position in a list's query. Refine the schema with `checkPositionPair`. */
export const positionQueryFields = {
  lat: createDegreesParameter(positionFields.lat),
  lng: createDegreesParameter(positionFields.lng),
};

export function checkPositionPair({ lat, lng }: Partial<Position>, context: z.RefinementCtx) {
  if ((lat === undefined) === (lng === undefined)) return;
  context.addIssue({
    code: 'custom',
    path: [lat === undefined ? 'lat' : 'lng'],
    message: 'required',
  });
}

/** The great-circle distance, by the haversine formula. */
export function calculateDistanceKm(from: Position, to: Position): number {
  const toRadians = (degrees: number) => (degrees * Math.PI) / 180;
  const getHaversine = (degrees: number) => Math.sin(toRadians(degrees) / 2) ** 2;
  const haversine =
    getHaversine(to.lat - from.lat) +
    Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat)) * getHaversine(to.lng - from.lng);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, haversine)));
}
