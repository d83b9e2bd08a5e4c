import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { cityIdSchema } from '../cities/cityList.js';
import { citySchema } from '../cities/schemas.js';
import { checkPositionPair, positionFields, positionQueryFields } from '../places/position.js';
import { authorSchema } from '../users/author.js';

const personSchema = z
  .object({
    ...authorSchema.shape,
    city: citySchema.nullable(),
    distanceKm: z.int().nullable().meta({ description: 'Null unless both have a position' }),
  })
  .meta({ id: 'Person' });

export const personPageSchema = createPageSchema('PersonPage', personSchema);

export const peopleQuerySchema = pageQuerySchema
  .extend({ cityId: cityIdSchema.optional(), ...positionQueryFields })
  .superRefine(checkPositionPair);

export const positionSchema = z.object(positionFields).meta({ id: 'Position' });

export type Person = z.output<typeof personSchema>;
export type PeopleQuery = z.output<typeof peopleQuerySchema>;
