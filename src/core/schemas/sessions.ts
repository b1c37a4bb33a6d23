import { z } from 'zod';

import { idSchema, languageSchema, timestampSchema } from './common';
import { createContactSchema } from './contact';

export const sessionSchema = z
  .object({
    id: idSchema,
    createdAt: timestampSchema,
    language: languageSchema,
    contactName: z.string().nullable(),
    contactPhone: z.string().nullable(),
    contactEmail: z.string().nullable(),
  })
  .meta({ id: 'Session' });
export type Session = z.infer<typeof sessionSchema>;

export const newSessionSchema = z.object({ language: languageSchema.optional() });

export const credentialsSchema = z.object({ id: idSchema, token: z.string() });
export type Credentials = z.infer<typeof credentialsSchema>;

export const sessionChangesSchema = createContactSchema().extend({
  language: languageSchema.optional(),
});
export type SessionChanges = z.infer<typeof sessionChangesSchema>;
