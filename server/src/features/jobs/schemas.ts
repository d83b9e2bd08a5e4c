import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { idSchema, timestampSchema } from '../../http/validation.js';
import { createLineSchema, createTextSchema } from '../../text/textSchema.js';
import { searchQuerySchema } from '../../text/textSearch.js';
import { prefectureIdSchema } from '../cities/cityList.js';
import { regionSchema } from '../cities/schemas.js';
import { authorSchema } from '../users/author.js';
import { contactLinkSchema, parseContact } from './contact.js';
import {
  lastDaySchema,
  minimumYenQuerySchema,
  monthlySalarySchema,
  vacancyStatusSchema,
} from './vacancy.js';

export const jobKindSchema = z.enum(['japanese', 'baito']).meta({ id: 'JobKind' });

export const MAX_HOURLY_WAGE_JPY = 100_000;

export const employmentTypeSchema = z
  .enum(['full_time', 'contract', 'dispatch', 'part_time', 'internship'])
  .meta({ id: 'EmploymentType' });

const japaneseLevelSchema = z.enum(['N5', 'N4', 'N3', 'N2', 'N1']).meta({ id: 'JapaneseLevel' });

const summaryFields = {
  id: idSchema,
  kind: jobKindSchema,
  title: z.string(),
  employer: z.string(),
  prefecture: prefectureIdSchema,
  region: regionSchema,
  employmentType: employmentTypeSchema,
  japaneseLevel: japaneseLevelSchema.nullable(),
  hourlyWageJpy: z.int().nullable(),
  monthlySalaryJpy: z.int().nullable(),
  postedBy: idSchema,
  expiresAt: z.iso.date().meta({ description: 'The last open day, in Asia/Tokyo' }),
  status: z.enum(['open', 'closed', 'hidden']),
  createdAt: timestampSchema,
};

const jobSummarySchema = z.object(summaryFields).meta({ id: 'JobSummary' });

export const jobPageSchema = createPageSchema('JobPage', jobSummarySchema);

export const jobSchema = z
  .object({
    ...summaryFields,
    description: z.string(),
    workplace: z.string(),
    contact: z
      .string()
      .nullable()
      .meta({ description: "Null once the author's account is deleted" }),
    contactLink: contactLinkSchema.nullable(),
    author: authorSchema,
    editedAt: timestampSchema.nullable(),
    isSaved: z.boolean(),
  })
  .meta({ id: 'Job' });

export const jobQuerySchema = pageQuerySchema.extend({
  kind: jobKindSchema.optional(),
  prefecture: prefectureIdSchema.optional(),
  employmentType: employmentTypeSchema.optional(),
  minHourlyWageJpy: minimumYenQuerySchema.meta({
    description: 'Excludes jobs without an hourly wage',
  }),
  status: vacancyStatusSchema.optional(),
  q: searchQuerySchema,
});

export const jobInputSchema = z
  .object({
    kind: jobKindSchema,
    title: createLineSchema({ min: 2, max: 120 }),
    employer: createLineSchema({ min: 1, max: 100 }),
    prefecture: prefectureIdSchema,
    workplace: createLineSchema({ min: 2, max: 200 }),
    description: createTextSchema({ min: 10, max: 3000 }),
    employmentType: employmentTypeSchema,
    japaneseLevel: japaneseLevelSchema.nullish(),
    hourlyWageJpy: z.int().min(100).max(MAX_HOURLY_WAGE_JPY).nullish(),
    monthlySalaryJpy: monthlySalarySchema.nullish(),
    contact: createLineSchema({ min: 1, max: 300 }).refine(parseContact, 'invalid_contact'),
    expiresAt: lastDaySchema,
  })
  .refine((job) => job.hourlyWageJpy ?? job.monthlySalaryJpy, {
    path: ['hourlyWageJpy'],
    error: 'wage_required',
  })
  .meta({
    id: 'JobInput',
    description:
      'Needs one of the two wages (wage_required), and a phone number, email address or web link as the contact (invalid_contact)',
  });

export type JobSummary = z.output<typeof jobSummarySchema>;
export type Job = z.output<typeof jobSchema>;
export type JobQuery = z.output<typeof jobQuerySchema>;
export type JobInput = z.output<typeof jobInputSchema>;
