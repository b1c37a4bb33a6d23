import { parsePhoneNumberFromString, type CountryCode } from 'libphonenumber-js';
import { z } from 'zod';

import { normalizeDigits, removeInvisibleCharacters } from '../text';
import { createClearableSchema, createTextSchema } from './common';

export const MAX_CONTACT_NAME_LENGTH = 80;
export const MAX_PHONE_LENGTH = 40;
export const MAX_EMAIL_LENGTH = 254;

type ClearableText = ReturnType<typeof createClearableSchema<string>>;

/** Returns `text` as E.164, or null. A number without a calling code is read for `country`. */
export function parsePhone(text: string, country?: CountryCode): string | null {
  const cleanText = normalizeDigits(removeInvisibleCharacters(text.normalize('NFKC')))
    .trim()
    // In right-to-left text, people type the plus sign last so that it shows on the left.
    .replace(/^(.+)\+$/, '+$1')
    .replace(/^\(?(00|\+)/, '+');
  const phone = parsePhoneNumberFromString(cleanText, { defaultCountry: country, extract: false });
  return phone?.isValid() ? phone.number : null;
}

/**
 * The contact fields of Settings and of a quote request. The app passes the user's `country`.
 * The server passes none, because 050 123 4567 is valid in both Saudi Arabia and the UAE.
 */
export function createContactSchema(
  country?: CountryCode,
): z.ZodObject<Record<'contactName' | 'contactPhone' | 'contactEmail', ClearableText>> {
  const phoneSchema = z
    .string()
    .max(MAX_PHONE_LENGTH)
    .transform((text) => parsePhone(text, country))
    .pipe(z.string('must be a valid number with its country calling code, such as +966501234567'));
  const emailSchema = z
    .string()
    .max(MAX_EMAIL_LENGTH)
    .transform((text) => normalizeDigits(removeInvisibleCharacters(text)).trim().toLowerCase())
    .pipe(z.email());
  return z.object({
    contactName: createClearableSchema(createTextSchema(MAX_CONTACT_NAME_LENGTH)),
    contactPhone: createClearableSchema(phoneSchema),
    contactEmail: createClearableSchema(emailSchema),
  });
}
