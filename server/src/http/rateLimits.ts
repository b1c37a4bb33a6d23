import { MINUTE_MS } from '@/core/time';
import type { Context, MiddlewareHandler } from 'hono';
import { rateLimiter, type RateLimitInfo } from 'hono-rate-limiter';

import type { Config } from '../config';
import { getClientAddress } from './clientAddress';
import { HttpError } from './errors';

const REQUEST_WINDOW_MS = MINUTE_MS;
const SESSION_WINDOW_MS = 10 * MINUTE_MS;

interface RateLimit {
  limit: number;
  windowMs: number;
  /** What is counted, as the error message names it. */
  subject: string;
  getKey(c: Context): string;
}

function createRateLimit({ limit, windowMs, subject, getKey }: RateLimit): MiddlewareHandler {
  return rateLimiter<{ Variables: { rateLimit: RateLimitInfo } }>({
    limit,
    windowMs,
    keyGenerator: getKey,
    standardHeaders: false,
    handler(c) {
      const { resetTime } = c.get('rateLimit');
      const remainingMs = resetTime ? resetTime.getTime() - Date.now() : windowMs;
      throw new HttpError(
        'rate_limited',
        `The limit is ${limit} ${subject} in ${windowMs / 1000} s`,
        {
          retryAfterSeconds: Math.max(1, Math.ceil(remainingMs / 1000)),
        },
      );
    },
  });
}

/** Counts by the token's owner, so phones behind one carrier address do not share a limit. */
export function createRequestLimit({ rateLimitPerMinute, trustProxy }: Config): MiddlewareHandler {
  return createRateLimit({
    limit: rateLimitPerMinute,
    windowMs: REQUEST_WINDOW_MS,
    subject: 'requests per client',
    getKey(c) {
      const principal = c.get('principal');
      return principal ? `${principal.kind} ${principal.id}` : getClientAddress(c, trustProxy);
    },
  });
}

/** Each new session has limits of its own, so an address creates them at a tenth of the rate. */
export function createSessionLimit({ rateLimitPerMinute, trustProxy }: Config): MiddlewareHandler {
  return createRateLimit({
    limit: rateLimitPerMinute,
    windowMs: SESSION_WINDOW_MS,
    subject: 'new sessions per address',
    getKey: (c) => getClientAddress(c, trustProxy),
  });
}
