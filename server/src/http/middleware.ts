import { MAX_UPLOAD_BYTES } from '@/core/schemas/quotes';
import type { OpenAPIHono } from '@hono/zod-openapi';
import type { MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { createMiddleware } from 'hono/factory';
import { routePath } from 'hono/route';
import type { Logger } from 'pino';

import type { Dependencies } from '../dependencies';
import { createAuthentication } from './auth';
import { compressJson } from './compression';
import { HttpError } from './errors';
import { createRequestLimit, createSessionLimit } from './rateLimits';

const MAX_JSON_BODY_BYTES = 512 * 1024;
const MULTIPART_OVERHEAD_BYTES = 16 * 1024;
/** The API serves no pages, and its responses hold personal data. */
const SECURITY_HEADERS = Object.entries({
  'Cache-Control': 'no-store',
  'Content-Security-Policy': "default-src 'none'; frame-ancestors 'none'",
  'Strict-Transport-Security': 'max-age=15552000',
  'X-Content-Type-Options': 'nosniff',
});

/** Runs before the route, which can therefore replace a header. */
const setSecurityHeaders = createMiddleware((c, next) => {
  for (const [name, value] of SECURITY_HEADERS) c.header(name, value);
  return next();
});

/** Many clients declare JSON on every request, also where the optional body is left out. */
const acceptEmptyBody = createMiddleware(async (c, next) => {
  if ((await c.req.text()) === '') c.req.raw.headers.delete('Content-Type');
  await next();
});

/** Logs the route's pattern, never its URL: a query string holds search text and coordinates. */
function createRequestLog(logger: Logger): MiddlewareHandler {
  return async (c, next) => {
    const startTime = performance.now();
    await next();
    const durationMs = Math.round(performance.now() - startTime);
    logger.info({ method: c.req.method, route: routePath(c), status: c.res.status, durationMs });
  };
}

function createBodyLimit(maxSize: number): MiddlewareHandler {
  const limitBody = bodyLimit({
    maxSize,
    onError() {
      throw new HttpError('payload_too_large', `The request body must be at most ${maxSize} bytes`);
    },
  });
  // Node holds a body to its Content-Length, and `bodyLimit` would turn it into a slower stream.
  return (c, next) =>
    Number(c.req.header('Content-Length')) <= maxSize ? next() : limitBody(c, next);
}

/** Registers what runs before every route, outermost first. */
export function registerMiddleware(app: OpenAPIHono, dependencies: Dependencies): void {
  const limitJsonBody = createBodyLimit(MAX_JSON_BODY_BYTES);
  const limitUploadBody = createBodyLimit(MAX_UPLOAD_BYTES + MULTIPART_OVERHEAD_BYTES);
  app.use(createRequestLog(dependencies.logger));
  app.use(setSecurityHeaders);
  app.use(compressJson);
  app.use(createAuthentication(dependencies));
  app.use(createRequestLimit(dependencies.config));
  app.post('/sessions', createSessionLimit(dependencies.config));
  app.on(['POST', 'PUT', 'PATCH'], '*', (c, next) =>
    c.req.path === '/media' ? limitUploadBody(c, next) : limitJsonBody(c, next),
  );
  app.post('/sessions', acceptEmptyBody);
}
