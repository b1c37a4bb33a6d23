import { MAX_UPLOAD_BYTES } from '@/core/schemas/quotes';
import type { OpenAPIHono } from '@hono/zod-openapi';
import type { MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { routePath } from 'hono/route';
import type { Logger } from 'pino';

import type { Dependencies } from '../dependencies';
import { createAuthentication } from './auth';
import { HttpError } from './errors';

const MAX_JSON_BODY_BYTES = 512 * 1024;
const MULTIPART_OVERHEAD_BYTES = 16 * 1024;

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
  return bodyLimit({
    maxSize,
    onError() {
      throw new HttpError('payload_too_large', `The request body must be at most ${maxSize} bytes`);
    },
  });
}

/** Registers what runs before every route, outermost first. */
export function registerMiddleware(app: OpenAPIHono, dependencies: Dependencies): void {
  const limitJsonBody = createBodyLimit(MAX_JSON_BODY_BYTES);
  const limitUploadBody = createBodyLimit(MAX_UPLOAD_BYTES + MULTIPART_OVERHEAD_BYTES);
  app.use(createRequestLog(dependencies.logger));
  app.use(createAuthentication(dependencies));
  app.on(['POST', 'PUT', 'PATCH'], '*', (c, next) =>
    c.req.path === '/media' ? limitUploadBody(c, next) : limitJsonBody(c, next),
  );
}
