import type { OpenAPIHono } from '@hono/zod-openapi';

import { version } from '../package.json';
import { createCityRoutes } from './cities/routes';
import type { Dependencies } from './dependencies';
import { createErrorHandler, HttpError } from './http/errors';
import { registerMiddleware } from './http/middleware';
import { createRouter } from './http/router';
import { createMediaRoutes } from './media/routes';
import { createPartRoutes } from './parts/routes';
import { createQuoteRoutes } from './quotes/routes';
import { createStoreQuoteRoutes } from './quotes/storeRoutes';
import { createSessionRoutes } from './sessions/routes';
import { createStoreRoutes } from './stores/routes';
import { createVehicleRoutes } from './vehicles/routes';
import { createVinRoutes } from './vin/routes';

const ROUTE_FACTORIES = [
  createSessionRoutes,
  createVinRoutes,
  createVehicleRoutes,
  createPartRoutes,
  createCityRoutes,
  createMediaRoutes,
  createQuoteRoutes,
  createStoreQuoteRoutes,
  createStoreRoutes,
];

export function createApp(dependencies: Dependencies): OpenAPIHono {
  const app = createRouter();
  registerMiddleware(app, dependencies);
  for (const createRoutes of ROUTE_FACTORIES) app.route('/', createRoutes(dependencies));

  app.get('/health', (c) => c.json({ status: 'ok' }));
  app.openAPIRegistry.registerComponent('securitySchemes', 'bearer', {
    type: 'http',
    scheme: 'bearer',
  });
  app.doc31('/openapi.json', {
    openapi: '3.1.0',
    info: { title: 'Samoola API', version },
    security: [{ bearer: [] }],
  });

  const handleError = createErrorHandler(dependencies.logger);
  app.onError(handleError);
  app.notFound((c) => handleError(new HttpError('not_found', 'No route matches the request'), c));
  return app;
}
