import { idSchema } from '@/core/schemas/common';
import { z } from 'zod';

const MAX_OFFER_COUNT = 1000;

// These schemas check only the JSON types. The importer checks the values, as it does a file's.
// They are strict, so that a misspelt field is an error instead of an update that changes nothing.

const numberSchema = z.union([z.number(), z.string()]);

export const offerKeySchema = z.strictObject({
  branchId: idSchema,
  sku: idSchema.optional().describe('Required without partId'),
  partId: idSchema.optional(),
  condition: z.string().describe('new, used or refurbished'),
});

const offerChangeSchema = offerKeySchema.extend({
  price: numberSchema.nullish().describe('In major units. Null removes the price.'),
  currency: z.string().optional().describe('ISO 4217. Required for a new offer.'),
  quantity: numberSchema.optional().describe('Required for a new offer'),
  stockConfirmedAt: z.string().nullish().describe('When the quantity was checked, in ISO 8601'),
});
export type OfferChange = z.infer<typeof offerChangeSchema>;

export const offerChangesSchema = z.object({
  items: z.array(offerChangeSchema).min(1).max(MAX_OFFER_COUNT),
});

export const offerCountsSchema = z.object({
  added: z.int(),
  updated: z.int(),
  unchanged: z.int(),
  repeated: z.int(),
});
