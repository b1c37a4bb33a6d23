import { createListSchema } from '@/core/schemas/common';
import {
  newVehicleSchema,
  vehicleChangesSchema,
  vehicleMakeSchema,
  vehicleSchema,
} from '@/core/schemas/vehicles';
import { createRoute, type OpenAPIHono } from '@hono/zod-openapi';

import type { Dependencies } from '../dependencies';
import { createVehicleRepository } from './repository';
import { requireSession } from '../http/auth';
import {
  createRouter,
  describeFailure,
  describeJson,
  describeJsonBody,
  idParamsSchema,
} from '../http/router';

const getMakesRoute = createRoute({
  method: 'get',
  path: '/vehicle-makes',
  summary: 'List makes and models in both languages',
  middleware: requireSession,
  responses: { 200: describeJson(createListSchema(vehicleMakeSchema), 'Most common first') },
});

const getVehiclesRoute = createRoute({
  method: 'get',
  path: '/vehicles',
  summary: 'List the saved vehicles',
  middleware: requireSession,
  responses: { 200: describeJson(createListSchema(vehicleSchema), 'Oldest first') },
});

const postVehicleRoute = createRoute({
  method: 'post',
  path: '/vehicles',
  summary: 'Save a vehicle',
  middleware: requireSession,
  request: { body: describeJsonBody(newVehicleSchema) },
  responses: {
    201: describeJson(vehicleSchema, 'The saved vehicle'),
    409: describeFailure('duplicate_vin'),
    422: describeFailure('invalid_input or vehicle_limit_reached'),
  },
});

const patchVehicleRoute = createRoute({
  method: 'patch',
  path: '/vehicles/{id}',
  summary: 'Change a vehicle. A new VIN, make, model or year sets `decoded` to false.',
  middleware: requireSession,
  request: { params: idParamsSchema, body: describeJsonBody(vehicleChangesSchema) },
  responses: {
    200: describeJson(vehicleSchema, 'The changed vehicle'),
    404: describeFailure('not_found'),
    409: describeFailure('duplicate_vin'),
    422: describeFailure('invalid_input'),
  },
});

const deleteVehicleRoute = createRoute({
  method: 'delete',
  path: '/vehicles/{id}',
  summary: 'Delete a vehicle',
  middleware: requireSession,
  request: { params: idParamsSchema },
  responses: { 204: { description: 'Deleted' }, 404: describeFailure('not_found') },
});

export function createVehicleRoutes(dependencies: Dependencies): OpenAPIHono {
  const repository = createVehicleRepository(dependencies);
  const router = createRouter();

  router.openapi(getMakesRoute, (c) => c.json({ items: dependencies.vehicleResolver.makes }, 200));
  router.openapi(getVehiclesRoute, (c) =>
    c.json({ items: repository.listVehicles(c.var.sessionId) }, 200),
  );
  router.openapi(postVehicleRoute, (c) =>
    c.json(repository.createVehicle(c.var.sessionId, c.req.valid('json')), 201),
  );
  router.openapi(patchVehicleRoute, (c) => {
    const { id } = c.req.valid('param');
    return c.json(repository.updateVehicle(c.var.sessionId, id, c.req.valid('json')), 200);
  });
  router.openapi(deleteVehicleRoute, (c) => {
    repository.deleteVehicle(c.var.sessionId, c.req.valid('param').id);
    return c.body(null, 204);
  });
  return router;
}
