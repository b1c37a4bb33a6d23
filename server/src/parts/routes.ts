import { partQuerySchema, partSchema } from '@/core/schemas/parts';
import { searchPageSchema, searchQuerySchema } from '@/core/schemas/search';
import { createRoute, type OpenAPIHono } from '@hono/zod-openapi';

import { createPartLoader } from './partLoader';
import { createScopeResolver } from './partScope';
import type { Dependencies } from '../dependencies';
import { requireSession } from '../http/auth';
import { HttpError } from '../http/errors';
import { createRouter, describeFailure, describeJson, idParamsSchema } from '../http/router';
import { createSearchIndexer } from '../search/indexer';
import { createSearchEngine } from '../search/searchEngine';

export const getPartsRoute = createRoute({
  method: 'get',
  path: '/parts',
  summary: 'Search parts. Without `q`, list those of `category` and those confirmed for `carId`.',
  middleware: requireSession,
  request: { query: searchQuerySchema },
  responses: {
    200: describeJson(searchPageSchema, 'One page of parts, the best match first'),
    404: describeFailure('not_found: the session has no vehicle with id `carId`'),
    422: describeFailure('invalid_input'),
  },
});

const getPartRoute = createRoute({
  method: 'get',
  path: '/parts/{id}',
  summary: 'Get a part with all of its offers',
  middleware: requireSession,
  request: { params: idParamsSchema, query: partQuerySchema },
  responses: {
    200: describeJson(partSchema, 'Offers are nearest first with a location, else cheapest first'),
    404: describeFailure('not_found: no such part, or no vehicle with id `carId`'),
    422: describeFailure('invalid_input'),
  },
});

export function createPartRoutes(dependencies: Dependencies): OpenAPIHono {
  createSearchIndexer(dependencies).rebuildIfOutdated();
  const searchParts = createSearchEngine(dependencies);
  const partLoader = createPartLoader(dependencies.catalogue);
  const resolveScope = createScopeResolver(dependencies);
  const router = createRouter();

  router.openapi(getPartsRoute, (c) => {
    const query = c.req.valid('query');
    return c.json(searchParts(query, resolveScope(c.var.sessionId, query)), 200);
  });
  router.openapi(getPartRoute, (c) => {
    const { id } = c.req.valid('param');
    const part = partLoader.findPart(id, resolveScope(c.var.sessionId, c.req.valid('query')));
    if (!part) throw new HttpError('not_found', `The catalogue has no part with id ${id}`);
    return c.json(part, 200);
  });
  return router;
}
