import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { idSchema, timestampSchema } from '../../http/validation.js';
import { createLineSchema, createTextSchema } from '../../text/textSchema.js';
import { searchQuerySchema } from '../../text/textSearch.js';
import { prefectureIdSchema } from '../cities/cityList.js';
import { regionSchema } from '../cities/schemas.js';
import {
  lastDaySchema,
  minimumYenQuerySchema,
  monthlySalarySchema,
  vacancyStatusSchema,
} from '../jobs/vacancy.js';

const fieldSchema = createLineSchema({ min: 2, max: 80 });

const companySchema = z
  .object({ id: idSchema, name: z.string(), ratingAvg: z.number(), ratingCount: z.int() })
  .meta({ id: 'OrderCompany', description: 'A place of the category labour_export' });

export const orderSchema = z
  .object({
    id: idSchema,
    field: z.string(),
    prefecture: prefectureIdSchema,
    region: regionSchema,
    openings: z.int(),
    salaryJpy: z.int().meta({ description: 'Per month' }),
    deadline: z.iso.date().meta({ description: 'The last open day, in Asia/Ho_Chi_Minh' }),
    requirements: z.string(),
    company: companySchema.nullable(),
    contractMonths: z.int().nullable(),
    totalFeeVnd: z.int().nullable(),
    status: vacancyStatusSchema,
    createdAt: timestampSchema,
    isSaved: z.boolean(),
  })
  .meta({ id: 'Order' });

export const orderPageSchema = createPageSchema('OrderPage', orderSchema);

export const orderFieldListSchema = z
  .object({ items: z.array(z.string()) })
  .meta({ id: 'OrderFieldList' });

export const orderQuerySchema = pageQuerySchema.extend({
  field: fieldSchema.optional(),
  prefecture: prefectureIdSchema.optional(),
  minSalaryJpy: minimumYenQuerySchema,
  placeId: idSchema.optional(),
  status: vacancyStatusSchema.optional(),
  q: searchQuerySchema,
});

export const orderInputSchema = z
  .object({
    field: fieldSchema,
    prefecture: prefectureIdSchema,
    openings: z.int().min(1).max(10_000),
    salaryJpy: monthlySalarySchema,
    deadline: lastDaySchema,
    requirements: createTextSchema({ min: 1, max: 3000 }),
    placeId: idSchema
      .nullish()
      .meta({ description: 'A place of the category labour_export, or else invalid_company' }),
    contractMonths: z.int().min(1).max(120).nullish(),
    totalFeeVnd: z.int().min(0).max(2_000_000_000).nullish(),
  })
  .meta({ id: 'OrderInput' });

export type Order = z.output<typeof orderSchema>;
export type OrderQuery = z.output<typeof orderQuerySchema>;
export type OrderInput = z.output<typeof orderInputSchema>;
