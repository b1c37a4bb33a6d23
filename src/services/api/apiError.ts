import { isAxiosError, isCancel } from 'axios';

import { errorResponseSchema, type ErrorCode, type ErrorResponse } from '@/core/schemas/errors';

/** A server code, 'unreachable' when the API did not answer, or 'cancelled' after an abort. */
type ApiErrorCode = ErrorCode | 'unreachable' | 'cancelled';

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly response: ErrorResponse | undefined;

  constructor(code: ApiErrorCode, response?: ErrorResponse) {
    super(response?.error.message ?? `Request failed with code ${code}`);
    this.code = code;
    this.response = response;
  }
}

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (isCancel(error)) return new ApiError('cancelled');
  if (!isAxiosError(error)) return new ApiError('internal_error');
  // A body in another format comes from a proxy or a captive portal, not from the API.
  const body = errorResponseSchema.safeParse(error.response?.data);
  return body.success ? new ApiError(body.data.error.code, body.data) : new ApiError('unreachable');
}
