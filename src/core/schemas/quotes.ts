import { z } from 'zod';

import {
  conditionSchema,
  coordinatesSchema,
  createClearableSchema,
  createTextSchema,
  currencySchema,
  idSchema,
  moneySchema,
  timestampSchema,
} from './common';
import { createContactSchema } from './contact';
import { branchSchema, storeSchema } from './stores';
import { vehicleSummarySchema } from './vehicles';

export const MAX_QUOTE_PHOTO_COUNT = 3;
export const MAX_UPLOAD_BYTES = 5 * 1024 * 1024;
export const PHOTO_LONG_EDGE_PX = 1600;
export const MAX_QUOTES_PER_DAY = 10;
export const MAX_DESCRIPTION_LENGTH = 1000;
export const MAX_OE_NUMBER_LENGTH = 60;
const MAX_RADIUS_KM = 200;

/** The radii for which `GET /quotes/reach` counts stores. */
export const QUOTE_RADII_KM = [5, 10, 25, 50, 100, MAX_RADIUS_KM];

export const newQuoteSchema = z.object({
  ...coordinatesSchema.shape,
  ...createContactSchema().omit({ contactEmail: true }).shape,
  description: createTextSchema(MAX_DESCRIPTION_LENGTH),
  radiusKm: z.int().min(1).max(MAX_RADIUS_KM),
  photoKeys: z.array(idSchema).max(MAX_QUOTE_PHOTO_COUNT).default([]),
  vehicleId: idSchema.nullish(),
  oeNumber: createClearableSchema(createTextSchema(MAX_OE_NUMBER_LENGTH)),
});
export type NewQuote = z.infer<typeof newQuoteSchema>;

/** The statuses 'draft' and 'failed' exist on the device only. */
export const quoteSchema = coordinatesSchema
  .extend({
    id: idSchema,
    sessionId: idSchema,
    vehicleId: idSchema.nullable(),
    /** A copy taken when the request was sent, so it outlives the saved vehicle. */
    vehicle: vehicleSummarySchema.nullable(),
    description: z.string(),
    oeNumber: z.string().nullable(),
    photoKeys: z.array(z.string()),
    radiusKm: z.int(),
    contactName: z.string().nullable(),
    contactPhone: z.string().nullable(),
    status: z.enum(['sent', 'answered', 'closed']),
    createdAt: timestampSchema,
    /** The Idempotency-Key that created it, by which the app recognises its own draft. */
    idempotencyKey: z.string().nullable(),
    /** The number of stores with a branch within `radiusKm`. */
    storeCount: z.int(),
    replyCount: z.int(),
    lowestPrice: moneySchema.nullable(),
    /** When a reply was last added or edited. */
    lastReplyAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Quote' });
export type Quote = z.infer<typeof quoteSchema>;

const quoteReplySchema = z
  .object({
    id: idSchema,
    quoteId: idSchema,
    branchId: idSchema,
    price: z.number(),
    currency: currencySchema,
    condition: conditionSchema,
    note: z.string().nullable(),
    createdAt: timestampSchema,
    store: storeSchema,
    branch: branchSchema,
    distanceKm: z.number(),
  })
  .meta({ id: 'QuoteReply' });

/** `replies` are sorted by price. */
export const quoteDetailSchema = quoteSchema.extend({ replies: z.array(quoteReplySchema) });
export type QuoteDetail = z.infer<typeof quoteDetailSchema>;

export const quoteReachSchema = z.object({ radiusKm: z.int(), storeCount: z.int() });
export type QuoteReach = z.infer<typeof quoteReachSchema>;
