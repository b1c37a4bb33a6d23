import { createRoute, type OpenAPIHono } from '@hono/zod-openapi';

import { createStoreQuoteRepository } from './storeRepository';
import {
  replyInputSchema,
  storeQuotePageSchema,
  storeQuoteQuerySchema,
  storeReplySchema,
} from './storeSchemas';
import type { Dependencies } from '../dependencies';
import { requireStore } from '../http/auth';
import {
  createRouter,
  describeFailure,
  describeJson,
  describeJsonBody,
  idParamsSchema,
} from '../http/router';

const getStoreQuotesRoute = createRoute({
  method: 'get',
  path: '/store/quotes',
  summary: "List the open quote requests within reach of the store's branches",
  middleware: requireStore,
  request: { query: storeQuoteQuerySchema },
  responses: { 200: describeJson(storeQuotePageSchema, 'Newest first') },
});

const putReplyRoute = createRoute({
  method: 'put',
  path: '/store/quotes/{id}/reply',
  summary: "Add or replace a branch's reply to a quote request",
  middleware: requireStore,
  request: { params: idParamsSchema, body: describeJsonBody(replyInputSchema) },
  responses: {
    200: describeJson(storeReplySchema, 'The saved reply'),
    403: describeFailure('forbidden or branch_out_of_range'),
    404: describeFailure('not_found'),
    409: describeFailure('quote_closed'),
    422: describeFailure('invalid_input'),
  },
});

export function createStoreQuoteRoutes(dependencies: Dependencies): OpenAPIHono {
  const repository = createStoreQuoteRepository(dependencies);
  const router = createRouter();

  router.openapi(getStoreQuotesRoute, (c) =>
    c.json(repository.listQuotes(c.var.storeId, c.req.valid('query').cursor), 200),
  );
  router.openapi(putReplyRoute, (c) => {
    const { id } = c.req.valid('param');
    return c.json(repository.saveReply(c.var.storeId, id, c.req.valid('json')), 200);
  });
  return router;
}
