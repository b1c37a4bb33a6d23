import { cors } from 'hono/cors';

/** The browser preview has an origin of its own. */
export const allowPreviewOrigin = cors({
  allowHeaders: ['Authorization', 'Content-Type', 'Idempotency-Key'],
  exposeHeaders: ['Retry-After'],
  maxAge: 600,
});
