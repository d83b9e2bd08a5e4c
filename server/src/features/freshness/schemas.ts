import { z } from 'zod';
import { timestampSchema } from '../../http/validation.js';
import { citySchema } from '../cities/schemas.js';
import { rateCodeSchema } from '../rates/schemas.js';

const ageSchema = z.object({ updatedAt: timestampSchema.nullable(), isStale: z.boolean() });

export const freshnessSchema = z
  .object({
    rates: z.array(ageSchema.extend({ code: rateCodeSchema })),
    forecasts: z
      .array(ageSchema.extend({ city: citySchema, followerCount: z.int(), dayCount: z.int() }))
      .meta({ description: 'Of the cities that members have saved, most followed first' }),
    news: ageSchema,
    video: ageSchema,
  })
  .meta({ id: 'Freshness' });

export type Freshness = z.output<typeof freshnessSchema>;
