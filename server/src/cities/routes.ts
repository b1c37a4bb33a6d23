import { cityQuerySchema, citySchema, type City } from '@/core/schemas/cities';
import { createListSchema } from '@/core/schemas/common';
import { normalizeText } from '@/core/text';
import { createRoute, type OpenAPIHono } from '@hono/zod-openapi';
import sortBy from 'lodash/sortBy';

import { findBranchCity, searchCities } from './citySearch';
import { branches } from '../db/catalogueSchema';
import type { Database } from '../db/database';
import { cacheUntilWrite } from '../db/writeAwareCache';
import type { Dependencies } from '../dependencies';
import { requireSession } from '../http/auth';
import { createRouter, describeFailure, describeJson } from '../http/router';

const getCitiesRoute = createRoute({
  method: 'get',
  path: '/places',
  summary: 'Search cities in Arabic or English. Without `q`, list the cities that have stores.',
  middleware: requireSession,
  request: { query: cityQuerySchema },
  responses: {
    200: describeJson(createListSchema(citySchema), 'Best match, or most branches, first'),
    422: describeFailure('invalid_input'),
  },
});

function listStoreCities(catalogue: Database): City[] {
  const branchCounts = new Map<City, number>();
  for (const branch of catalogue.select().from(branches).all()) {
    const city = findBranchCity(branch);
    if (city) branchCounts.set(city, (branchCounts.get(city) ?? 0) + 1);
  }
  return sortBy([...branchCounts], ([, count]) => -count).map(([city]) => city);
}

export function createCityRoutes({ catalogue }: Dependencies): OpenAPIHono {
  const getStoreCities = cacheUntilWrite(catalogue, () => listStoreCities(catalogue));
  const router = createRouter();

  router.openapi(getCitiesRoute, (c) => {
    const query = normalizeText(c.req.valid('query').q);
    return c.json({ items: query ? searchCities(query) : getStoreCities() }, 200);
  });
  return router;
}
