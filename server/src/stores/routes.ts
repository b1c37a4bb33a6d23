import { createRoute, type OpenAPIHono } from '@hono/zod-openapi';

import type { Dependencies } from '../dependencies';
import { applyOfferChanges } from './offerChanges';
import { offerChangesSchema, offerCountsSchema, offerKeySchema } from './offerSchemas';
import { requireStore } from '../http/auth';
import { createRouter, describeFailure, describeJson, describeJsonBody } from '../http/router';
import { offerFormat, offerWithdrawalFormat } from '../imports/kinds/offers';

const FAILURES = {
  403: describeFailure('forbidden: a branch does not belong to the store'),
  422: describeFailure('invalid_input'),
  503: describeFailure('database_busy: an import is running. Retry after Retry-After seconds.'),
};

const putOffersRoute = createRoute({
  method: 'put',
  path: '/store/offers',
  summary: "Add or update the store's offers, all or none. An omitted field keeps its value.",
  middleware: requireStore,
  request: { body: describeJsonBody(offerChangesSchema) },
  responses: { 200: describeJson(offerCountsSchema, 'The items by outcome'), ...FAILURES },
});

const deleteOfferRoute = createRoute({
  method: 'delete',
  path: '/store/offers',
  summary: "Withdraw one of the store's offers",
  middleware: requireStore,
  request: { query: offerKeySchema },
  responses: { 204: { description: 'Withdrawn' }, ...FAILURES },
});

export function createStoreRoutes(dependencies: Dependencies): OpenAPIHono {
  const router = createRouter();

  router.openapi(putOffersRoute, (c) => {
    const { items } = c.req.valid('json');
    return c.json(applyOfferChanges(dependencies, offerFormat, c.var.storeId, items), 200);
  });
  router.openapi(deleteOfferRoute, (c) => {
    applyOfferChanges(dependencies, offerWithdrawalFormat, c.var.storeId, [c.req.valid('query')]);
    return c.body(null, 204);
  });
  return router;
}
