import { MAX_PRICE, toMajorUnits, toMinorUnits } from '@/core/money';
import {
  conditionSchema,
  createClearableSchema,
  createListSchema,
  createQueryNumberSchema,
  createTextSchema,
  currencySchema,
  idSchema,
  timestampSchema,
} from '@/core/schemas/common';
import { quoteSchema } from '@/core/schemas/quotes';
import { z } from 'zod';

const MAX_NOTE_LENGTH = 500;
const CURRENCY_CODES = Intl.supportedValuesOf('currency');

export const replyInputSchema = z
  .object({
    branchId: idSchema,
    price: z.number().positive().max(MAX_PRICE),
    currency: currencySchema.refine(
      (code) => CURRENCY_CODES.includes(code),
      'must be a currency of ISO 4217',
    ),
    condition: conditionSchema,
    note: createClearableSchema(createTextSchema(MAX_NOTE_LENGTH)),
  })
  .refine(
    ({ price, currency }) => toMajorUnits(toMinorUnits(price, currency), currency) === price,
    {
      path: ['price'],
      message: 'must not have more decimals than its currency',
    },
  );
export type ReplyInput = z.infer<typeof replyInputSchema>;

export const storeReplySchema = z
  .object({
    ...replyInputSchema.shape,
    id: idSchema,
    quoteId: idSchema,
    note: z.string().nullable(),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  })
  .meta({ id: 'StoreReply' });
export type StoreReply = z.infer<typeof storeReplySchema>;

const reachedBranchSchema = z.object({
  branchId: idSchema,
  distanceKm: z.int(),
  reply: storeReplySchema.nullable(),
});

/** Everything that a store can see of a quote request. */
const storeQuoteSchema = quoteSchema
  .pick({
    id: true,
    createdAt: true,
    description: true,
    oeNumber: true,
    vehicle: true,
    photoKeys: true,
    contactName: true,
    contactPhone: true,
  })
  .extend({
    /** The store's own branches within reach, nearest first. */
    branches: z.array(reachedBranchSchema),
  })
  .meta({ id: 'StoreQuote' });
export type StoreQuote = z.infer<typeof storeQuoteSchema>;

export const storeQuoteQuerySchema = z.object({
  cursor: createQueryNumberSchema(z.int().positive()).optional(),
});

export const storeQuotePageSchema = createListSchema(storeQuoteSchema).extend({
  nextCursor: z.string().optional(),
});
export type StoreQuotePage = z.infer<typeof storeQuotePageSchema>;
