import { z } from 'zod';

import { removeInvisibleCharacters } from '../text';

export const idSchema = z.string().min(1).max(200);
export const timestampSchema = z.iso.datetime();

export const languageSchema = z.enum(['ar', 'en']);
export type Language = z.infer<typeof languageSchema>;

export const conditionSchema = z.enum(['new', 'used', 'refurbished']);
export type Condition = z.infer<typeof conditionSchema>;

export const currencySchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{3}$/, 'must be a three-letter ISO 4217 code, such as SAR');

export const moneySchema = z.object({ amount: z.number(), currency: currencySchema });
export type Money = z.infer<typeof moneySchema>;

export const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});
export type Coordinates = z.infer<typeof coordinatesSchema>;

export function createListSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item> }> {
  return z.object({ items: z.array(itemSchema) });
}

/** Text that a user typed: trimmed, with at least one visible character. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine((text) => removeInvisibleCharacters(text).trim() !== '', 'must not be empty');
}

/** An optional form field: blank text and null both clear it. */
export function createClearableSchema<Output>(
  valueSchema: z.ZodType<Output, string>,
): z.ZodOptional<z.ZodType<Output | null, string | null>> {
  return z
    .string()
    .nullable()
    .transform((text) => (text && removeInvisibleCharacters(text).trim() ? text : null))
    .pipe(valueSchema.nullable())
    .optional();
}

/** A number in a query string. Unlike `z.coerce.number()`, it does not read '' as 0. */
export function createQueryNumberSchema(numberSchema: z.ZodNumber): z.ZodType<number, string> {
  return z.string().trim().min(1).transform(Number).pipe(numberSchema);
}

export const coordinatesQuerySchema = z.object({
  lat: createQueryNumberSchema(coordinatesSchema.shape.lat),
  lng: createQueryNumberSchema(coordinatesSchema.shape.lng),
});
