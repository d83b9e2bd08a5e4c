import { z } from 'zod';

export const countrySchema = z.enum(['VN', 'JP']).meta({ id: 'Country' });

export const regionSchema = z
  .object({ id: z.string(), country: countrySchema, nameVi: z.string(), nameJa: z.string() })
  .meta({ id: 'Region', description: 'A Japanese prefecture or a Vietnamese province' });

export const citySchema = z
  .object({
    id: z.string(),
    nameVi: z.string(),
    nameJa: z.string(),
    country: countrySchema,
    region: regionSchema,
    lat: z.number(),
    lng: z.number(),
    timeZone: z.string(),
  })
  .meta({ id: 'City' });

export type Country = z.output<typeof countrySchema>;
export type Region = z.output<typeof regionSchema>;
export type City = z.output<typeof citySchema>;
