import {
  credentialsSchema,
  newSessionSchema,
  sessionChangesSchema,
  sessionSchema,
} from '@/core/schemas/sessions';
import { createRoute, type OpenAPIHono } from '@hono/zod-openapi';

import type { Dependencies } from '../dependencies';
import { createSessionEraser } from './eraser';
import { createSessionRepository } from './repository';
import { requireSession } from '../http/auth';
import { createRouter, describeFailure, describeJson, describeJsonBody } from '../http/router';

const postSessionRoute = createRoute({
  method: 'post',
  path: '/sessions',
  summary: 'Create a guest session',
  security: [],
  request: { body: describeJson(newSessionSchema, 'Optional') },
  responses: { 201: describeJson(credentialsSchema, 'The session id and its bearer token') },
});

const getSessionRoute = createRoute({
  method: 'get',
  path: '/sessions/me',
  summary: 'Read the session and its contact details',
  middleware: requireSession,
  responses: { 200: describeJson(sessionSchema, 'The session') },
});

const patchSessionRoute = createRoute({
  method: 'patch',
  path: '/sessions/me',
  summary: 'Change the language or contact details. Null clears a contact field.',
  middleware: requireSession,
  request: { body: describeJsonBody(sessionChangesSchema) },
  responses: {
    200: describeJson(sessionSchema, 'The changed session'),
    422: describeFailure('invalid_input'),
  },
});

const deleteSessionRoute = createRoute({
  method: 'delete',
  path: '/sessions/me',
  summary: 'Erase the session with its vehicles, quote requests, replies and photos',
  middleware: requireSession,
  responses: { 204: { description: 'Nothing of the session is left in the data directory' } },
});

export function createSessionRoutes(dependencies: Dependencies): OpenAPIHono {
  const repository = createSessionRepository(dependencies);
  const { eraseSession, finishErasures } = createSessionEraser(dependencies);
  const router = createRouter();

  router.openapi(postSessionRoute, (c) =>
    c.json(repository.createSession(c.req.valid('json').language ?? 'en'), 201),
  );
  router.openapi(getSessionRoute, (c) => c.json(repository.getSession(c.var.sessionId), 200));
  router.openapi(patchSessionRoute, (c) =>
    c.json(repository.updateSession(c.var.sessionId, c.req.valid('json')), 200),
  );
  // A client that repeats a deletion reads 401 as its confirmation, so the 401 must not come early.
  router.delete(deleteSessionRoute.path, async (c, next) => {
    if (!c.var.principal) await finishErasures();
    await next();
  });
  router.openapi(deleteSessionRoute, async (c) => {
    await eraseSession(c.var.sessionId);
    return c.body(null, 204);
  });
  return router;
}
