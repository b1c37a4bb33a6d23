import { coordinatesQuerySchema, createListSchema, idSchema } from '@/core/schemas/common';
import {
  newQuoteSchema,
  QUOTE_RADII_KM,
  quoteDetailSchema,
  quoteReachSchema,
  quoteSchema,
} from '@/core/schemas/quotes';
import { createRoute, type OpenAPIHono } from '@hono/zod-openapi';
import { z } from 'zod';

import { countReachedStores } from './reach';
import { createQuoteRepository } from './repository';
import type { Dependencies } from '../dependencies';
import { requireSession } from '../http/auth';
import {
  createRouter,
  describeFailure,
  describeJson,
  describeJsonBody,
  idParamsSchema,
} from '../http/router';
import { createBranchDirectory } from '../stores/branchDirectory';

const getReachRoute = createRoute({
  method: 'get',
  path: '/quotes/reach',
  summary: 'Count the stores that a quote request would reach at each radius',
  middleware: requireSession,
  request: { query: coordinatesQuerySchema },
  responses: {
    200: describeJson(createListSchema(quoteReachSchema), 'Smallest radius first'),
    422: describeFailure('invalid_input'),
  },
});

const getQuotesRoute = createRoute({
  method: 'get',
  path: '/quotes',
  summary: "List the session's quote requests",
  middleware: requireSession,
  responses: { 200: describeJson(createListSchema(quoteSchema), 'Newest first') },
});

const postQuoteRoute = createRoute({
  method: 'post',
  path: '/quotes',
  summary: 'Send a quote request to every branch within its radius',
  middleware: requireSession,
  request: {
    headers: z.object({ 'idempotency-key': idSchema.optional() }),
    body: describeJsonBody(newQuoteSchema),
  },
  responses: {
    201: describeJson(quoteDetailSchema, 'The new request, or the first with this Idempotency-Key'),
    422: describeFailure('invalid_input, vehicle_not_found or photo_not_found'),
    429: describeFailure('quote_limit_reached, with `retryAt` and Retry-After'),
  },
});

const getQuoteRoute = createRoute({
  method: 'get',
  path: '/quotes/{id}',
  summary: 'Read a quote request',
  middleware: requireSession,
  request: { params: idParamsSchema },
  responses: {
    200: describeJson(quoteDetailSchema, 'The request, with its replies by price'),
    404: describeFailure('not_found'),
  },
});

const postCloseRoute = createRoute({
  ...getQuoteRoute,
  method: 'post',
  path: '/quotes/{id}/close',
  summary: 'Close a quote request. Stores no longer see it, and its replies stay.',
});

export function createQuoteRoutes(dependencies: Dependencies): OpenAPIHono {
  const repository = createQuoteRepository(dependencies);
  const getBranchesById = createBranchDirectory(dependencies.catalogue);
  const router = createRouter();

  // Registered before /quotes/{id}, which also matches its path.
  router.openapi(getReachRoute, (c) => {
    const origin = c.req.valid('query');
    const items = QUOTE_RADII_KM.map((radiusKm) => ({
      radiusKm,
      storeCount: countReachedStores({ ...origin, radiusKm }, getBranchesById().values()),
    }));
    return c.json({ items }, 200);
  });
  router.openapi(getQuotesRoute, (c) =>
    c.json({ items: repository.listQuotes(c.var.sessionId) }, 200),
  );
  router.openapi(postQuoteRoute, (c) => {
    const idempotencyKey = c.req.valid('header')['idempotency-key'];
    const quote = repository.createQuote(c.var.sessionId, c.req.valid('json'), idempotencyKey);
    return c.json(quote, 201, { Location: `/quotes/${quote.id}` });
  });
  router.openapi(getQuoteRoute, (c) =>
    c.json(repository.getQuote(c.var.sessionId, c.req.valid('param').id), 200),
  );
  router.openapi(postCloseRoute, (c) =>
    c.json(repository.closeQuote(c.var.sessionId, c.req.valid('param').id), 200),
  );
  return router;
}
