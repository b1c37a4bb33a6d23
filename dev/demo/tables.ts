import { join, relative } from 'node:path';

import { z } from 'zod';

import { conditionSchema } from '@/core/schemas/common';
import { categorySchema } from '@/core/schemas/parts';

import { readReferenceRows, REFERENCE_DATA_DIRECTORY } from '../../server/src/referenceData';

/** A row of an import file, by column name. Null is an empty cell. */
export type ImportRow = Record<string, string | number | null>;

const listSchema = z.string().transform((text) => text.split(';').filter(Boolean));
const optionalNumberSchema = z.string().transform((text) => (text ? Number(text) : null));

/** The columns of a `stores` import, with the currency and condition of the branch's offers. */
const branchSchema = z
  .object({
    store_id: z.string(),
    branch_id: z.string(),
    currency: z.enum(['SAR', 'AED', 'KWD']),
    condition: conditionSchema,
  })
  .catchall(z.string());
export type DemoBranch = z.infer<typeof branchSchema>;

const vehicleSchema = z.object({
  /** The end of each SKU. */
  code: z.string(),
  make: z.string(),
  model: z.string(),
  year_from: z.coerce.number(),
  year_to: z.coerce.number(),
  price_factor: z.coerce.number(),
  /** `#` is a digit, `@` a letter, and `{toyota}` that column of the part type. */
  oe_format: z.string(),
  /** Restricts the compatibility of the parts in the engine category. */
  engine_vin_pattern: z.string(),
});
export type DemoVehicle = z.infer<typeof vehicleSchema>;

const oePrefixesSchema = z.object({
  toyota: z.string(),
  nissan: z.string(),
  hyundai: z.string(),
  honda: z.string(),
});
export type OePrefixColumn = keyof z.infer<typeof oePrefixesSchema>;

const partTypeSchema = oePrefixesSchema.extend({
  /** The start of each SKU. */
  code: z.string(),
  category: categorySchema,
  illustration: z.string(),
  price_sar: z.coerce.number(),
  is_sold_used: z.stringbool(),
  /** Empty when every vehicle has the part. */
  body_types: listSchema,
  brands: listSchema,
  /** Alternative titles. Entries at the same index translate each other. */
  names_en: listSchema,
  names_ar: listSchema,
});
export type DemoPartType = z.infer<typeof partTypeSchema>;

const featuredPartSchema = z.object({ sku: z.string() }).catchall(z.string());

const featuredOfferSchema = z.object({
  sku: z.string(),
  branch_id: z.string(),
  price: optionalNumberSchema,
  quantity: z.coerce.number(),
  stock_age_hours: optionalNumberSchema,
});
export type FeaturedOffer = z.infer<typeof featuredOfferSchema>;

const replyNoteSchema = z.object({ condition: conditionSchema, en: z.string(), ar: z.string() });

function readTable<Row>(fileName: string, rowSchema: z.ZodType<Row>): Row[] {
  const filePath = join(__dirname, 'tables', fileName);
  return readReferenceRows(relative(REFERENCE_DATA_DIRECTORY, filePath), rowSchema);
}

export const BRANCHES = readTable('stores.csv', branchSchema);
export const VEHICLES = readTable('vehicles.csv', vehicleSchema);
export const PART_TYPES = readTable('part-types.csv', partTypeSchema);
/** Fixed values that replace the generated ones of a SKU, so that docs and tests can cite them. */
export const FEATURED_PARTS = readTable('featured-parts.csv', featuredPartSchema);
export const FEATURED_OFFERS = readTable('featured-offers.csv', featuredOfferSchema);
export const REPLY_NOTES = readTable('reply-notes.csv', replyNoteSchema);
