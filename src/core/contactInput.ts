import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { z } from 'zod';

import { createContactSchema, parsePhone } from './schemas/contact';

/** The countries whose numbers can be typed without a calling code, Gulf countries first. */
export const phoneCountrySchema = z.enum([
  ...(['SA', 'AE', 'KW', 'QA', 'BH', 'OM', 'YE', 'IQ', 'JO', 'LB', 'SY'] as const),
  ...(['PS', 'EG', 'SD', 'LY', 'TN', 'DZ', 'MA', 'MR', 'SO', 'DJ', 'KM'] as const),
]);
export type PhoneCountry = z.infer<typeof phoneCountrySchema>;

/** The contact fields as they are typed. `country` completes a phone without a calling code. */
export const contactInputSchema = z.object({
  contactName: z.string(),
  contactPhone: z.string(),
  contactEmail: z.string(),
  country: phoneCountrySchema,
});
export type ContactInput = z.infer<typeof contactInputSchema>;
export type PhoneInput = Pick<ContactInput, 'contactPhone' | 'country'>;

export type Contact = z.infer<ReturnType<typeof createContactSchema>>;
export type ContactField = keyof Contact;

export function formatPhone(e164Number: string): string {
  return parsePhoneNumberFromString(e164Number)?.formatInternational() ?? e164Number;
}

/** Moves the calling code of a complete international number from `text` to `country`. */
export function toPhoneInput(text: string, country: PhoneCountry): PhoneInput {
  const phone = parsePhoneNumberFromString(parsePhone(text) ?? '');
  if (!phone) return { contactPhone: text, country };
  const listedCountry = phoneCountrySchema.safeParse(phone.country).data;
  const callingCode = listedCountry ? `+${phone.countryCallingCode} ` : '';
  return {
    contactPhone: phone.formatInternational().slice(callingCode.length),
    country: listedCountry ?? country,
  };
}

export function toContactInput(contact: Contact, defaultCountry: PhoneCountry): ContactInput {
  return {
    contactName: contact.contactName ?? '',
    contactEmail: contact.contactEmail ?? '',
    ...toPhoneInput(contact.contactPhone ?? '', defaultCountry),
  };
}

/** `contact` is undefined exactly when `invalidFields` is not empty. */
export function parseContactInput(input: ContactInput): {
  contact: Contact | undefined;
  invalidFields: ContactField[];
} {
  const { data, error } = createContactSchema(input.country).safeParse(input);
  const invalidFields = error?.issues.map((issue) => issue.path[0] as ContactField) ?? [];
  return { contact: data, invalidFields };
}
