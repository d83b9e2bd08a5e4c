import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';
import { regionSchema, type City, type Country } from './schemas.js';

export const TIME_ZONES: Record<Country, string> = { VN: 'Asia/Ho_Chi_Minh', JP: 'Asia/Tokyo' };

const cityRowSchema = z.object({
  id: z.string(),
  regionId: z.string(),
  nameVi: z.string(),
  nameJa: z.string(),
  aliases: z.string().transform((aliases) => aliases.split(';').filter(Boolean)),
  lat: z.coerce.number(),
  lng: z.coerce.number(),
});

function readDataFile<Row>(fileName: string, rowSchema: z.ZodType<Row>): Row[] {
  const csv = readFileSync(new URL(`../../../data/cities/${fileName}`, import.meta.url));
  return z.array(rowSchema).parse(parse(csv, { columns: true }));
}

const regions = readDataFile('regions.csv', regionSchema);
export const prefectures = regions.filter((region) => region.country === 'JP');

/** Largest city first. */
export const cityEntries = readDataFile('cities.csv', cityRowSchema).map(
  ({ regionId, aliases, ...row }) => {
    const region = regions.find(({ id }) => id === regionId);
    if (!region) throw new Error(`City ${row.id} has the unknown regionId ${regionId}`);
    const { country } = region;
    const city: City = { ...row, country, region, timeZone: TIME_ZONES[country] };
    return { city, aliases };
  },
);

const citiesById = new Map(cityEntries.map(({ city }) => [city.id, city]));

export function findCity(id: string | null | undefined): City | null {
  return citiesById.get(id ?? '') ?? null;
}

export const cityIdSchema = z
  .string()
  .refine((id) => citiesById.has(id))
  .meta({ description: 'An id from GET /cities', example: 'jp-tokyo' });

export const prefectureIdSchema = z
  .string()
  .refine((id) => prefectures.some((prefecture) => prefecture.id === id))
  .meta({ description: 'An id from GET /prefectures', example: 'JP-13' });
