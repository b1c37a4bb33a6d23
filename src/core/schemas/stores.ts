import { z } from 'zod';

import { coordinatesSchema, idSchema } from './common';

export const storeSchema = z
  .object({ id: idSchema, name: z.string(), nameAr: z.string().nullable(), phone: z.string() })
  .meta({ id: 'Store' });
export type Store = z.infer<typeof storeSchema>;

export const branchSchema = coordinatesSchema
  .extend({
    id: idSchema,
    storeId: idSchema,
    name: z.string(),
    nameAr: z.string().nullable(),
    city: z.string(),
  })
  .meta({ id: 'Branch' });
export type Branch = z.infer<typeof branchSchema>;
