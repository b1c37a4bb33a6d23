import castArray from 'lodash/castArray';
import { z } from 'zod';

import { getBarcodeError } from '../partNumber';
import { conditionSchema, createQueryNumberSchema, currencySchema, idSchema } from './common';
import { categorySchema, partQuerySchema, partSchema } from './parts';
import { storeSchema } from './stores';

export const MAX_QUERY_LENGTH = 200;
const MAX_REPEATED_VALUE_COUNT = 100;

export const searchModeSchema = z.enum(['name', 'oe', 'sku', 'barcode']);
export type SearchMode = z.infer<typeof searchModeSchema>;

/** A query parameter that may be given several times. */
function createRepeatedSchema<Value>(
  valueSchema: z.ZodType<Value, string>,
): z.ZodType<Value[], string | string[]> {
  return z
    .union([valueSchema, z.array(valueSchema).max(MAX_REPEATED_VALUE_COUNT)])
    .transform((values) => castArray(values));
}

export const searchQuerySchema = partQuerySchema
  .safeExtend({
    q: z.string().max(MAX_QUERY_LENGTH).default(''),
    mode: searchModeSchema.default('name'),
    category: categorySchema.optional(),
    cursor: z.string().max(200).optional(),
    minPrice: createQueryNumberSchema(z.number().nonnegative()).optional(),
    maxPrice: createQueryNumberSchema(z.number().nonnegative()).optional(),
    currency: currencySchema.optional(),
    maxDistanceKm: createQueryNumberSchema(z.number().positive()).optional(),
    inStock: z.stringbool().optional(),
    storeId: createRepeatedSchema(idSchema).optional(),
    condition: createRepeatedSchema(conditionSchema).optional(),
  })
  .refine(({ minPrice = 0, maxPrice = Infinity }) => minPrice <= maxPrice, {
    path: ['minPrice'],
    error: 'must be at most maxPrice',
  })
  .refine(({ mode, q }) => mode !== 'barcode' || getBarcodeError(q) === null, {
    path: ['q'],
    error: 'must be 8 to 14 digits when mode is barcode',
  });
export type SearchQuery = z.infer<typeof searchQuerySchema>;

/** `[start, end)` in UTF-16 code units. Ranges cover whole words, so Arabic letters stay joined. */
const textRangeSchema = z.tuple([z.int(), z.int()]);
export type TextRange = z.infer<typeof textRangeSchema>;

const searchResultSchema = partSchema.extend({
  /** The matched words of each name, in ascending order. */
  highlights: z
    .object({ nameAr: z.array(textRangeSchema), nameEn: z.array(textRangeSchema) })
    .optional(),
  /** The number through which the part was found, as the catalogue spells it. */
  matchedNumber: z
    .object({ kind: searchModeSchema.exclude(['name']), value: z.string(), isPartial: z.boolean() })
    .optional(),
});
export type SearchResult = z.infer<typeof searchResultSchema>;

export const searchPageSchema = z.object({
  items: z.array(searchResultSchema),
  nextCursor: z.string().optional(),
  /** The stores that offer this page's parts, before filters. */
  stores: z.array(storeSchema),
  /** The query that was searched, when a typo in `q` was corrected. */
  correctedQuery: z.string().optional(),
  /** The words of `q` that were left out because no part has them all. */
  omittedWords: z.array(z.string()).optional(),
  /** With no items: another mode in which `q` has a match. */
  suggestedMode: searchModeSchema.optional(),
  /** With no items: true when parts match `q` but the filters exclude all their offers. */
  isHiddenByFilters: z.boolean().optional(),
});
export type SearchPage = z.infer<typeof searchPageSchema>;
