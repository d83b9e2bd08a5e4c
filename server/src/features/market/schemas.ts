import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { idSchema, timestampSchema } from '../../http/validation.js';
import { createLineSchema, createTextSchema } from '../../text/textSchema.js';
import { searchQuerySchema } from '../../text/textSearch.js';
import { cityIdSchema } from '../cities/cityList.js';
import { citySchema } from '../cities/schemas.js';
import { coverFields, coverInputSchema } from '../media/cover.js';
import { mediaUrlSchema } from '../media/schemas.js';
import { authorSchema } from '../users/author.js';

const MAX_PRICE_JPY = 999_999_999;
export const MAX_PRICE_VND = 999_999_999_999;
const MAX_PHOTO_COUNT = 6;

const shopSummaryFields = {
  id: idSchema,
  ownerId: idSchema,
  name: z.string(),
  city: citySchema.nullable(),
  ...coverFields,
  itemCount: z.int().meta({ description: 'Items on sale' }),
  status: z.enum(['open', 'closed', 'hidden']),
  createdAt: timestampSchema,
};

const shopSummarySchema = z.object(shopSummaryFields).meta({ id: 'ShopSummary' });

export const shopPageSchema = createPageSchema('ShopPage', shopSummarySchema);

export const shopSchema = z
  .object({
    ...shopSummaryFields,
    description: z.string(),
    owner: authorSchema,
    isSaved: z.boolean(),
  })
  .meta({ id: 'Shop' });

export const shopQuerySchema = pageQuerySchema.extend({
  ownerId: idSchema.optional(),
  cityId: cityIdSchema.optional(),
  q: searchQuerySchema,
});

export const shopInputSchema = z
  .object({
    name: createLineSchema({ min: 2, max: 60 }),
    description: createTextSchema({ min: 0, max: 1000 }).default(''),
    cityId: cityIdSchema,
    coverUrl: coverInputSchema,
  })
  .meta({ id: 'ShopInput' });

export const listingKindSchema = z.enum(['item', 'classified']).meta({ id: 'ListingKind' });

export const saleStatusSchema = z.enum(['active', 'sold']).meta({ id: 'SaleStatus' });

export const saleStatusInputSchema = z.object({ status: saleStatusSchema });

const listingSummaryFields = {
  id: idSchema,
  kind: listingKindSchema,
  shopId: idSchema.nullable(),
  sellerId: idSchema,
  title: z.string(),
  city: citySchema.nullable(),
  priceJpy: z.int().nullable(),
  priceVnd: z.int().nullable(),
  photoUrls: z.array(z.string()),
  thumbnailUrl: z.string().nullable(),
  status: z.enum(['active', 'sold', 'closed', 'hidden']).meta({
    description: "closed: the seller's account is deleted; hidden: the listing or its shop is",
  }),
  createdAt: timestampSchema,
};

const listingSummarySchema = z.object(listingSummaryFields).meta({ id: 'ListingSummary' });

export const listingPageSchema = createPageSchema('ListingPage', listingSummarySchema);

export const listingSchema = z
  .object({
    ...listingSummaryFields,
    description: z.string(),
    seller: authorSchema,
    shop: shopSummarySchema.nullable(),
    editedAt: timestampSchema.nullable(),
    isSaved: z.boolean(),
  })
  .meta({ id: 'Listing' });

const priceBoundSchema = z.coerce.number().int().min(0).max(MAX_PRICE_VND).optional();

export const listingQuerySchema = pageQuerySchema.extend({
  kind: listingKindSchema.optional(),
  shopId: idSchema.optional(),
  cityId: cityIdSchema.optional(),
  status: saleStatusSchema.optional(),
  currency: z.enum(['JPY', 'VND']).default('JPY').meta({
    description:
      'Of minPrice and maxPrice. A listing priced only in the other currency is converted at the newest yen rate; without a rate, it matches only if it is free.',
  }),
  minPrice: priceBoundSchema,
  maxPrice: priceBoundSchema,
  q: searchQuerySchema,
});

export const listingInputSchema = z
  .object({
    title: createLineSchema({ min: 2, max: 120 }),
    description: createTextSchema({ min: 0, max: 3000 }).default(''),
    cityId: cityIdSchema,
    priceJpy: z.int().min(0).max(MAX_PRICE_JPY).nullish(),
    priceVnd: z.int().min(0).max(MAX_PRICE_VND).nullish(),
    photoUrls: z.array(mediaUrlSchema).max(MAX_PHOTO_COUNT).default([]),
    shopId: idSchema.nullish().meta({
      description: "Makes a new listing an item of the viewer's shop; an edit ignores it",
    }),
  })
  .refine((listing) => (listing.priceJpy ?? listing.priceVnd ?? null) !== null, {
    path: ['priceJpy'],
    error: 'price_required',
    // By default, an error in another field would hide this one.
    when: ({ value }) => value instanceof Object,
  })
  .meta({
    id: 'ListingInput',
    description:
      'Needs one of the two prices (price_required). 0 means free; a 0 beside a positive price is stored as null.',
  });

export type ShopSummary = z.output<typeof shopSummarySchema>;
export type Shop = z.output<typeof shopSchema>;
export type ShopQuery = z.output<typeof shopQuerySchema>;
export type ShopInput = z.output<typeof shopInputSchema>;
export type SaleStatus = z.output<typeof saleStatusSchema>;
export type ListingSummary = z.output<typeof listingSummarySchema>;
export type Listing = z.output<typeof listingSchema>;
export type ListingQuery = z.output<typeof listingQuerySchema>;
export type ListingInput = z.output<typeof listingInputSchema>;
