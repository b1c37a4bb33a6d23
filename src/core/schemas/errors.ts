import { z } from 'zod';

import { timestampSchema } from './common';
import { vinSuggestionSchema } from './vehicles';

const errorCodeSchema = z.enum([
  'unauthorized',
  'forbidden',
  'not_found',
  'invalid_input',
  'payload_too_large',
  'rate_limited',
  'duplicate_vin',
  'vehicle_limit_reached',
  'vehicle_not_found',
  'vin_not_decoded',
  'invalid_image',
  'upload_limit_reached',
  'photo_not_found',
  'quote_limit_reached',
  'quote_closed',
  'branch_out_of_range',
  'database_busy',
  'storage_full',
  'internal_error',
]);
export type ErrorCode = z.infer<typeof errorCodeSchema>;

export const errorResponseSchema = z
  .object({
    error: z.object({ code: errorCodeSchema, message: z.string() }),
    /** With `vin_not_decoded`. */
    suggestion: vinSuggestionSchema.optional(),
    /** With `quote_limit_reached`: when the next request can be sent. */
    retryAt: timestampSchema.optional(),
  })
  .meta({ id: 'Error' });
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
