import { z } from 'zod';

import { coordinatesSchema } from './common';

export const citySchema = coordinatesSchema
  .extend({ nameAr: z.string(), nameEn: z.string(), countryCode: z.string() })
  .meta({ id: 'City' });
export type City = z.infer<typeof citySchema>;

export const MAX_CITY_QUERY_LENGTH = 100;

/** Without `q`, the response lists the cities that have stores. */
export const cityQuerySchema = z.object({ q: z.string().max(MAX_CITY_QUERY_LENGTH).default('') });
