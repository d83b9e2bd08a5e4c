import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { idSchema, timestampSchema } from '../../http/validation.js';
import { createLineSchema, createTextSchema } from '../../text/textSchema.js';
import { searchQuerySchema } from '../../text/textSearch.js';
import { citySchema, countrySchema, type Country } from '../cities/schemas.js';
import { authorSchema } from '../users/author.js';
import {
  checkPositionPair,
  positionFields,
  positionQueryFields,
  type Position,
} from './position.js';

/** Generous boxes, islands included. They catch swapped coordinates and a wrong country. */
const COUNTRY_BOUNDS: Record<Country, Record<keyof Position, [number, number]>> = {
  VN: { lat: [6, 24], lng: [102, 118] },
  JP: { lat: [20, 46], lng: [122, 154] },
};
const PHONE_NUMBER = /^\(?\+?(?:[ ().-]*\d){3,15}$/;
const webUrlSchema = z.url({ protocol: /^https?$/, hostname: /\./ });

export const placeCategorySchema = z
  .enum([
    'language_centre',
    'labour_export',
    'study_abroad',
    'station',
    'supermarket',
    'school',
    'organisation',
  ])
  .meta({ id: 'PlaceCategory' });

const placeFields = {
  id: idSchema,
  name: z.string(),
  reading: z.string().nullable(),
  category: placeCategorySchema,
  country: countrySchema,
  address: z.string(),
  phone: z.string().nullable(),
  ...positionFields,
  ratingAvg: z.number().meta({ description: 'Of visible reviews, to one decimal; 0 without any' }),
  ratingCount: z.int(),
};

const placeSummarySchema = z
  .object({
    ...placeFields,
    distanceKm: z.number().nullable().meta({ description: 'Null unless the query has a position' }),
  })
  .meta({ id: 'PlaceSummary' });

export const placePageSchema = createPageSchema('PlacePage', placeSummarySchema);

export const reviewSchema = z
  .object({
    id: idSchema,
    placeId: idSchema,
    userId: idSchema,
    author: authorSchema,
    stars: z.int(),
    text: z.string(),
    status: z.enum(['visible', 'hidden']),
    createdAt: timestampSchema,
    editedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Review' });

export const reviewPageSchema = createPageSchema('ReviewPage', reviewSchema);

export const reviewInputSchema = z
  .object({
    stars: z.int().min(1).max(5),
    text: createTextSchema({ min: 0, max: 1000 }).default(''),
  })
  .meta({ id: 'PlaceReviewInput' });

export const placeSchema = z
  .object({
    ...placeFields,
    website: z.string().nullable(),
    licenceNumber: z.string().nullable(),
    createdBy: idSchema.nullable().meta({ description: 'Null for an imported place' }),
    starCounts: z
      .array(z.int())
      .meta({ description: 'Visible reviews with 1, 2, 3, 4 and 5 stars' }),
    nearbyCities: z.array(citySchema).meta({ description: 'For the map, largest first' }),
    myReview: reviewSchema.nullable(),
    isSaved: z.boolean(),
  })
  .meta({ id: 'Place' });

export const placeQuerySchema = pageQuerySchema
  .extend({
    category: placeCategorySchema.optional(),
    country: countrySchema.optional(),
    q: searchQuerySchema,
    ...positionQueryFields,
  })
  .superRefine(checkPositionPair);

function normalizePhone(phone: string): string {
  return phone.normalize('NFKC').replace(/[\p{Pd}ー−]/gu, '-');
}

function addMissingScheme(website: string): string {
  return !website || /^[a-z][a-z+]*:(?!\d)/i.test(website) ? website : `https://${website}`;
}

export const placeInputSchema = z
  .object({
    name: createLineSchema({ min: 1, max: 120 }),
    reading: createLineSchema({ min: 0, max: 120 }).nullish(),
    category: placeCategorySchema,
    country: countrySchema,
    address: createLineSchema({ min: 1, max: 300 }),
    phone: createLineSchema({ min: 0, max: 30 })
      .overwrite(normalizePhone)
      .refine((phone) => !phone || PHONE_NUMBER.test(phone))
      .nullish(),
    website: createLineSchema({ min: 0, max: 300 })
      .overwrite(addMissingScheme)
      .refine((website) => !website || webUrlSchema.safeParse(website).success)
      .nullish(),
    licenceNumber: createLineSchema({ min: 0, max: 60 }).nullish(),
    ...positionFields,
  })
  .superRefine((place, context) => {
    for (const axis of ['lat', 'lng'] as const) {
      const [min, max] = COUNTRY_BOUNDS[place.country][axis];
      if (place[axis] >= min && place[axis] <= max) continue;
      context.addIssue({ code: 'custom', path: [axis], message: 'outside_country' });
    }
  })
  .meta({ id: 'PlaceInput', description: 'A position outside the country gives outside_country' });

export type PlaceCategory = z.output<typeof placeCategorySchema>;
export type PlaceSummary = z.output<typeof placeSummarySchema>;
export type Place = z.output<typeof placeSchema>;
export type PlaceQuery = z.output<typeof placeQuerySchema>;
export type PlaceInput = z.output<typeof placeInputSchema>;
export type Review = z.output<typeof reviewSchema>;
export type ReviewInput = z.output<typeof reviewInputSchema>;
