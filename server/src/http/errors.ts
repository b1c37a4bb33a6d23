import type { ErrorCode, ErrorResponse } from '@/core/schemas/errors';
import type { ErrorHandler } from 'hono';
import { HTTPException } from 'hono/http-exception';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import type { Logger } from 'pino';

import { getStorageFailure } from '../db/storageFailure';

const BUSY_RETRY_AFTER_SECONDS = 5;

const STATUS_BY_CODE: Record<ErrorCode, ContentfulStatusCode> = {
  unauthorized: 401,
  forbidden: 403,
  branch_out_of_range: 403,
  not_found: 404,
  duplicate_vin: 409,
  quote_closed: 409,
  payload_too_large: 413,
  invalid_input: 422,
  invalid_image: 422,
  photo_not_found: 422,
  vehicle_not_found: 422,
  vehicle_limit_reached: 422,
  vin_not_decoded: 422,
  rate_limited: 429,
  quote_limit_reached: 429,
  upload_limit_reached: 429,
  internal_error: 500,
  database_busy: 503,
  storage_full: 507,
};

interface HttpErrorOptions {
  /** Top-level fields of the response, beside `error`. */
  details?: Omit<ErrorResponse, 'error'>;
  retryAfterSeconds?: number;
}

/** An expected failure. `code` selects the status, and `message` is sent to the client. */
export class HttpError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly options: HttpErrorOptions = {},
  ) {
    super(message);
  }
}

function toHttpError(error: Error): HttpError {
  if (error instanceof HttpError) return error;
  // Hono throws these for a body that is not valid JSON or multipart data.
  if (error instanceof HTTPException && error.status < 500) {
    return new HttpError('invalid_input', error.message);
  }
  if ('code' in error && error.code === 'ECONNRESET') {
    return new HttpError('invalid_input', 'The connection closed before the request body ended');
  }
  const failure = getStorageFailure(error);
  if (failure) {
    const retryAfterSeconds =
      failure.code === 'database_busy' ? BUSY_RETRY_AFTER_SECONDS : undefined;
    return new HttpError(failure.code, failure.message, { retryAfterSeconds });
  }
  return new HttpError('internal_error', 'Internal server error');
}

export function createErrorHandler(logger: Logger): ErrorHandler {
  return (error, c) => {
    const { code, message, options } = toHttpError(error);
    if (code === 'internal_error') {
      // An error's message can quote the request, so only its type and stack frames are logged.
      const frames = error.stack?.split('\n').filter((line) => line.startsWith('    at '));
      logger.error({ type: error.name, frames }, 'request failed');
    }
    if (code === 'storage_full') logger.error(message);
    if (options.retryAfterSeconds) c.header('Retry-After', String(options.retryAfterSeconds));
    const body: ErrorResponse = { error: { code, message }, ...options.details };
    return c.json(body, STATUS_BY_CODE[code]);
  };
}
