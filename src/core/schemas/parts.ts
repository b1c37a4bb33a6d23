import { z } from 'zod';

import {
  conditionSchema,
  coordinatesQuerySchema,
  currencySchema,
  idSchema,
  moneySchema,
  timestampSchema,
} from './common';
import { branchSchema, storeSchema } from './stores';

export const categorySchema = z.enum([
  'brakes',
  'filters',
  'ignition',
  'suspension',
  'electrical',
  'cooling',
  'lighting',
  'engine',
  'steering',
  'transmission',
  'climate',
  'body',
  'other',
]);
export type Category = z.infer<typeof categorySchema>;

export const compatibilitySourceSchema = z.enum(['supplier', 'catalog']);
export type CompatibilitySource = z.infer<typeof compatibilitySourceSchema>;

const compatibilitySchema = z.discriminatedUnion('isConfirmed', [
  z.object({ isConfirmed: z.literal(false) }),
  z.object({
    isConfirmed: z.literal(true),
    source: compatibilitySourceSchema,
    yearFrom: z.int(),
    yearTo: z.int(),
    confirmedAt: timestampSchema,
  }),
]);
export type Compatibility = z.infer<typeof compatibilitySchema>;

const offerSchema = z
  .object({
    id: z.string(),
    partId: idSchema,
    branchId: idSchema,
    price: z.number().nullable(),
    currency: currencySchema,
    condition: conditionSchema,
    quantity: z.int(),
    stockConfirmedAt: timestampSchema.nullable(),
    updatedAt: timestampSchema,
    store: storeSchema,
    branch: branchSchema,
    distanceKm: z.number().nullable(),
  })
  .meta({ id: 'Offer' });
export type Offer = z.infer<typeof offerSchema>;

export const partSchema = z
  .object({
    id: idSchema,
    /** A name that the catalogue lacks falls back to the other language. */
    nameAr: z.string(),
    nameEn: z.string(),
    oeNumbers: z.array(z.string()),
    sku: z.string().nullable(),
    barcode: z.string().nullable(),
    brand: z.string().nullable(),
    imageUrls: z.array(z.string()),
    category: categorySchema,
    /** Null when the request has no `carId`. */
    compatibility: compatibilitySchema.nullable(),
    offerCount: z.int(),
    lowestPrice: moneySchema.nullable(),
    offers: z.array(offerSchema),
  })
  .meta({ id: 'Part' });
export type Part = z.infer<typeof partSchema>;

/** The vehicle and the location for which compatibility and distances are computed. */
export const partQuerySchema = coordinatesQuerySchema
  .partial()
  .extend({ carId: idSchema.optional() })
  .refine(
    ({ lat, lng }) => (lat === undefined) === (lng === undefined),
    'lat and lng must be given together',
  );
export type PartQuery = z.infer<typeof partQuerySchema>;
