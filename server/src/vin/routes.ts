import { decodedVehicleSchema, vinDecodeRequestSchema } from '@/core/schemas/vehicles';
import { createRoute, type OpenAPIHono } from '@hono/zod-openapi';

import { createVinDecoder } from './decoder';
import type { Dependencies } from '../dependencies';
import { requireSession } from '../http/auth';
import { HttpError } from '../http/errors';
import { createRouter, describeFailure, describeJson, describeJsonBody } from '../http/router';

const postDecodeRoute = createRoute({
  method: 'post',
  path: '/vehicles/decode',
  summary: 'Decode a VIN. Nothing is saved.',
  middleware: requireSession,
  request: { body: describeJsonBody(vinDecodeRequestSchema) },
  responses: {
    200: describeJson(decodedVehicleSchema, 'The vehicle'),
    422: describeFailure('invalid_input, or vin_not_decoded with what is known in `suggestion`'),
  },
});

export function createVinRoutes(dependencies: Dependencies): OpenAPIHono {
  const decodeVin = createVinDecoder(dependencies);
  const router = createRouter();

  router.openapi(postDecodeRoute, (c) => {
    const { vin } = c.req.valid('json');
    const result = decodeVin(vin);
    if (result.isDecoded) return c.json(result.vehicle, 200);
    throw new HttpError('vin_not_decoded', `vin ${vin} does not identify one model and year`, {
      details: { suggestion: result.suggestion },
    });
  });
  return router;
}
